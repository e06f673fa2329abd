import {useEffect, useState} from 'react';
import {Screen} from '../../components/Screen';
import {findPendingSweep} from '../../database/sweeps';
import {useDatabase} from '../../database/useLiveQuery';
import {useNavigator} from '../../services/navigator';
import {SweepCamera} from './SweepCamera';

/** Starts a sweep, unless an unfinished one is waiting for Review. */
export function Sweep() {
  const database = useDatabase();
  const navigator = useNavigator();
  const [isNewSweep, setIsNewSweep] = useState(false);

  useEffect(() => {
    findPendingSweep(database.reader).then(
      pendingSweep =>
        pendingSweep
          ? navigator.replace('Review', {sweepId: pendingSweep.sweepId})
          : setIsNewSweep(true),
      // The camera screen reports a database that keeps failing.
      () => setIsNewSweep(true),
    );
  }, [database, navigator]);

  return isNewSweep ? <SweepCamera /> : <Screen>{null}</Screen>;
}
