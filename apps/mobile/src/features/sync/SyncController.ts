import debounce from 'lodash/debounce';
import { SyncError, type Session, type SyncClient } from '../../api';
import {
  createTaskQueue,
  getSyncState,
  linkAccount,
  purgeUnlinkedTombstones,
  setSyncEnabled,
  type UserDatabase,
} from '../../database';
import type { AppServices } from '../../services';
import { callWithTimeout } from './callWithTimeout';
import { syncFavorites } from './syncFavorites';
import type { SyncFailure, SyncState } from './syncSlice';

const SYNC_DEBOUNCE_MS = 5000;

export interface SyncDependencies extends Pick<
  AppServices,
  'syncClient' | 'tokenStore' | 'networkMonitor'
> {
  database: UserDatabase;
  getTime(): number;
  onStateChange(change: Partial<SyncState>): void;
  onFavoritesChange(): void;
}

function classifyFailure(error: unknown): SyncFailure {
  if (!(error instanceof SyncError)) return 'storage';
  if (error.code === 'unauthorized') return 'sessionExpired';
  return error.code === 'network' || error.code === 'timeout' ? 'network' : 'server';
}

/** Runs syncs and account changes one at a time. SQLite and the token store hold all it relies on. */
export class SyncController {
  private readonly enqueueTask = createTaskQueue();
  private queuedSync: Promise<void> | null = null;
  private activeSync: AbortController | null = null;

  constructor(private readonly dependencies: SyncDependencies) {}

  /** Syncs once the local edits have paused. */
  readonly scheduleSync = debounce(() => void this.requestSync(), SYNC_DEBOUNCE_MS);

  /** Never rejects: the outcome goes to `onStateChange`. Waiting requests share one sync. */
  requestSync(): Promise<void> {
    this.queuedSync ??= this.enqueueTask(() => {
      this.queuedSync = null;
      return this.runSync();
    });
    return this.queuedSync;
  }

  stopSync(): void {
    this.scheduleSync.cancel();
    this.activeSync?.abort();
  }

  async setEnabled(isEnabled: boolean): Promise<void> {
    await setSyncEnabled(this.dependencies.database, isEnabled);
    await this.restartSync();
  }

  async requestCode(email: string): Promise<void> {
    const client = await this.getOnlineClient();
    await callWithTimeout((signal) => client.requestCode(email, signal));
  }

  async verifyCode(email: string, code: string): Promise<Session> {
    const client = await this.getOnlineClient();
    return callWithTimeout((signal) => client.verifyCode(email, code, signal));
  }

  /** `shouldMerge` matters only when the favourites belong to another address. */
  async signIn(session: Session, shouldMerge: boolean): Promise<void> {
    const { database, tokenStore, onFavoritesChange } = this.dependencies;
    this.stopSync();
    await this.enqueueTask(async () => {
      // In this order, a kill never leaves one account's token with another's favourites.
      await tokenStore.deleteToken();
      await linkAccount(database, session, shouldMerge);
      onFavoritesChange();
      await tokenStore.setToken(session.token);
    });
    await this.restartSync();
  }

  /** Works offline: a session that cannot be revoked expires on the server. */
  async signOut(): Promise<void> {
    const { syncClient, tokenStore } = this.dependencies;
    const token = await tokenStore.getToken();
    await this.endSession();
    if (syncClient && token)
      callWithTimeout((signal) => syncClient.revokeSession(token, signal)).catch(() => undefined);
  }

  /** The favourites stay on the device. */
  async deleteAccount(): Promise<void> {
    const client = await this.getOnlineClient();
    const token = await this.dependencies.tokenStore.getToken();
    if (!token) throw new SyncError('unauthorized', 'The token store is empty');
    try {
      await callWithTimeout((signal) => client.deleteAccount(token, signal));
    } catch (error) {
      if (classifyFailure(error) === 'sessionExpired') await this.expireSession();
      throw error;
    }
    await this.endSession();
  }

  private async endSession(): Promise<void> {
    await this.dependencies.tokenStore.deleteToken();
    await this.setEnabled(false);
  }

  private async expireSession(): Promise<void> {
    this.dependencies.onStateChange({ email: null, failure: 'sessionExpired' });
    await this.dependencies.tokenStore.deleteToken();
  }

  private async restartSync(): Promise<void> {
    this.stopSync();
    await this.enqueueTask(async () => {
      this.dependencies.onStateChange({ failure: null, rejectionCodes: [] });
      await this.loadSession();
    });
    void this.requestSync();
  }

  private async getOnlineClient(): Promise<SyncClient> {
    const { syncClient, networkMonitor } = this.dependencies;
    if (!syncClient) throw new SyncError('serviceUnavailable', 'syncClient is null');
    if (!(await networkMonitor.checkIsOnline()))
      throw new SyncError('network', 'The device is offline');
    return syncClient;
  }

  /** Publishes the stored state. Returns the token if a sync may run, and null otherwise. */
  private async loadSession(): Promise<string | null> {
    const { database, syncClient, tokenStore, onStateChange } = this.dependencies;
    const { isEnabled, account, lastSyncAt } = await getSyncState(database);
    onStateChange({ isConfigured: syncClient !== null, isEnabled, lastSyncAt });
    // The iOS keychain outlives an uninstall, so a token counts only with its linked account.
    const token = account && syncClient ? await tokenStore.getToken() : null;
    onStateChange({ email: token && account ? account.email : null });
    return isEnabled ? token : null;
  }

  private async runSync(): Promise<void> {
    const { database, getTime, onStateChange, onFavoritesChange } = this.dependencies;
    const { signal } = (this.activeSync = new AbortController());
    try {
      const token = await this.loadSession();
      if (!token) return await purgeUnlinkedTombstones(database, getTime());
      const client = await this.getOnlineClient();
      onStateChange({ isSyncing: true });
      const context = { database, client, token, signal, getTime };
      const rejectionCodes = await syncFavorites(context).finally(onFavoritesChange);
      const { lastSyncAt } = await getSyncState(database);
      onStateChange({ failure: null, lastSyncAt, rejectionCodes });
    } catch (error) {
      const failure = classifyFailure(error);
      if (!signal.aborted) onStateChange({ failure });
      // If the deletion fails, the next sync gets the same 401 and retries it.
      if (failure === 'sessionExpired') await this.expireSession().catch(() => undefined);
    } finally {
      onStateChange({ isSyncing: false });
    }
  }
}
