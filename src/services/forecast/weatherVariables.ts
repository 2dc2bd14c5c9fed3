import type { WeatherVariable } from '@/domain/forecast/forecastPoint';

export interface VariableDefinition {
  apiName: string;
  /** The physically possible range. A value outside it is treated as missing. */
  minimum: number;
  maximum: number;
}

const PERCENT_RANGE = { minimum: 0, maximum: 100 };

export const VARIABLE_DEFINITIONS: Record<WeatherVariable, VariableDefinition> = {
  lowCloud: { apiName: 'cloud_cover_low', ...PERCENT_RANGE },
  midCloud: { apiName: 'cloud_cover_mid', ...PERCENT_RANGE },
  highCloud: { apiName: 'cloud_cover_high', ...PERCENT_RANGE },
  rh: { apiName: 'relative_humidity_2m', ...PERCENT_RANGE },
  tempC: { apiName: 'temperature_2m', minimum: -95, maximum: 65 },
  dewC: { apiName: 'dew_point_2m', minimum: -110, maximum: 45 },
  visibilityM: { apiName: 'visibility', minimum: 0, maximum: 1_000_000 },
  windKmh: { apiName: 'wind_speed_10m', minimum: 0, maximum: 450 },
  precipitationMm: { apiName: 'precipitation', minimum: 0, maximum: 400 },
};

export const WEATHER_VARIABLES = Object.keys(VARIABLE_DEFINITIONS) as WeatherVariable[];
