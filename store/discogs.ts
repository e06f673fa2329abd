import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {paths} from '../api/schema';
import {clearAccount} from './account';

type DiscogsStatus =
  paths['/discogs']['get']['responses'][200]['content']['application/json'];

export type DiscogsConnection = NonNullable<DiscogsStatus['connection']>;

export type CollectionImport = NonNullable<
  DiscogsConnection['collectionImport']
>;

export interface ImportSummary {
  addedCount: number;
  /** Copies that were already on the shelf. */
  knownCount: number;
  /** Rows that Discogs counted but never listed. */
  missedCount: number;
}

interface DiscogsState {
  /** The server's last report for the signed-in account; null before the first. */
  status: DiscogsStatus | null;
  isServerUnreachable: boolean;
  /** Only the phone that started an import adds its records to the shelf. */
  ownImport: {id: string; summary: ImportSummary | null} | null;
}

const initialState: DiscogsState = {
  status: null,
  isServerUnreachable: false,
  ownImport: null,
};

export const discogsSlice = createSlice({
  name: 'discogs',
  initialState,
  reducers: {
    setDiscogsStatus(state, {payload}: PayloadAction<DiscogsStatus>) {
      state.status = payload;
      state.isServerUnreachable = false;
      if (payload.connection === null) {
        state.ownImport = null;
      }
    },
    setServerUnreachable(state) {
      state.isServerUnreachable = true;
    },
    setOwnImport(state, {payload}: PayloadAction<DiscogsState['ownImport']>) {
      state.ownImport = payload;
    },
  },
  extraReducers: builder => builder.addCase(clearAccount, () => initialState),
  selectors: {
    selectHasDiscogsStatus: state => state.status !== null,
    selectDiscogsConnection: state => state.status?.connection ?? null,
    selectIsServerUnreachable: state => state.isServerUnreachable,
    selectOwnImport: state => state.ownImport,
  },
});

export const {setDiscogsStatus, setServerUnreachable, setOwnImport} =
  discogsSlice.actions;
export const {
  selectHasDiscogsStatus,
  selectDiscogsConnection,
  selectIsServerUnreachable,
  selectOwnImport,
} = discogsSlice.selectors;
