import { createReply } from '../../dev/weatherServer/createReply';
import { createWeatherBaseUrl, type WeatherServerMode } from '../../dev/weatherServer/modes';
import { REPLY_DELAY_MS } from '../../dev/weatherServer/reply';

const LATENCY_MS = 50;

function waitForDelay(delayMs: number | null, signal: AbortSignal) {
  return new Promise((resolve, reject) => {
    if (delayMs !== null) setTimeout(resolve, delayMs);
    signal.addEventListener('abort', () => reject(new Error('Request aborted')));
  });
}

/** The fake server's replies without a socket, so that they follow Jest's fake timers. */
export function createFakeWeather(initialMode: WeatherServerMode = 'ok') {
  const weather = {
    mode: initialMode,
    /** Each request's points, in order. */
    requests: [] as { url: string; points: { lat: number; lon: number }[] }[],
    getBaseUrl: () => createWeatherBaseUrl('http://localhost', weather.mode, 0),
    fetch: async (url: string, { signal }: { signal: AbortSignal }) => {
      const { searchParams } = new URL(url);
      const [latitudes, longitudes] = ['latitude', 'longitude'].map((name) =>
        searchParams.get(name).split(',').map(Number),
      );
      const points = latitudes.map((lat, index) => ({ lat, lon: longitudes[index] }));
      weather.requests.push({ url, points });

      const { status, headers, body, delivery } = createReply(url, Date.now());
      const delayMs = delivery === 'delayed' ? REPLY_DELAY_MS : LATENCY_MS;
      await waitForDelay(delivery === 'stallBeforeHeaders' ? null : delayMs, signal);
      if (delivery === 'resetBeforeHeaders') throw new Error('Connection reset');
      const text = async () => {
        if (delivery === 'stallInBody') await waitForDelay(null, signal);
        if (delivery === 'resetInBody') throw new Error('Connection reset');
        return body;
      };
      return { status, ok: status === 200, headers: new Headers(headers), text } as Response;
    },
  };
  return weather;
}
