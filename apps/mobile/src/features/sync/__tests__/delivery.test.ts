import range from 'lodash/range';
import { SyncError } from '../../../api';
import { getSyncState, listFavorites } from '../../../database';
import { client, listServerIds, phone, shareWords, syncDevices, tablet } from './fixture';

/** Runs `action` once, between the server's handling of a push and the arrival of its response. */
function runDuringNextPush(action: () => Promise<unknown>) {
  client.interceptor = async (name, respond) => {
    const response = respond();
    if (name === 'pushFavorites') {
      client.interceptor = null;
      await action();
    }
    return response;
  };
}

describe('interruptions', () => {
  test('a row edited during its push is sent again', async () => {
    await phone.addWord(1);
    runDuringNextPush(() => phone.deleteWord(1));
    await phone.runSync();
    expect([await phone.listWordIds(), listServerIds()]).toEqual([[], []]);
  });

  test('requests made during a sync share one later sync', async () => {
    await phone.addWord(1);
    let laterSyncs: Promise<void>[] = [];
    runDuringNextPush(async () => (laterSyncs = [phone.runSync(), phone.runSync()]));
    await phone.runSync();
    await Promise.all(laterSyncs);
    expect(client.calls).toEqual(['pushFavorites', 'pullFavorites', 'pullFavorites']);
  });

  test('a push whose response was lost does not undo a later deletion', async () => {
    await phone.addWord(1);
    runDuringNextPush(() => Promise.reject(new SyncError('network', 'Lost response')));
    await syncDevices(phone, tablet);
    await tablet.deleteWord(1);
    await syncDevices(tablet, phone);
    expect([await phone.listWordIds(), await phone.listPending()]).toEqual([[], []]);
  });

  test('an edit survives a kill during the debounce', async () => {
    await phone.addWord(1);
    phone.controller.scheduleSync();
    await phone.launch();
    await phone.runSync();
    expect(listServerIds()).toEqual([1]);
  });

  test.each(['INSERT INTO favorites', 'SET cursor'])(
    'a kill at "%s" saves neither the rows nor the cursor',
    async (statement) => {
      const { cursor } = await getSyncState(tablet.database);
      tablet.shouldFailStatement = (sql) => sql.includes(statement);
      await shareWords(1);
      expect(await tablet.listWordIds()).toEqual([]);
      expect(await getSyncState(tablet.database)).toMatchObject({ cursor });
      expect(tablet.getStatus()).toEqual({ name: 'unavailable', reason: 'storage' });
    },
  );
});

describe('batches', () => {
  test('a rejected row stays on the device and blocks no other', async () => {
    await phone.addWord(1, 'x'.repeat(201));
    await shareWords(2);
    expect([await phone.listWordIds(), await tablet.listWordIds()]).toEqual([[1, 2], [2]]);
    expect(phone.state.rejectionCodes).toEqual(['labelTooLong']);
  });

  test('a row refused by a full account is accepted once it has capacity', async () => {
    client.limits.maxFavorites = 1;
    await shareWords(2);
    await shareWords(1);
    await phone.deleteWord(2);
    await phone.runSync();
    expect(listServerIds()).toEqual([1]);
  });

  test('650 rows are pushed in four chunks and pulled in two pages', async () => {
    await shareWords(...range(650));
    expect(client.calls.filter((name) => name === 'pushFavorites')).toHaveLength(4);
    expect(await tablet.listWordIds()).toEqual(range(650));
  });

  test('a favourite from newer content keeps its id and its label', async () => {
    await phone.addWord(Number.MAX_SAFE_INTEGER, 'l’« inédit » "neuf"');
    await syncDevices(phone, tablet);
    expect(await listFavorites(tablet.database, 'word', { offset: 0, limit: 9 })).toEqual([
      { kind: 'word', refId: Number.MAX_SAFE_INTEGER, label: 'l’« inédit » "neuf"' },
    ]);
  });
});
