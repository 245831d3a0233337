import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { createStyles, useTheme } from '../theme';

/** A themed single-line input that never corrects or capitalizes what the user types. */
export function PlainInput({
  style,
  ...inputProps
}: TextInputProps & { ref?: Ref<TextInput> }): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  return (
    <TextInput
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      disableFullscreenUI
      keyboardAppearance={isDark ? 'dark' : 'light'}
      placeholderTextColor={colors.textTertiary}
      selectionColor={colors.accent}
      {...inputProps}
      style={[styles.input, style]}
    />
  );
}

// No line height: iOS shifts the text of a single-line input that has one.
const useStyles = createStyles(({ colors, typography }) => ({
  input: {
    fontFamily: typography.input.fontFamily,
    fontSize: typography.input.fontSize,
    color: colors.textPrimary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
