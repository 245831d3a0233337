import { FakeSyncClient } from '../../../../test/FakeSyncClient';
import { TEST_EMAIL, TestDevice } from '../../../../test/TestDevice';

// Live bindings: the hook below assigns them before each test of the importing file.
export let client: FakeSyncClient;
export let phone: TestDevice;
export let tablet: TestDevice;
let now: number;

export const advanceTime = (durationMs: number) => (now += durationMs);
export const createDevice = () => new TestDevice(client, () => now).launch();

export function listServerIds(email = TEST_EMAIL) {
  const favorites = client.getAccount(email).listFavorites();
  return favorites.map(({ refId }) => refId);
}

export async function syncDevices(...devices: TestDevice[]) {
  for (const device of devices) await device.runSync();
}

/** Stars the words on the phone, then syncs the phone and the tablet. */
export async function shareWords(...refIds: number[]) {
  for (const refId of refIds) await phone.addWord(refId);
  await syncDevices(phone, tablet);
}

beforeEach(async () => {
  now = Date.parse('2026-05-01T10:00:00Z');
  client = new FakeSyncClient(() => now);
  phone = await (await createDevice()).signIn();
  tablet = await (await createDevice()).signIn();
  client.calls.length = 0;
});
