import { createReply } from '../../dev/weatherServer/createReply';
import { createWeatherBaseUrl } from '../../dev/weatherServer/modes';
import { HOURLY_UNITS } from '../../dev/weatherServer/weather';

export const NOW_MS = Date.parse('2026-10-14T18:20:15Z');

/** A valid forecast URL. A parameter set to undefined is left out. */
export function createForecastUrl(
  parameters,
  { origin = 'http://localhost', mode = 'ok', clockOffsetMs = 0 } = {},
) {
  const entries = Object.entries({
    timezone: 'auto',
    timeformat: 'unixtime',
    past_hours: 1,
    forecast_hours: 74,
    hourly: Object.keys(HOURLY_UNITS),
    ...parameters,
  }).filter(([, value]) => value !== undefined);
  const baseUrl = createWeatherBaseUrl(origin, mode, clockOffsetMs);
  return `${baseUrl}/v1/forecast?${new URLSearchParams(entries)}`;
}

export function requestForecast(parameters, options) {
  return JSON.parse(createReply(createForecastUrl(parameters, options), NOW_MS).body);
}
