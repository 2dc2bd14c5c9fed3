import { View } from 'react-native';

import { METRIC_APPEARANCE } from '../forecast/appearance';
import { AppText } from '../ui/AppText';

const LEGEND_ITEMS = [
  { label: METRIC_APPEARANCE.fog.label, swatchClasses: 'h-0.5 w-3 bg-fog' },
  { label: METRIC_APPEARANCE.high.label, swatchClasses: 'h-0.5 w-3 bg-highCloud' },
  { label: 'Sunrise', swatchClasses: 'h-1 w-1 bg-sunrise' },
];

export function SparklineLegend() {
  return (
    <View aria-hidden className="flex-row flex-wrap gap-x-2.5">
      {LEGEND_ITEMS.map(({ label, swatchClasses }) => (
        <View key={label} className="flex-row items-center gap-1">
          <View className={`rounded-full ${swatchClasses}`} />
          <AppText variant="micro" color="secondary">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}
