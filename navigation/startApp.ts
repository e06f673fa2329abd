import {QueryClient} from '@tanstack/react-query';
import {createApi} from '../api/client';
import {createDatabase} from '../database/database';
import {migrateDatabase} from '../database/migrate';
import {openCatalog} from '../recognition/catalog/catalog';
import type {Services} from '../services/services';
import type {AppRuntime} from '../store/runtime';
import {createAppStore} from '../store/store';
import {startBackgroundTasks} from '../sync/backgroundTasks';

export async function createRuntime(services: Services): Promise<AppRuntime> {
  const {sqlStorage, config, fetch, secureStore} = services;
  const [driver, catalog] = await Promise.all([
    sqlStorage.openUserDatabase(),
    sqlStorage.openCatalog().then(openCatalog),
  ]);
  await migrateDatabase(driver);
  const database = createDatabase(driver);
  return {
    services,
    database,
    catalog,
    api: createApi({apiUrl: config.apiUrl, fetch, secureStore}),
    store: await createAppStore(database),
    queryClient: new QueryClient(),
  };
}

export async function startApp(services: Services): Promise<AppRuntime> {
  const runtime = await createRuntime(services);
  startBackgroundTasks(runtime);
  return runtime;
}
