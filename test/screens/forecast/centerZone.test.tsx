import { createFakePhone } from '../../support/createFakePhone';
import { moveMapAndWait } from '../../support/forecastRequests';
import { LAKE_DISTRICT } from '../../support/locations';
import { getHeader } from '../../support/mapScreen';
import { moveMap, relaunchApp, renderApp } from '../../support/renderApp';

const PORTO = { lat: 41.15, lon: -8.61 };

describe.each([
  ['Porto', PORTO, 'Europe/Lisbon · UTC+1'],
  ['Dover', { lat: 51.128, lon: 1.313 }, 'Europe/London · UTC+1'],
  ['Darjeeling', { lat: 27.041, lon: 88.266 }, 'Asia/Kolkata · UTC+5:30'],
  ['the mid-Atlantic', { lat: 40, lon: -40 }, 'UTC−3'],
])('over %s', (_, center, zoneLabel) => {
  it.each([3, 5, 9])('confirms the zone at zoom %d', async (zoom) => {
    await renderApp({ center, zoom });
    expect(getHeader().getByText(zoneLabel)).toBeOnTheScreen();
  });

  it('confirms the zone from a cache that lacks the centre’s own point', async () => {
    await relaunchApp(await renderApp({ center, zoom: 5 }));
    expect(getHeader().getByText(zoneLabel)).toBeOnTheScreen();
  });
});

it('stays confirmed, with no request, during a small pan', async () => {
  const phone = await renderApp({ center: PORTO, zoom: 5 });
  const requestCount = phone.weather.requests.length;
  await moveMap({ lat: 41.2, lon: -8.5 }, 5);
  expect(getHeader().getByText('Europe/Lisbon · UTC+1')).toBeOnTheScreen();
  await moveMapAndWait({ lat: 41.2, lon: -8.5 }, 5);
  expect(phone.weather.requests).toHaveLength(requestCount);
});

it('changes on a short pan across a border', async () => {
  await renderApp({ center: { lat: 38.88, lon: -7.16 }, zoom: 5 });
  await moveMapAndWait({ lat: 38.88, lon: -6.97 }, 5);
  expect(getHeader().getByText('Europe/Madrid · UTC+2')).toBeOnTheScreen();
});

it('shows a zone that the cache knows, not the longitude estimate, while it is pending', async () => {
  await renderApp({ center: { lat: 38.88, lon: -7.16 }, zoom: 5 });
  await moveMap({ lat: 38.88, lon: -6.97 }, 5);
  expect(getHeader().getByText('Europe/Madrid · approximate')).toBeOnTheScreen();
});

it('shows the longitude estimate for a new region while it is pending', async () => {
  await renderApp({ center: LAKE_DISTRICT });
  await moveMap(PORTO);
  expect(getHeader().getByText('UTC−1 · approximate')).toBeOnTheScreen();
});

it('uses the bundled lookup offline', async () => {
  const phone = createFakePhone();
  phone.isOnline.setValue(false);
  await renderApp({ phone, center: PORTO });
  expect(getHeader().getByText('Europe/Lisbon · approximate')).toBeOnTheScreen();
});

it.each(['serverError', 'minutelyLimit', 'invalidTimezone'])(
  'uses the bundled lookup in mode %s',
  async (mode) => {
    const phone = createFakePhone();
    phone.weather.mode = mode;
    await renderApp({ phone, center: PORTO });
    expect(getHeader().getByText('Europe/Lisbon · approximate')).toBeOnTheScreen();
  },
);
