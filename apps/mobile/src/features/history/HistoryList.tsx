import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, DeletableRow, SectionLabel, useShowToast, VirtualList } from '../../components';
import {
  deleteHistoryItem,
  restoreHistoryItem,
  useUserWrite,
  type HistoryItem,
  type WithEntry,
} from '../../database';
import { useCurrentTime } from '../../hooks';
import { formatTime } from '../../i18n/dates';
import { openSearch, useAppNavigation } from '../../navigation';
import { formatDayLabel, groupByDay } from './historyRows';

interface HistoryListProps {
  items: WithEntry<HistoryItem>[];
  onEndReached(): void;
}

export function HistoryList({ items, onEndReached }: HistoryListProps): ReactElement {
  const { t } = useTranslation('history');
  const { t: translateCommon } = useTranslation();
  const navigation = useAppNavigation();
  const writeHistory = useUserWrite('history');
  const showToast = useShowToast();
  const now = useCurrentTime();
  // `now` is part of the result so that a new time zone, seen on foreground, regroups the rows.
  const list = useMemo(() => ({ rows: groupByDay(items), now }), [items, now]);

  function openItem({ entry, entryId, label, query }: WithEntry<HistoryItem>): void {
    if (entry) navigation.push('Summary', { entryId, query });
    else openSearch(navigation, label);
  }

  async function deleteWithUndo(item: HistoryItem): Promise<void> {
    const isDeleted = await writeHistory((database) => deleteHistoryItem(database, item));
    if (!isDeleted) return;
    showToast({
      message: t('removed', { label: item.label }),
      action: {
        label: translateCommon('cancel'),
        onPress: () => void writeHistory((database) => restoreHistoryItem(database, item)),
      },
    });
  }

  return (
    <VirtualList
      data={list.rows}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      renderItem={({ item: row }) =>
        row.type === 'day' ? (
          <Column>
            <SectionLabel title={formatDayLabel(t, row.timestamp, list.now)} />
          </Column>
        ) : (
          <DeletableRow
            itemKey={row.key}
            title={row.item.label}
            category={row.item.entry?.category}
            description={row.item.entry?.definition ?? translateCommon('missingEntry')}
            detail={formatTime(row.item.viewedAt)}
            onPress={() => openItem(row.item)}
            onDelete={() => deleteWithUndo(row.item)}
          />
        )
      }
    />
  );
}
