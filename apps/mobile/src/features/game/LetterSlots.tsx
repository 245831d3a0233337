import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components';
import { borderWidths, createStyles, sizes, spacing, useTheme, type ColorName } from '../../theme';

interface LetterSlotsProps {
  answer: string;
  guess: string;
  revealedCount: number;
  revealedColor: ColorName;
}

/** One slot for each letter of the answer: the revealed letters, then the typed ones. */
export function LetterSlots({
  answer,
  guess,
  revealedCount,
  revealedColor,
}: LetterSlotsProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation('game');
  const typedLetters = [...guess.normalize('NFC').toLowerCase().replace(/\s/g, '')];
  const label =
    revealedCount > 0
      ? t('revealedLetters', { count: answer.length, letters: answer.slice(0, revealedCount) })
      : t('letterCount', { count: answer.length });
  return (
    <View accessible role="img" accessibilityLabel={label} style={styles.row}>
      {[...answer].map((letter, index) => {
        const isRevealed = index < revealedCount;
        return (
          <View
            key={index}
            style={[
              styles.slot,
              { borderBottomColor: colors[isRevealed ? revealedColor : 'switchTrack'] },
            ]}
          >
            <AppText
              variant="title"
              color={isRevealed ? revealedColor : 'textPrimary'}
              numberOfLines={1}
              ellipsizeMode="clip"
            >
              {isRevealed ? letter : (typedLetters[index] ?? '\u00a0')}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(() => ({
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xs },
  slot: {
    flex: 1,
    maxWidth: sizes.roundButton,
    alignItems: 'center',
    borderBottomWidth: borderWidths.ring,
  },
}));
