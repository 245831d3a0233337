import { DAY_MS, TEST_EMAIL } from '../../../../test/TestDevice';
import { SyncError } from '../../../api';
import {
  advanceTime,
  client,
  createDevice,
  listServerIds,
  phone,
  shareWords,
  tablet,
} from './fixture';

const OTHER_EMAIL = 'bureau@example.com';

test.each([
  ['sign-out', () => phone.controller.signOut()],
  ['a 401', async () => client.revokeAllSessions()],
  ['switching sync off', () => phone.controller.setEnabled(false)],
])('%s erases nothing, and the queue is sent after the next sign-in', async (_name, endSync) => {
  await shareWords(1);
  await phone.addWord(2);
  await endSync();
  await phone.runSync();
  expect([await phone.listWordIds(), listServerIds()]).toEqual([[1, 2], [1]]);
  await phone.signIn();
  expect(listServerIds()).toEqual([1, 2]);
});

test('sign-out revokes the session', async () => {
  const token = await phone.tokenStore.getToken();
  await phone.controller.signOut();
  expect([client.sessions.has(token!), await phone.tokenStore.getToken()]).toEqual([false, null]);
});

test('sign-out works while a sync hangs', async () => {
  const callStart = new Promise((resolve) => {
    client.interceptor = () => {
      client.interceptor = null;
      resolve(null);
      return new Promise(() => undefined);
    };
  });
  void phone.runSync();
  await callStart;
  await phone.controller.signOut();
  expect(phone.state).toMatchObject({ email: null, isSyncing: false, failure: null });
});

test('the first sign-in merges, and sends no deletion made without an account', async () => {
  await shareWords(1);
  advanceTime(1000);
  const device = await createDevice();
  await device.addWord(1);
  await device.deleteWord(1);
  await device.addWord(2);
  await device.signIn();
  expect([await device.listWordIds(), listServerIds()]).toEqual([
    [1, 2],
    [1, 2],
  ]);
});

test('a token left by an earlier install is not used', async () => {
  const device = await createDevice();
  await device.tokenStore.setToken(client.createSession(TEST_EMAIL).token);
  await device.controller.setEnabled(true);
  await device.runSync();
  expect([device.getStatus().reason, client.calls]).toEqual(['signedOut', []]);
});

describe('another account', () => {
  beforeEach(async () => {
    await tablet.signIn(OTHER_EMAIL);
    await tablet.addWord(9);
    await tablet.runSync();
    advanceTime(1000);
    await shareWords(1);
    await phone.addWord(2);
  });

  test('gets neither the cursor nor the favourites of the first', async () => {
    await phone.signIn(OTHER_EMAIL, false);
    expect([await phone.listWordIds(), listServerIds(OTHER_EMAIL)]).toEqual([[9], [9]]);
  });

  test('gets the favourites when the user merges', async () => {
    await phone.signIn(OTHER_EMAIL, true);
    expect(listServerIds(OTHER_EMAIL).sort()).toEqual([1, 2, 9]);
  });

  test('leaves the first account’s unsent edits for its next sign-in', async () => {
    await phone.deleteWord(1);
    await phone.signIn(OTHER_EMAIL, false);
    await phone.signIn(TEST_EMAIL, false);
    expect([await phone.listWordIds(), listServerIds()]).toEqual([[2], [2]]);
  });
});

describe('account deletion', () => {
  test('keeps the favourites, and a new account at that address receives them', async () => {
    await shareWords(1);
    await phone.controller.deleteAccount();
    expect(listServerIds()).toEqual([]);
    await phone.signIn();
    expect([await phone.listWordIds(), listServerIds()]).toEqual([[1], [1]]);
  });

  test('does not lose the favourites archived on another device', async () => {
    await shareWords(1);
    await tablet.signIn(OTHER_EMAIL);
    await phone.controller.deleteAccount();
    await tablet.signIn();
    expect(await tablet.listWordIds()).toEqual([1]);
  });

  test('keeps the session when it fails', async () => {
    client.failCalls();
    await expect(phone.controller.deleteAccount()).rejects.toThrow(SyncError);
    expect(await phone.tokenStore.getToken()).not.toBeNull();
  });
});

test.each([
  [29, 1],
  [31, 0],
])(
  'without an account, %i days after a deletion, the row count is %i',
  async (dayCount, rowCount) => {
    const device = await createDevice();
    await device.addWord(1);
    await device.deleteWord(1);
    advanceTime(dayCount * DAY_MS);
    await device.runSync();
    expect(await device.database.getAll('SELECT 1 FROM favorites')).toHaveLength(rowCount);
  },
);

test('a signed-out device keeps an old tombstone for its account', async () => {
  await shareWords(1);
  await phone.controller.signOut();
  await phone.deleteWord(1);
  advanceTime(31 * DAY_MS);
  await phone.runSync();
  expect(await phone.listPending()).toMatchObject([{ refId: 1, deleted: true }]);
});
