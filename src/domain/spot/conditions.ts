import type { ForecastPoint, Metric, WeatherValues } from '../forecast/forecastPoint';
import {
  type Caution,
  listCautions,
  MEDIUM_LEVEL_MIN,
  rateMetric,
  type Rating,
} from '../forecast/rating';
import { sampleWeather } from '../forecast/sampleForecast';
import type { SunEventKind } from '../solar/sunEvents';

import { findFogDuration, type FogDuration } from './fogDuration';
import { explainRating } from './reasons';

/** What the forecast says about one spot at one instant. At least one rating is not null. */
export interface Conditions {
  ratings: Record<Metric, Rating | null>;
  cautions: Caution[];
  fogDuration: FogDuration | null;
  weather: WeatherValues;
}

/** Photographers look for fog at sunrise and for colour in the sky at sunset. */
const METRICS_BY_INTEREST: Record<SunEventKind, readonly Metric[]> = {
  sunrise: ['fog', 'high'],
  sunset: ['high', 'fog'],
};

/** Null when `point` has neither value at `timeMs`. */
export function assessConditions(point: ForecastPoint, timeMs: number): Conditions | null {
  const fog = rateMetric(point, 'fog', timeMs);
  const high = rateMetric(point, 'high', timeMs);
  if (!fog && !high) return null;
  return {
    ratings: { fog, high },
    cautions: listCautions([fog, high]),
    // In rain or wind the score may not mean fog, so its duration would mislead.
    fogDuration: fog?.caution ? null : findFogDuration(point, timeMs),
    weather: sampleWeather(point, timeMs),
  };
}

/** A sentence for each of `metrics` that reaches 30%, or else for the first that has a value. */
export function listReasons(
  { ratings, weather }: Conditions,
  metrics: readonly Metric[],
): string[] {
  const available = metrics.flatMap((metric) => ratings[metric] ?? []);
  const notable = available.filter(({ value }) => value >= MEDIUM_LEVEL_MIN);
  const explained = notable.length > 0 ? notable : available.slice(0, 1);
  return explained.map(({ metric, value }) => explainRating(metric, value, weather));
}

export function explainEvent(conditions: Conditions, kind: SunEventKind): string | null {
  return listReasons(conditions, METRICS_BY_INTEREST[kind])[0] ?? null;
}
