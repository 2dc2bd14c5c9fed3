import Svg, { Path } from 'react-native-svg';

import { createCurvePaths } from '@/domain/forecast/createCurvePaths';
import type { MetricSeries } from '@/domain/forecast/metricSeries';
import { colors } from '@/theme';

interface MetricCurvesProps {
  series: MetricSeries;
  width: number;
  height: number;
}

/** Fog (filled) and high cloud over the 72 hours of the window. */
export function MetricCurves({ series, width, height }: MetricCurvesProps) {
  const fog = createCurvePaths(series.fog, { width, height });
  const high = createCurvePaths(series.high, { width, height });
  return (
    <Svg width={width} height={height} aria-hidden>
      <Path d={fog.area} fill={colors.fog} fillOpacity={0.16} />
      <Path d={high.line} fill="none" stroke={colors.highCloud} strokeWidth={1.25} />
      <Path d={fog.line} fill="none" stroke={colors.fog} strokeWidth={1.75} />
    </Svg>
  );
}
