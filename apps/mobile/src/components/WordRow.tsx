import type { ReactElement, ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';
import { borderWidths, createStyles, spacing } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface WordRowProps extends Pick<
  AccessibilityProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  title: string;
  /** Replaces the plain `title` on screen, to emphasize a part of it. */
  styledTitle?: ReactNode;
  category?: string;
  description?: string;
  descriptionLineCount?: number;
  isSelected?: boolean;
  onPress(): void;
  /** Controls or text at the right, outside the row's own touch target. */
  children?: ReactNode;
}

export function WordRow({
  title,
  styledTitle,
  category,
  description,
  descriptionLineCount = 1,
  isSelected,
  children,
  ...touchableProps
}: WordRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {isSelected && <View style={styles.selection} />}
      <Touchable
        {...touchableProps}
        accessibilityLabel={category ? `${title}, ${category}` : title}
        accessibilityHint={description}
        style={styles.target}
      >
        <View style={styles.titleLine}>
          <AppText variant="wordRow" style={styles.text}>
            {styledTitle ?? title}
          </AppText>
          {category && (
            <AppText variant="category" color="accentText" style={styles.text}>
              {category}
            </AppText>
          )}
        </View>
        {description && (
          <AppText variant="excerpt" color="textSecondary" numberOfLines={descriptionLineCount}>
            {description}
          </AppText>
        )}
      </Touchable>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderBottomWidth: borderWidths.thin,
    borderBottomColor: colors.border,
  },
  selection: {
    position: 'absolute',
    top: 0,
    right: -spacing.xl,
    bottom: 0,
    left: -spacing.xl,
    borderLeftWidth: borderWidths.bar,
    borderLeftColor: colors.accent,
    backgroundColor: colors.surface,
  },
  target: { flex: 1, paddingVertical: spacing.sm + spacing.xxs },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  text: { flexShrink: 1 },
}));
