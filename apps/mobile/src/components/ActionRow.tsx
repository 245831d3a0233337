import type { ReactElement } from 'react';
import { createStyles, opacities, sizes, spacing, type ColorName } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './icons';
import type { RaisedTone } from './Raised';
import { Touchable } from './Touchable';

const TONE_COLORS: Record<RaisedTone, Record<'icon' | 'label', ColorName>> = {
  neutral: { icon: 'textSecondary', label: 'textPrimary' },
  accent: { icon: 'accentText', label: 'accentText' },
  destructive: { icon: 'error', label: 'error' },
};

interface ActionRowProps {
  icon: IconName;
  label: string;
  onPress(): void;
  tone?: RaisedTone;
  /** For a row that opens another screen. */
  hasChevron?: boolean;
  isDisabled?: boolean;
}

/** A pressable row of a `RowGroup`. */
export function ActionRow({
  icon,
  label,
  onPress,
  tone = 'neutral',
  hasChevron,
  isDisabled,
}: ActionRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      accessibilityLabel={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.row, isDisabled && styles.disabled]}
    >
      <Icon name={icon} color={TONE_COLORS[tone].icon} />
      <AppText variant="label" color={TONE_COLORS[tone].label} style={styles.label}>
        {label}
      </AppText>
      {hasChevron && <Icon name="next" color="textTertiary" />}
    </Touchable>
  );
}

const useStyles = createStyles(() => ({
  row: { minHeight: sizes.header, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1, paddingVertical: spacing.sm },
  disabled: { opacity: opacities.disabled },
}));
