import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { borderWidths, createStyles, radii, spacing } from '../theme';

/** A flat surface that is not pressable. */
export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radii.button,
    borderWidth: borderWidths.thin,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
