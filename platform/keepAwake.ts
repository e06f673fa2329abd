import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import {v4 as createUuid} from 'uuid';
import type {KeepAwake} from '../services/device';

// Android rejects when the activity is gone, which also ends the wake lock.
function ignoreMissingActivity(): void {}

export const phoneKeepAwake: KeepAwake = {
  acquire() {
    // The screen stays on while any tag is active.
    const tag = createUuid();
    activateKeepAwakeAsync(tag).catch(ignoreMissingActivity);
    return () => {
      deactivateKeepAwake(tag).catch(ignoreMissingActivity);
    };
  },
};
