import { millisecondsInHour } from 'date-fns/constants';
import { z } from 'zod';

import type { ForecastPoint, WeatherColumns } from '@/domain/forecast/forecastPoint';

import { indexPoints, type PersistedForecasts } from './forecastCache';
import { WEATHER_VARIABLES } from './weatherVariables';

const CACHE_VERSION = 1;

export const EMPTY_FORECASTS: PersistedForecasts = { grids: [], spotPoints: new Map() };

// A full cache holds a million values, which a loop checks many times faster than a schema.
function isColumn(column: unknown, hourCount: number): boolean {
  if (!Array.isArray(column) || column.length !== hourCount) return false;
  for (let index = 0; index < hourCount; index++) {
    const value: unknown = column[index];
    if (typeof value !== 'number' && value !== null) return false;
  }
  return true;
}

function isWeatherColumns(value: unknown): boolean {
  const columns = value as Partial<WeatherColumns> | null;
  const hourCount = columns?.highCloud?.length ?? 0;
  return hourCount > 0 && WEATHER_VARIABLES.every((name) => isColumn(columns?.[name], hourCount));
}

const pointSchema = z.object({
  lat: z.number(),
  lon: z.number(),
  timezone: z.string().nullable(),
  utcOffsetSec: z.number().nullable(),
  elevationM: z.number().nullable(),
  fetchedAtMs: z.number(),
  firstHourMs: z.number().refine((timeMs) => timeMs % millisecondsInHour === 0),
  columns: z.custom<WeatherColumns>(isWeatherColumns),
});

const layoutSchema = z.object({
  key: z.string(),
  latStep: z.number().positive(),
  lonStep: z.number().positive(),
  latitudes: z.array(z.number()).min(1).readonly(),
  longitudes: z.array(z.number()).min(1).readonly(),
  bounds: z.object({ south: z.number(), north: z.number(), west: z.number(), east: z.number() }),
});

const gridSchema = z
  .object({ layout: layoutSchema, pointIndexes: z.array(z.number()) })
  .refine(
    ({ layout, pointIndexes }) =>
      pointIndexes.length === layout.latitudes.length * layout.longitudes.length,
  );

const fileSchema = z.object({
  version: z.literal(CACHE_VERSION),
  points: z.array(pointSchema),
  grids: z.array(gridSchema),
  spotPointIndexes: z.array(z.number()),
});

/** A point that several grids share is written once. */
export function serializeCache({ grids, spotPoints }: PersistedForecasts): string {
  const indexesByPoint = new Map<ForecastPoint, number>();
  function registerPoint(point: ForecastPoint): number {
    const index = indexesByPoint.get(point) ?? indexesByPoint.size;
    indexesByPoint.set(point, index);
    return index;
  }
  const file: z.infer<typeof fileSchema> = {
    version: CACHE_VERSION,
    grids: grids.map(({ layout, points }) => ({ layout, pointIndexes: points.map(registerPoint) })),
    spotPointIndexes: [...spotPoints.values()].map(registerPoint),
    points: [...indexesByPoint.keys()],
  };
  return JSON.stringify(file);
}

/** Throws when `text` is truncated, invalid or of another version. */
export function parseCache(text: string): PersistedForecasts {
  const { points, grids, spotPointIndexes } = fileSchema.parse(JSON.parse(text));
  function getPoint(index: number): ForecastPoint {
    const point = points[index];
    if (!point) throw new RangeError(`Point index ${index} is outside ${points.length} points`);
    return point;
  }
  return {
    grids: grids.map(({ layout, pointIndexes }) => ({
      layout,
      points: pointIndexes.map(getPoint),
    })),
    spotPoints: indexPoints(spotPointIndexes.map(getPoint)),
  };
}
