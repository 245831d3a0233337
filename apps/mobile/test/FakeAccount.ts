import type { Favorite, PullQuery, PullResponse, PushResponse, RejectionCode } from '../src/api';

const MAX_CLOCK_SKEW_MS = 5 * 60 * 1000;
const TOMBSTONE_RETENTION_MS = 30 * 24 * 60 * 60 * 1000;
const MAX_LABEL_LENGTH = 200;

export interface FakeLimits {
  pageSize: number;
  maxFavorites: number;
}

interface PullPosition {
  after: number;
  resetStartedAt?: number;
}

function getFavoriteKey({ kind, refId }: Pick<Favorite, 'kind' | 'refId'>): string {
  return `${kind}:${refId}`;
}

function supersedes(incoming: Favorite, current: Favorite): boolean {
  if (incoming.updatedAt !== current.updatedAt) return incoming.updatedAt > current.updatedAt;
  return incoming.deleted && !current.deleted;
}

/** One account's rows in memory, under the rules of docs/sync.md. */
export class FakeAccount {
  private readonly rows = new Map<string, { favorite: Favorite; changedAt: number }>();
  private lastChangedAt = 1;
  private purgedThrough = 1;

  constructor(
    readonly id: string,
    private readonly limits: FakeLimits,
  ) {}

  listFavorites(): Favorite[] {
    return [...this.rows.values()].map(({ favorite }) => favorite).filter((row) => !row.deleted);
  }

  pushFavorites(batch: Favorite[], now: number): PushResponse {
    const response: PushResponse = {
      favorites: [],
      rejected: [],
      serverTime: new Date(now).toISOString(),
    };
    batch.forEach((incoming, index) => {
      const current = this.rows.get(getFavoriteKey(incoming))?.favorite;
      const isWinner = !current || supersedes(incoming, current);
      const isAddition = isWinner && !incoming.deleted && (current?.deleted ?? true);
      const code = this.findRejection(incoming, isAddition, now);
      if (code) return void response.rejected.push({ index, code });
      const favorite = isWinner ? { ...incoming, id: current?.id ?? incoming.id } : current;
      response.favorites.push(favorite);
      if (!isWinner) return;
      this.lastChangedAt = Math.max(now, this.lastChangedAt + 1);
      this.rows.set(getFavoriteKey(favorite), { favorite, changedAt: this.lastChangedAt });
    });
    return response;
  }

  pullFavorites({ since, continuation }: PullQuery, now: number): PullResponse {
    let position: PullPosition = continuation
      ? JSON.parse(continuation)
      : { after: since ? Date.parse(since) : 0 };
    if (position.resetStartedAt === undefined && position.after < this.purgedThrough)
      position = { after: 0, resetStartedAt: this.lastChangedAt };

    const changes = [...this.rows.values()]
      .filter(({ changedAt }) => changedAt > position.after)
      .sort((a, b) => a.changedAt - b.changedAt);
    const page = changes.slice(0, this.limits.pageSize);
    const nextAfter = changes.length > page.length ? page.at(-1)?.changedAt : undefined;
    const { resetStartedAt } = position;
    const isResetIncomplete =
      resetStartedAt !== undefined &&
      (nextAfter !== undefined || this.purgedThrough > resetStartedAt);
    return {
      favorites: page.map(({ favorite }) => favorite),
      cursor: new Date(isResetIncomplete ? 0 : (nextAfter ?? this.lastChangedAt)).toISOString(),
      reset: resetStartedAt !== undefined,
      continuation: nextAfter ? JSON.stringify({ ...position, after: nextAfter }) : null,
      serverTime: new Date(now).toISOString(),
    };
  }

  purgeTombstones(now: number): void {
    for (const [key, { favorite, changedAt }] of this.rows) {
      if (!favorite.deleted || changedAt >= now - TOMBSTONE_RETENTION_MS) continue;
      this.rows.delete(key);
      this.purgedThrough = Math.max(this.purgedThrough, changedAt);
    }
  }

  private findRejection(row: Favorite, isAddition: boolean, now: number): RejectionCode | null {
    if (row.label.length > MAX_LABEL_LENGTH) return 'labelTooLong';
    if (Date.parse(row.updatedAt) > now + MAX_CLOCK_SKEW_MS) return 'clockAhead';
    const isFull = isAddition && this.listFavorites().length >= this.limits.maxFavorites;
    return isFull ? 'favoriteLimitReached' : null;
  }
}
