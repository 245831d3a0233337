import type { DictionaryName, SummaryCard } from '@lutrin/lexicon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, Raised } from '../../components';
import { borderWidths, createStyles, radii, sizes, spacing } from '../../theme';

const LARGE_CARD_HEIGHT = 132;

interface DictionaryCardProps {
  dictionary: DictionaryName;
  card: SummaryCard;
  /** On a tablet: a taller card with a longer excerpt. */
  isLarge: boolean;
  onPress(): void;
}

export function DictionaryCard({
  dictionary,
  card: { count, excerpt },
  isLarge,
  onPress,
}: DictionaryCardProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['summary', 'common']);
  const name = t(`common:dictionaries.${dictionary}`);
  const isEmpty = count === 0;
  const isLeading = dictionary === 'definitions';

  const cardStyle = [styles.card, isLeading && styles.leadingCard, isLarge && styles.largeCard];

  const title = (
    <View style={styles.title}>
      <Icon name={dictionary} size="sm" color={isEmpty ? 'textTertiary' : 'accentText'} />
      <AppText
        variant="cardTitle"
        color={isEmpty ? 'textTertiary' : 'textPrimary'}
        style={styles.name}
      >
        {name}
        {!isEmpty && (
          <AppText
            variant="footnote"
            color="textSecondary"
          >{`\u2009·\u202f${t('common:number', { value: count })}`}</AppText>
        )}
      </AppText>
    </View>
  );

  if (isEmpty) {
    return (
      <View style={cardStyle}>
        <View
          accessible
          role="button"
          aria-disabled
          accessibilityLabel={t('emptyCard', { name })}
          style={[styles.face, styles.emptyFace]}
        >
          {title}
          <AppText variant="category" color="textTertiary">
            {t('noData')}
          </AppText>
        </View>
      </View>
    );
  }

  return (
    <Raised
      accessibilityLabel={t('card', { name, count })}
      accessibilityHint={excerpt ?? undefined}
      onPress={onPress}
      style={cardStyle}
      faceStyle={styles.face}
    >
      {title}
      <AppText
        variant={isLeading ? 'reading' : 'excerpt'}
        color={isLeading ? 'textPrimary' : 'textSecondary'}
        numberOfLines={isLeading || isLarge ? 4 : 2}
      >
        {excerpt}
      </AppText>
    </Raised>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { flex: 1 },
  // The basis stands for the gap between the two cells that it covers.
  leadingCard: { flexGrow: 2, flexBasis: spacing.sm },
  largeCard: { minHeight: LARGE_CARD_HEIGHT },
  face: {
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.sm + spacing.xxs,
  },
  emptyFace: {
    flexGrow: 1,
    marginBottom: sizes.raisedEdge,
    borderRadius: radii.button,
    borderWidth: borderWidths.thin,
    borderColor: colors.border,
  },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flex: 1 },
}));
