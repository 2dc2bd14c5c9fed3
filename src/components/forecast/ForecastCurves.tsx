import { memo } from 'react';

import type { ForecastPoint } from '@/domain/forecast/forecastPoint';
import { samplePointSeries } from '@/domain/forecast/metricSeries';

import { MetricCurves } from './MetricCurves';

interface ForecastCurvesProps {
  point: ForecastPoint;
  windowStartMs: number;
  width: number;
  height: number;
}

/** The curves of one forecast point. */
export const ForecastCurves = memo(function ForecastCurves(props: ForecastCurvesProps) {
  const { point, windowStartMs, width, height } = props;
  const series = samplePointSeries(point, windowStartMs);
  return <MetricCurves series={series} width={width} height={height} />;
});
