import type { Cooccurrence } from '@lutrin/lexicon';
import xor from 'lodash/xor';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Touchable } from '../../../components';
import { borderWidths, createStyles, iconSizes, radii, sizes, spacing } from '../../../theme';
import { TappableText } from '../../lookup';
import { createGroupRows, PageList } from './PageList';
import type { ViewProps } from './viewProps';

export function CooccurrencesView({ page }: ViewProps<'cooccurrences'>): ReactElement {
  const [expandedKeys, setExpandedKeys] = useState<string[]>([]);
  const rows = createGroupRows(page.groups, (cooccurrence, key) => (
    <CooccurrenceRow
      key={key}
      cooccurrence={cooccurrence}
      isExpanded={expandedKeys.includes(key)}
      onToggle={() => setExpandedKeys((keys) => xor(keys, [key]))}
    />
  ));
  return <PageList rows={rows} sources={page.sources} />;
}

interface CooccurrenceRowProps {
  cooccurrence: Cooccurrence;
  isExpanded: boolean;
  onToggle(): void;
}

function CooccurrenceRow({
  cooccurrence: { phrase, strength, example },
  isExpanded,
  onToggle,
}: CooccurrenceRowProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('dictionary');
  return (
    <View style={styles.row}>
      <View style={styles.line}>
        <TappableText text={phrase} style={styles.phrase} />
        <Touchable
          accessibilityLabel={t('strength', { phrase, strength })}
          accessibilityHint={example ? t('showExample') : undefined}
          aria-expanded={example ? isExpanded : undefined}
          disabled={!example}
          onPress={onToggle}
          style={styles.toggle}
        >
          <View style={styles.track}>
            <View style={[styles.bar, { width: `${strength}%` }]} />
          </View>
          <View style={styles.chevron}>
            {example && (
              <Icon name={isExpanded ? 'collapse' : 'expand'} size="sm" color="textTertiary" />
            )}
          </View>
        </Touchable>
      </View>
      {isExpanded && example && (
        <TappableText
          text={example}
          variant="example"
          color="textSecondary"
          style={styles.example}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { borderBottomWidth: borderWidths.thin, borderBottomColor: colors.border },
  line: { flexDirection: 'row', alignItems: 'center' },
  phrase: { flexShrink: 1, paddingVertical: spacing.sm },
  toggle: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    minWidth: sizes.stateRing,
  },
  track: {
    width: sizes.field,
    height: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  bar: {
    height: '100%',
    minWidth: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  chevron: { width: iconSizes.sm },
  example: { paddingBottom: spacing.md },
}));
