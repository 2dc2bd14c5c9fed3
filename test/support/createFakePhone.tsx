import { randomUUID } from 'node:crypto';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import type { AppDependencies, LocationPermission } from '@/types/AppDependencies';

import { createFakeWeather } from './createFakeWeather';
import { createObservable } from './createObservable';
import { FakeMapView } from './FakeMapView';

export const SCREEN_FRAME = { x: 0, y: 0, width: 390, height: 844 };
const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

function FakeSafeAreaProvider({ children }) {
  return (
    <SafeAreaFrameContext value={SCREEN_FRAME}>
      <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}

/** The state of a phone, which outlives a launch, and the dependencies that read and change it. */
export function createFakePhone(overrides: Partial<AppDependencies> = {}) {
  const weather = createFakeWeather();
  const storedItems = new Map<string, string>();
  const backButtonListeners = new Set<() => void>();
  const state = {
    cacheText: null as string | null,
    /** How far the phone's clock is ahead of the weather server's. */
    clockErrorMs: 0,
    locationPermission: 'undetermined' as LocationPermission,
    permissionAnswer: 'granted' as LocationPermission,
  };
  const isOnline = createObservable(true);
  const isForeground = createObservable(true);

  const dependencies: AppDependencies = {
    appVersion: '1.0.0',
    MapView: FakeMapView,
    SafeAreaProvider: FakeSafeAreaProvider,
    getWeatherBaseUrl: weather.getBaseUrl,
    fetch: weather.fetch,
    cacheFile: {
      readText: async () => state.cacheText,
      writeText: jest.fn(async (text) => void (state.cacheText = text)),
    },
    storage: {
      getItem: async (key) => storedItems.get(key) ?? null,
      setItem: jest.fn(async (key, value) => void storedItems.set(key, value)),
    },
    location: {
      getPermission: async () => state.locationPermission,
      requestPermission: jest.fn(async () => (state.locationPermission = state.permissionAnswer)),
      getPosition: jest.fn(async () => ({
        status: 'found',
        coordinates: { lat: 54.45, lon: -3.05 },
      })),
    },
    isOnline,
    isForeground,
    clock: { getTimeMs: () => Date.now() + state.clockErrorMs },
    getLocalePreferences: () => ({ uses24HourClock: true, usesMiles: false }),
    createUuid: randomUUID,
    haptics: { playTick: jest.fn(), playImpact: jest.fn() },
    interceptBackButton: (listener) => {
      backButtonListeners.add(listener);
      return () => void backButtonListeners.delete(listener);
    },
    openUrl: jest.fn(async () => {}),
    openMapsApp: jest.fn(async () => {}),
    shareText: jest.fn(async () => {}),
    shareFile: jest.fn(async () => {}),
    pickFile: jest.fn(async () => null),
    hideSplashScreen: jest.fn(),
    ...overrides,
  };

  return { dependencies, weather, storedItems, state, isOnline, isForeground, backButtonListeners };
}

export type FakePhone = ReturnType<typeof createFakePhone>;
