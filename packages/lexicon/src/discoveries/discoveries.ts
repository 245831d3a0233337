import { buildJsonObject, queryJson } from '../content';
import type { Entry, SqlDatabase } from '../content';
import { getEntryFields, SENSE_EXAMPLE_FIELDS, type Example } from '../entries';
import { drawPosition, type Random } from './drawPosition';
import type { DiscoveryMode } from './schema';

export interface Discovery extends Entry {
  /** An example of the first sense. */
  example: Example | null;
}

const NO_REPEAT_COUNT = 50;
const MILLISECONDS_PER_DAY = 86_400_000;

const POOL_SIZE_SQL =
  'SELECT coalesce(max(position) + 1, 0) AS poolSize FROM discovery_pools WHERE mode = ?';

const DISCOVERY_SQL = `SELECT ${buildJsonObject({
  ...getEntryFields('e'),
  example: `json((SELECT ${buildJsonObject(SENSE_EXAMPLE_FIELDS)} FROM senses s
    JOIN examples x ON x.sense_key = s.key JOIN sentences ON sentences.key = x.sentence_key
    WHERE s.entry_key = e.key AND s.position = 0 ORDER BY length(text) < 30, length(text) LIMIT 1))`,
})} AS json FROM discovery_pools p JOIN entries e ON e.key = p.entry_key WHERE p.mode = ? AND p.position = ?`;

async function getPoolSize(database: SqlDatabase, mode: DiscoveryMode): Promise<number> {
  const [row] = await database.getAll<{ poolSize: number }>(POOL_SIZE_SQL, [mode]);
  return row?.poolSize ?? 0;
}

/**
 * Returns a function that draws uniformly from a mode's pool, and never one of its last 50 draws.
 * It resolves to null when the pool is empty.
 */
export function createDiscoverySampler(
  database: SqlDatabase,
  mode: DiscoveryMode,
  random: Random = Math.random,
): () => Promise<Discovery | null> {
  const recentPositions: number[] = [];
  let poolSize: number | undefined;
  return async () => {
    poolSize ??= await getPoolSize(database, mode);
    const position = drawPosition(poolSize, recentPositions, random);
    recentPositions.push(position);
    if (recentPositions.length > Math.min(NO_REPEAT_COUNT, poolSize - 1)) recentPositions.shift();
    return queryJson<Discovery>(database, DISCOVERY_SQL, [mode, position]);
  };
}

/** Returns the number of the local calendar day of `date`, counted from 1970-01-01. */
export function getDayNumber(date: Date): number {
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / MILLISECONDS_PER_DAY;
}

/** Walks through the rare words, which the build stores in a shuffled order, one a day. */
export async function getWordOfTheDay(
  database: SqlDatabase,
  dayNumber: number,
): Promise<Discovery | null> {
  const poolSize = await getPoolSize(database, 'rare');
  return poolSize === 0 ? null : queryJson(database, DISCOVERY_SQL, ['rare', dayNumber % poolSize]);
}
