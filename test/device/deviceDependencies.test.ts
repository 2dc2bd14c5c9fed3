import '../support/registerNativeMaps';

import { selectionAsync } from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState, BackHandler, Linking, Platform, Share } from 'react-native';

import { createDeviceDependencies } from '@/device/createDeviceDependencies';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: async () => ({ isConnected: true }),
}));

const dependencies = createDeviceDependencies();

it('uses the real weather service', () => {
  expect(dependencies.getWeatherBaseUrl()).toBe('https://api.open-meteo.com');
});

it.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('reads the app state %s as foreground: %s', (appState, isForeground) => {
  AppState.currentState = appState;
  expect(dependencies.isForeground.getValue()).toBe(isForeground);
});

it.each([
  ['metric', true, { usesMiles: false, uses24HourClock: true }],
  ['uk', true, { usesMiles: true, uses24HourClock: true }],
  ['us', false, { usesMiles: true, uses24HourClock: false }],
  [null, null, { usesMiles: false, uses24HourClock: true }],
])('follows the %s units and a 24-hour setting of %s', (measurementSystem, is24Hour, expected) => {
  getLocales.mockReturnValue([{ measurementSystem }]);
  getCalendars.mockReturnValue([{ uses24hourClock: is24Hour }]);
  expect(dependencies.getLocalePreferences()).toEqual(expected);
});

it('opens the platform’s map app with an escaped label', async () => {
  await dependencies.openMapsApp({ lat: 54.45, lon: -3.05 }, 'Fell & tarn (east)');
  const label = 'Fell%20%26%20tarn%20%28east%29';
  expect(Linking.openURL).toHaveBeenLastCalledWith(
    Platform.select({
      ios: `https://maps.apple.com/?ll=54.45,-3.05&q=${label}`,
      android: `geo:54.45,-3.05?q=54.45,-3.05(${label})`,
    }),
  );
});

it('shares text as a message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await dependencies.shareText('Fog 84%');
  expect(share).toHaveBeenCalledWith({ message: 'Fog 84%' });
});

it('plays a selection haptic for a tick', () => {
  selectionAsync.mockResolvedValue();
  dependencies.haptics.playTick();
  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

describe('the back button', () => {
  const remove = jest.fn();
  const addListener = jest.spyOn(BackHandler, 'addEventListener').mockReturnValue({ remove });

  it('calls the listener and consumes the press', () => {
    const listener = jest.fn();
    dependencies.interceptBackButton(listener);
    const isConsumed = addListener.mock.lastCall[1]();
    expect([isConsumed, listener.mock.calls.length]).toEqual([true, 1]);
  });

  it('is released on unsubscribe', () => {
    dependencies.interceptBackButton(jest.fn())();
    expect(remove).toHaveBeenCalledTimes(1);
  });
});
