import {QueryClient} from '@tanstack/react-query';
import {createRuntime} from '../../navigation/startApp';
import type {CatalogRelease} from '../../recognition/release';
import type {Services} from '../../services/services';
import {setOnline} from '../../store/connectivity';
import {createTestCatalog} from './testCatalog';
import {createTestServices} from './testServices';

interface TestRuntimeOptions {
  releases?: Partial<CatalogRelease>[];
  services?: Partial<Services>;
  isOnline?: boolean;
}

/** The app on fakes, with no background task started. */
export async function createTestRuntime({
  releases = [],
  services: overrides,
  isOnline = false,
}: TestRuntimeOptions = {}) {
  const fakes = createTestServices(await createTestCatalog(releases));
  const services = Object.assign(fakes, overrides);
  const runtime = await createRuntime(services);
  services.connectivity.setOnline(isOnline);
  runtime.store.dispatch(setOnline(isOnline));
  // An infinite `gcTime` sets no timer, so Jest can exit.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {gcTime: Infinity, retry: false},
      mutations: {gcTime: Infinity},
    },
  });
  return {...runtime, services, queryClient};
}
