import {combineSlices, configureStore} from '@reduxjs/toolkit';
import {useDispatch, useSelector} from 'react-redux';
import {
  PERSIST,
  persistReducer,
  persistStore,
  REGISTER,
  type Storage,
} from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';
import type {Database} from '../database/database';
import {getValue, removeValue, setValue} from '../database/keyValues';
import {accountSlice} from './account';
import {connectivitySlice} from './connectivity';
import {discogsSlice} from './discogs';
import {entitlementSlice} from './entitlement';
import {playerSlice} from './player';
import {settingsSlice} from './settings';
import {syncStatusSlice} from './syncStatus';
import {setToast, toastSlice} from './toast';

const rootReducer = combineSlices(
  accountSlice,
  connectivitySlice,
  discogsSlice,
  entitlementSlice,
  playerSlice,
  settingsSlice,
  syncStatusSlice,
  toastSlice,
);

const PERSISTED_SLICES = [
  accountSlice,
  discogsSlice,
  entitlementSlice,
  settingsSlice,
];

export type RootState = ReturnType<typeof rootReducer>;

function createStorage(database: Database): Storage {
  return {
    getItem: key => getValue(database.reader, key),
    setItem: (key, value) =>
      database.write(transaction => setValue(transaction, key, value)),
    removeItem: key =>
      database.write(transaction => removeValue(transaction, key)),
  };
}

/** Resolves once the persisted slices have been read from `database`. */
export async function createAppStore(database: Database) {
  const store = configureStore({
    reducer: persistReducer<RootState>(
      {
        key: 'root',
        storage: createStorage(database),
        whitelist: PERSISTED_SLICES.map(slice => slice.reducerPath),
        stateReconciler: autoMergeLevel2,
        // With a timeout, a slow read would be overwritten by the defaults.
        timeout: 0,
      },
      rootReducer,
    ),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        // Immer already freezes the state.
        immutableCheck: false,
        serializableCheck: {
          ignoredActions: [PERSIST, REGISTER, setToast.type],
          ignoredPaths: [toastSlice.reducerPath],
        },
      }),
  });
  await new Promise<void>(resolve => persistStore(store, null, resolve));
  return store;
}

export type AppStore = Awaited<ReturnType<typeof createAppStore>>;

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<RootState>();
