import type { WeatherValues } from '../forecast/forecastPoint';
import { METERS_PER_FOOT, METERS_PER_MILE } from '../geo/units';

import { computeDewPointSpreadC } from './reasons';

/** From this many kilometres or miles, a decimal adds nothing. */
const WHOLE_DISTANCE_MIN = 10;

export interface WeatherDetail {
  label: string;
  /** Null where the forecast has no value. */
  text: string | null;
}

export function formatVisibility(visibilityM: number, usesMiles: boolean): string {
  if (!usesMiles && visibilityM < 1000) return `${Math.floor(visibilityM / 10) * 10} m`;
  const distance = visibilityM / (usesMiles ? METERS_PER_MILE : 1000);
  if (distance < 0.1) return 'Under 0.1 mi';
  return `${distance.toFixed(distance < WHOLE_DISTANCE_MIN ? 1 : 0)} ${usesMiles ? 'mi' : 'km'}`;
}

export function formatWind(windKmh: number, usesMiles: boolean): string {
  return usesMiles
    ? `${Math.round((windKmh * 1000) / METERS_PER_MILE)} mph`
    : `${Math.round(windKmh)} km/h`;
}

function formatPercentage(value: number): string {
  return `${Math.round(value)}%`;
}

export function formatElevation(elevationM: number, usesMiles: boolean): string {
  const height = Math.round(usesMiles ? elevationM / METERS_PER_FOOT : elevationM);
  return `${height < 0 ? '−' : ''}${Math.abs(height)}\u00A0${usesMiles ? 'ft' : 'm'}`;
}

function createDetail(
  label: string,
  value: number | null,
  formatValue: (value: number) => string,
): WeatherDetail {
  return { label, text: value === null ? null : formatValue(value) };
}

/** The values behind a fog score and its cautions, in display order. */
export function listWeatherDetails(weather: WeatherValues, usesMiles: boolean): WeatherDetail[] {
  const spreadC = computeDewPointSpreadC(weather);
  return [
    createDetail('Dew-point spread', spreadC, (value) => `${value.toFixed(1)} °C`),
    createDetail('Humidity', weather.rh, formatPercentage),
    createDetail('Low cloud', weather.lowCloud, formatPercentage),
    createDetail('Visibility', weather.visibilityM, (value) => formatVisibility(value, usesMiles)),
    createDetail('Wind', weather.windKmh, (value) => formatWind(value, usesMiles)),
    createDetail('Rain', weather.precipitationMm, (value) =>
      value === 0 ? 'None' : `${value.toFixed(1)} mm`,
    ),
  ];
}
