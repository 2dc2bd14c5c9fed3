import { DRY_SPREAD_C, FOG_VISIBILITY_M } from '../forecast/computeFogScore';
import type { Metric, WeatherValues } from '../forecast/forecastPoint';
import { type Caution, findCaution, getLevel } from '../forecast/rating';

/** Up to this dew-point spread, the air counts as nearly saturated. */
export const SATURATED_SPREAD_C = 1;
/** Radiation fog usually needs less wind than this. */
export const LIGHT_WIND_KMH = 8;
/** From this much low cloud, it accounts for a large part of a middling fog score. */
const EXTENSIVE_LOW_CLOUD_PERCENT = 70;
/** Under this much high cloud, there is practically none. */
const TRACE_HIGH_CLOUD_PERCENT = 10;

/** Dew point can exceed temperature by a rounding error, so the result is at least 0. */
export function computeDewPointSpreadC({ tempC, dewC }: WeatherValues): number | null {
  return tempC === null || dewC === null ? null : Math.max(0, tempC - dewC);
}

function explainLikelyFog(weather: WeatherValues, isSaturated: boolean): string {
  if (!isSaturated) return 'Air is humid, with low cloud or poor visibility.';
  if ((weather.windKmh ?? Infinity) < LIGHT_WIND_KMH) {
    return 'Air is nearly saturated and the wind is light.';
  }
  if ((weather.visibilityM ?? Infinity) < FOG_VISIBILITY_M) {
    return 'Air is nearly saturated and visibility is very low.';
  }
  return 'Air is nearly saturated, so fog can form.';
}

function explainFog(value: number, weather: WeatherValues, caution: Caution | null): string {
  const level = getLevel(value);
  const spreadC = computeDewPointSpreadC(weather) ?? Infinity;
  const isSaturated = spreadC <= SATURATED_SPREAD_C;
  if (level === 'low') {
    if (caution === 'rain') return 'Rain is more likely than fog.';
    return spreadC >= DRY_SPREAD_C
      ? 'Air is too dry for fog.'
      : 'Air is not quite damp enough for fog.';
  }
  if (caution === 'rain') return 'The damp air may be rain, not fog.';
  if (caution === 'wind') return 'Air is damp, but too windy for fog to settle.';
  if (level === 'high') return explainLikelyFog(weather, isSaturated);
  if (!isSaturated && (weather.lowCloud ?? 0) >= EXTENSIVE_LOW_CLOUD_PERCENT) {
    return 'Low cloud may stay above the ground.';
  }
  return 'Air is damp enough for patches of mist.';
}

function explainHighCloud(value: number, caution: Caution | null): string {
  const level = getLevel(value);
  if (value < TRACE_HIGH_CLOUD_PERCENT) return 'Almost no high cloud to catch the light.';
  if (level === 'low') return 'Only a little high cloud to catch the light.';
  if (caution === 'rain') return 'The high cloud is above rain clouds.';
  if (caution === 'obscured') return 'There is high cloud, but thick cloud below it.';
  return level === 'high'
    ? 'Plenty of high cloud to catch the light.'
    : 'Some high cloud to catch the light.';
}

/** One plain sentence on why `metric` has `value` in `weather`. */
export function explainRating(metric: Metric, value: number, weather: WeatherValues): string {
  const caution = findCaution(metric, value, weather);
  return metric === 'fog' ? explainFog(value, weather, caution) : explainHighCloud(value, caution);
}
