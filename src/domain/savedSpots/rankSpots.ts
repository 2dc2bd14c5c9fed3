import type { ForecastPoint, Metric } from '../forecast/forecastPoint';
import { getRankScore } from '../forecast/rating';
import { getCoordinatesKey } from '../geo/coordinates';

import type { SavedSpot } from './savedSpot';
import { computeSpotOutlook, type RatedEvent, type SpotOutlook } from './spotOutlook';

export const SPOT_SORT_ORDERS = ['fog', 'sky', 'newest'] as const;
export type SpotSortOrder = (typeof SPOT_SORT_ORDERS)[number];

export interface BestSpot extends RatedEvent {
  outlook: SpotOutlook;
}

export interface SpotRanking {
  /** The metric that `bestSpot` and each row's best event are chosen by. */
  metric: Metric;
  outlooks: SpotOutlook[];
  /** Null when no spot has a forecast for a coming event. */
  bestSpot: BestSpot | null;
}

/** Higher rank score first, then the earlier event. Spots with no rating come last. */
function compareRatedEvents(first: RatedEvent | null, second: RatedEvent | null): number {
  if (!first || !second) return Number(!first) - Number(!second);
  return (
    getRankScore(second.rating) - getRankScore(first.rating) ||
    first.event.timeMs - second.event.timeMs
  );
}

/** `spots` is oldest first. `pointsByKey` is keyed by `getCoordinatesKey`. */
export function rankSpots(
  spots: readonly SavedSpot[],
  pointsByKey: ReadonlyMap<string, ForecastPoint>,
  sortOrder: SpotSortOrder,
  nowMs: number,
): SpotRanking {
  const metric = sortOrder === 'sky' ? 'high' : 'fog';
  const newestFirst = spots
    .map((spot) =>
      computeSpotOutlook(spot, pointsByKey.get(getCoordinatesKey(spot)) ?? null, nowMs),
    )
    .reverse();
  const bestFirst = [...newestFirst].sort((first, second) =>
    compareRatedEvents(first.best[metric], second.best[metric]),
  );
  const [outlook] = bestFirst;
  const bestEvent = outlook?.best[metric];
  return {
    metric,
    outlooks: sortOrder === 'newest' ? newestFirst : bestFirst,
    bestSpot: outlook && bestEvent ? { outlook, ...bestEvent } : null,
  };
}
