import { applyMode } from './applyMode';
import { createLocations } from './createLocations';
import { forecastRequestSchema } from './forecastRequest';
import { WEATHER_SERVER_MODES } from './modes';
import { createErrorReply, type Reply } from './reply';

const PATH_PATTERN = /^\/(\w+)\/(-?\d{1,15})\/v1\/forecast$/;

/** Answers a request to a URL under `createWeatherBaseUrl`, with no I/O. */
export function createReply(url: string, realNowMs: number): Reply {
  const { pathname, searchParams } = new URL(url);
  const [, modeName, clockOffsetMs] = PATH_PATTERN.exec(pathname) ?? [];
  const mode = WEATHER_SERVER_MODES.find((name) => name === modeName);
  if (!mode) return createErrorReply(404, 'Not Found');

  const { data: request, error } = forecastRequestSchema.safeParse(
    Object.fromEntries(searchParams),
  );
  if (!request) {
    const reasons = error.issues.map(({ path, message }) =>
      [...path.slice(0, 1), message].join(': '),
    );
    return createErrorReply(400, reasons.join(' '));
  }

  const nowMs = realNowMs + Number(clockOffsetMs);
  return applyMode(mode, createLocations(request, nowMs, mode === 'clear'), nowMs);
}
