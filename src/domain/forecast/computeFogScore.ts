import { clamp } from '../math';

import type { WeatherValues } from './forecastPoint';

export type FogInputs = Pick<WeatherValues, 'tempC' | 'dewC' | 'rh' | 'lowCloud' | 'visibilityM'>;

export const FOG_WEIGHTS = {
  spread: 0.35,
  humidity: 0.25,
  lowCloud: 0.2,
  visibility: 0.2,
} as const;

/** From this dew-point spread, the spread term is zero. */
export const DRY_SPREAD_C = 4;
/** Up to this relative humidity, the humidity term is zero. */
export const DRY_HUMIDITY_PERCENT = 85;
/** Visibility under 1 km is the definition of fog. */
export const FOG_VISIBILITY_M = 1000;
export const MIST_VISIBILITY_M = 5000;

function scoreVisibility(visibilityM: number): number {
  if (visibilityM < FOG_VISIBILITY_M) return 1;
  return visibilityM < MIST_VISIBILITY_M ? 0.5 : 0;
}

/** Returns 0–100, or null when a required input is missing. Only `visibilityM` is optional. */
export function computeFogScore(inputs: FogInputs): number | null {
  const { tempC, dewC, rh, lowCloud, visibilityM } = inputs;
  if (tempC === null || dewC === null || rh === null || lowCloud === null) return null;
  const requiredTerms =
    FOG_WEIGHTS.spread * clamp(1 - (tempC - dewC) / DRY_SPREAD_C, 0, 1) +
    FOG_WEIGHTS.humidity * clamp((rh - DRY_HUMIDITY_PERCENT) / (100 - DRY_HUMIDITY_PERCENT), 0, 1) +
    FOG_WEIGHTS.lowCloud * (lowCloud / 100);
  const score =
    visibilityM === null
      ? requiredTerms / (1 - FOG_WEIGHTS.visibility)
      : requiredTerms + FOG_WEIGHTS.visibility * scoreVisibility(visibilityM);
  return Math.round(100 * score);
}
