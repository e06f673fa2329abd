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
  /** The sync task runs whenever this changes. */
  requestCount: number;
}

const initialState: SyncStatusState = {
  phase: 'idle',
  lastSyncedAt: null,
  requestCount: 0,
};

export const syncStatusSlice = createSlice({
  name: 'syncStatus',
  initialState,
  reducers: {
    setSyncPhase(state, {payload}: PayloadAction<SyncPhase>) {
      state.phase = payload;
    },
    completeSync(state, {payload}: PayloadAction<number>) {
      state.phase = 'idle';
      state.lastSyncedAt = payload;
    },
    resetSyncStatus: () => initialState,
    requestSync(state) {
      state.requestCount++;
    },
  },
  selectors: {
    selectSyncPhase: state => state.phase,
    selectLastSyncedAt: state => state.lastSyncedAt,
    selectSyncRequestCount: state => state.requestCount,
  },
});

export const {setSyncPhase, completeSync, resetSyncStatus, requestSync} =
  syncStatusSlice.actions;
export const {selectSyncPhase, selectLastSyncedAt, selectSyncRequestCount} =
  syncStatusSlice.selectors;
