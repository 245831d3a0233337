const MS_PER_DAY = 24 * 60 * 60 * 1000;
const LOCALE = 'fr-FR';

function getLocalDayNumber(timestamp: number): number {
  const date = new Date(timestamp);
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / MS_PER_DAY;
}

/** Counts the local midnights from `timestamp` to `laterTimestamp`. */
export function getDayDifference(timestamp: number, laterTimestamp: number): number {
  return getLocalDayNumber(laterTimestamp) - getLocalDayNumber(timestamp);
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
