import type { ReactElement, ReactNode } from 'react';
import { Pressable, View, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useServices } from '../services';
import {
  borderWidths,
  createStyles,
  durations,
  opacities,
  radii,
  sizes,
  useTheme,
  type ColorName,
} from '../theme';

export type RaisedTone = 'neutral' | 'accent' | 'destructive';

const TONE_COLORS: Record<RaisedTone, Record<'face' | 'outline' | 'edge', ColorName>> = {
  neutral: { face: 'surface', outline: 'border', edge: 'neutralEdge' },
  accent: { face: 'accent', outline: 'accentEdge', edge: 'accentEdge' },
  destructive: { face: 'error', outline: 'errorEdge', edge: 'errorEdge' },
};

interface RaisedProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  accessibilityLabel: string;
  onPress(): void;
  tone?: RaisedTone;
  radius?: keyof typeof radii;
  style?: StyleProp<ViewStyle>;
  faceStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A button or card whose face sits on a solid edge and sinks when pressed. */
export function Raised({
  onPress,
  tone = 'neutral',
  radius = 'button',
  style,
  faceStyle,
  children,
  ...pressableProps
}: RaisedProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { playHaptic } = useServices();
  const travel = useSharedValue(0);
  const travelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: travel.get() }] }));
  const { face, outline, edge } = TONE_COLORS[tone];
  const borderRadius = radii[radius];

  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPressIn={() => travel.set(withTiming(sizes.raisedTravel, { duration: durations.press }))}
      onPressOut={() => travel.set(withTiming(0, { duration: durations.press }))}
      onPress={() => {
        playHaptic('light');
        onPress();
      }}
      needsOffscreenAlphaCompositing={pressableProps.disabled ?? false}
      style={[styles.root, pressableProps.disabled && styles.disabled, style]}
    >
      <View style={[styles.edge, { backgroundColor: colors[edge], borderRadius }]} />
      <Animated.View
        style={[
          styles.face,
          { backgroundColor: colors[face], borderColor: colors[outline], borderRadius },
          faceStyle,
          travelStyle,
        ]}
      >
        {children}
      </Animated.View>
    </Pressable>
  );
}

const useStyles = createStyles(() => ({
  root: { paddingBottom: sizes.raisedEdge },
  disabled: { opacity: opacities.disabled },
  edge: { position: 'absolute', top: sizes.raisedEdge, right: 0, bottom: 0, left: 0 },
  face: { flexGrow: 1, borderWidth: borderWidths.thin },
}));
