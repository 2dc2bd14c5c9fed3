import type { ForecastPoint, Metric, WeatherValues } from './forecastPoint';
import { sampleMetric, sampleWeather } from './sampleForecast';

export const MEDIUM_LEVEL_MIN = 30;
export const HIGH_LEVEL_MIN = 60;

export const RAIN_MIN_MM = 0.1;
/** Fog is rare above this wind speed. */
export const FOG_CLEARING_WIND_KMH = 22;
/** From this much low or mid cloud, little high cloud is visible from the ground. */
export const OBSCURING_CLOUD_PERCENT = 70;
/** A value with a caution ranks as if it were this fraction of itself. */
const CAUTION_RANK_FACTOR = 0.6;

export type Level = 'low' | 'medium' | 'high';

/** Why a value may mislead. A caution never changes the value. */
export type Caution = 'rain' | 'wind' | 'obscured';

export interface Rating {
  metric: Metric;
  value: number;
  caution: Caution | null;
}

export function getLevel(value: number): Level {
  if (value >= HIGH_LEVEL_MIN) return 'high';
  return value >= MEDIUM_LEVEL_MIN ? 'medium' : 'low';
}

/** Rain always applies. Wind and lower cloud apply only from `MEDIUM_LEVEL_MIN`. */
export function findCaution(metric: Metric, value: number, weather: WeatherValues): Caution | null {
  if ((weather.precipitationMm ?? 0) >= RAIN_MIN_MM) return 'rain';
  if (value < MEDIUM_LEVEL_MIN) return null;
  if (metric === 'fog') return (weather.windKmh ?? 0) > FOG_CLEARING_WIND_KMH ? 'wind' : null;
  const lowerCloud = Math.max(weather.lowCloud ?? 0, weather.midCloud ?? 0);
  return lowerCloud >= OBSCURING_CLOUD_PERCENT ? 'obscured' : null;
}

export function rateMetric(point: ForecastPoint, metric: Metric, timeMs: number): Rating | null {
  const value = sampleMetric(point, metric, timeMs);
  if (value === null) return null;
  return { metric, value, caution: findCaution(metric, value, sampleWeather(point, timeMs)) };
}

/** The distinct cautions of `ratings`, in order. */
export function listCautions(ratings: readonly (Rating | null)[]): Caution[] {
  return [...new Set(ratings.flatMap((rating) => rating?.caution ?? []))];
}

/** Orders ratings. Never displayed. */
export function getRankScore({ value, caution }: Rating): number {
  return caution ? value * CAUTION_RANK_FACTOR : value;
}
