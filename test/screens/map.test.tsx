import { act, screen } from '@testing-library/react-native';

import { createFakePhone } from '../support/createFakePhone';
import { getHeader, getHeatmapUri, selectLayer } from '../support/mapScreen';
import {
  advanceTime,
  getMapProps,
  moveMap,
  pressButton,
  relaunchApp,
  renderApp,
  tapMap,
  waitForForecasts,
} from '../support/renderApp';

describe('first launch', () => {
  it('opens on the world view', async () => {
    await renderApp({ center: null });
    expect(getMapProps().camera).toEqual({ center: { lat: 25, lon: 10 }, zoom: 2 });
  });

  it('suggests zooming in, picking a country or locating', async () => {
    await renderApp({ center: null });
    expect(screen.getByText(/^Zoom in, pick a country/)).toBeOnTheScreen();
  });

  it('hides the splash screen once the map is ready', async () => {
    const phone = await renderApp({ center: null });
    expect(phone.dependencies.hideSplashScreen).toHaveBeenCalled();
  });
});

describe('a later launch', () => {
  it('reopens at the last view', async () => {
    const phone = await renderApp();
    await moveMap({ lat: 35.4, lon: 138.7 }, 9);
    await relaunchApp(phone);
    expect(getMapProps().camera).toEqual({ center: { lat: 35.4, lon: 138.7 }, zoom: 9 });
  });

  it('reopens with the last layer', async () => {
    const phone = await renderApp();
    await selectLayer('High cloud');
    await relaunchApp(phone);
    expect(screen.getByRole('radio', { name: 'High cloud' })).toBeChecked();
  });
});

describe('the heatmap', () => {
  it('shows a progress bar until the forecast arrives', async () => {
    const phone = createFakePhone();
    phone.weather.mode = 'slow';
    await renderApp({ phone });
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
    await advanceTime(7000);
    expect(screen.queryByRole('progressbar')).toBeNull();
  });

  it('changes with the layer, without a request', async () => {
    const phone = await renderApp({ zoom: 4 });
    const requestCount = phone.weather.requests.length;
    const imageUris = new Set([getHeatmapUri()]);
    for (const layer of ['Fog', 'High cloud'] as const) {
      await selectLayer(layer);
      imageUris.add(getHeatmapUri());
    }
    expect(imageUris.size).toBe(3);
    expect(phone.weather.requests).toHaveLength(requestCount);
  });

  it('states the distance between samples', async () => {
    await renderApp();
    expect(screen.getByText(/^Sampled about every \d+ km$/)).toBeOnTheScreen();
  });

  it('states that distance in miles on a phone that uses them', async () => {
    const getLocalePreferences = () => ({ uses24HourClock: true, usesMiles: true });
    await renderApp({ phone: createFakePhone({ getLocalePreferences }) });
    expect(screen.getByText(/^Sampled about every \d+ mi$/)).toBeOnTheScreen();
  });

  it('states the age of the forecast', async () => {
    await renderApp();
    await advanceTime(12 * 60_000 + 30_000);
    expect(screen.getByText(/1[12] min ago$/)).toBeOnTheScreen();
  });

  it('claims no forecast offline for a view far from the cached one', async () => {
    const phone = await renderApp();
    await act(async () => phone.isOnline.setValue(false));
    await moveMap({ lat: 35.4, lon: 138.7 });
    expect(screen.getByText('Offline — forecasts unavailable')).toBeOnTheScreen();
    expect(screen.queryByText(/^Sampled/)).toBeNull();
  });

  it('has a text summary for screen readers', async () => {
    await renderApp();
    const name = /^Forecast map\. Best on land in view: Fog \d+%.*High cloud \d+%/;
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('links to its data source', async () => {
    await renderApp();
    expect(screen.getByRole('link', { name: 'Weather data by Open-Meteo.com' })).toBeOnTheScreen();
  });
});

describe('the header', () => {
  it.each([
    ['London', { lat: 51.5, lon: -0.13 }, '21:00', 'Europe/London · UTC+1'],
    ['Delhi', { lat: 28.6, lon: 77.2 }, '01:30', 'Asia/Kolkata · UTC+5:30'],
    ['Kathmandu', { lat: 27.7, lon: 85.3 }, '01:45', 'Asia/Kathmandu · UTC+5:45'],
    ['the Atlantic', { lat: 20, lon: -45 }, '17:00', 'UTC−3'],
  ])('shows the local time and zone of %s', async (_, center, time, zoneLabel) => {
    await renderApp({ center });
    expect(getHeader().getByText(time)).toBeOnTheScreen();
    expect(getHeader().getByText(zoneLabel)).toBeOnTheScreen();
  });

  it('changes its date across the date line', async () => {
    await renderApp({ center: { lat: -13.8, lon: -172 } });
    expect(getHeader().getByText(/^Tue 12 Oct/)).toBeOnTheScreen();
    await moveMap({ lat: -19.05, lon: -169.87 });
    await waitForForecasts();
    expect(getHeader().getByText(/^Mon 11 Oct/)).toBeOnTheScreen();
  });

  it('repeats an hour when the clocks go back', async () => {
    await renderApp({ time: '2027-10-31T00:10:00Z' });
    expect(getHeader().getByText('Europe/London · UTC+1')).toBeOnTheScreen();
    await pressButton('One hour forward');
    expect(getHeader().getByText('01:00')).toBeOnTheScreen();
    expect(getHeader().getByText('Europe/London · UTC')).toBeOnTheScreen();
  });

  it('shows the longitude estimate as approximate until a response arrives', async () => {
    const phone = createFakePhone();
    phone.weather.mode = 'slow';
    await renderApp({ phone });
    expect(getHeader().getByText('≈20:00')).toBeOnTheScreen();
    expect(getHeader().getByText('UTC · approximate')).toBeOnTheScreen();
  });

  it('follows a phone with a 12-hour clock', async () => {
    const getLocalePreferences = () => ({ uses24HourClock: false, usesMiles: false });
    await renderApp({ phone: createFakePhone({ getLocalePreferences }) });
    expect(screen.getByTestId('map-header')).toHaveTextContent(/9:00PM/);
  });

  it('names the light phase', async () => {
    await renderApp({ time: '2027-10-12T07:00:00Z' });
    expect(getHeader().getByText('Golden hour')).toBeOnTheScreen();
  });
});

describe('a tap on the map', () => {
  const pin = { lat: 54.5, lon: -3.1 };

  it('plays a haptic', async () => {
    const phone = await renderApp();
    await tapMap(pin);
    expect(phone.dependencies.haptics.playImpact).toHaveBeenCalledTimes(1);
  });

  it('centres a pin that the sheet would cover', async () => {
    const southernPin = { lat: 53.9, lon: -3.1 };
    await renderApp();
    await tapMap(southernPin);
    expect(getMapProps().camera.center).toEqual(southernPin);
  });

  it('leaves the map still when the pin stays visible', async () => {
    await renderApp();
    const { camera } = getMapProps();
    await tapMap(pin);
    expect(getMapProps().camera).toBe(camera);
  });

  it('draws lines east toward sunrise and west toward sunset', async () => {
    await renderApp();
    await tapMap(pin);
    const getLineEnd = (id) => getMapProps().lines.find((line) => line.id === id).to;
    expect(getLineEnd('sunrise').lon).toBeGreaterThan(pin.lon);
    expect(getLineEnd('sunset').lon).toBeLessThan(pin.lon);
  });
});
