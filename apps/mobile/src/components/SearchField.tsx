import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { borderWidths, createStyles, radii, sizes, spacing, useTheme } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface SearchFieldProps {
  value: string;
  onChangeText(text: string): void;
  accessibilityLabel: string;
  placeholder: string;
}

export function SearchField({
  value,
  onChangeText,
  ...inputProps
}: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);

  function clearText(): void {
    onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <View style={[styles.field, isFocused && styles.focusedField]}>
      <Icon name="search" color={isFocused ? 'accentText' : 'textTertiary'} />
      <TextInput
        {...inputProps}
        ref={inputRef}
        role="searchbox"
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        disableFullscreenUI
        returnKeyType="search"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.textTertiary}
        selectionColor={colors.accent}
        style={styles.input}
      />
      {value !== '' && (
        <Touchable accessibilityLabel={t('clear')} onPress={clearText} style={styles.clearButton}>
          <Icon name="close" />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, typography }) => ({
  field: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radii.field,
    borderWidth: borderWidths.outline,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focusedField: { borderColor: colors.accent },
  // No line height: iOS shifts the text of a single-line input that has one.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: spacing.sm,
    fontFamily: typography.input.fontFamily,
    fontSize: typography.input.fontSize,
    color: colors.textPrimary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  clearButton: { alignItems: 'center' },
}));
