import { screen } from '@testing-library/react-native';
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { createFakePhone } from '../../support/createFakePhone';
import {
  COTSWOLDS,
  getOverlay,
  listGridRequests,
  moveMapAndWait,
  setForeground,
  setOnline,
} from '../../support/forecastRequests';
import { LAKE_DISTRICT } from '../../support/locations';
import { dragSliderThrough } from '../../support/mapScreen';
import {
  advanceTime,
  moveMap,
  relaunchApp,
  renderApp,
  waitForForecasts,
} from '../../support/renderApp';

function renderOffline() {
  const phone = createFakePhone();
  phone.isOnline.setValue(false);
  return renderApp({ phone });
}

/** Changes the date without running the timers in between. */
async function skipTime(durationMs: number) {
  jest.setSystemTime(Date.now() + durationMs);
  await waitForForecasts();
}

describe('refreshing', () => {
  it('does not happen at 59 minutes', async () => {
    const phone = await renderApp();
    await skipTime(59 * millisecondsInMinute);
    expect(listGridRequests(phone)).toHaveLength(1);
  });

  it('happens when the data goes stale on screen', async () => {
    const phone = await renderApp();
    await skipTime(61 * millisecondsInMinute);
    expect(listGridRequests(phone)).toHaveLength(2);
    expect(screen.queryByText(/^Stale since/)).toBeNull();
  });

  it('waits in the background, and happens on return to the foreground', async () => {
    const phone = await renderApp();
    await setForeground(phone, false);
    await skipTime(2 * millisecondsInHour);
    expect(listGridRequests(phone)).toHaveLength(1);
    await setForeground(phone, true);
    await waitForForecasts();
    expect(listGridRequests(phone)).toHaveLength(2);
  });

  it('sends no debounced request in the background', async () => {
    const phone = await renderApp();
    await moveMap(COTSWOLDS);
    await setForeground(phone, false);
    await advanceTime(millisecondsInMinute);
    expect(listGridRequests(phone)).toHaveLength(1);
  });

  it('happens when the network returns', async () => {
    const phone = await renderOffline();
    await setOnline(phone, true);
    await waitForForecasts();
    expect(getOverlay()).toBeDefined();
  });

  it('does not happen at a relaunch with a fresh cache', async () => {
    const phone = await renderApp();
    const requestCount = phone.weather.requests.length;
    await relaunchApp(phone, 10 * millisecondsInMinute);
    expect(getOverlay()).toBeDefined();
    expect(phone.weather.requests).toHaveLength(requestCount);
  });
});

describe('offline', () => {
  it('acceptance check 8: shows the banner and sends nothing when there is no cache', async () => {
    const phone = await renderOffline();
    expect(screen.getByText('Offline — forecasts unavailable')).toBeOnTheScreen();
    expect(phone.weather.requests).toEqual([]);
  });

  it('acceptance check 7: shows the last overlay and the stale chip after a relaunch', async () => {
    const phone = await renderApp();
    const { bounds } = getOverlay();
    await setOnline(phone, false);
    await relaunchApp(phone, 2 * millisecondsInHour);
    expect(getOverlay().bounds).toEqual(bounds);
    expect(screen.getByText(/^Stale since 22:04/)).toBeOnTheScreen();
  });

  it('lines up yesterday’s cache with today’s slider', async () => {
    const phone = await renderApp();
    await dragSliderThrough(34);
    const expectedOverlay = getOverlay();
    await setOnline(phone, false);
    await relaunchApp(phone, millisecondsInDay);
    await dragSliderThrough(10);
    expect(getOverlay()).toEqual(expectedOverlay);
  });

  it('shows the best cached grid of another zoom bucket', async () => {
    const phone = await renderApp();
    const firstOverlay = getOverlay();
    await moveMapAndWait({ lat: 46.5, lon: 11.8 });
    await setOnline(phone, false);
    await moveMap(LAKE_DISTRICT, 10);
    expect(getOverlay()).toEqual(firstOverlay);
  });
});
