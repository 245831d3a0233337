import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { durations, spacing } from '../theme';

interface EntranceProps extends ViewProps {
  delayMs?: number;
}

/** Fades its children in while they rise. With reduced motion they only fade. */
export function Entrance({ delayMs = 0, style, ...viewProps }: EntranceProps): ReactElement {
  const distance = useReducedMotion() ? 0 : spacing.md;
  const progress = useSharedValue(0);
  useEffect(() => {
    const timing = {
      duration: durations.entrance,
      easing: Easing.out(Easing.cubic),
      reduceMotion: ReduceMotion.Never,
    };
    progress.set(withDelay(delayMs, withTiming(1, timing), ReduceMotion.Never));
  }, [delayMs, progress]);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * distance }],
  }));
  return <Animated.View {...viewProps} style={[style, entranceStyle]} />;
}
