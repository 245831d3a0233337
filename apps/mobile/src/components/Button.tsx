import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { createStyles, sizes, spacing, type ColorName } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Raised, type RaisedTone } from './Raised';

const LABEL_COLORS: Record<RaisedTone, ColorName> = {
  neutral: 'accentText',
  accent: 'textOnAccent',
  destructive: 'textOnError',
};

interface ButtonProps {
  label: string;
  onPress(): void;
  tone?: RaisedTone;
  icon?: IconName;
  isPill?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  tone = 'accent',
  icon,
  isPill,
  isDisabled,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Raised
      accessibilityLabel={label}
      onPress={onPress}
      disabled={isDisabled}
      tone={tone}
      radius={isPill ? 'pill' : 'button'}
      style={style}
      faceStyle={styles.face}
    >
      {icon && <Icon name={icon} color={LABEL_COLORS[tone]} />}
      <AppText variant="button" color={LABEL_COLORS[tone]} isCentered style={styles.label}>
        {label}
      </AppText>
    </Raised>
  );
}

const useStyles = createStyles(() => ({
  face: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
  },
  label: { flexShrink: 1 },
}));
