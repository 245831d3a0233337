import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FavoriteKind } from '../../api';
import { DeletableRow, QueryView, StateView, useShowToast, VirtualList } from '../../components';
import {
  attachEntries,
  listFavorites,
  usePagedUserQuery,
  type FavoriteTarget,
  type WithEntry,
} from '../../database';
import { openSearch, useAppNavigation } from '../../navigation';
import { useContentDatabase } from '../../services';
import { useFavoriteActions } from './useFavoriteActions';

type FavoriteRow = WithEntry<FavoriteTarget>;

export function FavoriteList({ kind }: { kind: FavoriteKind }): ReactElement {
  const { t } = useTranslation(['favorites', 'common']);
  const navigation = useAppNavigation();
  const contentDatabase = useContentDatabase();
  const showToast = useShowToast();
  const { deleteFavorite, restoreFavorite } = useFavoriteActions();
  const { query, loadNextPage } = usePagedUserQuery<FavoriteRow>(
    ['favorites', 'list', kind],
    async (database, range) => {
      const favorites = await listFavorites(database, kind, range);
      return kind === 'word'
        ? attachEntries(contentDatabase, favorites, ({ refId }) => refId)
        : favorites.map((favorite) => ({ ...favorite, entry: null }));
    },
  );

  function openFavorite({ refId, label, entry }: FavoriteRow): void {
    if (kind === 'article') navigation.push('Article', { articleId: refId });
    else if (entry) navigation.push('Summary', { entryId: refId });
    else openSearch(navigation, label);
  }

  async function deleteWithUndo(favorite: FavoriteRow): Promise<void> {
    const isDeleted = await deleteFavorite(favorite);
    if (!isDeleted) return;
    showToast({
      message: t('removed', { label: favorite.label }),
      action: { label: t('common:cancel'), onPress: () => void restoreFavorite(favorite) },
    });
  }

  return (
    <QueryView query={query}>
      {(favorites) =>
        favorites.length === 0 ? (
          <StateView
            icon="star"
            title={t('emptyTitle')}
            body={t(`kinds.${kind}.emptyBody`)}
            action={{
              label: t(`kinds.${kind}.emptyAction`),
              onPress: () =>
                kind === 'word' ? openSearch(navigation, '') : navigation.navigate('GuidesTab'),
            }}
          />
        ) : (
          <VirtualList
            data={favorites}
            keyExtractor={({ refId }) => String(refId)}
            onEndReached={loadNextPage}
            onEndReachedThreshold={2}
            renderItem={({ item }) => (
              <DeletableRow
                itemKey={String(item.refId)}
                title={item.label}
                category={item.entry?.category}
                description={
                  kind === 'word' ? (item.entry?.definition ?? t('common:missingEntry')) : undefined
                }
                onPress={() => openFavorite(item)}
                onDelete={() => deleteWithUndo(item)}
              />
            )}
          />
        )
      }
    </QueryView>
  );
}
