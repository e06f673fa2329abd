import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {components} from '../api/schema';

export type Account = components['schemas']['Account'];

interface AccountState {
  current: Account | null;
  /** The account is kept, so that signing in again resumes its queue. */
  isSessionExpired: boolean;
}

const initialState: AccountState = {current: null, isSessionExpired: false};

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    setAccount: (_state, {payload}: PayloadAction<Account>) => ({
      current: payload,
      isSessionExpired: false,
    }),
    clearAccount: () => initialState,
    expireSession(state) {
      state.isSessionExpired = state.current !== null;
    },
  },
  selectors: {
    selectAccount: state => state.current,
    selectIsSessionExpired: state => state.isSessionExpired,
    /** The user id while bearer calls can succeed, otherwise null. */
    selectSignedInUserId: state =>
      state.isSessionExpired ? null : (state.current?.userId ?? null),
  },
});

export const {setAccount, clearAccount, expireSession} = accountSlice.actions;
export const {selectAccount, selectIsSessionExpired, selectSignedInUserId} =
  accountSlice.selectors;
