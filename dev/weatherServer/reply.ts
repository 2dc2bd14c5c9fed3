import type { ForecastLocation } from './createLocations';

/** How the connection behaves while the reply is sent. */
export type Delivery =
  | 'complete'
  | 'delayed'
  | 'stallBeforeHeaders'
  | 'stallInBody'
  | 'resetBeforeHeaders'
  | 'resetInBody';

export interface Reply {
  status: number;
  headers: Record<string, string>;
  body: string;
  delivery: Delivery;
}

/** The wait before the headers of a `delayed` reply. Well under the app's timeout. */
export const REPLY_DELAY_MS = 3000;

function createTextReply(status: number, contentType: string, body: string): Reply {
  const headers = {
    'Content-Type': `${contentType}; charset=utf-8`,
    'Access-Control-Allow-Origin': '*',
    'Access-Control-Expose-Headers': 'Retry-After',
  };
  return { status, headers, body, delivery: 'complete' };
}

/** One location is sent as an object, and several as an array. */
export function createForecastReply(locations: ForecastLocation[]): Reply {
  const content = locations.length === 1 ? locations[0] : locations;
  return createTextReply(200, 'application/json', JSON.stringify(content));
}

export function createErrorReply(status: number, reason: string): Reply {
  return createTextReply(status, 'application/json', JSON.stringify({ error: true, reason }));
}

export function createHtmlReply(status: number, title: string): Reply {
  const body = `<!doctype html><html><head><title>${title}</title></head><body><h1>${title}</h1></body></html>`;
  return createTextReply(status, 'text/html', body);
}
