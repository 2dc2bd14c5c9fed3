import { useUiState } from '@/contexts/uiStore';
import { listLayerMetrics } from '@/domain/forecast/forecastPoint';
import { coversTime, sampleMetric } from '@/domain/forecast/sampleForecast';
import type { ForecastGrid } from '@/domain/grid/forecastGrid';

import type { ForecastQuery } from '../forecast/forecastQuery';
import { useSettledTimeMs } from '../useSelectedTime';

export type MapNoticeKind = 'problem' | 'hourNotCovered' | 'valuesMissing' | 'worldView';

const ZOOM_HINT_MAX_ZOOM = 2.5;

export function useMapNoticeKind(
  forecast: ForecastQuery<ForecastGrid | null>,
): MapNoticeKind | null {
  const { data: grid, problem, isLoading } = forecast;
  const timeMs = useSettledTimeMs();
  const metrics = listLayerMetrics(useUiState((state) => state.layer));
  const isWorldView = useUiState((state) => state.camera.zoom < ZOOM_HINT_MAX_ZOOM);

  // Any problem but being offline has an action or a countdown, which matters more.
  if (problem && problem.kind !== 'offline') return 'problem';
  if (grid && !isLoading) {
    if (!grid.points.some((point) => coversTime(point, timeMs))) return 'hourNotCovered';
    const hasValues = metrics.every((metric) =>
      grid.points.some((point) => sampleMetric(point, metric, timeMs) !== null),
    );
    if (!hasValues) return 'valuesMissing';
  }
  if (problem) return 'problem';
  return isWorldView ? 'worldView' : null;
}
