import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button, QueryView, Screen, SearchHeader, SplitView, StateView } from '../../components';
import { useDebouncedValue, useDetailHandoff } from '../../hooks';
import type { ScreenProps } from '../../navigation';
import { createStyles, durations, useLayout } from '../../theme';
import { ArticlePane } from './ArticleScreen';
import { GuideSearchResults } from './GuideSearchResults';
import { GuideTreeList } from './GuideTreeList';
import { useGuideTree } from './useGuideTree';

export function GuidesScreen({ navigation }: ScreenProps<'Guides'>): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('guides');
  const { isSplit } = useLayout();
  const treeQuery = useGuideTree();
  const [query, setQuery] = useState('');
  const [selectedId, setSelectedId] = useState<number | null>(null);
  const searchedQuery = useDebouncedValue(query, durations.searchDebounce).trim();
  const isSearching = searchedQuery !== '';

  useDetailHandoff(
    () => selectedId !== null && navigation.push('Article', { articleId: selectedId }),
  );

  function openArticle(articleId: number): void {
    Keyboard.dismiss();
    setSelectedId(articleId);
    if (!isSplit) navigation.push('Article', { articleId });
  }

  const detail =
    selectedId === null ? (
      <StateView icon="guides" title={t('paneTitle')} body={t('paneBody')} />
    ) : (
      <ArticlePane articleId={selectedId} onArticleChange={setSelectedId} />
    );
  const listProps = { selectedId: isSplit ? selectedId : null, onSelect: openArticle };

  return (
    <Screen avoidsKeyboard>
      <SplitView detail={isSplit ? detail : null}>
        <SearchHeader
          title={t('title')}
          value={query}
          onChangeText={setQuery}
          accessibilityLabel={t('fieldLabel')}
          placeholder={t('placeholder')}
        >
          <Button
            label={t('index')}
            icon="index"
            tone="neutral"
            isPill
            onPress={() => navigation.push('GuideIndex')}
          />
        </SearchHeader>
        <QueryView query={treeQuery}>
          {(tree) => (
            <View style={styles.body}>
              {/* The tree stays mounted under the results, and so keeps its branches and its position. */}
              <View aria-hidden={isSearching} style={styles.body}>
                <GuideTreeList tree={tree} {...listProps} />
              </View>
              {isSearching && (
                <View style={[StyleSheet.absoluteFill, styles.results]}>
                  <GuideSearchResults query={searchedQuery} tree={tree} {...listProps} />
                </View>
              )}
            </View>
          )}
        </QueryView>
      </SplitView>
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  body: { flex: 1 },
  results: { backgroundColor: colors.background },
}));
