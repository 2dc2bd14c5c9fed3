import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { DESTINATIONS } from '@/domain/destinations/destination';

import { createFakePhone } from '../support/createFakePhone';
import { DESTINATION_ZONES } from '../support/destinationZones';
import { LAKE_DISTRICT } from '../support/locations';
import { getHeader } from '../support/mapScreen';
import {
  advanceTime,
  getMapProps,
  moveMap,
  pressButton,
  renderApp,
  waitForForecasts,
} from '../support/renderApp';

const getSearchField = () => screen.getByLabelText('Country, area or coordinates');
const listDestinationRows = () => screen.queryAllByRole('button', { name: /^[^,]+, .+ · / });

async function search(query: string) {
  await act(async () => fireEvent.changeText(getSearchField(), query));
}

async function submitSearch() {
  await act(async () => fireEvent(getSearchField(), 'submitEditing'));
}

async function openCountries(options = {}) {
  await renderApp(options);
  await pressButton('Countries');
}

test('lists 48 destinations by region, offline', async () => {
  const phone = createFakePhone();
  phone.isOnline.setValue(false);
  await openCountries({ phone });

  expect(listDestinationRows()).toHaveLength(48);
  expect(screen.getByRole('heading', { name: 'Oceania' })).toBeOnTheScreen();
});

test('a search lists only its matches, with the area that matched', async () => {
  await openCountries();
  await search('scotland');

  expect(listDestinationRows()).toHaveLength(1);
  expect(screen.getByText('Scotland · Lake District')).toBeOnTheScreen();
});

test('a search with no match offers the whole list', async () => {
  await openCountries();
  await search('Atlantis');
  expect(screen.getByText(/^No destination matches/)).toBeOnTheScreen();

  await pressButton('Show all 48');
  expect(listDestinationRows()).toHaveLength(48);
});

test('the clear button empties the search', async () => {
  await openCountries();
  await search('Japan');
  await pressButton('Clear search');

  expect(getSearchField()).toHaveDisplayValue('');
});

test('a destination moves the map there and shows its time', async () => {
  await openCountries();
  await pressButton(/^Japan/);
  await waitForForecasts();

  const { lat, lon, zoom } = DESTINATIONS.find(({ code }) => code === 'JP');
  expect(getMapProps().camera).toEqual({ center: { lat, lon }, zoom });
  expect(getHeader().getByText('05:00')).toBeOnTheScreen();
  expect(screen.queryByText('48 destinations, available offline')).toBeNull();
});

test('the header shows the zone of each of the 48 destinations', async () => {
  await renderApp();
  for (const { code, lat, lon, zoom } of DESTINATIONS) {
    // Keeps the requests under the quota of a minute.
    await act(() => jest.advanceTimersByTimeAsync(10_000));
    await moveMap({ lat, lon }, zoom);
    await waitForForecasts();

    const city = DESTINATION_ZONES[code].split('/').at(-1).replaceAll('_', '[_ ]');
    expect(getHeader().getByText(new RegExp(`${city} · UTC`))).toBeOnTheScreen();
  }
}, 180_000);

test('the search key opens the only match', async () => {
  await openCountries();
  await search('Dolomites');
  await submitSearch();
  await waitForForecasts();

  expect(getHeader().getByText(/Europe\/Rome/)).toBeOnTheScreen();
});

test('the search key does not choose among several matches', async () => {
  await openCountries();
  await search('Patagonia');
  await submitSearch();

  expect(listDestinationRows()).toHaveLength(2);
});

test('coordinates drop a pin there', async () => {
  await openCountries();
  await search('46,54 11,62');
  await pressButton('46.540° N, 11.620° E, Drop a pin here');
  await advanceTime(500);

  expect(
    within(screen.getByTestId('spot-sheet')).getByText('46.540° N, 11.620° E'),
  ).toBeOnTheScreen();
});

test('invalid coordinates name the cause and keep the text', async () => {
  await openCountries();
  await search('138.73, 35.36');
  await submitSearch();

  expect(screen.getByText(/^Latitude can’t be more than 90°/)).toBeOnTheScreen();
  expect(getSearchField()).toHaveDisplayValue('138.73, 35.36');
});

test('going back leaves the map where it was', async () => {
  await openCountries();
  await pressButton('Back');

  expect(screen.getByTestId('map-header')).toBeOnTheScreen();
  expect(getMapProps().camera.center).toEqual(LAKE_DISTRICT);
});
