import type { PullQuery, RejectionCode, SyncClient } from '../../api';
import {
  getSyncState,
  listPendingFavorites,
  savePulledPage,
  savePushResponse,
  type FavoriteKey,
  type UserDatabase,
} from '../../database';
import { callWithTimeout } from './callWithTimeout';

const PUSH_BATCH_SIZE = 200;

export interface SyncContext {
  database: UserDatabase;
  client: SyncClient;
  token: string;
  signal: AbortSignal;
  getTime(): number;
}

type RejectedFavorite = FavoriteKey & { code: RejectionCode };

async function pushPendingFavorites(context: SyncContext): Promise<RejectedFavorite[]> {
  const { database, client, token, signal, getTime } = context;
  const rejectedFavorites: RejectedFavorite[] = [];
  const restampedIds = new Set<string>();
  for (;;) {
    const batch = await listPendingFavorites(database, PUSH_BATCH_SIZE, rejectedFavorites);
    if (batch.length === 0) return rejectedFavorites;
    const response = await callWithTimeout(
      (callSignal) => client.pushFavorites(token, batch, callSignal),
      signal,
    );
    await savePushResponse(database, batch, response, getTime());
    for (const { index, code } of response.rejected) {
      const { id, kind, refId } = batch[index]!;
      // Saving the response restamped the row, which gets one more attempt.
      if (code === 'clockAhead' && !restampedIds.has(id)) restampedIds.add(id);
      else rejectedFavorites.push({ kind, refId, code });
    }
  }
}

async function pullChanges(context: SyncContext): Promise<void> {
  const { database, client, token, signal, getTime } = context;
  const resetKeys: FavoriteKey[] = [];
  let query: PullQuery = { since: (await getSyncState(database)).cursor ?? undefined };
  for (;;) {
    const page = await callWithTimeout(
      (callSignal) => client.pullFavorites(token, query, callSignal),
      signal,
    );
    if (page.reset) resetKeys.push(...page.favorites);
    await savePulledPage(database, page, resetKeys, getTime());
    if (page.continuation === null) return;
    query = { continuation: page.continuation };
  }
}

/** Pushes, then pulls. Returns the code of each rejected row; those rows stay pending. */
export async function syncFavorites(context: SyncContext): Promise<RejectionCode[]> {
  const rejectedFavorites = await pushPendingFavorites(context);
  await pullChanges(context);
  return rejectedFavorites.map(({ code }) => code);
}
