import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../services';

export type LoadStatus = 'checking' | 'loading' | 'loaded' | 'offline' | 'failed';

export interface OnlineLoad {
  status: LoadStatus;
  /** Whether the native view may be mounted. */
  isStarted: boolean;
  handleLoad(): void;
  handleError(): void;
  retryLoad(): void;
}

const LOAD_TIMEOUT_MS = 20_000;

/** Tracks a native view that needs the network: connectivity check, load, timeout and retry. */
export function useOnlineLoad(): OnlineLoad {
  const { networkMonitor } = useServices();
  const [status, setStatus] = useState<LoadStatus>('checking');

  useEffect(() => {
    if (status !== 'checking') return;
    void networkMonitor
      .checkIsOnline()
      .then((isOnline) => setStatus(isOnline ? 'loading' : 'offline'));
  }, [networkMonitor, status]);

  useEffect(() => {
    if (status !== 'loading') return;
    const timer = setTimeout(() => setStatus('failed'), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status]);

  return {
    status,
    isStarted: status === 'loading' || status === 'loaded',
    // A web view reports the end of a load after its error too.
    handleLoad: useCallback(
      () => setStatus((current) => (current === 'loading' ? 'loaded' : current)),
      [],
    ),
    handleError: useCallback(() => setStatus('failed'), []),
    retryLoad: useCallback(() => setStatus('checking'), []),
  };
}
