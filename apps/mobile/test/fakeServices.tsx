import { randomUUID } from 'node:crypto';
import { useEffect, type ReactElement } from 'react';
import { Text } from 'react-native';
import type { AppServices, MapViewProps, NetworkMonitor, WebViewProps } from '../src/services';
import { createFakeTokenStore, FakeSyncClient } from './FakeSyncClient';
import { TEST_CONTENT_PATH } from './paths';
import { createUserDatabaseFile, openSqliteFile } from './sqliteFile';

export interface FakeNetworkMonitor extends NetworkMonitor {
  setIsOnline(isOnline: boolean): void;
}

export function createFakeNetworkMonitor(isInitiallyOnline = true): FakeNetworkMonitor {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = isInitiallyOnline;
  return {
    checkIsOnline: async () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setIsOnline(value) {
      isOnline = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}

function FakeWebView({ url, onLoad }: WebViewProps): ReactElement {
  useEffect(onLoad, [onLoad]);
  return <Text testID="web-view">{`<html><body>${url}</body></html>`}</Text>;
}

function FakeMapView({ mapType, onLoad }: MapViewProps): ReactElement {
  useEffect(onLoad, [onLoad]);
  return <Text testID="map-view">{mapType}</Text>;
}

export function createFakeServices(overrides: Partial<AppServices> = {}): AppServices {
  return {
    openContentDatabase: async () => openSqliteFile(TEST_CONTENT_PATH, { readonly: true }),
    userDatabaseFile: createUserDatabaseFile(),
    syncClient: new FakeSyncClient(),
    tokenStore: createFakeTokenStore(),
    networkMonitor: createFakeNetworkMonitor(),
    createUuid: randomUUID,
    shareText: jest.fn(async () => undefined),
    speakText: jest.fn(async () => undefined),
    playHaptic: jest.fn(),
    openExternalUrl: jest.fn(async () => undefined),
    interceptBackButton: jest.fn(() => () => undefined),
    subscribeToLinks: jest.fn(() => () => undefined),
    hideSplashScreen: jest.fn(),
    MapView: FakeMapView,
    WebView: FakeWebView,
    ...overrides,
  };
}
