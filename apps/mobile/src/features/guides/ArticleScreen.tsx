import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  NotFoundView,
  PageTurner,
  QueryView,
  RowsSkeleton,
  Screen,
  StackHeader,
} from '../../components';
import type { ScreenProps } from '../../navigation';
import { createStyles, sizes, spacing } from '../../theme';
import { FavoriteButton } from '../favorites';
import { ArticlePage } from './article/ArticlePage';
import { useGuideTree } from './useGuideTree';

interface ReaderProps {
  articleId: number;
  onArticleChange(articleId: number): void;
}

export function ArticleScreen({ route, navigation }: ScreenProps<'Article'>): ReactElement {
  const { t } = useTranslation('guides');
  const { articleId } = route.params;
  const node = useGuideTree().data?.nodesById.get(articleId);
  return (
    <Screen background="readingBackground">
      <StackHeader title={node?.ancestors[0]?.title ?? t('title')}>
        {node && <FavoriteButton kind="article" refId={node.id} label={node.title} />}
      </StackHeader>
      <ArticleReader
        articleId={articleId}
        onArticleChange={(nextId) => navigation.setParams({ articleId: nextId })}
      />
    </Screen>
  );
}

/** The article beside the tree, on a tablet in landscape. */
export function ArticlePane(props: ReaderProps): ReactElement {
  const styles = useStyles();
  const node = useGuideTree().data?.nodesById.get(props.articleId);
  return (
    <>
      <View style={styles.paneHeader}>
        <AppText variant="headerTitle">{node?.ancestors[0]?.title}</AppText>
        {node && <FavoriteButton kind="article" refId={node.id} label={node.title} />}
      </View>
      <ArticleReader {...props} />
    </>
  );
}

function ArticleReader({ articleId, onArticleChange }: ReaderProps): ReactElement {
  return (
    <QueryView query={useGuideTree()} skeleton={<RowsSkeleton lineCount={4} />}>
      {({ articles }) => {
        const index = articles.findIndex(({ id }) => id === articleId);
        if (index < 0) return <NotFoundView />;
        return (
          <PageTurner
            index={index}
            pageCount={articles.length}
            onIndexChange={(nextIndex) => onArticleChange(articles[nextIndex]?.id ?? articleId)}
            renderPage={(pageIndex) => {
              const node = articles[pageIndex];
              return (
                node && (
                  <ArticlePage
                    node={node}
                    previous={articles[pageIndex - 1]}
                    next={articles[pageIndex + 1]}
                    onTurn={onArticleChange}
                  />
                )
              );
            }}
          />
        );
      }}
    </QueryView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  paneHeader: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.xl,
    paddingRight: spacing.md,
    backgroundColor: colors.readingBackground,
  },
}));
