import { useQueryClient } from '@tanstack/react-query';
import { createContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { invalidateScope, useUserDatabase } from '../../database';
import { useRequiredContext, useServices } from '../../services';
import { SyncController } from './SyncController';
import { updateSyncState } from './syncSlice';

const SyncContext = createContext<SyncController | null>(null);

export function useSyncController(): SyncController {
  return useRequiredContext(SyncContext, 'SyncContext');
}

/** Syncs at launch, on returning to the foreground and on reconnection. */
export function SyncProvider({ children }: { children: ReactNode }): ReactElement {
  const { syncClient, tokenStore, networkMonitor } = useServices();
  const database = useUserDatabase();
  const queryClient = useQueryClient();
  const dispatch = useDispatch();
  const [controller] = useState(
    () =>
      new SyncController({
        syncClient,
        tokenStore,
        networkMonitor,
        database,
        getTime: () => Date.now(),
        onStateChange: (change) => dispatch(updateSyncState(change)),
        onFavoritesChange: () => void invalidateScope(queryClient, 'favorites'),
      }),
  );

  useEffect(() => {
    void controller.requestSync();
    // A request without a connection makes no call: it only updates the status.
    const unsubscribeFromNetwork = networkMonitor.subscribe(() => void controller.requestSync());
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void controller.requestSync();
      // The system suspends timers in the background.
      else controller.scheduleSync.flush();
    });
    return () => {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
      controller.stopSync();
    };
  }, [controller, networkMonitor]);

  return <SyncContext value={controller}>{children}</SyncContext>;
}
