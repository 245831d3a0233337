import { getDayNumber, getWordOfTheDay, type EntryRow } from '@lutrin/lexicon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText, Icon, Raised } from '../../components';
import { useContentQuery } from '../../services';
import { createStyles, spacing } from '../../theme';
import { useCurrentTime } from '../../hooks';

interface WordOfTheDayProps {
  onSelect(entry: EntryRow): void;
  /** Leaves out the definition. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function WordOfTheDay({ onSelect, isCompact, style }: WordOfTheDayProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('discoveries');
  const dayNumber = getDayNumber(new Date(useCurrentTime()));
  const { data: entry } = useContentQuery(['wordOfTheDay', dayNumber], (database) =>
    getWordOfTheDay(database, dayNumber),
  );
  if (!entry) return null;
  return (
    <Raised
      accessibilityLabel={`${t('wordOfTheDay')}, ${entry.lemma}`}
      accessibilityHint={entry.definition}
      onPress={() => onSelect(entry)}
      style={style}
      faceStyle={styles.face}
    >
      <View style={styles.text}>
        <View style={styles.label}>
          <Icon name="sun" size="sm" color="accentText" />
          <AppText variant="sectionLabel" color="accentText">
            {t('wordOfTheDay')}
          </AppText>
        </View>
        <View style={styles.word}>
          <AppText variant={isCompact ? 'heading' : 'title'} style={styles.shrinkable}>
            {entry.lemma}
          </AppText>
          <AppText variant="category" color="accentText" style={styles.shrinkable}>
            {entry.category}
          </AppText>
        </View>
        {!isCompact && (
          <AppText variant="excerpt" color="textSecondary" numberOfLines={3}>
            {entry.definition}
          </AppText>
        )}
      </View>
      <Icon name="next" color="textTertiary" />
    </Raised>
  );
}

const useStyles = createStyles(() => ({
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  text: { flex: 1, gap: spacing.xxs },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  word: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  shrinkable: { flexShrink: 1 },
}));
