import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APPLICATION_ID = 'app.lutrin';
const ICON_BACKGROUND = '#0E0D10';

/** The app disables sync for such a URL, so the release would lack it without any error. */
function assertReleaseUsesHttps(serverUrl: string | undefined): void {
  if (process.env.NODE_ENV === 'production' && serverUrl && !serverUrl.startsWith('https://')) {
    throw new Error(
      `EXPO_PUBLIC_SYNC_SERVER_URL must start with "https://" in a release build; got "${serverUrl}"`,
    );
  }
}

/** A function, since `expo export` first loads this module before it sets the environment. */
export default function createConfig(): ExpoConfig {
  assertReleaseUsesHttps(process.env.EXPO_PUBLIC_SYNC_SERVER_URL);
  const googleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
  return {
    name: 'Lutrin',
    slug: 'lutrin',
    scheme: 'lutrin',
    version,
    platforms: ['ios', 'android'],
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber: '1',
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleDevelopmentRegion: 'fr', CFBundleLocalizations: ['fr'] },
    },
    android: {
      package: APPLICATION_ID,
      versionCode: 1,
      adaptiveIcon: {
        foregroundImage: './assets/monogram.png',
        monochromeImage: './assets/monogram.png',
        backgroundColor: ICON_BACKGROUND,
      },
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.USE_BIOMETRIC',
        'android.permission.USE_FINGERPRINT',
      ],
    },
    plugins: [
      './plugins/withBackupRules',
      './plugins/withLeftToRightLayout',
      ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
      [
        'expo-splash-screen',
        { image: './assets/monogram.png', imageWidth: 240, backgroundColor: ICON_BACKGROUND },
      ],
      ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
    ],
    extra: { hasGoogleMapsApiKey: Boolean(googleMapsApiKey) },
  };
}
