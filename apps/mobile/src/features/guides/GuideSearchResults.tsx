import { searchGuides } from '@lutrin/lexicon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, QueryView, StateView, VirtualList, WordRow } from '../../components';
import { useAppNavigation } from '../../navigation';
import { useContentQuery } from '../../services';
import { formatBreadcrumb } from './guideTree';
import type { ArticleListProps } from './GuideTreeList';

export function GuideSearchResults({
  query,
  tree,
  selectedId,
  onSelect,
}: ArticleListProps & { query: string }): ReactElement {
  const { t } = useTranslation('guides');
  const navigation = useAppNavigation();
  const results = useContentQuery(
    ['guideSearch', query],
    (database) => searchGuides(database, query),
    { keepsPreviousData: true },
  );
  return (
    <QueryView query={results}>
      {(articleIds) =>
        articleIds.length === 0 ? (
          <StateView
            icon="search"
            title={t('noResultTitle')}
            body={t('noResultBody')}
            action={{ label: t('openIndex'), onPress: () => navigation.push('GuideIndex') }}
          />
        ) : (
          <VirtualList
            key={articleIds.join()}
            data={articleIds.flatMap((id) => tree.nodesById.get(id) ?? [])}
            renderItem={({ item }) => (
              <Column>
                <WordRow
                  title={item.title}
                  description={formatBreadcrumb(item)}
                  isSelected={item.id === selectedId}
                  onPress={() => onSelect(item.id)}
                />
              </Column>
            )}
          />
        )
      }
    </QueryView>
  );
}
