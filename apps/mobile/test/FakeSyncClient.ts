import { randomInt, randomUUID } from 'node:crypto';
import {
  SyncError,
  type Favorite,
  type PullQuery,
  type PullResponse,
  type PushResponse,
  type Session,
  type SyncClient,
} from '../src/api';
import type { TokenStore } from '../src/services';
import { FakeAccount, type FakeLimits } from './FakeAccount';

const MAX_BATCH_SIZE = 200;

export type CallName = keyof SyncClient;

/** Runs around each call. It can wait, throw before `respond`, or throw after it to lose the response. */
export type Interceptor = <Response>(name: CallName, respond: () => Response) => Promise<Response>;

export function createFakeTokenStore(): TokenStore {
  let storedToken: string | null = null;
  return {
    getToken: async () => storedToken,
    setToken: async (token) => void (storedToken = token),
    deleteToken: async () => void (storedToken = null),
  };
}

/** An in-memory server behind `SyncClient`. Devices that share an instance share its accounts. */
export class FakeSyncClient implements SyncClient {
  readonly calls: CallName[] = [];
  readonly limits: FakeLimits = { pageSize: 500, maxFavorites: Infinity };
  /** The last code mailed to each address. */
  readonly codes = new Map<string, string>();
  readonly sessions = new Map<string, string>();
  interceptor: Interceptor | null = null;
  private readonly accounts = new Map<string, FakeAccount>();

  constructor(private readonly getTime: () => number = Date.now) {}

  delayCalls(delayMs: number): void {
    this.interceptor = (_name, respond) =>
      new Promise((resolve) => setTimeout(resolve, delayMs)).then(respond);
  }

  failCalls(error = new SyncError('network', 'Simulated failure')): void {
    this.interceptor = () => Promise.reject(error);
  }

  /** Refuses every token issued so far, as after its expiry. */
  revokeAllSessions(): void {
    this.sessions.clear();
  }

  getAccount(email: string): FakeAccount {
    const account = this.accounts.get(email) ?? new FakeAccount(randomUUID(), this.limits);
    this.accounts.set(email, account);
    return account;
  }

  createSession(email: string): Session {
    const token = randomUUID();
    this.sessions.set(token, email);
    const expiresAt = new Date(this.getTime() + 1e10).toISOString();
    return { token, expiresAt, accountId: this.getAccount(email).id, email };
  }

  requestCode(email: string, signal: AbortSignal): Promise<void> {
    return this.handleCall('requestCode', signal, () => {
      this.codes.set(email.toLowerCase(), String(randomInt(100_000, 1_000_000)));
    });
  }

  verifyCode(email: string, code: string, signal: AbortSignal): Promise<Session> {
    return this.handleCall('verifyCode', signal, () => {
      const address = email.toLowerCase();
      if (!this.codes.has(address)) throw new SyncError('codeExpired', 'No active code');
      if (this.codes.get(address) !== code) throw new SyncError('invalidCode', 'Wrong code');
      this.codes.delete(address);
      return this.createSession(address);
    });
  }

  revokeSession(token: string, signal: AbortSignal): Promise<void> {
    return this.handleCall('revokeSession', signal, () => void this.sessions.delete(token));
  }

  deleteAccount(token: string, signal: AbortSignal): Promise<void> {
    return this.handleCall('deleteAccount', signal, () => {
      const email = this.authenticate(token);
      this.accounts.delete(email);
      for (const [otherToken, owner] of this.sessions)
        if (owner === email) this.sessions.delete(otherToken);
    });
  }

  pushFavorites(token: string, favorites: Favorite[], signal: AbortSignal): Promise<PushResponse> {
    return this.handleCall('pushFavorites', signal, () => {
      if (favorites.length > MAX_BATCH_SIZE)
        throw new SyncError('batchTooLarge', `The batch has ${favorites.length} rows`);
      return this.getAccount(this.authenticate(token)).pushFavorites(favorites, this.getTime());
    });
  }

  pullFavorites(token: string, query: PullQuery, signal: AbortSignal): Promise<PullResponse> {
    return this.handleCall('pullFavorites', signal, () =>
      this.getAccount(this.authenticate(token)).pullFavorites(query, this.getTime()),
    );
  }

  private authenticate(token: string): string {
    const email = this.sessions.get(token);
    if (!email) throw new SyncError('unauthorized', 'Unknown token');
    return email;
  }

  private handleCall<Response>(
    name: CallName,
    signal: AbortSignal,
    respond: () => Response,
  ): Promise<Response> {
    return new Promise((resolve, reject) => {
      const rejectAborted = (): void => reject(new SyncError('network', 'The call was aborted'));
      if (signal.aborted) return rejectAborted();
      signal.addEventListener('abort', rejectAborted);
      this.calls.push(name);
      if (this.interceptor) this.interceptor(name, respond).then(resolve, reject);
      else resolve(respond());
    });
  }
}
