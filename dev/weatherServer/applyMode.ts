import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import type { ForecastLocation } from './createLocations';
import type { WeatherServerMode } from './modes';
import {
  createErrorReply,
  createForecastReply,
  createHtmlReply,
  type Delivery,
  type Reply,
} from './reply';

type ModeHandler = (locations: ForecastLocation[], nowMs: number) => Reply;
type Hourly = ForecastLocation['hourly'];

/** The quota clears at the next multiple of `periodMs`. */
function rejectForQuota(periodMs: number, reason: string): ModeHandler {
  return (_, nowMs) => {
    const reply = createErrorReply(429, reason);
    const retryAfterSec = Math.ceil((periodMs - (nowMs % periodMs)) / 1000);
    return { ...reply, headers: { ...reply.headers, 'Retry-After': String(retryAfterSec) } };
  };
}

function setDelivery(delivery: Delivery): ModeHandler {
  return (locations) => ({ ...createForecastReply(locations), delivery });
}

function editBody(edit: (body: string) => string): ModeHandler {
  return (locations) => {
    const reply = createForecastReply(locations);
    return { ...reply, body: edit(reply.body) };
  };
}

function replaceColumns(createColumns: (hourly: Hourly) => Partial<Hourly>): ModeHandler {
  return (locations) =>
    createForecastReply(
      locations.map((location) => ({
        ...location,
        hourly: Object.assign({}, location.hourly, createColumns(location.hourly)),
      })),
    );
}

function getFirstHalf(body: string): string {
  return body.slice(0, body.length / 2);
}

const MODE_HANDLERS: Record<WeatherServerMode, ModeHandler> = {
  ok: createForecastReply,
  clear: createForecastReply,
  slow: setDelivery('delayed'),
  offline: setDelivery('resetBeforeHeaders'),
  timeout: setDelivery('stallBeforeHeaders'),
  stalledBody: setDelivery('stallInBody'),
  connectionReset: setDelivery('resetInBody'),

  minutelyLimit: rejectForQuota(
    millisecondsInMinute,
    'Minutely API request limit exceeded. Please try again in one minute.',
  ),
  hourlyLimit: rejectForQuota(
    millisecondsInHour,
    'Hourly API request limit exceeded. Please try again in the next hour.',
  ),
  dailyLimit: rejectForQuota(
    millisecondsInDay,
    'Daily API request limit exceeded. Please try again tomorrow.',
  ),
  concurrencyLimit: () => createErrorReply(429, 'Too many concurrent requests'),

  // A request without `timezone` needs no lookup, so it succeeds.
  invalidTimezone: (locations) =>
    locations.every(({ timezone }) => timezone === 'GMT')
      ? createForecastReply(locations)
      : createErrorReply(400, 'Invalid timezone'),
  serverError: () => createErrorReply(500, 'Something went wrong.'),
  badGateway: () => createHtmlReply(502, '502 Bad Gateway'),
  overloaded: () => createErrorReply(503, 'The service is overloaded'),
  captivePortal: () => createHtmlReply(200, 'Sign in to this Wi-Fi network'),

  truncatedJson: editBody(getFirstHalf),
  bareNan: editBody((body) => body.replace(/"elevation":\d+/, '"elevation":nan')),
  streamingError: editBody(
    (body) => `${getFirstHalf(body)}Unexpected error while streaming data: timeoutReached`,
  ),
  tooFewPoints: (locations) => createForecastReply(locations.slice(0, -1)),
  tooManyPoints: (locations) => createForecastReply([...locations, ...locations.slice(-1)]),
  unequalArrays: replaceColumns((hourly) => ({
    cloud_cover_high: hourly.cloud_cover_high?.slice(0, -5),
  })),
  nullColumns: replaceColumns((hourly) => ({
    dew_point_2m: hourly.dew_point_2m?.map(() => null),
    visibility: hourly.visibility?.map(() => null),
  })),
  outOfRange: replaceColumns((hourly) => ({
    relative_humidity_2m: hourly.relative_humidity_2m?.map(() => 250),
    cloud_cover_high: hourly.cloud_cover_high?.map(() => -999),
  })),
  unknownZone: (locations) =>
    createForecastReply(locations.map((location) => ({ ...location, timezone: 'Mars/Olympus' }))),
};

/** Turns the correct answer to a request into the reply that `mode` gives. */
export function applyMode(
  mode: WeatherServerMode,
  locations: ForecastLocation[],
  nowMs: number,
): Reply {
  return MODE_HANDLERS[mode](locations, nowMs);
}
