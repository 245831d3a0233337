import { createUserDatabaseFile } from '../../../test/sqliteFile';
import { addFavorite, checkIsFavorite, listFavoriteLabels, setFavoriteDeleted } from '../favorites';
import { addGameSession, getBestScore } from '../gameSessions';
import {
  addHistoryItem,
  deleteHistoryItem,
  listHistoryItems,
  listRecentItems,
  restoreHistoryItem,
} from '../history';
import { openUserDatabase } from '../openUserDatabase';
import { getSettings, updateSettings } from '../settings';
import type { UserDatabase } from '../userDatabase';

let database: UserDatabase;
beforeEach(async () => {
  database = (await openUserDatabase(createUserDatabaseFile(':memory:'))).userDatabase;
});

describe('favourites', () => {
  const addWord = (refId: number, label: string, now: number) =>
    addFavorite(database, { kind: 'word', refId, label, id: `${refId}-${now}` }, now);

  test('a favourite is one kind and one id, not a spelling', async () => {
    await addWord(1, 'livre', 1);
    expect(await checkIsFavorite(database, { kind: 'word', refId: 1 })).toBe(true);
    expect(await checkIsFavorite(database, { kind: 'word', refId: 2 })).toBe(false);
    expect(await checkIsFavorite(database, { kind: 'article', refId: 1 })).toBe(false);
  });

  test('adding twice makes one row', async () => {
    await addWord(1, "l'été'; --", 1);
    await addWord(1, "l'été'; --", 2);
    expect(await listFavoriteLabels(database, 'word')).toEqual(["l'été'; --"]);
  });

  test.each([
    [
      'an undo keeps the position',
      () => setFavoriteDeleted(database, { kind: 'word', refId: 1 }, false, 4),
      ['b', 'a'],
    ],
    ['starring again moves to the top', () => addWord(1, 'a', 4), ['a', 'b']],
  ])('%s', async (_name, reviveRow, expectedLabels) => {
    await addWord(1, 'a', 1);
    await addWord(2, 'b', 2);
    await setFavoriteDeleted(database, { kind: 'word', refId: 1 }, true, 3);
    await reviveRow();
    expect(await listFavoriteLabels(database, 'word')).toEqual(expectedLabels);
  });
});

describe('history', () => {
  const listItems = () => listHistoryItems(database, { offset: 0, limit: 99 });
  const listEntryIds = async () => (await listItems()).map(({ entryId }) => entryId);
  const viewEntry = (entryId: number, viewedAt = 0) =>
    addHistoryItem(database, { id: 'id', entryId, label: '', query: '', viewedAt });
  async function viewEntries(...entryIds: number[]) {
    for (const entryId of entryIds) await viewEntry(entryId);
  }

  test('only a consecutive view is merged', async () => {
    await viewEntries(1, 1, 2, 1);
    expect(await listEntryIds()).toEqual([1, 2, 1]);
  });

  test('a merged view takes the later time', async () => {
    await viewEntry(1, 5);
    await viewEntry(1, 9);
    expect(await listItems()).toMatchObject([{ viewedAt: 9 }]);
  });

  test('the oldest view is pruned, even after the clock was set back', async () => {
    await updateSettings(database, { historyLimit: 2 });
    for (const entryId of [1, 2, 3]) await viewEntry(entryId, -entryId);
    expect(await listEntryIds()).toEqual([3, 2]);
  });

  test('lowering the limit prunes', async () => {
    await viewEntries(1, 2, 3);
    await updateSettings(database, { historyLimit: 1 });
    expect(await listEntryIds()).toEqual([3]);
  });

  test('an undo restores the position after a later view', async () => {
    await viewEntries(1, 2);
    const [item] = await listItems();
    await deleteHistoryItem(database, item!);
    await viewEntry(3);
    await restoreHistoryItem(database, item!);
    expect(await listEntryIds()).toEqual([3, 2, 1]);
  });

  test('the recent items name each entry once', async () => {
    await viewEntries(1, 2, 3, 2, 3);
    expect(await listRecentItems(database, 2)).toMatchObject([{ entryId: 3 }, { entryId: 2 }]);
  });
});

test('a setting changes alone', async () => {
  await updateSettings(database, { theme: 'dark' });
  await updateSettings(database, { textScale: 2 });
  expect(await getSettings(database)).toEqual({ historyLimit: 500, theme: 'dark', textScale: 2 });
});

test('the best score is null, then the highest stored', async () => {
  expect(await getBestScore(database)).toBeNull();
  for (const score of [40, 98, 70]) {
    const session = {
      id: `${score}`,
      startedAt: 0,
      questions: 10,
      correct: 10,
      hintsUsed: 1,
      score,
    };
    await addGameSession(database, session);
  }
  expect(await getBestScore(database)).toBe(98);
});
