import { getGuideArticle } from '@lutrin/lexicon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  Column,
  LinkRow,
  QueryView,
  Raised,
  ReadingScrollView,
  RowsSkeleton,
  SectionLabel,
} from '../../../components';
import { useAppNavigation } from '../../../navigation';
import { useContentQuery } from '../../../services';
import { createStyles, spacing } from '../../../theme';
import { TappableText } from '../../lookup';
import { formatBreadcrumb, type TreeNode } from '../guideTree';
import { ArticleBody } from './ArticleBody';

interface ArticlePageProps {
  node: TreeNode;
  previous?: TreeNode;
  next?: TreeNode;
  onTurn(articleId: number): void;
}

export function ArticlePage({ node, previous, next, onTurn }: ArticlePageProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('guides');
  const navigation = useAppNavigation();
  const query = useContentQuery(['article', node.id], (database) =>
    getGuideArticle(database, node.id),
  );

  function renderNeighbor(
    direction: 'previous' | 'next',
    neighbor?: TreeNode,
  ): ReactElement | undefined {
    const alignment = direction === 'next' && styles.trailingText;
    return (
      neighbor && (
        <Raised
          accessibilityLabel={`${t(direction)}, ${neighbor.title}`}
          onPress={() => onTurn(neighbor.id)}
          radius="row"
          style={styles.neighbor}
          faceStyle={styles.neighborFace}
        >
          <AppText variant="tag" color="accentText" style={alignment}>
            {t(direction)}
          </AppText>
          <AppText variant="excerpt" numberOfLines={3} style={alignment}>
            {neighbor.title}
          </AppText>
        </Raised>
      )
    );
  }

  return (
    <QueryView query={query} skeleton={<RowsSkeleton lineCount={4} />}>
      {({ title, body, related }) => (
        <ReadingScrollView>
          <Column style={styles.column}>
            <AppText variant="tag" color="accentText">
              {formatBreadcrumb(node)}
            </AppText>
            <TappableText text={title} variant="title" role="heading" style={styles.title} />
            <ArticleBody html={body} />
            {related.length > 0 && <SectionLabel title={t('related')} />}
            {related.map((link) => (
              <LinkRow
                key={link.id}
                icon="guides"
                label={link.title}
                onPress={() => navigation.push('Article', { articleId: link.id })}
              />
            ))}
            <View style={styles.neighbors}>
              {renderNeighbor('previous', previous)}
              {renderNeighbor('next', next)}
            </View>
          </Column>
        </ReadingScrollView>
      )}
    </QueryView>
  );
}

const useStyles = createStyles(() => ({
  column: { paddingTop: spacing.md, paddingBottom: spacing.xxl },
  title: { marginTop: spacing.xs, marginBottom: spacing.lg },
  neighbors: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.xl },
  neighbor: { flex: 1 },
  neighborFace: { gap: spacing.xs, padding: spacing.md },
  trailingText: { textAlign: 'right' },
}));
