import { act, fireEvent, screen } from '@testing-library/react-native';
import { millisecondsInHour } from 'date-fns/constants';

import { SAVED_SPOTS_KEY } from '@/services/savedSpots/spotDocument';

import { createFakePhone } from '../../support/createFakePhone';
import { getMapProps, relaunchApp, waitForForecasts } from '../../support/renderApp';
import { createSpot, createSpots, formatSpotDocument } from '../../support/savedSpots';

import {
  createPhoneWithSpots,
  getRow,
  listRowLabels,
  listRowNames,
  openSavedScreen,
  readStoredSpots,
  renderSavedScreen,
} from './helpers';

const RIDGE = createSpot('Ridge');
const FUJI = createSpot('Fuji', { lat: 35.517, lon: 138.752 });

async function pullToRefresh() {
  await act(async () => void getRefreshControlProps().onRefresh());
  await waitForForecasts();
}

function getRefreshControlProps() {
  return screen.getByTestId('saved-spot-list').props.refreshControl.props;
}

test('acceptance check 1: a fresh install shows the empty-state message and lists no spots', async () => {
  await renderSavedScreen(createFakePhone());
  expect(screen.getByText('No saved spots yet — tap the map to drop a pin.')).toBeOnTheScreen();
  expect(listRowNames()).toEqual([]);
});

test('a row shows the next sunrise in the spot’s own zone, with fog and high cloud', async () => {
  await renderSavedScreen(createPhoneWithSpots([FUJI]));
  expect(listRowLabels()[0]).toMatch(
    /^Fuji\. Sunrise Tue 05:4\d, Tokyo time\. Fog \d+%\. High cloud \d+%/,
  );
});

test('a polar spot says that the sun does not set, and has no badges', async () => {
  const svalbard = createSpot('Svalbard', { lat: 78.2, lon: 15.6 });
  await renderSavedScreen(createPhoneWithSpots([svalbard]), '2027-06-21T12:00:00Z');
  expect(listRowLabels()).toEqual(['Svalbard. Sun does not set']);
});

test('tapping a row opens the spot on the map', async () => {
  await renderSavedScreen(createPhoneWithSpots([FUJI]));
  fireEvent.press(getRow('Fuji'));
  await waitForForecasts();
  expect(getMapProps().camera.center).toEqual({ lat: FUJI.lat, lon: FUJI.lon });
  expect(screen.getByTestId('spot-sheet')).toHaveTextContent(/Asia\/Tokyo/);
});

test('the card names the spot that ranks first', async () => {
  await renderSavedScreen(createPhoneWithSpots(createSpots(8)));
  fireEvent.press(screen.getByRole('radio', { name: 'Best sky' }));
  const name = new RegExp(`^Best sky in the next 3 days\\. ${listRowNames()[0]}\\.`);
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('the card names no spot when none has any fog', async () => {
  const phone = createPhoneWithSpots(createSpots(3));
  phone.weather.mode = 'clear';
  await renderSavedScreen(phone);
  expect(screen.getByText(/^No fog is forecast at your spots/)).toBeOnTheScreen();
});

test('the card says when some spots have no forecast to compare', async () => {
  const phone = await renderSavedScreen(createPhoneWithSpots([RIDGE]));
  await act(async () => phone.isOnline.setValue(false));
  phone.storedItems.set(SAVED_SPOTS_KEY, formatSpotDocument([RIDGE, FUJI]));
  await relaunchApp(phone);
  await openSavedScreen();
  expect(screen.getByText('Only 1 of 2 spots compared so far')).toBeOnTheScreen();
});

test('the sort order survives a relaunch', async () => {
  const phone = await renderSavedScreen(createPhoneWithSpots(createSpots(3)));
  fireEvent.press(screen.getByRole('radio', { name: 'Newest' }));
  await relaunchApp(phone);
  await openSavedScreen();
  expect(screen.getByRole('radio', { name: 'Newest' })).toBeChecked();
  expect(listRowNames()).toEqual(['Spot 3', 'Spot 2', 'Spot 1']);
});

test('a list of 200 spots mounts only some of its rows', async () => {
  await renderSavedScreen(createPhoneWithSpots(createSpots(200)));
  expect(listRowNames().length).toBeGreaterThan(0);
  expect(listRowNames().length).toBeLessThan(30);
});

test('pulling down requests a fresh forecast again', async () => {
  const { weather } = await renderSavedScreen(createPhoneWithSpots([FUJI]));
  weather.requests.length = 0;
  await pullToRefresh();
  expect(weather.requests.map(({ points }) => points)).toEqual([
    [{ lat: FUJI.lat, lon: FUJI.lon }],
  ]);
});

test('pulling down offline stops the spinner', async () => {
  const phone = createPhoneWithSpots([FUJI]);
  phone.isOnline.setValue(false);
  await renderSavedScreen(phone);
  await pullToRefresh();
  expect(getRefreshControlProps().refreshing).toBe(false);
});

test('a relaunch offline shows the last values and their age', async () => {
  const phone = await renderSavedScreen(createPhoneWithSpots([RIDGE]));
  const [fogLabel] = listRowLabels()[0].match(/Fog \d+%/);
  await act(async () => phone.isOnline.setValue(false));
  await relaunchApp(phone, 2 * millisecondsInHour);
  await openSavedScreen();
  expect(listRowLabels()[0]).toContain(fogLabel);
  expect(screen.getByText('Stale since 22:04')).toBeOnTheScreen();
});

test('offline without a forecast, a row has its sunrise and no values', async () => {
  const phone = createPhoneWithSpots([{ ...RIDGE, isTimezoneEstimated: true }]);
  phone.isOnline.setValue(false);
  await renderSavedScreen(phone);
  expect(listRowLabels()[0]).toMatch(/Sunrise Tue ≈07:3\d, London time\. Fog not available/);
  expect(screen.getByText('Offline — forecasts unavailable')).toBeOnTheScreen();
});

test('the first response replaces an estimated zone in storage', async () => {
  const estimated = { ...RIDGE, timezone: 'Europe/Paris', isTimezoneEstimated: true };
  const phone = await renderSavedScreen(createPhoneWithSpots([estimated]));
  expect(readStoredSpots(phone)).toEqual([RIDGE]);
});

test('a full disk does not make the zone update retry without end', async () => {
  const phone = createPhoneWithSpots([{ ...RIDGE, isTimezoneEstimated: true }]);
  const setItem = jest.mocked(phone.dependencies.storage.setItem);
  setItem.mockRejectedValue(new Error('Disk full'));
  await renderSavedScreen(phone);
  expect(setItem.mock.calls.filter(([key]) => key === SAVED_SPOTS_KEY)).toHaveLength(1);
});

test('an invalid record is reported beside the valid ones', async () => {
  await renderSavedScreen(createPhoneWithSpots([RIDGE, { id: 'broken' }]));
  expect(listRowNames()).toEqual(['Ridge']);
  expect(screen.getByText('1 saved spot can’t be read')).toBeOnTheScreen();
});

test('unreadable data shows an error, not the empty state', async () => {
  const phone = createFakePhone();
  phone.storedItems.set(SAVED_SPOTS_KEY, '{"version":1,"spo');
  await renderSavedScreen(phone);
  expect(screen.getByText(/Your saved spots can’t be read/)).toBeOnTheScreen();
  expect(screen.queryByText(/No saved spots yet/)).toBeNull();
});
