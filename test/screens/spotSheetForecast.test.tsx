import { act, fireEvent } from '@testing-library/react-native';
import { millisecondsInHour } from 'date-fns/constants';

import { createFakePhone } from '../support/createFakePhone';
import { LAKE_DISTRICT } from '../support/locations';
import { listBestPlaceMarkers, selectLayer } from '../support/mapScreen';
import {
  pressButton,
  relaunchApp,
  renderApp,
  tapMap,
  waitForForecasts,
} from '../support/renderApp';
import {
  createPhoneWithWeather,
  getDay,
  getSelectedHour,
  getSheet,
  listLabels,
  openEventDetails,
  renderSheet,
} from '../support/spotSheet';
import { DRY_WEATHER, FOGGY_WEATHER } from '../support/weatherSamples';

const TOMORROW = 'Tomorrow Tue 12 Oct';

const listBadges = (scope) => listLabels(scope.getAllByRole('img', { name: /^(Fog|High cloud) / }));
const renderWithWeather = (weather) =>
  renderSheet({ phone: createPhoneWithWeather(() => weather) });

describe('an event', () => {
  it('has values interpolated to its minute', async () => {
    const getWeather = (timeMs) => ({
      ...DRY_WEATHER,
      highCloud: timeMs >= Date.parse('2027-10-12T07:00Z') ? 60 : 0,
    });
    await renderSheet({ phone: createPhoneWithWeather(getWeather) });
    expect(listBadges(getDay(TOMORROW))[1]).toBe('High cloud 34%');
  });

  it('says why fog is likely and how long it lasts', async () => {
    const getWeather = (timeMs) =>
      timeMs < Date.parse('2027-10-12T08:00Z') ? FOGGY_WEATHER : DRY_WEATHER;
    await renderSheet({ phone: createPhoneWithWeather(getWeather) });
    const tomorrow = getDay(TOMORROW);
    expect(tomorrow.getByText('Air is nearly saturated and the wind is light.')).toBeOnTheScreen();
    expect(tomorrow.getByText('Fog until about 09:00')).toBeOnTheScreen();
  });

  it.each([
    ['Rain forecast', { precipitationMm: 0.1 }],
    ['Wind may clear the fog', { windKmh: 30 }],
    ['Lower cloud may hide the sky', { highCloud: 80 }],
  ])('shows the caution "%s" beside an unchanged score', async (caution, overrides) => {
    await renderWithWeather({ ...FOGGY_WEATHER, ...overrides });
    expect(getDay(TOMORROW).getAllByText(caution)).toHaveLength(2);
    expect(listBadges(getDay(TOMORROW))[0]).toBe('Fog 87%');
  });

  it('shows no fog value when an input is missing', async () => {
    await renderWithWeather({ ...FOGGY_WEATHER, dewC: null, highCloud: 20 });
    expect(listBadges(getDay(TOMORROW)).slice(0, 2)).toEqual([
      'Fog not available',
      'High cloud 20%',
    ]);
  });

  it('opens to show the values behind the score', async () => {
    await renderWithWeather(FOGGY_WEATHER);
    expect(getSheet().queryByText('Humidity')).toBeNull();
    await openEventDetails(TOMORROW, /^Sunrise/);
    expect(listLabels(getDay(TOMORROW).getAllByRole('group'))).toEqual([
      'Dew-point spread 0.5 °C',
      'Humidity 97%',
      'Low cloud 80%',
      'Visibility 800 m',
      'Wind 4 km/h',
      'Rain None',
    ]);
  });

  it('gives its details in miles when the phone uses them', async () => {
    const phone = createPhoneWithWeather(() => FOGGY_WEATHER);
    phone.dependencies.getLocalePreferences = () => ({ uses24HourClock: true, usesMiles: true });
    await renderSheet({ phone });
    await openEventDetails(TOMORROW, /^Sunrise/);
    expect(getSheet().getByLabelText('Visibility 0.5 mi')).toBeOnTheScreen();
  });
});

describe('the selected hour', () => {
  it('has the value of the marker that was tapped', async () => {
    await renderApp({ layer: 'fog' });
    await pressButton(/^Sunrise Tue/);
    await waitForForecasts();
    const [marker] = listBestPlaceMarkers();
    const [markerValue] = marker.props.accessibilityLabel.match(/\d+%/);
    await act(async () => fireEvent.press(marker));
    expect(listBadges(getSelectedHour())[0]).toBe(`Fog ${markerValue}`);
  });

  it('explains the layer that the map shows', async () => {
    const weather = { ...FOGGY_WEATHER, lowCloud: 40, highCloud: 80 };
    await renderApp({ phone: createPhoneWithWeather(() => weather) });
    await selectLayer('High cloud');
    await tapMap(LAKE_DISTRICT);
    await waitForForecasts();
    expect(
      getSelectedHour().getByText('Plenty of high cloud to catch the light.'),
    ).toBeOnTheScreen();
  });
});

describe('without a connection', () => {
  async function relaunchOffline(afterMs: number) {
    const phone = await renderWithWeather(FOGGY_WEATHER);
    await act(async () => phone.isOnline.setValue(false));
    await relaunchApp(phone, afterMs);
    await tapMap(LAKE_DISTRICT);
    await waitForForecasts();
  }

  it('the sheet shows solar times in the looked-up zone', async () => {
    const phone = createFakePhone();
    phone.isOnline.setValue(false);
    await renderSheet({ phone });
    expect(getSheet().getByText('Offline — forecasts unavailable')).toBeOnTheScreen();
    expect(getSheet().getByRole('img', { name: 'Sunrise ≈07:34, ESE 101°' })).toBeOnTheScreen();
  });

  it('the sheet shows the last values and their age after a relaunch', async () => {
    await relaunchOffline(8 * millisecondsInHour);
    expect(listBadges(getSelectedHour())[0]).toBe('Fog 87%');
    expect(getSelectedHour().getByText('Stale since Mon 22:04')).toBeOnTheScreen();
  });

  it('an event that the last forecast does not reach says so', async () => {
    await relaunchOffline(24 * millisecondsInHour);
    expect(getDay('Friday 15 Oct').getAllByText('No forecast for this time.')).toHaveLength(2);
  });
});

it('a retry after a service error loads the forecast', async () => {
  const phone = await renderApp();
  phone.weather.mode = 'serverError';
  await tapMap(LAKE_DISTRICT);
  await waitForForecasts();
  phone.weather.mode = 'ok';
  await act(async () => fireEvent.press(getSheet().getByRole('button', { name: 'Retry' })));
  await waitForForecasts();
  expect(listBadges(getSelectedHour())[0]).toMatch(/^Fog \d+%$/);
});
