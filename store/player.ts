import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

interface ActivePreview {
  /** Identifies the button that started the preview. */
  ownerId: string;
  releaseId: number;
  phase: 'loading' | 'playing' | 'paused';
}

interface PlayerState {
  activePreview: ActivePreview | null;
}

const initialState: PlayerState = {activePreview: null};

export const playerSlice = createSlice({
  name: 'player',
  initialState,
  reducers: {
    startPreview(
      state,
      {payload}: PayloadAction<Omit<ActivePreview, 'phase'>>,
    ) {
      state.activePreview = {...payload, phase: 'loading'};
    },
    setPreviewPhase(
      state,
      {payload}: PayloadAction<Omit<ActivePreview, 'releaseId'>>,
    ) {
      if (state.activePreview?.ownerId === payload.ownerId) {
        state.activePreview.phase = payload.phase;
      }
    },
    stopPreview(state, {payload: ownerId}: PayloadAction<string>) {
      if (state.activePreview?.ownerId === ownerId) {
        state.activePreview = null;
      }
    },
  },
  selectors: {
    selectActivePreview: state => state.activePreview,
  },
});

export const {startPreview, setPreviewPhase, stopPreview} = playerSlice.actions;
export const {selectActivePreview} = playerSlice.selectors;
