import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {v4 as createUuid} from 'uuid';
import type {RecordSort} from '../database/recordsList';
import type {ColorScheme} from '../helpers/theme';

export type ThemePreference = ColorScheme | 'system';

export interface SettingsState {
  themePreference: ThemePreference;
  shelfLayout: 'grid' | 'list';
  shelfSort: RecordSort;
  usageCounts: boolean;
  /** Random, and sent only with usage events. */
  installId: string;
}

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: (): SettingsState => ({
    themePreference: 'system',
    shelfLayout: 'grid',
    shelfSort: 'recent',
    usageCounts: true,
    installId: createUuid(),
  }),
  reducers: {
    updateSettings(
      state,
      action: PayloadAction<Partial<Omit<SettingsState, 'installId'>>>,
    ) {
      Object.assign(state, action.payload);
    },
  },
  selectors: {
    selectSettings: state => state,
    selectThemePreference: state => state.themePreference,
  },
});

export const {updateSettings} = settingsSlice.actions;
export const {selectSettings, selectThemePreference} = settingsSlice.selectors;
