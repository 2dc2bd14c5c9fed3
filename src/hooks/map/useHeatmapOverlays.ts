import { useDeferredValue, useMemo } from 'react';

import { useUiState } from '@/contexts/uiStore';
import type { ForecastGrid } from '@/domain/grid/forecastGrid';
import { renderHeatmap } from '@/domain/heatmap/renderHeatmap';
import type { MapOverlay } from '@/types/MapViewProps';

import { useSelectedTimeMs, useSettledTimeMs } from '../useSelectedTime';

/** Draft frames while the slider moves, and a full-resolution frame when it rests. */
export function useHeatmapOverlays(grid: ForecastGrid | null): MapOverlay[] {
  const selectedTimeMs = useSelectedTimeMs();
  const settledTimeMs = useSettledTimeMs();
  const isDragging = useUiState((state) => state.isDragging);
  // Deferring lets the controls respond first, and skips frames that a fast drag has passed.
  const timeMs = useDeferredValue(selectedTimeMs);
  const layer = useDeferredValue(useUiState((state) => state.layer));
  const resolution = useDeferredValue(
    isDragging && selectedTimeMs !== settledTimeMs ? 'draft' : 'full',
  );
  return useMemo(() => {
    const frame = grid && renderHeatmap(grid, layer, timeMs, resolution);
    return frame ? [frame] : [];
  }, [grid, layer, timeMs, resolution]);
}
