import tzLookup from '@photostructure/tz-lookup';
import { millisecondsInHour, secondsInHour } from 'date-fns/constants';

import { getIanaOffsetSec } from '../../src/domain/time/ianaOffset';

import type { ForecastRequest } from './forecastRequest';
import { getElevationM } from './terrain';
import { createWeatherModel, HOURLY_UNITS } from './weather';

/** One element of a forecast response. */
export interface ForecastLocation {
  latitude: number;
  longitude: number;
  generationtime_ms: number;
  utc_offset_seconds: number;
  timezone: string;
  elevation: number;
  location_id?: number;
  hourly_units: Record<string, string>;
  hourly: Record<string, (number | null)[]>;
}

const MODEL_CELLS_PER_DEGREE = 50;

function snapToCellCenter(degrees: number): number {
  return Math.round(degrees * MODEL_CELLS_PER_DEGREE) / MODEL_CELLS_PER_DEGREE;
}

export function createLocations(
  request: ForecastRequest,
  nowMs: number,
  isClear: boolean,
): ForecastLocation[] {
  const firstEpochHour = Math.floor(nowMs / millisecondsInHour) - request.past_hours;
  const timesSec = Array.from(
    { length: request.past_hours + request.forecast_hours },
    (_, hourIndex) => (firstEpochHour + hourIndex) * secondsInHour,
  );
  return request.latitude.map((lat, pointIndex) => {
    const lon = request.longitude[pointIndex] ?? NaN;
    const elevationM = getElevationM({ lat, lon });
    const timezone = request.timezone === 'auto' ? tzLookup(lat, lon) : request.timezone;
    const utcOffsetSec = getIanaOffsetSec(timezone, nowMs);
    const hours = timesSec.map(createWeatherModel({ lat, lon, elevationM }, isClear));
    return {
      latitude: snapToCellCenter(lat),
      longitude: snapToCellCenter(lon),
      generationtime_ms: 0.1,
      utc_offset_seconds: utcOffsetSec,
      timezone,
      elevation: elevationM,
      ...(pointIndex > 0 && { location_id: pointIndex }),
      hourly_units: {
        time: 'unixtime',
        ...Object.fromEntries(request.hourly.map((name) => [name, HOURLY_UNITS[name]])),
      },
      hourly: {
        // The real service shifts the labels of a fractional-hour zone, but not the values.
        time: timesSec.map((timeSec) => timeSec - (utcOffsetSec % secondsInHour)),
        ...Object.fromEntries(
          request.hourly.map((name) => [name, hours.map((hour) => hour[name])]),
        ),
      },
    };
  });
}
