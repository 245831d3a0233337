import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { HtmlNode } from 'react-native-htmlview';
import { AppText, Aside, Card, Icon } from '../../../components';
import { borderWidths, createStyles, radii, spacing, useLayout } from '../../../theme';
import { InlineText } from './InlineText';

export type BoxKind = 'rule' | 'note' | 'warning' | 'region' | 'model';

const BOX_ICONS = { rule: 'rule', warning: 'warning', model: 'document' } as const;

export function Box({ kind, children }: { kind: BoxKind; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('guides');
  const content = <View style={styles.blocks}>{children}</View>;
  if (kind === 'note' || kind === 'region')
    return <Aside title={t(`boxes.${kind}`)}>{content}</Aside>;
  const color = kind === 'warning' ? 'error' : 'accentText';
  return (
    <Card style={[styles.box, kind === 'rule' && styles.ruleBox]}>
      <View style={styles.boxTitle}>
        <Icon name={BOX_ICONS[kind]} size="sm" color={color} />
        <AppText variant="sectionLabel" color={color}>
          {t(`boxes.${kind}`)}
        </AppText>
      </View>
      {content}
    </Card>
  );
}

export function Heading({ nodes }: { nodes?: HtmlNode[] }): ReactElement {
  const styles = useStyles();
  return (
    <InlineText
      nodes={nodes}
      variant="heading"
      role="heading"
      aria-level={2}
      style={styles.heading}
    />
  );
}

export function List({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return <View style={styles.blocks}>{children}</View>;
}

interface ListItemProps {
  /** "right" or "wrong" for an example. */
  kind?: string;
  marker: string;
  children: ReactNode;
}

export function ListItem({ kind, marker, children }: ListItemProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('guides');
  return (
    <View style={styles.listItem}>
      {kind === 'right' || kind === 'wrong' ? (
        <View accessible role="img" accessibilityLabel={t(kind)} style={styles.marker}>
          <Icon
            name={kind === 'right' ? 'check' : 'close'}
            color={kind === 'right' ? 'success' : 'error'}
          />
        </View>
      ) : (
        <AppText variant="number" color="accentText" isCentered style={styles.textMarker}>
          {marker}
        </AppText>
      )}
      <View style={[styles.blocks, styles.listItemBody]}>{children}</View>
    </View>
  );
}

export function Table({ node }: { node: HtmlNode }): ReactElement {
  const styles = useStyles();
  const { hasLargeText } = useLayout();
  const rows = (node.children ?? []).flatMap((group) => group.children ?? []);
  return (
    <View style={styles.table}>
      {rows.map((row, rowIndex) => (
        <View
          key={rowIndex}
          style={[
            styles.tableRow,
            hasLargeText && styles.stackedRow,
            rowIndex === 0 ? styles.headRow : styles.bodyRow,
          ]}
        >
          {row.children?.map((cell, index) => (
            <InlineText
              key={index}
              nodes={cell.children}
              variant={rowIndex === 0 ? 'control' : 'excerpt'}
              style={!hasLargeText && styles.cell}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, typography }) => ({
  blocks: { gap: spacing.sm },
  box: { gap: spacing.sm },
  ruleBox: { borderColor: colors.accent, borderWidth: borderWidths.outline },
  boxTitle: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  heading: { marginTop: spacing.sm, marginBottom: -spacing.sm },
  listItem: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  listItemBody: { flex: 1 },
  marker: { height: typography.reading.lineHeight, justifyContent: 'center' },
  textMarker: { minWidth: spacing.xl },
  table: {
    overflow: 'hidden',
    borderRadius: radii.field,
    borderWidth: borderWidths.thin,
    borderColor: colors.border,
  },
  tableRow: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  stackedRow: { flexDirection: 'column', gap: 0 },
  headRow: { backgroundColor: colors.surfaceMuted },
  bodyRow: { borderTopWidth: borderWidths.thin, borderTopColor: colors.border },
  cell: { flex: 1, minWidth: 0 },
}));
