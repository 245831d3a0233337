import { DAY_MS, MINUTE_MS, TEST_EMAIL } from '../../../../test/TestDevice';
import {
  advanceTime,
  client,
  createDevice,
  listServerIds,
  phone,
  shareWords,
  syncDevices,
  tablet,
} from './fixture';

function skipPastPurge() {
  client.getAccount(TEST_EMAIL).purgeTombstones(advanceTime(35 * DAY_MS));
}

describe('cursor', () => {
  test('an offline edit uploaded after another device synced still reaches it', async () => {
    await phone.addWord(1);
    advanceTime(60 * MINUTE_MS);
    await tablet.addWord(2);
    await tablet.runSync();
    advanceTime(60 * MINUTE_MS);
    await syncDevices(phone, tablet);
    expect(await tablet.listWordIds()).toEqual([1, 2]);
  });

  test('`since` is the server’s cursor, whatever the device clock says', async () => {
    tablet.clockSkewMs = DAY_MS;
    await shareWords(1);
    const pullSpy = jest.spyOn(client, 'pullFavorites');
    await tablet.runSync();
    expect(pullSpy.mock.calls[0]?.[1]).toEqual({ since: '2026-05-01T10:00:00.000Z' });
  });

  test('a push that commits during another device’s pull arrives with the next pull', async () => {
    await phone.addWord(1);
    client.interceptor = async (_name, respond) => {
      const response = respond();
      client.interceptor = null;
      await phone.runSync();
      return response;
    };
    await syncDevices(tablet, tablet);
    expect(await tablet.listWordIds()).toEqual([1]);
  });
});

describe('conflicts', () => {
  test.each(['deletion', 'addition'])(
    'a tie goes to the deletion when the %s is sent first',
    async (first) => {
      await tablet.addWord(1);
      await tablet.deleteWord(1);
      advanceTime(1);
      await phone.addWord(1);
      await syncDevices(...(first === 'deletion' ? [tablet, phone] : [phone, tablet, phone]));
      expect([await phone.listWordIds(), await tablet.listWordIds()]).toEqual([[], []]);
    },
  );

  test('a row from a slightly fast clock can be deleted at once', async () => {
    const fastDevice = await createDevice();
    fastDevice.clockSkewMs = 4 * MINUTE_MS;
    await fastDevice.addWord(1);
    await fastDevice.signIn();
    await tablet.runSync();
    await tablet.deleteWord(1);
    await syncDevices(tablet, fastDevice);
    expect(await fastDevice.listWordIds()).toEqual([]);
  });

  test('a clock that was set back loses no edit', async () => {
    await shareWords(1);
    tablet.clockSkewMs = -DAY_MS;
    await tablet.deleteWord(1);
    await syncDevices(tablet, phone);
    expect(await phone.listWordIds()).toEqual([]);
  });

  test('a row rejected as clockAhead is restamped with the time of its edit', async () => {
    phone.clockSkewMs = 365 * DAY_MS;
    await phone.addWord(1);
    advanceTime(30 * MINUTE_MS);
    await phone.runSync();
    expect(client.getAccount(TEST_EMAIL).listFavorites()).toMatchObject([
      { refId: 1, updatedAt: '2026-05-01T10:00:00.000Z' },
    ]);
  });

  test('a restamped deletion still supersedes the version that it deleted', async () => {
    phone.clockSkewMs = 4 * MINUTE_MS;
    await shareWords(1);
    tablet.clockSkewMs = DAY_MS;
    await tablet.deleteWord(1);
    await tablet.runSync();
    expect(listServerIds()).toEqual([]);
  });

  test('one word starred on two devices is one favourite', async () => {
    await tablet.addWord(1);
    await shareWords(1);
    await phone.runSync();
    const sql = 'SELECT id FROM favorites';
    expect(await phone.database.getAll(sql)).toHaveLength(1);
    expect(await tablet.database.getAll(sql)).toEqual(await phone.database.getAll(sql));
  });

  test('starring again revives the row', async () => {
    await shareWords(1);
    await phone.deleteWord(1);
    await syncDevices(phone, tablet);
    await shareWords(1);
    expect(await tablet.listWordIds()).toEqual([1]);
  });
});

describe('purge', () => {
  beforeEach(async () => {
    await shareWords(1, 2, 3, 4);
    await phone.deleteWord(2);
  });

  test('a paged reset drops the synced rows that it lacks, and keeps pending ones', async () => {
    await phone.runSync();
    skipPastPurge();
    client.limits.pageSize = 1;
    client.interceptor = async (_name, respond) => {
      await tablet.addWord(9);
      return respond();
    };
    await tablet.runSync();
    expect(await tablet.listWordIds()).toEqual([1, 3, 4, 9]);
  });

  test('an interrupted reset drops nothing, and starts over', async () => {
    await phone.runSync();
    skipPastPurge();
    client.limits.pageSize = 1;
    client.interceptor = async (_name, respond) => {
      client.failCalls();
      return respond();
    };
    await tablet.runSync();
    expect(await tablet.listWordIds()).toEqual([1, 2, 3, 4]);
    client.interceptor = null;
    await tablet.runSync();
    expect(await tablet.listWordIds()).toEqual([1, 3, 4]);
  });

  test('a deletion that stayed pending for 35 days is still sent', async () => {
    skipPastPurge();
    await syncDevices(phone, tablet);
    expect(await tablet.listWordIds()).toEqual([1, 3, 4]);
  });

  test('the device purges an old tombstone only once it is acknowledged', async () => {
    await phone.runSync();
    client.interceptor = async (_name, respond) => {
      await phone.deleteWord(3);
      advanceTime(35 * DAY_MS);
      return respond();
    };
    await phone.runSync();
    expect(await phone.database.getAll('SELECT ref_id FROM favorites WHERE deleted')).toEqual([
      { ref_id: 3 },
    ]);
  });
});
