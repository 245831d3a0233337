import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import { AppText } from '../../components';
import { createStyles, durations, spacing, useTheme } from '../../theme';

const RING_SIZE = 168;
const STROKE_WIDTH = spacing.md;
const CENTER = RING_SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export function ScoreRing({ score, total }: { score: number; total: number }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation('game');
  const animatedScore = useSharedValue(0);
  const [shownScore, setShownScore] = useState(0);

  useEffect(() => {
    animatedScore.set(
      withTiming(score, { duration: durations.countUp, easing: Easing.out(Easing.cubic) }),
    );
  }, [animatedScore, score]);
  useAnimatedReaction(
    () => Math.round(animatedScore.get()),
    (value, previousValue) => {
      if (value !== previousValue) scheduleOnRN(setShownScore, value);
    },
  );
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - animatedScore.get() / total),
  }));
  const circle = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

  return (
    <View
      accessible
      role="img"
      accessibilityLabel={t('finalScore', { score, total })}
      style={styles.ring}
    >
      <View style={[StyleSheet.absoluteFill, styles.startAtTop]}>
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle {...circle} stroke={colors.border} />
          {score > 0 && (
            <AnimatedCircle
              {...circle}
              stroke={colors.accent}
              strokeLinecap="round"
              strokeDasharray={CIRCUMFERENCE}
              animatedProps={arcProps}
            />
          )}
        </Svg>
      </View>
      <AppText variant="headword">{shownScore}</AppText>
      <AppText variant="tag" color="textSecondary">
        {t('outOf', { total })}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(() => ({
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  startAtTop: { transform: [{ rotate: '-90deg' }] },
}));
