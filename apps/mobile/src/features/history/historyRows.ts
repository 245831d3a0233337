import type { TFunction } from 'i18next';
import { formatDate, getDayDifference } from '../../i18n/dates';

export type HistoryRow<Item> =
  { type: 'day'; key: string; timestamp: number } | { type: 'item'; key: string; item: Item };

/** Puts a heading before each run of items from the same local day. */
export function groupByDay<Item extends { id: string; viewedAt: number }>(
  items: Item[],
): HistoryRow<Item>[] {
  return items.flatMap((item, index): HistoryRow<Item>[] => {
    const row = { type: 'item', key: item.id, item } as const;
    const previousItem = items[index - 1];
    if (previousItem && getDayDifference(item.viewedAt, previousItem.viewedAt) === 0) return [row];
    return [{ type: 'day', key: `day-${item.id}`, timestamp: item.viewedAt }, row];
  });
}

export function formatDayLabel(t: TFunction<'history'>, timestamp: number, now: number): string {
  const dayDifference = getDayDifference(timestamp, now);
  if (dayDifference === 0) return t('today');
  if (dayDifference === 1) return t('yesterday');
  const isCurrentYear = new Date(timestamp).getFullYear() === new Date(now).getFullYear();
  return formatDate(timestamp, isCurrentYear ? { weekday: 'long' } : { year: 'numeric' });
}
