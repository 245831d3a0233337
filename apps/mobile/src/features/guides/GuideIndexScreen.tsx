import { listIndexKeywords, type IndexKeyword } from '@lutrin/lexicon';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, QueryView, Screen, StackHeader, Touchable, VirtualList } from '../../components';
import type { ScreenProps } from '../../navigation';
import { useContentQuery } from '../../services';
import { borderWidths, createStyles, sizes, spacing } from '../../theme';
import { LetterScrubber } from './LetterScrubber';
import { useGuideTree } from './useGuideTree';

/** A letter's heading, or a keyword. */
type IndexRow = string | IndexKeyword;

interface Index {
  rows: IndexRow[];
  letters: string[];
  letterRowIndexes: number[];
}

function createIndex(keywords: IndexKeyword[]): Index {
  const index: Index = { rows: [], letters: [], letterRowIndexes: [] };
  for (const keyword of keywords) {
    if (keyword.letter !== index.letters.at(-1)) {
      index.letters.push(keyword.letter);
      index.letterRowIndexes.push(index.rows.length);
      index.rows.push(keyword.letter);
    }
    index.rows.push(keyword);
  }
  return index;
}

export function GuideIndexScreen({ navigation }: ScreenProps<'GuideIndex'>): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('guides');
  const listRef = useRef<FlashListRef<IndexRow>>(null);
  const nodesById = useGuideTree().data?.nodesById;
  const query = useContentQuery(['guideIndex'], async (database) =>
    createIndex(await listIndexKeywords(database)),
  );

  function renderRow(row: IndexRow): ReactElement {
    if (typeof row === 'string') {
      return (
        <AppText
          variant="title"
          color="accentText"
          role="heading"
          aria-level={2}
          style={styles.letter}
        >
          {row}
        </AppText>
      );
    }
    const articleTitle = nodesById?.get(row.articleId)?.title;
    return (
      <Touchable
        role="link"
        accessibilityLabel={row.keyword}
        accessibilityHint={articleTitle}
        onPress={() => navigation.push('Article', { articleId: row.articleId })}
        style={styles.row}
      >
        <AppText variant="reading">{row.keyword}</AppText>
        <AppText variant="footnote" color="textSecondary" numberOfLines={1}>
          {articleTitle}
        </AppText>
      </Touchable>
    );
  }

  return (
    <Screen>
      <StackHeader title={t('index')} />
      <QueryView query={query}>
        {({ rows, letters, letterRowIndexes }) => (
          <View style={styles.body}>
            <VirtualList
              ref={listRef}
              data={rows}
              stickyHeaderIndices={letterRowIndexes}
              getItemType={(row) => typeof row}
              renderItem={({ item }) => renderRow(item)}
              showsVerticalScrollIndicator={false}
            />
            <LetterScrubber
              letters={letters}
              onSelect={(letter) =>
                void listRef.current?.scrollToIndex({
                  index: rows.indexOf(letter),
                  animated: false,
                })
              }
            />
          </View>
        )}
      </QueryView>
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  body: {
    flex: 1,
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.readingColumn,
    paddingLeft: spacing.xl,
  },
  letter: {
    paddingVertical: spacing.xs,
    borderBottomWidth: borderWidths.ring,
    borderBottomColor: colors.accent,
    backgroundColor: colors.background,
  },
  row: {
    paddingVertical: spacing.sm,
    borderBottomWidth: borderWidths.thin,
    borderBottomColor: colors.border,
  },
}));
