import { act, fireEvent, screen } from '@testing-library/react-native';

import { getSlider, listBestPlaceMarkers } from '../support/mapScreen';
import { pressButton, relaunchApp, renderApp, waitForForecasts } from '../support/renderApp';
import { createPhoneWithWeather, getSelectedHour } from '../support/spotSheet';
import { DRY_WEATHER, FOGGY_WEATHER } from '../support/weatherSamples';

import { listRowLabels, openSavedScreen, submitName } from './savedSpots/helpers';

const PEAK_DISTRICT = { lat: 53.2, lon: -1.7 };

const isWednesdayMorning = (timeMs) =>
  timeMs >= Date.parse('2027-10-13T05:00Z') && timeMs <= Date.parse('2027-10-13T08:00Z');

function renderWithWednesdayFog(weather = FOGGY_WEATHER) {
  const phone = createPhoneWithWeather((timeMs) =>
    isWednesdayMorning(timeMs) ? weather : DRY_WEATHER,
  );
  return renderApp({ phone, center: PEAK_DISTRICT, layer: 'fog' });
}

it('shows the best value in view on each sunrise chip', async () => {
  await renderWithWednesdayFog();
  expect(screen.getByRole('button', { name: /^Sunrise Tue .*best Fog 0%/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Sunrise Wed .*best Fog 87%/ })).toBeOnTheScreen();
});

it('says so when nothing reaches 30%', async () => {
  await renderWithWednesdayFog();
  expect(screen.getByText('No spot here reaches 30%')).toBeOnTheScreen();
  expect(listBestPlaceMarkers()).toEqual([]);
});

it('offers the next sunrise that does', async () => {
  await renderWithWednesdayFog();
  await pressButton(/^Try sunrise Wed/);
  expect(getSlider()).toHaveAccessibilityValue({ text: 'Wed 07:00' });
});

it('marks three places without a request', async () => {
  const phone = await renderWithWednesdayFog();
  const requestCount = phone.weather.requests.length;
  await pressButton(/^Sunrise Wed/);
  await waitForForecasts();
  expect(listBestPlaceMarkers()).toHaveLength(3);
  expect(phone.weather.requests).toHaveLength(requestCount);
});

it('carries a caution on the marker', async () => {
  await renderWithWednesdayFog({ ...FOGGY_WEATHER, precipitationMm: 0.4 });
  await pressButton(/^Sunrise Wed/);
  expect(listBestPlaceMarkers()[0]).toHaveAccessibleName(/Fog 87% \(Rain forecast\)/);
});

it('opens a sheet with the marker’s own value', async () => {
  await renderWithWednesdayFog();
  await pressButton(/^Sunrise Wed/);
  await act(async () => fireEvent.press(listBestPlaceMarkers()[0]));
  expect(getSelectedHour().getByRole('img', { name: 'Fog 87%' })).toBeOnTheScreen();
});

it('keeps the forecast of a spot saved from a marker for offline use', async () => {
  const phone = await renderWithWednesdayFog();
  await pressButton(/^Sunrise Wed/);
  await act(async () => fireEvent.press(listBestPlaceMarkers()[0]));
  await pressButton('Save spot');
  await submitName('Ridge');
  await act(async () => phone.isOnline.setValue(false));
  await relaunchApp(phone);
  await openSavedScreen();
  expect(listRowLabels()[0]).toMatch(/87%/);
});
