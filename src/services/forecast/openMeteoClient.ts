import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { z } from 'zod';

import { FUTURE_HOUR_COUNT, PAST_HOUR_COUNT } from '@/domain/forecast/forecastHours';
import type { ForecastPoint } from '@/domain/forecast/forecastPoint';
import type { Coordinates } from '@/domain/geo/coordinates';
import { clamp } from '@/domain/math';
import type { AppDependencies } from '@/types/AppDependencies';

import { MAX_BACKOFF_MS, MIN_BACKOFF_MS } from './backoff';
import { InvalidTimezoneError, RateLimitError, RequestFailedError } from './forecastErrors';
import { parseForecastResponse } from './parseForecastResponse';
import { VARIABLE_DEFINITIONS } from './weatherVariables';

export const OPEN_METEO_BASE_URL = 'https://api.open-meteo.com';
export const REQUEST_TIMEOUT_MS = 10_000;
export const MAX_POINTS_PER_REQUEST = 49;

export type ClientDependencies = Pick<AppDependencies, 'fetch' | 'getWeatherBaseUrl' | 'clock'>;

export interface PointsRequest {
  /** Longitudes must be wrapped: one outside ±180° fails the whole request. */
  coordinates: readonly Coordinates[];
  /** `land`, the service's default, picks a land cell of similar elevation. */
  cellSelection: 'nearest' | 'land';
  includesTimezone: boolean;
}

interface Reply {
  response: Response;
  text: string;
}

const errorBodySchema = z.object({ reason: z.string() });

function createForecastUrl(baseUrl: string, request: PointsRequest): string {
  const { coordinates, cellSelection, includesTimezone } = request;
  const parameters = [
    `latitude=${coordinates.map(({ lat }) => lat).join(',')}`,
    `longitude=${coordinates.map(({ lon }) => lon).join(',')}`,
    `hourly=${Object.values(VARIABLE_DEFINITIONS)
      .map(({ apiName }) => apiName)
      .join(',')}`,
    'timeformat=unixtime',
    `past_hours=${PAST_HOUR_COUNT}`,
    `forecast_hours=${FUTURE_HOUR_COUNT}`,
  ];
  if (includesTimezone) parameters.push('timezone=auto');
  if (cellSelection === 'nearest') parameters.push('cell_selection=nearest');
  return `${baseUrl}/v1/forecast?${parameters.join('&')}`;
}

/** The timeout covers the body, and does not rely on `fetch` to reject when it is aborted. */
function fetchReply(fetch: AppDependencies['fetch'], url: string): Promise<Reply> {
  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    const timeoutId = setTimeout(() => {
      reject(new RequestFailedError('timeout', `No complete response in ${REQUEST_TIMEOUT_MS} ms`));
      controller.abort();
    }, REQUEST_TIMEOUT_MS);
    fetch(url, { signal: controller.signal })
      .then(async (response) => resolve({ response, text: await response.text() }))
      .catch((error: unknown) => reject(new RequestFailedError('unreachable', String(error))))
      .finally(() => clearTimeout(timeoutId));
  });
}

/** Empty for a body that is not the service's own, such as a proxy's error page. */
function readErrorReason(text: string): string {
  try {
    return errorBodySchema.parse(JSON.parse(text)).reason;
  } catch {
    return '';
  }
}

/** The hourly and daily quotas reset on UTC boundaries. */
function computeQuotaResetDelayMs(reason: string, nowMs: number): number {
  if (reason.startsWith('Daily')) return millisecondsInDay - (nowMs % millisecondsInDay);
  if (reason.startsWith('Hourly')) return millisecondsInHour - (nowMs % millisecondsInHour);
  return 0;
}

function createHttpError({ response, text }: Reply, nowMs: number): Error {
  const reason = readErrorReason(text);
  if (response.status === 429) {
    const retryAfterMs = Number(response.headers.get('Retry-After')) * 1000;
    const delayMs = retryAfterMs > 0 ? retryAfterMs : computeQuotaResetDelayMs(reason, nowMs);
    return new RateLimitError(clamp(delayMs, MIN_BACKOFF_MS, MAX_BACKOFF_MS));
  }
  if (response.status === 400 && reason.includes('Invalid timezone')) {
    return new InvalidTimezoneError();
  }
  return new RequestFailedError('service', `HTTP ${response.status}: ${reason}`);
}

/** Sends one request. Rejects with `RequestFailedError` or `RateLimitError`. */
export async function fetchPoints(
  { fetch, getWeatherBaseUrl, clock }: ClientDependencies,
  request: PointsRequest,
): Promise<ForecastPoint[]> {
  const reply = await fetchReply(fetch, createForecastUrl(getWeatherBaseUrl(), request));
  const fetchedAtMs = clock.getTimeMs();
  if (reply.response.status !== 200) throw createHttpError(reply, fetchedAtMs);
  if (/^\s*</.test(reply.text)) {
    throw new RequestFailedError('unreachable', 'HTTP 200 with an HTML body: a captive portal');
  }
  return parseForecastResponse(reply.text, { ...request, fetchedAtMs });
}
