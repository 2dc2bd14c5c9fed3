import { screen } from '@testing-library/react-native';

import {
  COTSWOLDS,
  getOverlay,
  listGridRequests,
  moveMapAndWait,
} from '../../support/forecastRequests';
import { LAKE_DISTRICT } from '../../support/locations';
import { advanceTime, moveMap, renderApp } from '../../support/renderApp';

const CAIRNGORMS = { lat: 57.1, lon: -3.7 };

describe('acceptance check 5: a pan of 300 km', () => {
  it('makes a request 800 ms after the map stops', async () => {
    const phone = await renderApp();
    await moveMap(COTSWOLDS);
    await advanceTime(700);
    expect(listGridRequests(phone)).toHaveLength(1);
    await advanceTime(200);
    expect(listGridRequests(phone)).toHaveLength(2);
  });

  it('moves the overlay to the new view', async () => {
    await renderApp();
    expect(getOverlay().bounds.south).toBeGreaterThan(COTSWOLDS.lat);
    await moveMapAndWait(COTSWOLDS);
    expect(getOverlay().bounds.south).toBeLessThan(COTSWOLDS.lat);
  });

  it('makes no request on the way back', async () => {
    const phone = await renderApp();
    await moveMapAndWait(COTSWOLDS);
    const requestCount = phone.weather.requests.length;
    await moveMapAndWait({ lat: LAKE_DISTRICT.lat + 0.03, lon: LAKE_DISTRICT.lon - 0.05 });
    expect(phone.weather.requests).toHaveLength(requestCount);
  });
});

it('requests the first view without the debounce', async () => {
  const phone = await renderApp({ waitsForForecasts: false });
  await advanceTime(200);
  expect(listGridRequests(phone)).toHaveLength(1);
});

it('requests only the last of several quick pans', async () => {
  const phone = await renderApp();
  await moveMap(CAIRNGORMS);
  await advanceTime(600);
  await moveMapAndWait(COTSWOLDS);
  const laterRequests = listGridRequests(phone).slice(1);
  expect(laterRequests.map(({ points }) => points[0].lat < COTSWOLDS.lat)).toEqual([true]);
});

it('shows a cached view at once', async () => {
  await renderApp();
  const firstOverlay = getOverlay();
  await moveMapAndWait(COTSWOLDS);
  await moveMap(LAKE_DISTRICT);
  expect(getOverlay()).toEqual(firstOverlay);
});

it('keeps the old overlay, under a progress bar, until the new one is ready', async () => {
  const phone = await renderApp();
  const firstOverlay = getOverlay();
  phone.weather.mode = 'slow';
  await moveMapAndWait(COTSWOLDS);
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  expect(getOverlay()).toEqual(firstOverlay);
});

it('does not let a late response replace the current view', async () => {
  const phone = await renderApp();
  const firstOverlay = getOverlay();
  phone.weather.mode = 'slow';
  await moveMapAndWait(COTSWOLDS);
  await moveMap(LAKE_DISTRICT);
  await advanceTime(3000);
  expect(getOverlay()).toEqual(firstOverlay);
});

it('drops the queued request of a view that the user has left', async () => {
  const phone = await renderApp();
  phone.weather.mode = 'slow';
  await moveMapAndWait(COTSWOLDS);
  await moveMapAndWait(CAIRNGORMS);
  await moveMap(LAKE_DISTRICT);
  await advanceTime(3000);
  expect(listGridRequests(phone)).toHaveLength(2);
});
