import type {QueryClient} from '@tanstack/react-query';
import {createContext, useContext} from 'react';
import type {Api} from '../api/client';
import type {Database} from '../database/database';
import type {Catalog} from '../recognition/catalog/catalog';
import type {Services} from '../services/services';
import type {AppStore} from './store';

/** The objects that live as long as the app, shared by screens and tasks. */
export interface AppRuntime {
  services: Services;
  database: Database;
  catalog: Catalog;
  api: Api;
  store: AppStore;
  queryClient: QueryClient;
}

export const RuntimeContext = createContext<AppRuntime | null>(null);

export function useRuntime(): AppRuntime {
  const runtime = useContext(RuntimeContext);
  if (runtime === null) {
    throw new Error('useRuntime requires a RuntimeContext provider');
  }
  return runtime;
}
