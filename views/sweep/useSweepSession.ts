import {useEffect, useState} from 'react';
import {useRuntime} from '../../store/runtime';
import {
  INITIAL_PROGRESS,
  SweepSession,
  type SweepProgress,
} from '../../sweep/sweepSession';

/** Fast frames skip OCR and follow each other too quickly to read a warning. */
const WARNING_HOLD_MS = 1200;

/** Returns a session that lasts as long as the calling component. */
export function useSweepSession(): {
  session: SweepSession;
  progress: SweepProgress;
} {
  const {database, catalog, services} = useRuntime();
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  const [session] = useState(
    () =>
      new SweepSession(
        {database, catalog, fileStore: services.fileStore},
        setProgress,
      ),
  );
  return {session, progress};
}

/** True while `isTooFast` is, and for a moment afterwards. */
export function useSpeedWarning(isTooFast: boolean): boolean {
  const [isHeld, setIsHeld] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(
      () => setIsHeld(isTooFast),
      isTooFast ? 0 : WARNING_HOLD_MS,
    );
    return () => clearTimeout(timeout);
  }, [isTooFast]);
  return isTooFast || isHeld;
}
