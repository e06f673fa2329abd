import {useState, useSyncExternalStore} from 'react';
import type {Preview} from '../preview';

const SHOWN_PATTERN_COUNT = 8;

export function PhoneControls({preview}: {preview: Preview}) {
  const {connectivity, haptics} = preview.services;
  const [hasSampleData, setHasSampleData] = useState(false);
  const patterns = useSyncExternalStore(
    listener => {
      haptics.on('played', listener);
      return () => haptics.off('played', listener);
    },
    () => haptics.patterns,
  );
  return (
    <fieldset>
      <legend>Phone</legend>
      <button
        disabled={hasSampleData}
        onClick={() => {
          setHasSampleData(true);
          void preview.loadSampleData();
        }}>
        Load sample data
      </button>
      <button onClick={preview.resetToFreshInstall}>
        Reset to a fresh install
      </button>
      <button onClick={() => preview.navigation.pressBack()}>
        Android back
      </button>
      <label>
        <input
          type="checkbox"
          defaultChecked={!connectivity.isOnline}
          onChange={event => connectivity.setOnline(!event.target.checked)}
        />
        Offline
      </label>
      <p role="log" aria-label="Buzzes">
        Buzzes: {patterns.slice(-SHOWN_PATTERN_COUNT).join(', ') || 'none yet'}
      </p>
    </fieldset>
  );
}
