import Database from 'better-sqlite3';
import countBy from 'lodash/countBy';
import seedrandom from 'seedrandom';
import {
  createDiscoverySampler,
  createGame,
  DISCOVERY_SCHEMA,
  getDayNumber,
  getWordOfTheDay,
} from '..';
import { CONTENT_SCHEMA } from '../../content';

function createPool(poolSize: number) {
  const connection = new Database(':memory:');
  connection.exec(`${CONTENT_SCHEMA} ${DISCOVERY_SCHEMA}
    WITH RECURSIVE n(i) AS (SELECT 0 UNION ALL SELECT i + 1 FROM n WHERE i < ${poolSize - 1})
    INSERT INTO entries SELECT i, i, 'mot' || i, '', NULL, '', 'noun', 'word', NULL, 3, 0, 0, 0, 0, '', NULL FROM n;
    INSERT INTO discovery_pools SELECT 'rare', key, key FROM entries;
    INSERT INTO game_questions SELECT key, key, '' FROM entries;`);
  return {
    getAll: async (sql: string, parameters: unknown[] = []) =>
      connection.prepare(sql).all(parameters) as never,
  };
}

async function drawIds(poolSize: number, drawCount: number, seed: string) {
  const drawDiscovery = createDiscoverySampler(createPool(poolSize), 'rare', seedrandom(seed));
  const ids = [];
  while (ids.length < drawCount) ids.push((await drawDiscovery())!.id);
  return ids;
}

test.each(['a', 'b', 'c'])('draws are uniform (seed %s)', async (seed) => {
  const counts = Object.values(countBy(await drawIds(200, 8000, seed)));
  const chiSquared = counts.reduce((sum, count) => sum + (count - 40) ** 2 / 40, 0);
  expect(counts).toHaveLength(200);
  // The 99.9th percentile for 199 degrees of freedom.
  expect(chiSquared).toBeLessThan(267);
});

test.each([51, 60, 500])('none of the last 50 is repeated in a pool of %i', async (poolSize) => {
  const ids = await drawIds(poolSize, 1000, 'a');
  expect(ids.filter((id, index) => ids.slice(Math.max(0, index - 50), index).includes(id))).toEqual(
    [],
  );
});

test('a pool smaller than 50 is exhausted before any repeat', async () => {
  expect(new Set((await drawIds(7, 21, 'a')).slice(14)).size).toBe(7);
});

test('an empty pool gives null', async () => {
  expect(await createDiscoverySampler(createPool(5), 'city')()).toBeNull();
});

test('a game has ten distinct questions', async () => {
  const questions = await createGame(createPool(10), seedrandom('a'));
  expect(new Set(questions.map(({ id }) => id)).size).toBe(10);
});

test('the word of the day changes at local midnight only', async () => {
  const database = createPool(100);
  const getWord = async (date: Date) =>
    (await getWordOfTheDay(database, getDayNumber(date)))?.lemma;
  const word = await getWord(new Date(2027, 2, 28, 0, 0));
  expect(await getWord(new Date(2027, 2, 28, 23, 59))).toBe(word);
  expect(await getWord(new Date(2027, 2, 29, 0, 0))).not.toBe(word);
});
