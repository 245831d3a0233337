import type { TFunction } from 'i18next';
import { SyncError } from '../../api';
import { formatDate, formatTime, getDayDifference } from '../../i18n/dates';
import { getSyncStatus, type SyncState } from './syncSlice';

const SECONDS_PER_MINUTE = 60;

export function formatStatusLine(t: TFunction<'sync'>, state: SyncState, now: number): string {
  const { name, reason } = getSyncStatus(state);
  if (reason === 'storage') return t('status.interrupted');
  if (name !== 'idle') return t(`status.${name}`);
  if (state.lastSyncAt === null) return t('status.syncing');
  const time = formatTime(state.lastSyncAt);
  return getDayDifference(state.lastSyncAt, now) === 0
    ? t('status.idle', { time })
    : t('status.idleOnDate', { time, date: formatDate(state.lastSyncAt) });
}

export function formatExplanation(t: TFunction<'sync'>, state: SyncState): string {
  const { name, reason } = getSyncStatus(state);
  if (reason) return t(`explanations.${reason}`);
  if (name === 'off') return t(state.email ? 'explanations.paused' : 'explanations.off');
  const count = state.rejectionCodes.length;
  if (count === 0) return t('explanations.idle');
  return state.rejectionCodes.includes('favoriteLimitReached')
    ? t('explanations.accountFull', { count })
    : t('explanations.rejected', { count });
}

export function formatError(t: TFunction<'sync'>, error: unknown): string {
  if (!(error instanceof SyncError)) return t('errors.storage');
  switch (error.code) {
    case 'rateLimited':
    case 'tooManyAttempts':
      return t(`errors.${error.code}`, {
        count: Math.max(1, Math.ceil((error.retryAfterSeconds ?? 0) / SECONDS_PER_MINUTE)),
      });
    case 'network':
    case 'timeout':
    case 'invalidEmail':
    case 'invalidCode':
    case 'codeExpired':
    case 'mailUnavailable':
    case 'unauthorized':
      return t(`errors.${error.code}`);
    default:
      return t('errors.server');
  }
}
