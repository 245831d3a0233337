import type { SqlDatabase } from '@lutrin/lexicon';
import { createHttpSyncClient } from '@lutrin/mobile/src/api';
import {
  InsufficientSpaceError,
  type AppServices,
  type Unsubscribe,
} from '@lutrin/mobile/src/services';
import { MapViewStandIn, WebViewStandIn } from './nativeViews';
import { contentDatabase, createUserDatabaseFile } from './remoteDatabases';
import { getScenario, SCENARIO_EVENT } from './scenario';
import { showShareSheet } from './shareSheet';
import { tokenStore } from './tokenStore';

const SIMULATED_MISSING_BYTE_COUNT = 240_000_000;

function addWindowListener<Name extends string>(
  name: Name,
  listener: (event: Event) => void,
): Unsubscribe {
  window.addEventListener(name, listener);
  return () => window.removeEventListener(name, listener);
}

async function openContentDatabase(onInstallStart: () => void): Promise<SqlDatabase> {
  const { launch } = getScenario();
  if (launch === 'diskFull') throw new InsufficientSpaceError(SIMULATED_MISSING_BYTE_COUNT);
  if (launch === 'failed') throw new Error('The scenario sets launch to "failed"');
  if (launch === 'installing') {
    onInstallStart();
    await new Promise((resolve) => addWindowListener(SCENARIO_EVENT, resolve));
  }
  return contentDatabase;
}

export function createPreviewServices(): AppServices {
  return {
    openContentDatabase,
    userDatabaseFile: createUserDatabaseFile(),
    syncClient: createHttpSyncClient(
      getScenario().syncServerUrl ?? process.env.EXPO_PUBLIC_SYNC_SERVER_URL,
      { isRelease: false },
    ),
    tokenStore,
    networkMonitor: {
      checkIsOnline: async () => !getScenario().isOffline,
      subscribe: (listener) =>
        addWindowListener(SCENARIO_EVENT, () => listener(!getScenario().isOffline)),
    },
    createUuid: () => crypto.randomUUID(),
    shareText: showShareSheet,
    speakText: async (text) =>
      speechSynthesis.speak(Object.assign(new SpeechSynthesisUtterance(text), { lang: 'fr-FR' })),
    playHaptic: () => undefined,
    openExternalUrl: async (url) => void window.open(url, '_blank', 'noopener'),
    // The Escape key stands in for Android's back button.
    interceptBackButton: (handler) =>
      addWindowListener(
        'keydown',
        (event) => (event as KeyboardEvent).key === 'Escape' && handler(),
      ),
    // "#mot/table" in the address stands in for "lutrin://mot/table".
    subscribeToLinks(listener) {
      const reportLink = (): void => listener(`lutrin://${location.hash.slice(1)}`);
      reportLink();
      return addWindowListener('hashchange', reportLink);
    },
    hideSplashScreen: () => undefined,
    MapView: getScenario().isMapUnavailable ? null : MapViewStandIn,
    WebView: WebViewStandIn,
  };
}
