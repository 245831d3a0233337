import Constants from 'expo-constants';
import * as Haptics from 'expo-haptics';
import * as SplashScreen from 'expo-splash-screen';
import { BackHandler, Linking, Platform, Share } from 'react-native';
import { createNativeServices } from '..';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: {} } }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('../contentDatabase', () => ({}));
jest.mock('../userDatabaseFile', () => ({}));
jest.mock('../networkMonitor', () => ({ createNetworkMonitor: jest.fn() }));
jest.mock('../NativeMapView', () => ({ NativeMapView: 'NativeMapView' }));
jest.mock('../NativeWebView', () => ({ NativeWebView: 'NativeWebView' }));

function createServices() {
  return createNativeServices({ assetId: 1, manifest: { version: 'v1', byteCount: 1 } });
}

function flushPromises() {
  return new Promise(setImmediate);
}

beforeEach(jest.clearAllMocks);

test('the splash screen stays until the app hides it', () => {
  const services = createServices();
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalledTimes(1);
  expect(SplashScreen.hide).not.toHaveBeenCalled();
  services.hideSplashScreen();
  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});

test.each([
  ['ios', false, 'NativeMapView'],
  ['android', true, 'NativeMapView'],
  ['android', false, null],
] as const)('MapView on %s with hasGoogleMapsApiKey %s is %s', (os, hasKey, expected) => {
  jest.replaceProperty(Platform, 'OS', os);
  Object.assign(Constants.expoConfig!, { extra: { hasGoogleMapsApiKey: hasKey } });
  expect(createServices().MapView).toBe(expected);
});

test('a dismissed share sheet resolves', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  await expect(createServices().shareText('lutrin')).resolves.toBeUndefined();
  expect(share).toHaveBeenCalledWith({ message: 'lutrin' });
});

test('a failed haptic is handled', () => {
  const rejection = Promise.reject(new Error('No vibrator'));
  const catchSpy = jest.spyOn(rejection, 'catch');
  jest.mocked(Haptics.impactAsync).mockReturnValue(rejection);
  createServices().playHaptic('light');
  expect(catchSpy).toHaveBeenCalledTimes(1);
});

test('the back button handler consumes the event until it is unsubscribed', () => {
  const remove = jest.fn();
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener').mockReturnValue({ remove });
  const handler = jest.fn();
  const unsubscribe = createServices().interceptBackButton(handler);
  const onBackPress = addEventListener.mock.lastCall?.[1] as () => boolean;
  expect(onBackPress()).toBe(true);
  expect(handler).toHaveBeenCalledTimes(1);
  unsubscribe();
  expect(remove).toHaveBeenCalledTimes(1);
});

test('the launch link is reported, then each later link', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue('lutrin://mot/aube');
  const listener = jest.fn();
  createServices().subscribeToLinks(listener);
  await flushPromises();
  jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url: 'lutrin://mot/soir' });
  expect(listener.mock.calls).toEqual([['lutrin://mot/aube'], ['lutrin://mot/soir']]);
});

test('a launch without a link reports nothing', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
  const listener = jest.fn();
  createServices().subscribeToLinks(listener);
  await flushPromises();
  expect(listener).not.toHaveBeenCalled();
});
