import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Provider as StoreProvider } from 'react-redux';
import { ToastProvider } from '../components';
import { UserDatabaseContext } from '../database';
import { SettingsProvider } from '../features/settings';
import { SyncProvider } from '../features/sync';
import { ContentDatabaseContext } from '../services';
import { createStore } from './store';
import type { Databases } from './useLaunch';

const QUERY_CACHE_MS = 60_000;

function createQueryClient(): QueryClient {
  // Every query reads a local database: none waits for the network, and a retry would only delay the error.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        gcTime: QUERY_CACHE_MS,
        structuralSharing: false,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** The providers that need the opened databases. */
export function Providers({
  databases,
  children,
}: {
  databases: Databases;
  children: ReactNode;
}): ReactElement {
  const [store] = useState(createStore);
  const [queryClient] = useState(createQueryClient);
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return (
    <ContentDatabaseContext value={databases.contentDatabase}>
      <UserDatabaseContext value={databases.userDatabase}>
        <StoreProvider store={store}>
          <QueryClientProvider client={queryClient}>
            <SettingsProvider initialSettings={databases.initialSettings}>
              <SyncProvider>
                <ToastProvider>
                  <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
                </ToastProvider>
              </SyncProvider>
            </SettingsProvider>
          </QueryClientProvider>
        </StoreProvider>
      </UserDatabaseContext>
    </ContentDatabaseContext>
  );
}
