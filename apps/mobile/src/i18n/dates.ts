import { getDayNumber } from '@lutrin/lexicon';

const LOCALE = 'fr-FR';

/** Counts the local midnights from `timestamp` to `laterTimestamp`. */
export function getDayDifference(timestamp: number, laterTimestamp: number): number {
  return getDayNumber(new Date(laterTimestamp)) - getDayNumber(new Date(timestamp));
}

/** "14:02". Built by hand, since Intl is slow on Hermes and each history row needs one. */
export function formatTime(timestamp: number): string {
  const date = new Date(timestamp);
  return [date.getHours(), date.getMinutes()]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

/** "1er mai", with the weekday or the year if `options` asks for them. */
export function formatDate(
  timestamp: number,
  options: Pick<Intl.DateTimeFormatOptions, 'weekday' | 'year'> = {},
): string {
  return new Date(timestamp)
    .toLocaleDateString(LOCALE, { day: 'numeric', month: 'long', ...options })
    .replace(/\b1(?=\s)/, '1er');
}
