import type { components } from './schema';

type Schemas = components['schemas'];

export type Favorite = Schemas['Favorite'];
export type FavoriteKind = Schemas['FavoriteKind'];
export type PullResponse = Schemas['PullResponse'];
export type PushResponse = Schemas['PushResponse'];
export type RejectionCode = Schemas['RejectionCode'];
export type Session = Schemas['SessionResponse'];

export interface PullQuery {
  since?: string;
  continuation?: string;
}

/** The server's codes, and two for a call that got no response. */
export type SyncErrorCode = Schemas['ErrorCode'] | 'network' | 'timeout';

export class SyncError extends Error {
  constructor(
    readonly code: SyncErrorCode,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}

/** The sync server's calls. Each rejects with a `SyncError`. */
export interface SyncClient {
  requestCode(email: string, signal: AbortSignal): Promise<void>;
  verifyCode(email: string, code: string, signal: AbortSignal): Promise<Session>;
  revokeSession(token: string, signal: AbortSignal): Promise<void>;
  deleteAccount(token: string, signal: AbortSignal): Promise<void>;
  pushFavorites(token: string, favorites: Favorite[], signal: AbortSignal): Promise<PushResponse>;
  pullFavorites(token: string, query: PullQuery, signal: AbortSignal): Promise<PullResponse>;
}
