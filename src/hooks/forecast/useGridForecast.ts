import { useEffect, useMemo, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { detectClockProblem } from '@/domain/forecast/forecastHours';
import type { BoundingBox } from '@/domain/geo/coordinates';
import type { ForecastGrid } from '@/domain/grid/forecastGrid';
import { createGridView } from '@/domain/grid/lattice';
import { coversView, findBestGrid, findFreshGrid, overlapsView } from '@/domain/grid/selectGrid';

import { useNowMs } from '../useNow';

import type { ForecastQuery } from './forecastQuery';
import { useCacheState } from './useCacheState';
import { useForecastRequest } from './useForecastRequest';
import { useIsViewSettled } from './useIsViewSettled';

/** `data` is null when no part of the grid is in view. */
interface GridForecast extends ForecastQuery<ForecastGrid | null> {
  /** Stays on the map when the view leaves it, so that a pan back finds it there. */
  overlayGrid: ForecastGrid | null;
}

/** Takes the undebounced view. A cached grid shows at once; otherwise the previous one stays. */
export function useGridForecast(
  { south, north, west, east }: BoundingBox,
  zoom: number,
): GridForecast {
  const { forecasts } = useServices();
  const nowMs = useNowMs();
  const cachedGrids = useCacheState((state) => state.grids);
  const [shownGrid, setShownGrid] = useState<ForecastGrid | null>(null);

  const view = useMemo(
    () => createGridView({ south, north, west, east }, zoom),
    [south, north, west, east, zoom],
  );
  // The shown grid goes first, so that an equally good one never replaces it.
  const grids = useMemo(
    () => (shownGrid ? [shownGrid, ...cachedGrids] : cachedGrids),
    [shownGrid, cachedGrids],
  );
  const freshGrid = useMemo(() => findFreshGrid(grids, view, nowMs), [grids, view, nowMs]);

  const request = useForecastRequest({
    key: ['grid', view.layout.key],
    isNeeded: freshGrid === null,
    isSettled: useIsViewSettled([south, north, west, east].join()),
    load: (signal) => forecasts.loadGrid(view, signal),
  });

  const isAwaitingReplacement = shownGrid !== null && request.problem === null;
  const grid =
    freshGrid ??
    grids.find((candidate) => coversView(candidate, view)) ??
    (isAwaitingReplacement ? null : findBestGrid(grids, view, nowMs)) ??
    shownGrid;
  if (grid !== shownGrid) setShownGrid(grid);

  useEffect(() => {
    if (grid) forecasts.cache.putGrid(grid);
  }, [forecasts, grid]);

  const problem = request.problem ?? detectClockProblem(grid?.points ?? [], nowMs);
  const data = grid && overlapsView(grid, view) ? grid : null;
  return { ...request, data, overlayGrid: grid, problem };
}
