import {QueryClientProvider} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {Provider as StoreProvider} from 'react-redux';
import {DatabaseContext} from '../database/useLiveQuery';
import {ServicesContext} from '../services/services';
import {RuntimeContext, type AppRuntime} from '../store/runtime';

interface AppProvidersProps {
  runtime: AppRuntime;
  children: ReactNode;
}

export function AppProviders({runtime, children}: AppProvidersProps) {
  return (
    <RuntimeContext value={runtime}>
      <ServicesContext value={runtime.services}>
        <DatabaseContext value={runtime.database}>
          <StoreProvider store={runtime.store}>
            <QueryClientProvider client={runtime.queryClient}>
              {children}
            </QueryClientProvider>
          </StoreProvider>
        </DatabaseContext>
      </ServicesContext>
    </RuntimeContext>
  );
}
