import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';

import { createCurvePaths } from '@/domain/forecast/createCurvePaths';
import type { ForecastPoint } from '@/domain/forecast/forecastPoint';
import { sampleMetricSeries } from '@/domain/forecast/sampleForecast';
import { colors } from '@/theme';

interface ForecastCurvesProps {
  point: ForecastPoint;
  windowStartMs: number;
  width: number;
  height: number;
}

/** Fog (filled) and high cloud over the 72 hours of the window. */
export const ForecastCurves = memo(function ForecastCurves(props: ForecastCurvesProps) {
  const { point, windowStartMs, width, height } = props;
  const size = { width, height };
  const fog = createCurvePaths(sampleMetricSeries(point, 'fog', windowStartMs), size);
  const high = createCurvePaths(sampleMetricSeries(point, 'high', windowStartMs), size);
  return (
    <Svg width={width} height={height} aria-hidden>
      <Path d={fog.area} fill={colors.fog} fillOpacity={0.16} />
      <Path d={high.line} fill="none" stroke={colors.highCloud} strokeWidth={1.25} />
      <Path d={fog.line} fill="none" stroke={colors.fog} strokeWidth={1.75} />
    </Svg>
  );
});
