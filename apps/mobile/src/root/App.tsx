import { useFonts } from 'expo-font';
import { useEffect, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { i18n } from '../i18n';
import { ServicesContext, type AppServices } from '../services';
import { FONT_ASSETS, ThemeProvider } from '../theme';
import { ErrorBoundary } from './ErrorBoundary';
import { LaunchScreen } from './LaunchScreen';
import { Navigation } from './Navigation';
import { Providers } from './Providers';
import { QuarantineNotice } from './QuarantineNotice';
import { useLaunch } from './useLaunch';

export function App({ services }: { services: AppServices }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [launchState, retryLaunch] = useLaunch(services);
  // After `fontError`, the app starts with the system fonts.
  const areFontsSettled = areFontsLoaded || fontError !== null;
  const hasScreen = areFontsSettled && launchState.status !== 'opening';

  useEffect(() => {
    if (hasScreen) services.hideSplashScreen();
  }, [hasScreen, services]);

  if (!areFontsSettled) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <I18nextProvider i18n={i18n}>
            <ThemeProvider>
              <ErrorBoundary>
                {launchState.status === 'ready' ? (
                  <Providers databases={launchState.databases}>
                    <QuarantineNotice wasQuarantined={launchState.databases.wasQuarantined}>
                      <Navigation />
                    </QuarantineNotice>
                  </Providers>
                ) : (
                  <LaunchScreen state={launchState} onRetry={retryLaunch} />
                )}
              </ErrorBoundary>
            </ThemeProvider>
          </I18nextProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
