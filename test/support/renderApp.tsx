import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { createApp } from '@/createApp';
import type { Coordinates } from '@/domain/geo/coordinates';
import { SETTINGS_KEY } from '@/services/settings';
import type { MapViewProps } from '@/types/MapViewProps';

import { createFakePhone, type FakePhone } from './createFakePhone';
import { FakeMapView } from './FakeMapView';
import { LAKE_DISTRICT } from './locations';

/** 21:04 in London. */
const DEFAULT_TIME = '2027-10-11T20:04:00Z';

const TIMER_STEP_MS = 100;
const MAX_TIMER_STEP_COUNT = 30;

/** Advances the fake timers in steps, so that React renders between them. */
export async function advanceTime(durationMs: number) {
  const stepCount = Math.min(Math.ceil(durationMs / TIMER_STEP_MS), MAX_TIMER_STEP_COUNT);
  for (let step = 0; step < stepCount; step++) {
    await act(() => jest.advanceTimersByTimeAsync(Math.ceil(durationMs / stepCount)));
  }
}

/** Long enough for the debounce and the responses that follow it. */
export const waitForForecasts = () => advanceTime(1500);

async function launchApp(phone: FakePhone) {
  const App = createApp(phone.dependencies);
  render(<App />);
  await advanceTime(TIMER_STEP_MS);
}

interface RenderOptions {
  phone?: FakePhone;
  time?: string;
  /** The stored last view. Null is a first launch. */
  center?: Coordinates | null;
  zoom?: number;
  layer?: 'fog' | 'high' | 'both';
  /** False returns before the first response. */
  waitsForForecasts?: boolean;
}

/** Launches the whole app under fake timers, and returns the phone that it runs on. */
export async function renderApp({
  phone = createFakePhone(),
  time = DEFAULT_TIME,
  center = LAKE_DISTRICT,
  zoom = 8,
  layer = 'both',
  waitsForForecasts = true,
}: RenderOptions = {}) {
  jest.useFakeTimers({ now: Date.parse(time) });
  if (center) {
    phone.storedItems.set(SETTINGS_KEY, JSON.stringify({ camera: { center, zoom }, layer }));
  }
  await launchApp(phone);
  if (waitsForForecasts) await waitForForecasts();
  return phone;
}

/** Sends the app to the background, ends it, and launches it again `afterMs` later. */
export async function relaunchApp(phone: FakePhone, afterMs = 0) {
  await act(async () => phone.isForeground.setValue(false));
  await advanceTime(TIMER_STEP_MS);
  screen.unmount();
  jest.setSystemTime(Date.now() + afterMs);
  phone.isForeground.setValue(true);
  await launchApp(phone);
  await waitForForecasts();
}

export function getMapProps(): MapViewProps {
  return screen.UNSAFE_getByType(FakeMapView).props as MapViewProps;
}

export async function moveMap(center: Coordinates, zoom = 8) {
  await act(async () => getMapProps().onRegionChangeComplete({ center, zoom }));
}

export async function tapMap(coordinates: Coordinates) {
  await act(async () => getMapProps().onPress(coordinates));
}

/** Does not await the handler, whose promise may need the fake timers to advance. */
export async function pressButton(name: string | RegExp) {
  await act(async () => void fireEvent.press(screen.getByRole('button', { name })));
}

/** Calls the most recent interceptor, as Android does. Returns whether there was one. */
export async function pressBackButton(phone: FakePhone) {
  const listener = [...phone.backButtonListeners].at(-1);
  await act(async () => listener?.());
  return listener !== undefined;
}
