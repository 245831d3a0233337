import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, View, type LayoutRectangle } from 'react-native';
import { useMeasuredWidth } from '../hooks';
import { borderWidths, createStyles, radii, sizes, spacing } from '../theme';
import { OptionLabel, type Option } from './OptionLabel';
import { Touchable } from './Touchable';

interface ChipStripProps<Value> {
  accessibilityLabel: string;
  options: Option<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
  isCentered?: boolean;
}

/** A scrolling row of tabs that keeps the selected one in view. */
export function ChipStrip<Value extends string | number>({
  accessibilityLabel,
  options,
  value,
  onChange,
  isCentered,
}: ChipStripProps<Value>): ReactElement {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const [stripWidth, handleLayout] = useMeasuredWidth();
  const [frames, setFrames] = useState<Record<string, LayoutRectangle>>({});
  const selectedFrame = frames[String(value)];

  useEffect(() => {
    if (!selectedFrame) return;
    const x = selectedFrame.x - (stripWidth - selectedFrame.width) / 2;
    scrollRef.current?.scrollTo({ x: Math.max(0, x) });
  }, [selectedFrame, stripWidth]);

  return (
    <View onLayout={handleLayout}>
      <ScrollView
        ref={scrollRef}
        horizontal
        role="tablist"
        accessibilityLabel={accessibilityLabel}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, isCentered && styles.centeredContent]}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              accessibilityLabel={option.label}
              onPress={() => onChange(option.value)}
              onLayout={({ nativeEvent: { layout } }) =>
                setFrames((current) => ({ ...current, [option.value]: layout }))
              }
            >
              <View style={[styles.chip, isSelected && styles.selectedChip]}>
                <OptionLabel option={option} isSelected={isSelected} />
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { gap: spacing.sm, paddingHorizontal: spacing.xl },
  centeredContent: { flexGrow: 1, justifyContent: 'center' },
  chip: {
    minHeight: sizes.roundButton,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: borderWidths.thin,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
  selectedChip: { backgroundColor: colors.accent, borderColor: colors.accentEdge },
}));
