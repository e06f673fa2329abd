import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export interface DiscogsConnection {
  username: string;
  isRevoked: boolean;
}

interface DiscogsState {
  /** The server's last report; null when Discogs is not connected. */
  connection: DiscogsConnection | null;
}

const initialState: DiscogsState = {connection: null};

export const discogsSlice = createSlice({
  name: 'discogs',
  initialState,
  reducers: {
    connectionReceived(state, action: PayloadAction<DiscogsConnection | null>) {
      state.connection = action.payload;
    },
  },
  selectors: {
    selectDiscogsConnection: state => state.connection,
  },
});

export const {connectionReceived} = discogsSlice.actions;
export const {selectDiscogsConnection} = discogsSlice.selectors;
