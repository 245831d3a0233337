import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import * as SplashScreen from 'expo-splash-screen';
import { BackHandler, Linking, Platform, Share } from 'react-native';
import { createHttpSyncClient } from '../../api';
import type { AppServices } from '../types';
import { openContentDatabase, type BundledContent } from './contentDatabase';
import { NativeMapView } from './NativeMapView';
import { NativeWebView } from './NativeWebView';
import { createNetworkMonitor } from './networkMonitor';
import { speakText } from './speech';
import { tokenStore } from './tokenStore';
import { userDatabaseFile } from './userDatabaseFile';

const HAPTICS = {
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function createNativeServices(content: BundledContent): AppServices {
  void SplashScreen.preventAutoHideAsync();
  // Android crashes when a map mounts without a key.
  const canShowMap =
    Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasGoogleMapsApiKey === true;
  return {
    openContentDatabase: (onInstallStart) => openContentDatabase(content, onInstallStart),
    userDatabaseFile,
    syncClient: createHttpSyncClient(process.env.EXPO_PUBLIC_SYNC_SERVER_URL, {
      isRelease: !__DEV__,
    }),
    tokenStore,
    networkMonitor: createNetworkMonitor(),
    createUuid: randomUUID,
    shareText: async (message) => void (await Share.share({ message })),
    speakText,
    // A device without a vibrator rejects, which is no reason to interrupt the user.
    playHaptic: (kind) => void HAPTICS[kind]().catch(() => undefined),
    openExternalUrl: (url) => Linking.openURL(url),
    interceptBackButton(handler) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        handler();
        return true;
      });
      return () => subscription.remove();
    },
    subscribeToLinks(listener) {
      void Linking.getInitialURL().then((url) => url && listener(url));
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
    hideSplashScreen: SplashScreen.hide,
    MapView: canShowMap ? NativeMapView : null,
    WebView: NativeWebView,
  };
}
