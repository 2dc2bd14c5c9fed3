import type { Layer } from '../forecast/forecastPoint';
import type { Rating } from '../forecast/rating';
import type { Coordinates } from '../geo/coordinates';
import { listSunEvents, type SunEvent } from '../solar/sunEvents';
import { getNearestStepMs, getWindowEndMs } from '../time/forecastWindow';

import { findBestRatings, isWorthMarking } from './findBestPlaces';
import type { Candidate } from './listCandidates';

export interface EventOutlook {
  event: SunEvent;
  /** The slider step nearest the event. Ratings are for this instant, as the markers will be. */
  stepTimeMs: number;
  ratings: Rating[];
}

/** Each coming sunrise and sunset at `center`, with the best values among `candidates`. */
export function listEventOutlooks(
  center: Coordinates,
  candidates: readonly Candidate[],
  layer: Layer,
  nowMs: number,
): EventOutlook[] {
  return listSunEvents(center, nowMs, getWindowEndMs(nowMs)).map((event) => {
    const stepTimeMs = getNearestStepMs(event.timeMs, nowMs);
    return { event, stepTimeMs, ratings: findBestRatings(candidates, layer, stepTimeMs) };
  });
}

/** The first outlook worth marking after `timeMs`, or else the first before it. */
export function findNextMarkedOutlook(
  outlooks: readonly EventOutlook[],
  timeMs: number,
): EventOutlook | null {
  const marked = outlooks.filter(({ ratings }) => ratings.some(isWorthMarking));
  return marked.find(({ stepTimeMs }) => stepTimeMs > timeMs) ?? marked[0] ?? null;
}
