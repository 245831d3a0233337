import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { borderWidths, createStyles, radii, sizes, spacing, useLayout } from '../theme';
import { OptionLabel, type Option } from './OptionLabel';
import { Touchable } from './Touchable';

/** With larger text, each segment takes the width of its label and the row may wrap. */
const MAX_EQUAL_WIDTH_SCALE = 1.15;

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: Option<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  accessibilityLabel,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const { fontScale } = useLayout();
  return (
    <View role="radiogroup" accessibilityLabel={accessibilityLabel} style={[styles.root, style]}>
      <View style={styles.track} />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={
              option.count === undefined ? option.label : `${option.label}, ${option.count}`
            }
            onPress={() => onChange(option.value)}
            style={[styles.target, fontScale <= MAX_EQUAL_WIDTH_SCALE && styles.equalTarget]}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <OptionLabel option={option} isSelected={isSelected} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const TRACK_INSET = (sizes.touchTarget - sizes.segment) / 2;

const useStyles = createStyles(({ colors }) => ({
  root: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: TRACK_INSET },
  track: {
    position: 'absolute',
    top: TRACK_INSET,
    right: 0,
    bottom: TRACK_INSET,
    left: 0,
    borderRadius: radii.field,
    borderWidth: borderWidths.thin,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
  target: { flexGrow: 1, paddingVertical: 2 * TRACK_INSET },
  equalTarget: { flexBasis: 0 },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.field - TRACK_INSET,
  },
  selectedSegment: { backgroundColor: colors.accent },
}));
