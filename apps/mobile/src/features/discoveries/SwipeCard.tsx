import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
  withTiming,
  ReduceMotion,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createStyles, durations, sizes, spacing } from '../../theme';
import type { DeckDirection } from './deckState';

const SWIPE_DISTANCE = 90;
const SWIPE_VELOCITY = 700;
const EXIT_DISTANCE = sizes.dialog;
const EXIT_TILT_DEGREES = 7;
const EXIT_TIMING = { duration: durations.cardExit, reduceMotion: ReduceMotion.Never };

interface SwipeCardProps {
  /** Set once the card has been replaced: it then flies out. */
  exitDirection: DeckDirection | null;
  onSwipe(direction: DeckDirection): void;
  children: ReactNode;
}

export function SwipeCard({ exitDirection, onSwipe, children }: SwipeCardProps): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const offset = useSharedValue(0);
  const opacity = useSharedValue(1);

  useEffect(() => {
    if (!exitDirection) return;
    opacity.set(withTiming(0, EXIT_TIMING));
    if (!isMotionReduced)
      offset.set(
        withTiming(exitDirection === 'next' ? -EXIT_DISTANCE : EXIT_DISTANCE, EXIT_TIMING),
      );
  }, [exitDirection, isMotionReduced, offset, opacity]);

  const pan = Gesture.Pan()
    .activeOffsetX([-spacing.md, spacing.md])
    .failOffsetY([-spacing.lg, spacing.lg])
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      // The card springs back unless the deck accepts the move and sets `exitDirection`.
      offset.set(withSpring(0));
      if (
        isCompleted &&
        (Math.abs(translationX) > SWIPE_DISTANCE || Math.abs(velocityX) > SWIPE_VELOCITY)
      ) {
        scheduleOnRN(onSwipe, translationX < 0 ? 'next' : 'previous');
      }
    });

  const cardStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [
      { translateX: offset.get() },
      { rotate: `${(offset.get() / EXIT_DISTANCE) * EXIT_TILT_DEGREES}deg` },
    ],
  }));

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View
        aria-hidden={exitDirection !== null}
        testID={exitDirection ? undefined : 'discovery-card'}
        style={[StyleSheet.absoluteFill, exitDirection && styles.inert, cardStyle]}
      >
        {children}
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createStyles(() => ({ inert: { pointerEvents: 'none' } }));
