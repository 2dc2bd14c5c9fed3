import { useMemo } from 'react';

import { useUiState } from '@/contexts/uiStore';
import {
  findBestPlaces,
  findBestRatings,
  type RatedPlace,
} from '@/domain/bestPlaces/findBestPlaces';
import { listCandidates, type ScreenRectangle } from '@/domain/bestPlaces/listCandidates';
import { type EventOutlook, listEventOutlooks } from '@/domain/bestPlaces/listEventOutlooks';
import type { Rating } from '@/domain/forecast/rating';
import type { Viewport } from '@/domain/geo/viewport';
import type { ForecastGrid } from '@/domain/grid/forecastGrid';

import { useNowMs } from '../useNow';
import { useSettledTimeMs } from '../useSelectedTime';

export interface BestInView {
  /** The places to mark at the slider's hour. */
  places: RatedPlace[];
  /** The best value of each shown metric at the slider's hour. Empty when no land has one. */
  ratings: Rating[];
  outlooks: EventOutlook[];
}

export function useBestInView(
  grid: ForecastGrid | null,
  viewport: Viewport,
  obstacles: readonly ScreenRectangle[],
): BestInView {
  const layer = useUiState((state) => state.layer);
  const timeMs = useSettledTimeMs();
  const nowMs = useNowMs();
  const { center } = viewport.camera;
  const candidates = useMemo(
    () => (grid ? listCandidates(grid, viewport, obstacles) : []),
    [grid, viewport, obstacles],
  );
  const outlooks = useMemo(
    () => listEventOutlooks(center, candidates, layer, nowMs),
    [center, candidates, layer, nowMs],
  );
  return useMemo(
    () => ({
      places: findBestPlaces(candidates, layer, timeMs),
      ratings: findBestRatings(candidates, layer, timeMs),
      outlooks,
    }),
    [candidates, layer, timeMs, outlooks],
  );
}
