import { randomUUID } from 'node:crypto';
import {
  addFavorite,
  listFavorites,
  listPendingFavorites,
  openUserDatabase,
  setFavoriteDeleted,
  type UserDatabase,
} from '../src/database';
import type { Favorite } from '../src/api';
import { SyncController } from '../src/features/sync/SyncController';
import { getSyncStatus, syncSlice, type SyncStatus } from '../src/features/sync/syncSlice';
import type { WritableDatabase } from '../src/services';
import { createFakeNetworkMonitor } from './fakeServices';
import { createFakeTokenStore, type FakeSyncClient } from './FakeSyncClient';
import { openSqliteFile } from './sqliteFile';

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;
export const TEST_EMAIL = 'lecture@example.com';
const ROW_LIMIT = 100_000;

/** The app's real database and sync code, without React, on a clock that can be skewed. */
export class TestDevice {
  readonly networkMonitor = createFakeNetworkMonitor();
  readonly tokenStore = createFakeTokenStore();
  clockSkewMs = 0;
  /** A statement for which this returns true fails, as if the app were killed before it. */
  shouldFailStatement: ((sql: string) => boolean) | null = null;
  state = syncSlice.getInitialState();
  database!: UserDatabase;
  controller!: SyncController;
  private readonly connection = openSqliteFile(':memory:');

  constructor(
    private readonly client: FakeSyncClient,
    private readonly getServerTime: () => number,
  ) {}

  /** Starts the app, or restarts it with nothing but its database and its token. */
  async launch(): Promise<this> {
    this.controller?.stopSync();
    this.shouldFailStatement = null;
    const connection: WritableDatabase = {
      ...this.connection,
      run: (sql, parameters) =>
        sql !== 'ROLLBACK' && this.shouldFailStatement?.(sql)
          ? Promise.reject(new Error('disk I/O error'))
          : this.connection.run(sql, parameters),
    };
    const file = { open: async () => connection, quarantine: async () => undefined };
    this.database = (await openUserDatabase(file)).userDatabase;
    this.state = syncSlice.getInitialState();
    this.controller = new SyncController({
      database: this.database,
      syncClient: this.client,
      tokenStore: this.tokenStore,
      networkMonitor: this.networkMonitor,
      getTime: () => this.getTime(),
      onStateChange: (change) => (this.state = { ...this.state, ...change }),
      onFavoritesChange: () => undefined,
    });
    return this;
  }

  getTime(): number {
    return this.getServerTime() + this.clockSkewMs;
  }

  getStatus(): SyncStatus {
    return getSyncStatus(this.state);
  }

  async signIn(email = TEST_EMAIL, shouldMerge = false): Promise<this> {
    await this.controller.signIn(this.client.createSession(email), shouldMerge);
    await this.runSync();
    return this;
  }

  runSync(): Promise<void> {
    return this.controller.requestSync();
  }

  addWord(refId: number, label = `mot ${refId}`): Promise<void> {
    const favorite = { kind: 'word', refId, label, id: randomUUID() } as const;
    return addFavorite(this.database, favorite, this.getTime());
  }

  deleteWord(refId: number): Promise<void> {
    return setFavoriteDeleted(this.database, { kind: 'word', refId }, true, this.getTime());
  }

  async listWordIds(): Promise<number[]> {
    const favorites = await listFavorites(this.database, 'word', { offset: 0, limit: ROW_LIMIT });
    return favorites.map(({ refId }) => refId).sort((a, b) => a - b);
  }

  listPending(): Promise<Favorite[]> {
    return listPendingFavorites(this.database, ROW_LIMIT, []);
  }

  close(): Promise<void> {
    return this.connection.close();
  }
}
