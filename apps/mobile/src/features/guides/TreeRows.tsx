import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, Raised, Touchable, type IconName } from '../../components';
import { borderWidths, createStyles, radii, sizes, spacing, useLayout } from '../../theme';
import type { TreeNode } from './guideTree';

const GUIDE_ICONS: Record<string, IconName> = {
  grammaire: 'grammar',
  orthographe: 'spelling',
  syntaxe: 'syntax',
  lexique: 'vocabulary',
  'points-de-langue': 'question',
  style: 'style',
  redaction: 'letter',
  typographie: 'typography',
  ponctuation: 'punctuation',
  histoire: 'scroll',
  rectifications: 'reform',
};

interface BranchRowProps {
  node: TreeNode;
  isExpanded: boolean;
  onPress(): void;
}

export function GuideRow({ node, isExpanded, onPress }: BranchRowProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('guides');
  const { hasLargeText } = useLayout();
  return (
    <Raised
      accessibilityLabel={`${node.title}, ${t('articleCount', { count: node.articleCount })}`}
      accessibilityHint={node.description ?? undefined}
      aria-expanded={isExpanded}
      onPress={onPress}
      radius="row"
      style={styles.guide}
      faceStyle={styles.guideFace}
    >
      {!hasLargeText && (
        <View style={[styles.badge, isExpanded && styles.expandedBadge]}>
          <Icon
            name={GUIDE_ICONS[node.guide] ?? 'guides'}
            size="lg"
            color={isExpanded ? 'textOnAccent' : 'accentText'}
          />
        </View>
      )}
      <View style={styles.text}>
        <AppText variant="heading">{node.title}</AppText>
        <AppText variant="footnote" color="textSecondary">
          {node.description}
        </AppText>
      </View>
      <BranchState node={node} isExpanded={isExpanded} />
    </Raised>
  );
}

export function SectionRow({ node, isExpanded, onPress }: BranchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      accessibilityLabel={node.title}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.section}
    >
      <AppText
        variant="label"
        color={isExpanded ? 'accentText' : 'textPrimary'}
        style={styles.text}
      >
        {node.title}
      </AppText>
      <BranchState node={node} isExpanded={isExpanded} />
    </Touchable>
  );
}

function BranchState({ node, isExpanded }: Omit<BranchRowProps, 'onPress'>): ReactElement {
  return (
    <>
      <AppText variant="count" color="textSecondary">
        {node.articleCount}
      </AppText>
      <Icon name={isExpanded ? 'collapse' : 'expand'} size="sm" color="textTertiary" />
    </>
  );
}

export function ArticleRow({
  node,
  isSelected,
  onPress,
}: {
  node: TreeNode;
  isSelected: boolean;
  onPress(): void;
}): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="link"
      accessibilityLabel={node.title}
      onPress={onPress}
      style={[styles.article, isSelected && styles.selectedArticle]}
    >
      <AppText variant="reading">{node.title}</AppText>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  guide: { marginTop: spacing.sm },
  guideFace: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  badge: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: spacing.xs,
    borderRadius: radii.field,
    backgroundColor: colors.accentHighlight,
  },
  expandedBadge: { backgroundColor: colors.accent },
  text: { flex: 1 },
  section: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.md,
    paddingVertical: spacing.md,
    borderBottomWidth: borderWidths.thin,
    borderBottomColor: colors.border,
  },
  article: {
    marginLeft: spacing.lg,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderLeftWidth: borderWidths.ring,
    borderLeftColor: colors.border,
  },
  selectedArticle: { borderLeftColor: colors.accent, backgroundColor: colors.accentHighlight },
}));
