import { clamp } from '../math';

import type { WeatherValues } from './forecastPoint';

export type FogInputs = Pick<WeatherValues, 'tempC' | 'dewC' | 'rh' | 'lowCloud' | 'visibilityM'>;

export const FOG_WEIGHTS = {
  spread: 0.35,
  humidity: 0.25,
  lowCloud: 0.2,
  visibility: 0.2,
} as const;

function scoreVisibility(visibilityM: number): number {
  if (visibilityM < 1000) return 1;
  return visibilityM < 5000 ? 0.5 : 0;
}

/** Returns 0–100, or null when a required input is missing. Only `visibilityM` is optional. */
export function computeFogScore(inputs: FogInputs): number | null {
  const { tempC, dewC, rh, lowCloud, visibilityM } = inputs;
  if (tempC === null || dewC === null || rh === null || lowCloud === null) return null;
  const requiredTerms =
    FOG_WEIGHTS.spread * clamp(1 - (tempC - dewC) / 4, 0, 1) +
    FOG_WEIGHTS.humidity * clamp((rh - 85) / 15, 0, 1) +
    FOG_WEIGHTS.lowCloud * (lowCloud / 100);
  const score =
    visibilityM === null
      ? requiredTerms / (1 - FOG_WEIGHTS.visibility)
      : requiredTerms + FOG_WEIGHTS.visibility * scoreVisibility(visibilityM);
  return Math.round(100 * score);
}
