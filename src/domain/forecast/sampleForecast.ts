import { millisecondsInHour } from 'date-fns/constants';

import { interpolateLinear } from '../math';
import { WINDOW_HOUR_COUNT } from '../time/forecastWindow';

import { computeFogScore } from './computeFogScore';
import type { ForecastPoint, Metric, WeatherValues, WeatherVariable } from './forecastPoint';

type HourReader = (hourIndex: number) => number | null;

function getFractionalHourIndex(point: ForecastPoint, timeMs: number): number {
  return (timeMs - point.firstHourMs) / millisecondsInHour;
}

function interpolateHours(readHour: HourReader, fractionalIndex: number): number | null {
  const earlierIndex = Math.floor(fractionalIndex);
  const earlier = readHour(earlierIndex);
  if (earlier === null || earlierIndex === fractionalIndex) return earlier;
  const later = readHour(earlierIndex + 1);
  return later === null ? null : interpolateLinear(earlier, later, fractionalIndex - earlierIndex);
}

function readMetric({ columns }: ForecastPoint, metric: Metric, hourIndex: number): number | null {
  if (metric === 'high') return columns.highCloud[hourIndex] ?? null;
  return computeFogScore({
    tempC: columns.tempC[hourIndex] ?? null,
    dewC: columns.dewC[hourIndex] ?? null,
    rh: columns.rh[hourIndex] ?? null,
    lowCloud: columns.lowCloud[hourIndex] ?? null,
    visibilityM: columns.visibilityM[hourIndex] ?? null,
  });
}

export function coversTime(point: ForecastPoint, timeMs: number): boolean {
  const index = getFractionalHourIndex(point, timeMs);
  return index >= 0 && index <= point.columns.highCloud.length - 1;
}

/** The whole percentage at `timeMs`, interpolated between hours. Null where data is missing. */
export function sampleMetric(point: ForecastPoint, metric: Metric, timeMs: number): number | null {
  const value = interpolateHours(
    (hourIndex) => readMetric(point, metric, hourIndex),
    getFractionalHourIndex(point, timeMs),
  );
  return value === null ? null : Math.round(value);
}

/** The 72 hourly percentages from `windowStartMs`. */
export function sampleMetricSeries(
  point: ForecastPoint,
  metric: Metric,
  windowStartMs: number,
): (number | null)[] {
  const firstIndex = getFractionalHourIndex(point, windowStartMs);
  return Array.from({ length: WINDOW_HOUR_COUNT }, (_, offset) =>
    readMetric(point, metric, firstIndex + offset),
  );
}

/** Every variable at `timeMs`. Precipitation is the total of the hour that contains `timeMs`. */
export function sampleWeather(point: ForecastPoint, timeMs: number): WeatherValues {
  const index = getFractionalHourIndex(point, timeMs);
  const sampleVariable = (variable: WeatherVariable) =>
    interpolateHours((hourIndex) => point.columns[variable][hourIndex] ?? null, index);
  return {
    lowCloud: sampleVariable('lowCloud'),
    midCloud: sampleVariable('midCloud'),
    highCloud: sampleVariable('highCloud'),
    rh: sampleVariable('rh'),
    tempC: sampleVariable('tempC'),
    dewC: sampleVariable('dewC'),
    visibilityM: sampleVariable('visibilityM'),
    windKmh: sampleVariable('windKmh'),
    precipitationMm: point.columns.precipitationMm[Math.ceil(index)] ?? null,
  };
}
