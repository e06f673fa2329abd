import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export interface Toast {
  message: string;
  action?: {label: string; onPress: () => void};
}

/** One toast for the whole app, so that it outlives the screen that showed it. */
export const toastSlice = createSlice({
  name: 'toast',
  initialState: {current: null as Toast | null},
  reducers: {
    setToast(state, action: PayloadAction<Toast | null>) {
      state.current = action.payload;
    },
  },
  selectors: {
    selectToast: state => state.current,
  },
});

export const {setToast} = toastSlice.actions;
export const {selectToast} = toastSlice.selectors;
