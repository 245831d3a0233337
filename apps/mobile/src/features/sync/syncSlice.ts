import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RejectionCode } from '../../api';

export type SyncFailure = 'network' | 'server' | 'storage' | 'sessionExpired';

export interface SyncState {
  /** False when the build has no usable server address. */
  isConfigured: boolean;
  isEnabled: boolean;
  /** Null when the device has no session. */
  email: string | null;
  isSyncing: boolean;
  lastSyncAt: number | null;
  failure: SyncFailure | null;
  /** One code for each row that the last complete sync could not push. */
  rejectionCodes: RejectionCode[];
}

export type SyncStatus =
  | { name: 'off' | 'syncing' | 'idle'; reason?: undefined }
  | { name: 'offline'; reason: 'network' | 'server' }
  | { name: 'unavailable'; reason: 'notConfigured' | 'signedOut' | 'sessionExpired' | 'storage' };

const initialState: SyncState = {
  isConfigured: true,
  isEnabled: false,
  email: null,
  isSyncing: false,
  lastSyncAt: null,
  failure: null,
  rejectionCodes: [],
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    updateSyncState(state, action: PayloadAction<Partial<SyncState>>) {
      Object.assign(state, action.payload);
    },
  },
});

export const { updateSyncState } = syncSlice.actions;
export const selectSyncState = syncSlice.selectSlice;

export function getSyncStatus(state: SyncState): SyncStatus {
  const { isConfigured, isEnabled, email, isSyncing, failure } = state;
  if (!isConfigured) return { name: 'unavailable', reason: 'notConfigured' };
  if (!isEnabled) return { name: 'off' };
  if (isSyncing) return { name: 'syncing' };
  if (failure === 'storage' || failure === 'sessionExpired')
    return { name: 'unavailable', reason: failure };
  if (email === null) return { name: 'unavailable', reason: 'signedOut' };
  return failure ? { name: 'offline', reason: failure } : { name: 'idle' };
}
