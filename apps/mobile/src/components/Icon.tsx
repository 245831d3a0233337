import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { iconSizes, useTheme, type ColorName } from '../theme';
import { ICONS, type IconName } from './icons';

interface IconProps {
  name: IconName;
  size?: keyof typeof iconSizes;
  color?: ColorName;
  fill?: ColorName;
}

export const Icon = memo(function Icon({
  name,
  size = 'md',
  color = 'textSecondary',
  fill = 'transparent',
}: IconProps): ReactElement {
  const { colors } = useTheme();
  const Glyph = ICONS[name];
  return (
    <View aria-hidden>
      <Glyph size={iconSizes[size]} color={colors[color]} fill={colors[fill]} />
    </View>
  );
});
