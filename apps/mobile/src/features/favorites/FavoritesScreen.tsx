import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FavoriteKind } from '../../api';
import {
  Column,
  IconButton,
  Screen,
  SegmentedControl,
  TabHeader,
  useShowToast,
} from '../../components';
import { countFavorites, listFavoriteLabels, useUserDatabase, useUserQuery } from '../../database';
import { useServices } from '../../services';
import { SyncStatusButton } from '../sync';
import { FavoriteList } from './FavoriteList';

const KINDS: FavoriteKind[] = ['word', 'article'];

export function FavoritesScreen(): ReactElement {
  const { t } = useTranslation('favorites');
  const database = useUserDatabase();
  const { shareText } = useServices();
  const showToast = useShowToast();
  const [selectedKind, setSelectedKind] = useState<FavoriteKind>('word');
  const counts = useUserQuery(['favorites', 'counts'], countFavorites).data;

  async function exportFavorites(): Promise<void> {
    const sections = [t('exportTitle')];
    for (const kind of KINDS) {
      const labels = await listFavoriteLabels(database, kind);
      if (labels.length > 0) sections.push(`${t(`kinds.${kind}.name`)}\n- ${labels.join('\n- ')}`);
    }
    await shareText(sections.join('\n\n'));
  }

  return (
    <Screen>
      <TabHeader title={t('title')}>
        <SyncStatusButton />
        {counts && counts.word + counts.article > 0 && (
          <IconButton
            icon="share"
            accessibilityLabel={t('export')}
            onPress={() =>
              exportFavorites().catch(() =>
                showToast({ message: t('exportFailed'), isError: true }),
              )
            }
          />
        )}
      </TabHeader>
      <Column>
        <SegmentedControl
          accessibilityLabel={t('kindSelector')}
          options={KINDS.map((kind) => ({
            value: kind,
            label: t(`kinds.${kind}.name`),
            count: counts?.[kind],
          }))}
          value={selectedKind}
          onChange={setSelectedKind}
        />
      </Column>
      <FavoriteList key={selectedKind} kind={selectedKind} />
    </Screen>
  );
}
