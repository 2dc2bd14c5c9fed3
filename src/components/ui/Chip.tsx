import { View } from 'react-native';

import type { ColorName } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface ChipProps {
  icon: IconName;
  label: string;
  color?: ColorName;
}

/** A small status label that is legible over the map. */
export function Chip({ icon, label, color = 'secondary' }: ChipProps) {
  return (
    <View className="max-w-full flex-row items-center gap-1 self-start rounded-control border border-panelBorder bg-panel py-1 pl-1.5 pr-2">
      <Icon name={icon} size={14} color={color} />
      <AppText variant="micro" color={color} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
