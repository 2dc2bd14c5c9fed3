import { millisecondsInHour } from 'date-fns/constants';

import { INCOMPLETE_POINT_LIFETIME_MS } from '@/domain/forecast/isReusable';

import { createSpotCoordinates, createView } from '../support/cachedForecasts';
import { completeLoad, createForecastHarness } from '../support/createForecastHarness';

const HOME = { lat: 54.5, lon: -3 };
const HOME_VIEW = createView(HOME);
const EASTERN_VIEW = createView({ ...HOME, lon: HOME.lon + 2 * HOME_VIEW.layout.lonStep });

describe('a grid', () => {
  it('is requested with the nearest cells, and a pin with the default', async () => {
    const { service, weather } = createForecastHarness();
    await completeLoad(service.loadGrid(HOME_VIEW));
    await completeLoad(service.loadPin(HOME));
    const selections = weather.requests.map(({ url }) =>
      new URL(url).searchParams.get('cell_selection'),
    );
    expect(selections).toEqual(['nearest', null]);
  });

  it('is not requested again while it is fresh', async () => {
    const { service, listPointCounts } = createForecastHarness();
    await completeLoad(service.loadGrid(HOME_VIEW));
    await jest.advanceTimersByTimeAsync(millisecondsInHour - 2000);
    await completeLoad(service.loadGrid(HOME_VIEW));
    expect(listPointCounts()).toEqual([49]);
  });

  it('reuses the nodes of a request that was in flight when it was queued', async () => {
    const { service, listPointCounts } = createForecastHarness();
    void service.loadGrid(HOME_VIEW);
    await completeLoad(service.loadGrid(EASTERN_VIEW));
    expect(listPointCounts()).toEqual([49, 14]);
  });

  it('renews only its stale nodes', async () => {
    const { service, listPointCounts } = createForecastHarness();
    await completeLoad(service.loadGrid(HOME_VIEW));
    await jest.advanceTimersByTimeAsync(millisecondsInHour / 2);
    await completeLoad(service.loadGrid(EASTERN_VIEW));
    await jest.advanceTimersByTimeAsync(millisecondsInHour / 2);
    await completeLoad(service.loadGrid(EASTERN_VIEW));
    expect(listPointCounts()).toEqual([49, 14, 35]);
  });

  it('is requested again after the clock is set back', async () => {
    const { service, listPointCounts } = createForecastHarness();
    await completeLoad(service.loadGrid(HOME_VIEW));
    jest.setSystemTime(Date.now() - 3 * millisecondsInHour);
    await completeLoad(service.loadGrid(HOME_VIEW));
    expect(listPointCounts()).toEqual([49, 49]);
  });

  it('is requested again after five minutes when it has null columns', async () => {
    const { service, weather, listPointCounts } = createForecastHarness();
    weather.mode = 'nullColumns';
    await completeLoad(service.loadGrid(HOME_VIEW));
    await completeLoad(service.loadGrid(HOME_VIEW));
    await jest.advanceTimersByTimeAsync(INCOMPLETE_POINT_LIFETIME_MS);
    await completeLoad(service.loadGrid(HOME_VIEW));
    expect(listPointCounts()).toEqual([49, 49]);
  });

  it('is repeated once without zones after "Invalid timezone"', async () => {
    const { service, weather } = createForecastHarness();
    weather.mode = 'invalidTimezone';
    expect(await completeLoad(service.loadGrid(HOME_VIEW))).toBeNull();
    expect(weather.requests.map(({ url }) => url.includes('timezone'))).toEqual([true, false]);
  });

  it.each([
    ['the antimeridian', createView({ lat: -17, lon: 179.9 })],
    ['the latitude limit', createView({ lat: 84.9, lon: 20 }, 5)],
    ['world zoom', createView({ lat: 25, lon: -170 }, 2)],
  ])('is accepted by the service at %s', async (_, view) => {
    const { service } = createForecastHarness();
    await completeLoad(service.loadGrid(view));
    expect(service.cache.store.getState().grids).toMatchObject([{ layout: view.layout }]);
  });
});

it('sends a pin with three decimals and a wrapped longitude', async () => {
  const { service, weather } = createForecastHarness();
  await completeLoad(service.loadPin({ lat: -16.81234, lon: 180.12345 }));
  expect(weather.requests[0].points).toEqual([{ lat: -16.812, lon: -179.877 }]);
});

describe('saved spots', () => {
  it('load in batches of at most 49', async () => {
    const { service, listPointCounts } = createForecastHarness();
    await completeLoad(service.loadSpots(createSpotCoordinates(200)));
    expect(listPointCounts()).toEqual([49, 49, 49, 49, 4]);
  });

  it('skip duplicates and fresh points', async () => {
    const { service, listPointCounts } = createForecastHarness();
    const spots = createSpotCoordinates(3);
    await completeLoad(service.loadPin(spots[0]));
    await completeLoad(service.loadSpots([...spots, ...spots]));
    expect(listPointCounts()).toEqual([1, 2]);
  });

  it('load again after they are invalidated', async () => {
    const { service, listPointCounts } = createForecastHarness();
    const spots = createSpotCoordinates(3);
    await completeLoad(service.loadSpots(spots));
    service.cache.invalidateSpots(spots);
    await completeLoad(service.loadSpots(spots));
    expect(listPointCounts()).toEqual([3, 3]);
  });
});

describe('the centre', () => {
  it('is not requested when the nearest cached point is in the zone of the lookup', async () => {
    const { service, listPointCounts } = createForecastHarness();
    await completeLoad(service.loadPin({ lat: 38.72, lon: -9.14 }));
    await completeLoad(service.loadCenter({ lat: 41.15, lon: -8.61 }));
    expect(listPointCounts()).toEqual([1]);
  });

  it('is requested when the nearest cached point is across a border', async () => {
    const { service, listPointCounts } = createForecastHarness();
    const lisbonAndVigo = [
      { lat: 38.72, lon: -9.14 },
      { lat: 42.24, lon: -8.72 },
    ];
    await completeLoad(service.loadSpots(lisbonAndVigo));
    await completeLoad(service.loadCenter({ lat: 41.15, lon: -8.61 }));
    expect(listPointCounts()).toEqual([2, 1]);
  });

  it('is not requested when only a point at sea is nearer', async () => {
    const { service, listPointCounts } = createForecastHarness();
    const faroAndAtlantic = [
      { lat: 37.02, lon: -7.93 },
      { lat: 41, lon: -11 },
    ];
    await completeLoad(service.loadSpots(faroAndAtlantic));
    await completeLoad(service.loadCenter({ lat: 41.15, lon: -8.61 }));
    expect(listPointCounts()).toEqual([2]);
  });

  it('is not requested again when the service cannot name its zone', async () => {
    const { service, weather, listPointCounts } = createForecastHarness();
    weather.mode = 'invalidTimezone';
    await completeLoad(service.loadCenter(HOME));
    await completeLoad(service.loadCenter(HOME));
    expect(listPointCounts()).toEqual([1, 1]);
  });
});
