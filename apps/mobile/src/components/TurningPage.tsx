import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  clamp,
  useAnimatedStyle,
  useReducedMotion,
  type SharedValue,
} from 'react-native-reanimated';
import { createStyles } from '../theme';

/** The viewer's distance, in page widths. */
const PERSPECTIVE_RATIO = 4;
const TURNING_SHADE_RATIO = 0.35;

interface TurningPageProps {
  index: number;
  position: SharedValue<number>;
  width: number;
  isCurrent: boolean;
  children: ReactNode;
}

/** Swings on its left edge as `position` passes `index`, and shades the page that it uncovers. */
export function TurningPage({
  index,
  position,
  width,
  isCurrent,
  children,
}: TurningPageProps): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();

  const pageStyle = useAnimatedStyle(() => {
    const offset = position.get() - index;
    const turnedFraction = clamp(offset, 0, 1);
    const isHidden = Math.abs(offset) >= 1;
    if (isMotionReduced) return { opacity: isHidden ? 0 : 1 - turnedFraction, transform: [] };
    // With this angle, the free edge stays under the finger.
    const angle = -Math.acos(1 - turnedFraction);
    return {
      opacity: isHidden ? 0 : 1,
      transform: [{ perspective: width * PERSPECTIVE_RATIO }, { rotateY: `${angle}rad` }],
    };
  });

  const shadeStyle = useAnimatedStyle(() => {
    const offset = clamp(position.get() - index, -1, 1);
    return { opacity: offset < 0 ? -offset : offset * TURNING_SHADE_RATIO };
  });

  // The outer view keeps the 3D rotation from cutting through the sibling pages on iOS.
  return (
    <View
      collapsable={false}
      aria-hidden={!isCurrent}
      testID={isCurrent ? 'current-page' : undefined}
      style={[StyleSheet.absoluteFill, !isCurrent && styles.inert]}
    >
      <Animated.View style={[styles.page, pageStyle]}>
        {children}
        <Animated.View style={[StyleSheet.absoluteFill, styles.shade, shadeStyle]} />
      </Animated.View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { flex: 1, transformOrigin: 'left center', backgroundColor: colors.readingBackground },
  inert: { pointerEvents: 'none' },
  shade: { pointerEvents: 'none', backgroundColor: colors.backdrop },
}));
