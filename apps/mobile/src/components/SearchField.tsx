import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { borderWidths, createStyles, radii, sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { PlainInput } from './PlainInput';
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
      <PlainInput
        {...inputProps}
        ref={inputRef}
        role="searchbox"
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoComplete="off"
        returnKeyType="search"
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

const useStyles = createStyles(({ colors }) => ({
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
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: spacing.sm,
  },
  clearButton: { alignItems: 'center' },
}));
