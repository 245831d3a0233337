import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, SegmentedControl, type Option } from '../../components';
import { createStyles, spacing } from '../../theme';

interface ChoiceRowProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
  children?: ReactNode;
}

export function ChoiceRow<Value extends string | number>({
  label,
  children,
  ...controlProps
}: ChoiceRowProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <AppText variant="label">{label}</AppText>
      <SegmentedControl accessibilityLabel={label} {...controlProps} />
      {children}
    </View>
  );
}

const useStyles = createStyles(() => ({ row: { gap: spacing.sm, paddingVertical: spacing.md } }));
