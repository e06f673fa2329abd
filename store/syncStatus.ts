import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export type SyncPhase =
  | 'idle'
  | 'syncing'
  | 'failed'
  /** The phone holds another account's rows; the user must merge or remove them. */
  | 'ownerConflict';

interface SyncStatusState {
  phase: SyncPhase;
  /** The end of the last complete sync of the signed-in account, since launch. */
  lastSyncedAt: number | null;
}

const initialState: SyncStatusState = {phase: 'idle', lastSyncedAt: null};

export const syncStatusSlice = createSlice({
  name: 'syncStatus',
  initialState,
  reducers: {
    setSyncPhase(state, {payload}: PayloadAction<SyncPhase>) {
      state.phase = payload;
    },
    completeSync: (_state, {payload}: PayloadAction<number>) => ({
      phase: 'idle' as const,
      lastSyncedAt: payload,
    }),
    resetSyncStatus: () => initialState,
    /** Asks the sync task to run now. */
    requestSync: state => state,
  },
  selectors: {
    selectSyncPhase: state => state.phase,
    selectLastSyncedAt: state => state.lastSyncedAt,
  },
});

export const {setSyncPhase, completeSync, resetSyncStatus, requestSync} =
  syncStatusSlice.actions;
export const {selectSyncPhase, selectLastSyncedAt} = syncStatusSlice.selectors;
