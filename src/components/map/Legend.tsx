import { Fragment } from 'react';
import { View } from 'react-native';

import { useUiState } from '@/contexts/uiStore';
import { listLayerMetrics, type Metric } from '@/domain/forecast/forecastPoint';
import { BAND_MINIMUMS, getBandColor } from '@/domain/heatmap/palette';
import { typography } from '@/theme';

import { METRIC_APPEARANCE } from '../forecast/appearance';
import { AppText } from '../ui/AppText';

const BAND_EDGES = [0, ...BAND_MINIMUMS, 100];
const TICK_WIDTH = 32;
const TICKS = [
  { value: 30, label: '30' },
  { value: 60, label: '60' },
  { value: 90, label: '90%' },
];

function LegendRamp({ metric }: { metric: Metric }) {
  return (
    <View className="flex-1 pt-[5px]">
      <View className="h-1.5 flex-row overflow-hidden rounded-full bg-night">
        {BAND_EDGES.slice(1).map((maximum, band) => {
          const { rgb, coverage } = getBandColor(metric, band);
          const backgroundColor = `rgba(${rgb.map(Math.round).join(', ')}, ${coverage})`;
          const flex = maximum - (BAND_EDGES[band] ?? 0);
          return <View key={maximum} style={{ flex, backgroundColor }} />;
        })}
      </View>
      <View style={{ height: typography.micro.lineHeight }}>
        {TICKS.map(({ value, label }) => (
          <AppText
            key={value}
            variant="micro"
            color="secondary"
            allowFontScaling={false}
            className="absolute text-center"
            style={{ left: `${value}%`, width: TICK_WIDTH, marginLeft: -TICK_WIDTH / 2 }}
          >
            {label}
          </AppText>
        ))}
      </View>
    </View>
  );
}

export function Legend() {
  const metrics = listLayerMetrics(useUiState((state) => state.layer));
  return (
    <View
      accessible
      role="img"
      aria-label={`Legend: clear below ${BAND_MINIMUMS[0]}%, and brighter every 10%`}
      className="flex-row gap-2"
    >
      {metrics.map((metric) => (
        <Fragment key={metric}>
          <AppText
            variant="microStrong"
            color={METRIC_APPEARANCE[metric].color}
            allowFontScaling={false}
          >
            {METRIC_APPEARANCE[metric].label}
          </AppText>
          <LegendRamp metric={metric} />
        </Fragment>
      ))}
    </View>
  );
}
