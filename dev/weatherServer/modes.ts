// The app bundle imports this file, so it must not import Node modules.

export const WEATHER_SERVER_MODES = [
  'ok',
  'clear',
  'slow',
  'offline',
  'minutelyLimit',
  'hourlyLimit',
  'dailyLimit',
  'concurrencyLimit',
  'timeout',
  'stalledBody',
  'connectionReset',
  'invalidTimezone',
  'serverError',
  'badGateway',
  'overloaded',
  'captivePortal',
  'truncatedJson',
  'bareNan',
  'streamingError',
  'tooFewPoints',
  'tooManyPoints',
  'unequalArrays',
  'nullColumns',
  'outOfRange',
  'unknownZone',
] as const;

export type WeatherServerMode = (typeof WEATHER_SERVER_MODES)[number];

/**
 * The server keeps no state: each request carries its mode and the offset of the server's clock
 * from real time, so parallel tests can share one server.
 */
export function createWeatherBaseUrl(
  origin: string,
  mode: WeatherServerMode,
  clockOffsetMs: number,
): string {
  return `${origin}/${mode}/${Math.round(clockOffsetMs)}`;
}
