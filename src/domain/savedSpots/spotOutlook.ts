import { millisecondsInDay } from 'date-fns/constants';

import type { ForecastPoint, Metric } from '../forecast/forecastPoint';
import { getRankScore, rateMetric, type Rating } from '../forecast/rating';
import { getPolarState } from '../solar/lightPhase';
import { listSunEvents, type SunEvent } from '../solar/sunEvents';
import { getWindowEndMs } from '../time/forecastWindow';
import { createPlaceZone, type PlaceZone } from '../time/placeZone';
import { resolveZone } from '../time/resolveZone';

import type { SavedSpot } from './savedSpot';

export interface RatedEvent {
  event: SunEvent;
  rating: Rating;
}

export interface NextSunrise {
  kind: 'sunrise';
  timeMs: number;
  ratings: Record<Metric, Rating | null>;
}

/** What the Saved screen shows for one spot. */
export interface SpotOutlook {
  spot: SavedSpot;
  point: ForecastPoint | null;
  /** The next sunrise, or why the forecast window has none. */
  next: NextSunrise | { kind: 'polarDay' | 'polarNight' };
  /** The sunrises and sunsets from now to the end of the forecast window. */
  events: readonly SunEvent[];
  /** The best sunrise for fog, and the best sunrise or sunset for high cloud. */
  best: Record<Metric, RatedEvent | null>;
}

/** Of equally good events, the earliest wins. */
function findBestEvent(
  point: ForecastPoint,
  metric: Metric,
  events: readonly SunEvent[],
): RatedEvent | null {
  let best: RatedEvent | null = null;
  for (const event of events) {
    const rating = rateMetric(point, metric, event.timeMs);
    if (rating && (!best || getRankScore(rating) > getRankScore(best.rating))) {
      best = { event, rating };
    }
  }
  return best;
}

function rateSunrise({ timeMs }: SunEvent, point: ForecastPoint | null): NextSunrise {
  const ratings = {
    fog: point && rateMetric(point, 'fog', timeMs),
    high: point && rateMetric(point, 'high', timeMs),
  };
  return { kind: 'sunrise', timeMs, ratings };
}

/** Uses tomorrow, because today can still have had the season's last sunrise. */
function getPolarKind(spot: SavedSpot, nowMs: number): 'polarDay' | 'polarNight' {
  return getPolarState(spot, nowMs + millisecondsInDay) === 'day' ? 'polarDay' : 'polarNight';
}

export function computeSpotOutlook(
  spot: SavedSpot,
  point: ForecastPoint | null,
  nowMs: number,
): SpotOutlook {
  const events = listSunEvents(spot, nowMs, getWindowEndMs(nowMs));
  const sunrises = events.filter(({ kind }) => kind === 'sunrise');
  return {
    spot,
    point,
    events,
    next: sunrises[0] ? rateSunrise(sunrises[0], point) : { kind: getPolarKind(spot, nowMs) },
    best: {
      fog: point && findBestEvent(point, 'fog', sunrises),
      high: point && findBestEvent(point, 'high', events),
    },
  };
}

/** The best event for `metric`, unless it is the next sunrise or has nothing to see. */
export function findOtherBestEvent({ best, next }: SpotOutlook, metric: Metric): RatedEvent | null {
  const ratedEvent = best[metric];
  if (!ratedEvent || ratedEvent.rating.value === 0) return null;
  return next.kind === 'sunrise' && next.timeMs === ratedEvent.event.timeMs ? null : ratedEvent;
}

/** Not a field of the outlook: the first use of a zone is slow on Android, so only visible rows resolve one. */
export function resolveSpotZone({ spot, point }: Pick<SpotOutlook, 'spot' | 'point'>): PlaceZone {
  if (point?.timezone) return resolveZone(spot, point, false);
  const { timezone: name, lon, isTimezoneEstimated: isApproximate } = spot;
  return createPlaceZone({ name, lon, isApproximate });
}
