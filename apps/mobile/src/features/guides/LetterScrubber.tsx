import clamp from 'lodash/clamp';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';
import { AppText } from '../../components';
import { useServices } from '../../services';
import { createStyles, radii, sizes, spacing, useTheme } from '../../theme';

interface LetterScrubberProps {
  letters: string[];
  onSelect(letter: string): void;
}

export function LetterScrubber({ letters, onSelect }: LetterScrubberProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('guides');
  const { playHaptic } = useServices();
  const { lineHeight } = useTheme().typography.tabLabel;
  const [height, setHeight] = useState(0);
  const [index, setIndex] = useState(0);
  const [isDragging, setIsDragging] = useState(false);
  // On a short screen only some letters are printed, but the finger still reaches them all.
  const labelInterval = height > 0 ? Math.ceil((letters.length * lineHeight) / height) : 1;

  function selectIndex(requestedIndex: number): void {
    const nextIndex = clamp(requestedIndex, 0, letters.length - 1);
    if (isDragging && nextIndex === index) return;
    setIndex(nextIndex);
    playHaptic('light');
    onSelect(letters[nextIndex] ?? '');
  }

  function handleTouch({ nativeEvent }: GestureResponderEvent): void {
    setIsDragging(true);
    selectIndex(Math.floor((nativeEvent.locationY / height) * letters.length));
  }

  return (
    <View
      accessible
      role="slider"
      accessibilityLabel={t('scrubber')}
      aria-valuemin={0}
      aria-valuemax={letters.length - 1}
      aria-valuenow={index}
      aria-valuetext={letters[index]}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        selectIndex(index + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handleTouch}
      onResponderMove={handleTouch}
      onResponderRelease={() => setIsDragging(false)}
      onResponderTerminate={() => setIsDragging(false)}
      style={styles.scrubber}
    >
      <View style={styles.letters}>
        {letters
          .filter((_, letterIndex) => letterIndex % labelInterval === 0)
          .map((letter) => (
            <AppText key={letter} variant="tabLabel" color="accentText" selectable={false}>
              {letter}
            </AppText>
          ))}
      </View>
      {isDragging && (
        <View
          style={[
            styles.bubble,
            { top: ((index + 0.5) / letters.length) * height - sizes.header / 2 },
          ]}
        >
          <AppText variant="title" color="textOnAccent" selectable={false}>
            {letters[index]}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrubber: { width: sizes.touchTarget, marginVertical: spacing.md },
  letters: { flex: 1, alignItems: 'center', justifyContent: 'space-around', pointerEvents: 'none' },
  bubble: {
    position: 'absolute',
    right: sizes.header,
    width: sizes.header,
    height: sizes.header,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
}));
