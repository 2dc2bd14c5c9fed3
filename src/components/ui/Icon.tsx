import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps } from 'react';

import { type ColorName, colors } from '@/theme';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the surrounding control or text carries the label. */
export function Icon({ name, size = 20, color = 'primary' }: IconProps) {
  return <MaterialCommunityIcons name={name} size={size} color={colors[color]} aria-hidden />;
}
