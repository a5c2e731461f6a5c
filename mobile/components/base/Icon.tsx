import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { type ColorName, colors, iconSizes } from '../../constants/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface Props {
  name: IconName;
  size?: keyof typeof iconSizes;
  color?: ColorName;
}

/** A decorative icon. Its container carries the accessibility label. */
export function Icon({ name, size = 'lg', color = 'muted' }: Props) {
  return (
    <MaterialCommunityIcons name={name} size={iconSizes[size]} color={colors[color]} aria-hidden />
  );
}
