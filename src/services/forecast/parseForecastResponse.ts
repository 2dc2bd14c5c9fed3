import { millisecondsInHour, secondsInHour } from 'date-fns/constants';
import { z } from 'zod';

import { getExpectedFirstHourMs, STORED_HOUR_COUNT } from '@/domain/forecast/forecastHours';
import type { ForecastPoint, WeatherColumns } from '@/domain/forecast/forecastPoint';
import { sampleMetricSeries } from '@/domain/forecast/sampleForecast';
import type { Coordinates } from '@/domain/geo/coordinates';
import { clamp } from '@/domain/math';

import { RequestFailedError } from './forecastErrors';
import {
  VARIABLE_DEFINITIONS,
  type VariableDefinition,
  WEATHER_VARIABLES,
} from './weatherVariables';

export interface ResponseContext {
  coordinates: readonly Coordinates[];
  /** Without `timezone=auto` the service answers "GMT" for every point. */
  includesTimezone: boolean;
  fetchedAtMs: number;
}

const MAX_UTC_OFFSET_SEC = 14 * secondsInHour;

// The hourly arrays are checked by loops, which are many times faster than a schema per value.
const locationSchema = z.object({
  timezone: z.string().min(1).nullable().catch(null),
  utc_offset_seconds: z.number().min(-MAX_UTC_OFFSET_SEC).max(MAX_UTC_OFFSET_SEC),
  elevation: z.number().min(-500).max(9000).nullable().catch(null),
  hourly: z.record(z.string(), z.custom<unknown[]>(Array.isArray)),
});

function createMalformedError(detail: string): RequestFailedError {
  return new RequestFailedError('service', `Malformed response: ${detail}`);
}

function parseLocations(text: string): z.infer<typeof locationSchema>[] {
  try {
    // One point gives an object and several give an array.
    return [JSON.parse(text) as unknown].flat().map((location) => locationSchema.parse(location));
  } catch (error) {
    throw createMalformedError(String(error));
  }
}

function readFirstHourMs(times: readonly unknown[], utcOffsetSec: number): number {
  const labelSec = times[0];
  if (typeof labelSec !== 'number') throw createMalformedError('hourly.time[0] is not a number');
  for (let index = 1; index < times.length; index++) {
    if (times[index] !== labelSec + index * secondsInHour) {
      throw createMalformedError(`hourly.time[${index}] is not an hour after its predecessor`);
    }
  }
  // In half-hour and 45-minute zones the service shifts the labels, but not the values.
  const shiftSec = labelSec % secondsInHour === 0 ? 0 : utcOffsetSec % secondsInHour;
  if ((labelSec + shiftSec) % secondsInHour !== 0) {
    throw createMalformedError(`hourly.time[0] is ${labelSec}, which is not a whole UTC hour`);
  }
  return (labelSec + shiftSec) * 1000;
}

function readColumn(
  values: readonly unknown[],
  startIndex: number,
  { minimum, maximum }: VariableDefinition,
): (number | null)[] {
  const column = values.slice(startIndex, startIndex + STORED_HOUR_COUNT);
  for (let index = 0; index < column.length; index++) {
    const value = column[index];
    if (typeof value !== 'number' || value < minimum || value > maximum) column[index] = null;
  }
  return column as (number | null)[];
}

function readHours(
  { hourly, utc_offset_seconds: utcOffsetSec }: z.infer<typeof locationSchema>,
  fetchedAtMs: number,
): Pick<ForecastPoint, 'firstHourMs' | 'columns'> {
  const times = hourly.time ?? [];
  const responseStartMs = readFirstHourMs(times, utcOffsetSec);
  const startIndex = clamp(
    (getExpectedFirstHourMs(fetchedAtMs) - responseStartMs) / millisecondsInHour,
    0,
    Math.max(0, times.length - STORED_HOUR_COUNT),
  );
  const columns = WEATHER_VARIABLES.map((variable) => {
    const definition = VARIABLE_DEFINITIONS[variable];
    const values = hourly[definition.apiName];
    if (values?.length !== times.length) {
      throw createMalformedError(
        `hourly.${definition.apiName} does not have ${times.length} values`,
      );
    }
    return [variable, readColumn(values, startIndex, definition)];
  });
  return {
    firstHourMs: responseStartMs + startIndex * millisecondsInHour,
    columns: Object.fromEntries(columns) as WeatherColumns,
  };
}

function hasAnyMetric(point: ForecastPoint): boolean {
  return (['high', 'fog'] as const).some((metric) =>
    sampleMetricSeries(point, metric, point.firstHourMs).some((value) => value !== null),
  );
}

/** Returns one point for each of `coordinates`, or throws `RequestFailedError`. */
export function parseForecastResponse(
  text: string,
  { coordinates, includesTimezone, fetchedAtMs }: ResponseContext,
): ForecastPoint[] {
  const locations = parseLocations(text);
  if (locations.length > coordinates.length) {
    throw createMalformedError(`${locations.length} points for ${coordinates.length} coordinates`);
  }
  // The returned coordinates are those of model cells, so points are matched by index.
  const points = coordinates.map(({ lat, lon }, index) => {
    const location = locations[index];
    if (!location) throw createMalformedError(`no point at index ${index}`);
    return {
      lat,
      lon,
      timezone: includesTimezone ? location.timezone : null,
      utcOffsetSec: includesTimezone ? location.utc_offset_seconds : null,
      elevationM: location.elevation,
      fetchedAtMs,
      ...readHours(location, fetchedAtMs),
    };
  });
  // An empty forecast would replace a usable one and stay fresh for an hour.
  if (!points.some(hasAnyMetric)) throw createMalformedError('no point has a usable value');
  return points;
}
