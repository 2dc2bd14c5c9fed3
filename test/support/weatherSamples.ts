import type { ForecastPoint, WeatherValues } from '@/domain/forecast/forecastPoint';

/** Fog 0%, high cloud 0%. */
export const DRY_WEATHER: WeatherValues = {
  tempC: 15,
  dewC: 5,
  rh: 50,
  lowCloud: 0,
  midCloud: 0,
  highCloud: 0,
  visibilityM: 24_000,
  windKmh: 4,
  precipitationMm: 0,
};

/** Fog 87%, high cloud 0%. */
export const FOGGY_WEATHER: WeatherValues = {
  ...DRY_WEATHER,
  tempC: 10,
  dewC: 9.5,
  rh: 97,
  lowCloud: 80,
  visibilityM: 800,
};

/** A point in the Lake District with one entry of `hours` for each hour from `firstHour`. */
export function createPointFromHours(firstHour: string, hours: WeatherValues[]): ForecastPoint {
  const columns = Object.fromEntries(
    Object.keys(DRY_WEATHER).map((variable) => [variable, hours.map((hour) => hour[variable])]),
  );
  return {
    lat: 54.45,
    lon: -3.05,
    timezone: 'Europe/London',
    utcOffsetSec: 3600,
    elevationM: 120,
    fetchedAtMs: Date.parse(firstHour),
    firstHourMs: Date.parse(firstHour),
    columns: columns as ForecastPoint['columns'],
  };
}
