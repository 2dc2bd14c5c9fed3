import { act, fireEvent, screen, within } from '@testing-library/react-native';

import type { WeatherValues } from '@/domain/forecast/forecastPoint';
import type { Coordinates } from '@/domain/geo/coordinates';

import { createFakePhone } from './createFakePhone';
import { LAKE_DISTRICT } from './locations';
import { renderApp, tapMap, waitForForecasts } from './renderApp';

const API_VARIABLES: Record<keyof WeatherValues, string> = {
  lowCloud: 'cloud_cover_low',
  midCloud: 'cloud_cover_mid',
  highCloud: 'cloud_cover_high',
  rh: 'relative_humidity_2m',
  tempC: 'temperature_2m',
  dewC: 'dew_point_2m',
  visibilityM: 'visibility',
  windKmh: 'wind_speed_10m',
  precipitationMm: 'precipitation',
};

export const getSheet = () => within(screen.getByTestId('spot-sheet'));
export const getSelectedHour = () => within(getSheet().getByLabelText('Selected hour'));
export const getDay = (title: string) => within(getSheet().getByLabelText(title));

export const listLabels = (elements) => elements.map(({ props }) => props['aria-label']);

/** A phone whose every forecast point has the weather that `getWeather` gives for each hour. */
export function createPhoneWithWeather(getWeather: (timeMs: number) => WeatherValues) {
  const phone = createFakePhone();
  phone.dependencies.fetch = async (url, options) => {
    const response = await phone.weather.fetch(url, options);
    const body = JSON.parse(await response.text());
    for (const { hourly } of [body].flat()) {
      for (const [variable, apiName] of Object.entries(API_VARIABLES)) {
        hourly[apiName] = hourly.time.map((timeSec) => getWeather(timeSec * 1000)[variable]);
      }
    }
    return { ...response, text: async () => JSON.stringify(body) };
  };
  return phone;
}

/** Launches the app over `pin`, taps it and waits for its forecast. */
export async function renderSheet({
  pin = LAKE_DISTRICT,
  ...options
}: Parameters<typeof renderApp>[0] & { pin?: Coordinates } = {}) {
  const phone = await renderApp({ center: pin, ...options });
  await tapMap(pin);
  await waitForForecasts();
  return phone;
}

export async function openEventDetails(dayTitle: string, name: RegExp) {
  await act(async () => fireEvent.press(getDay(dayTitle).getByRole('img', { name })));
}
