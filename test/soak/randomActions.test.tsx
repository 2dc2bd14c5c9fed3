import { act, screen } from '@testing-library/react-native';
import * as fc from 'fast-check';

import { unprojectFromScreen } from '@/domain/geo/viewport';
import { SETTINGS_KEY } from '@/services/settings';

import { WEATHER_SERVER_MODES } from '../../dev/weatherServer/modes';
import {
  listRowNames,
  openSavedScreen,
  readStoredSpots,
  runRowAction,
  submitName,
} from '../screens/savedSpots/helpers';
import { SCREEN_FRAME } from '../support/createFakePhone';
import { dragSliderThrough } from '../support/mapScreen';
import {
  advanceTime,
  getMapProps,
  moveMap,
  pressButton,
  relaunchApp,
  renderApp,
  tapMap,
} from '../support/renderApp';

const SEED = Number(process.env.RANDOM_ACTIONS_SEED ?? 20_270_110);
const ACTION_COUNT = 500;
const TEST_TIMEOUT_MS = 20 * 60_000;

const MAX_GRID_COUNT = 30;
const MAX_PIN_COUNT = 20;

const getCamera = (phone) => JSON.parse(phone.storedItems.get(SETTINGS_KEY)).camera;

function getCoordinatesAt(phone, x, y) {
  const viewport = { camera: getCamera(phone), size: SCREEN_FRAME, padding: getMapProps().padding };
  return unprojectFromScreen({ x, y }, viewport);
}

const pickItem = (items, fraction) => items[Math.floor(fraction * items.length)];

/** Each action starts and ends on the map, and takes two random fractions from 0 to 1. */
const ACTIONS = {
  async pan({ phone }, first, second) {
    const center = getCoordinatesAt(phone, first * 1200 - 400, second * 1200 - 250);
    await moveMap(
      { ...center, lat: Math.max(-84, Math.min(84, center.lat)) },
      getCamera(phone).zoom,
    );
  },
  async zoom({ phone }, first) {
    await moveMap(getCamera(phone).center, 2 + first * 11);
  },
  async drag(_, first, second) {
    await dragSliderThrough(first * 71, second * 71);
  },
  async pin({ phone }, first, second) {
    await tapMap(getCoordinatesAt(phone, first * 390, 200 + second * 300));
    await advanceTime(100);
    await pressButton('Close spot');
  },
  async save({ phone, expectedNames, index }, first, second) {
    await tapMap(getCoordinatesAt(phone, first * 390, 200 + second * 300));
    if (screen.queryByRole('button', { name: 'Save spot' })) {
      await pressButton('Save spot');
      await submitName(`Spot ${index}`);
      expectedNames.add(`Spot ${index}`);
    }
    await pressButton('Close spot');
  },
  async delete({ expectedNames }, first, second) {
    await openSavedScreen();
    // Half of the visits delete nothing, so that the list grows.
    const name = second < 0.5 ? pickItem(listRowNames(), first) : undefined;
    if (name) await runRowAction(name, 'delete');
    expectedNames.delete(name);
    await pressButton('Back');
  },
  async changeServerMode({ phone }, first, second) {
    phone.weather.mode = first < 0.5 ? 'ok' : pickItem(WEATHER_SERVER_MODES, second);
    await act(async () => phone.isOnline.setValue(phone.weather.mode !== 'offline'));
  },
  async relaunch({ phone }, first) {
    await relaunchApp(phone, Math.round(first ** 2 * 6 * 3_600_000));
  },
};

it(
  `loses no spot and bounds the cache over ${ACTION_COUNT} random actions`,
  async () => {
    const fraction = fc.noBias(fc.nat(9999)).map((value) => value / 10_000);
    const step = fc.tuple(fc.constantFrom(...Object.keys(ACTIONS)), fraction, fraction);
    const steps = fc.sample(fc.noBias(step), { seed: SEED, numRuns: ACTION_COUNT });
    const phone = await renderApp();
    const expectedNames = new Set();

    for (const [index, [name, first, second]] of steps.entries()) {
      await ACTIONS[name]({ phone, expectedNames, index }, first, second);
      // About half of the actions interrupt the debounce or the request of the previous one.
      await advanceTime(second < 0.5 ? 100 : 1000);
      expect(screen.queryByText('Something went wrong')).toBeNull();
    }
    await relaunchApp(phone);

    const { grids, spotPointIndexes } = JSON.parse(phone.state.cacheText);
    expect(new Set(readStoredSpots(phone).map(({ name }) => name))).toEqual(expectedNames);
    expect(grids.length).toBeLessThanOrEqual(MAX_GRID_COUNT);
    expect(spotPointIndexes.length).toBeLessThanOrEqual(expectedNames.size + MAX_PIN_COUNT);
    console.info({
      seed: SEED,
      requestCount: phone.weather.requests.length,
      spotCount: expectedNames.size,
      gridCount: grids.length,
      cacheLength: phone.state.cacheText.length,
    });
  },
  TEST_TIMEOUT_MS,
);
