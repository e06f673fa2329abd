import {setOnline} from '../store/connectivity';
import type {AppRuntime} from '../store/runtime';

export function startConnectivity({services, store}: AppRuntime): () => void {
  return services.connectivity.subscribe(isOnline => {
    store.dispatch(setOnline(isOnline));
  });
}
