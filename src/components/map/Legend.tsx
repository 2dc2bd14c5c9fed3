import { View } from 'react-native';

import { useUiState } from '@/contexts/uiStore';
import { listLayerMetrics, type Metric } from '@/domain/forecast/forecastPoint';
import { HIGH_LEVEL_MIN, MEDIUM_LEVEL_MIN } from '@/domain/forecast/rating';
import { BAND_MINIMUMS, getBandColor } from '@/domain/heatmap/palette';

import { METRIC_APPEARANCE } from '../forecast/appearance';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

const BAND_EDGES = [0, ...BAND_MINIMUMS, 100];
const TICK_WIDTH = 32;

function LegendRamp({ metric }: { metric: Metric }) {
  const { label, icon, color } = METRIC_APPEARANCE[metric];
  return (
    <View
      accessible
      role="img"
      aria-label={`${label} legend: clear below ${BAND_MINIMUMS[0]}%, brightest at 100%`}
      className="flex-1 flex-row items-start gap-1.5"
    >
      <Icon name={icon} color={color} size={16} />
      <View className="flex-1 pt-0.5">
        <View className="h-1.5 flex-row overflow-hidden rounded-full bg-night">
          {BAND_EDGES.slice(1).map((maximum, band) => {
            const { rgb, coverage } = getBandColor(metric, band);
            const backgroundColor = `rgba(${rgb.map(Math.round).join(', ')}, ${coverage})`;
            const flex = maximum - (BAND_EDGES[band] ?? 0);
            return <View key={maximum} style={{ flex, backgroundColor }} />;
          })}
        </View>
        <View className="items-end">
          {[MEDIUM_LEVEL_MIN, HIGH_LEVEL_MIN].map((value) => (
            <AppText
              key={value}
              variant="micro"
              color="secondary"
              allowFontScaling={false}
              className="absolute text-center"
              style={{ left: `${value}%`, width: TICK_WIDTH, marginLeft: -TICK_WIDTH / 2 }}
            >
              {value}
            </AppText>
          ))}
          <AppText variant="micro" color="secondary" allowFontScaling={false}>
            100%
          </AppText>
        </View>
      </View>
    </View>
  );
}

export function Legend() {
  const layer = useUiState((state) => state.layer);
  return (
    <View className="flex-row gap-4">
      {listLayerMetrics(layer).map((metric) => (
        <LegendRamp key={metric} metric={metric} />
      ))}
    </View>
  );
}
