import type { SqlDatabase } from '@lutrin/lexicon';
import { useCallback, useEffect, useState } from 'react';
import { getSettings, openUserDatabase, type OpenedUserDatabase, type Settings } from '../database';
import type { AppServices } from '../services';

export interface Databases extends OpenedUserDatabase {
  contentDatabase: SqlDatabase;
  initialSettings: Settings;
}

export type LaunchState =
  | { status: 'opening' | 'installing' }
  | { status: 'failed'; error: unknown }
  | { status: 'ready'; databases: Databases };

async function openDatabases(
  services: AppServices,
  onInstallStart: () => void,
): Promise<Databases> {
  const contentDatabase = await services.openContentDatabase(onInstallStart);
  const opened = await openUserDatabase(services.userDatabaseFile);
  return { ...opened, contentDatabase, initialSettings: await getSettings(opened.userDatabase) };
}

/** Opens the databases. Returns the progress and a function that tries again after a failure. */
export function useLaunch(services: AppServices): [LaunchState, () => void] {
  const [state, setState] = useState<LaunchState>({ status: 'opening' });
  const startLaunch = useCallback(() => {
    openDatabases(services, () => setState({ status: 'installing' })).then(
      (databases) => setState({ status: 'ready', databases }),
      (error: unknown) => setState({ status: 'failed', error }),
    );
  }, [services]);
  useEffect(startLaunch, [startLaunch]);
  const retryLaunch = useCallback(() => {
    setState({ status: 'opening' });
    startLaunch();
  }, [startLaunch]);
  return [state, retryLaunch];
}
