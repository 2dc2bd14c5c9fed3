import { z } from 'zod';

import { HOURLY_UNITS, type HourlyVariable } from './weather';

const MAX_POINT_COUNT = 1000;
const MAX_HOUR_COUNT = 16 * 24;

const commaList = z.string().transform((text) => text.split(','));

function createDegreesSchema(name: string, limit: number) {
  const error = `${name} must be in range of -${limit} to ${limit}°.`;
  const degrees = z.string().min(1, error).transform(Number);
  return commaList.pipe(
    z
      .array(degrees.pipe(z.number(error).min(-limit, error).max(limit, error)))
      .max(MAX_POINT_COUNT),
  );
}

const hourCount = z.coerce.number().int().min(0).max(MAX_HOUR_COUNT);

/** The part of the API that the app uses. Anything else is refused rather than answered wrongly. */
export const forecastRequestSchema = z
  .strictObject({
    latitude: createDegreesSchema('Latitude', 90),
    longitude: createDegreesSchema('Longitude', 180),
    hourly: commaList.pipe(z.array(z.enum(Object.keys(HOURLY_UNITS) as HourlyVariable[]))),
    timeformat: z.literal('unixtime'),
    timezone: z.enum(['auto', 'GMT'], 'Invalid timezone').default('GMT'),
    past_hours: hourCount.default(0),
    forecast_hours: hourCount,
    cell_selection: z.enum(['land', 'sea', 'nearest']).optional(),
  })
  .refine(
    ({ latitude, longitude }) => latitude.length === longitude.length,
    "Parameter 'latitude' and 'longitude' must have the same number of elements",
  );

export type ForecastRequest = z.infer<typeof forecastRequestSchema>;
