import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { borderWidths, createStyles, opacities, radii, sizes } from '../theme';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children' | 'style'> {
  /** An icon's name, or an element for an icon that is animated or colored. */
  icon: IconName | Exclude<ReactNode, string>;
}

/** A round button inside a full-size touch target. */
export function IconButton({ icon, ...touchableProps }: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      {...touchableProps}
      style={[styles.target, touchableProps.disabled && styles.disabled]}
    >
      <View style={styles.circle}>
        {typeof icon === 'string' ? <Icon name={icon as IconName} /> : icon}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { alignItems: 'center' },
  disabled: { opacity: opacities.disabled },
  circle: {
    width: sizes.roundButton,
    height: sizes.roundButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: borderWidths.thin,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
}));
