import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, View, type TextInputProps } from 'react-native';
import { borderWidths, createStyles, radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { PlainInput } from './PlainInput';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  /** The label then only names the field for a screen reader. */
  isLabelHidden?: boolean;
  error?: string;
}

/** A single-line field without autocorrection, with its label above and its error below. */
export function TextField({
  label,
  isLabelHidden,
  error,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  return (
    <View style={styles.root}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="control" color="textSecondary">
          {label}
        </AppText>
      )}
      <PlainInput
        accessibilityLabel={label}
        submitBehavior="submit"
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, isFocused && styles.focused, !!error && styles.invalid, style]}
      />
      {error && (
        <AppText role="alert" color="error">
          {error}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  root: { gap: spacing.sm },
  input: {
    minHeight: sizes.field,
    padding: spacing.md,
    borderRadius: radii.field,
    borderWidth: borderWidths.outline,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
}));
