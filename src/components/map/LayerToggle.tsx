import { Pressable, View } from 'react-native';

import { useUiState } from '@/contexts/uiStore';
import type { Layer } from '@/domain/forecast/forecastPoint';

import { METRIC_APPEARANCE } from '../forecast/appearance';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';

const OPTIONS: { layer: Layer; label: string; icon: IconName }[] = [
  { layer: 'fog', ...METRIC_APPEARANCE.fog },
  { layer: 'high', ...METRIC_APPEARANCE.high },
  { layer: 'both', label: 'Both', icon: 'layers-outline' },
];

export function LayerToggle() {
  const selectedLayer = useUiState((state) => state.layer);
  const setLayer = useUiState((state) => state.setLayer);
  return (
    <View role="radiogroup" aria-label="Map layer" className="flex-row rounded-full bg-white/10">
      {OPTIONS.map(({ layer, label, icon }) => {
        const isSelected = layer === selectedLayer;
        return (
          <Pressable
            key={layer}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => setLayer(layer)}
            className="min-h-11 grow p-[3px] active:opacity-60"
          >
            <View
              className={`grow flex-row items-center justify-center gap-1.5 rounded-full px-1 ${isSelected ? 'bg-primary' : 'bg-transparent'}`}
            >
              <Icon name={icon} size={17} color={isSelected ? 'inverse' : 'secondary'} />
              <AppText variant="label" color={isSelected ? 'inverse' : 'primary'}>
                {label}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
