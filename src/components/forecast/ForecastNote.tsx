import { View } from 'react-native';

import type { Caution } from '@/domain/forecast/rating';
import type { ColorName } from '@/theme';

import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';

import { CAUTION_APPEARANCE } from './appearance';

interface ForecastNoteProps {
  icon: IconName;
  label: string;
  color?: ColorName;
}

export function ForecastNote({ icon, label, color = 'secondary' }: ForecastNoteProps) {
  return (
    <View className="shrink flex-row items-center gap-1.5">
      <Icon name={icon} size={14} color={color} />
      <AppText variant="caption" color={color} className="shrink">
        {label}
      </AppText>
    </View>
  );
}

export function CautionNote({ caution }: { caution: Caution }) {
  return <ForecastNote {...CAUTION_APPEARANCE[caution]} />;
}

export function LowConfidenceNote() {
  return <ForecastNote icon="help-circle-outline" label="Low confidence" />;
}
