import { DeviceEventEmitter } from 'react-native';
import { createNetworkMonitor } from '../networkMonitor';

let mockType = 'wifi';

/** The state that the iOS and Android modules send. */
function mockGetNativeState() {
  return { type: mockType, isConnected: !['none', 'unknown'].includes(mockType), details: {} };
}

// Only the native module is replaced: the library's JavaScript runs.
jest.mock('@react-native-community/netinfo/lib/commonjs/internal/nativeModule', () => ({
  __esModule: true,
  default: {
    configure: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getCurrentState: async () => mockGetNativeState(),
  },
}));

function changeNetworkType(type: string) {
  mockType = type;
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', mockGetNativeState());
}

async function createSubscribedMonitor() {
  const monitor = createNetworkMonitor();
  const listener = jest.fn();
  const unsubscribe = monitor.subscribe(listener);
  await monitor.checkIsOnline();
  listener.mockClear();
  return { monitor, listener, unsubscribe };
}

beforeEach(() => {
  mockType = 'wifi';
});

test.each([
  ['wifi', true],
  ['cellular', true],
  ['unknown', true],
  ['none', false],
])('checkIsOnline for the type %s is %s', async (type, expected) => {
  mockType = type;
  expect(await createNetworkMonitor().checkIsOnline()).toBe(expected);
});

test('checkIsOnline does not notify a subscriber of an unchanged state', async () => {
  const { monitor, listener } = await createSubscribedMonitor();
  await monitor.checkIsOnline();
  expect(listener).not.toHaveBeenCalled();
});

test('a subscriber is notified once for each change', async () => {
  const { listener } = await createSubscribedMonitor();
  for (const type of ['none', 'none', 'cellular', 'wifi']) changeNetworkType(type);
  expect(listener.mock.calls).toEqual([[false], [true], [true]]);
});

test('unsubscribing stops the notifications', async () => {
  const { listener, unsubscribe } = await createSubscribedMonitor();
  unsubscribe();
  changeNetworkType('none');
  expect(listener).not.toHaveBeenCalled();
});

test('no reachability request is sent', async () => {
  const fetchMock = jest.fn(() => new Promise<Response>(() => undefined));
  globalThis.fetch = fetchMock;
  await createSubscribedMonitor();
  expect(fetchMock).not.toHaveBeenCalled();
});
