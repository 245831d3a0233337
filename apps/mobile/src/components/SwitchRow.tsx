import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import ToggleSwitch from 'toggle-switch-react-native';
import { createStyles, opacities, spacing, useTheme } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  isOn: boolean;
  onToggle(isOn: boolean): void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The whole row is the switch, since the library's control has no accessibility role. */
export function SwitchRow({
  label,
  isOn,
  onToggle,
  isDisabled,
  style,
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      accessibilityLabel={label}
      disabled={isDisabled}
      onPress={() => onToggle(!isOn)}
      style={[styles.row, style]}
    >
      <AppText variant="label" style={styles.label}>
        {label}
      </AppText>
      <View aria-hidden style={[styles.control, isDisabled && styles.disabledControl]}>
        <ToggleSwitch
          isOn={isOn}
          disabled
          onColor={colors.accent}
          offColor={colors.switchTrack}
          circleColor={colors.switchThumb}
          animationSpeed={150}
        />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(() => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
  control: { pointerEvents: 'none' },
  disabledControl: { opacity: opacities.disabled },
}));
