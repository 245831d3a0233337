import { SyncError } from '../../../api';
import { client, listServerIds, phone } from './fixture';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a sync starts 5 s after the last of several changes', async () => {
  await phone.addWord(1);
  phone.controller.scheduleSync();
  await jest.advanceTimersByTimeAsync(3000);
  phone.controller.scheduleSync();
  await jest.advanceTimersByTimeAsync(4999);
  expect(client.calls).toEqual([]);
  await jest.advanceTimersByTimeAsync(1);
  expect(listServerIds()).toEqual([1]);
});

test('a slow server gives the offline state after 10 s, and the change stays queued', async () => {
  await phone.addWord(1);
  client.delayCalls(60_000);
  void phone.runSync();
  await jest.advanceTimersByTimeAsync(9999);
  expect(phone.getStatus().name).toBe('syncing');
  await jest.advanceTimersByTimeAsync(1);
  expect(phone.getStatus()).toEqual({ name: 'offline', reason: 'network' });
  expect(await phone.listPending()).toHaveLength(1);
});

test('an offline device makes no call', async () => {
  phone.networkMonitor.setIsOnline(false);
  await phone.runSync();
  expect([phone.getStatus().name, client.calls]).toEqual(['offline', []]);
});

test('a server fault keeps the session, and the next sync recovers', async () => {
  client.failCalls(new SyncError('internalError', 'Simulated fault'));
  await phone.runSync();
  expect(phone.getStatus()).toEqual({ name: 'offline', reason: 'server' });
  client.interceptor = null;
  await phone.runSync();
  expect(phone.getStatus().name).toBe('idle');
});

test('a refused token gives the unavailable state, and is not sent again', async () => {
  client.revokeAllSessions();
  await phone.runSync();
  await phone.runSync();
  expect(phone.getStatus()).toEqual({ name: 'unavailable', reason: 'sessionExpired' });
  expect(client.calls).toHaveLength(1);
});
