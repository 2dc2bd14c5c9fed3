import { readFileSync } from 'node:fs';

import { sampleMetric } from '@/domain/forecast/sampleForecast';
import { WRITE_DEBOUNCE_MS } from '@/services/forecast/cachePersistence';

import { createView } from '../support/cachedForecasts';
import { completeLoad, createForecastHarness } from '../support/createForecastHarness';

const PIN = { lat: 54.601, lon: -3.135 };
const VIEW = createView(PIN);
const VERSION_1_TEXT = readFileSync(require.resolve('../fixtures/forecastCache.v1.json'), 'utf8');

const waitForWrite = () => jest.advanceTimersByTimeAsync(WRITE_DEBOUNCE_MS);

async function restoreCache(cacheText) {
  const { service } = createForecastHarness({ cacheText });
  await jest.advanceTimersByTimeAsync(0);
  return service.cache.store.getState();
}

function editVersion1File(editFile) {
  const file = JSON.parse(VERSION_1_TEXT);
  editFile(file);
  return JSON.stringify(file);
}

describe('reading', () => {
  it('opens format version 1', async () => {
    const { grids, spotPoints } = await restoreCache(VERSION_1_TEXT);
    expect(grids[0].points.map(({ lon }) => lon)).toEqual([-3.5, -3]);
    expect(
      sampleMetric(spotPoints.get('54.601,-3.135'), 'fog', Date.parse('2027-10-11T20:00Z')),
    ).toBe(87);
  });

  it.each([
    ['missing', null],
    ['empty', ''],
    ['truncated', VERSION_1_TEXT.slice(0, 500)],
    ['of a later version', editVersion1File((file) => (file.version = 2))],
    ['short of a point', editVersion1File((file) => file.points.pop())],
    ['short of a node', editVersion1File((file) => file.grids[0].pointIndexes.pop())],
    ['short of a value', editVersion1File((file) => file.points[0].columns.rh.pop())],
    ['of the wrong types', editVersion1File((file) => (file.points[0].columns.rh[0] = '97'))],
  ])('treats a file that is %s as an empty cache', async (_, text) => {
    expect(await restoreCache(text)).toMatchObject({ grids: [], isRestored: true });
  });

  it('treats a failed read as an empty cache', async () => {
    const { cacheFile, relaunchService } = createForecastHarness();
    cacheFile.readText = () => Promise.reject(new Error('EIO'));
    const service = await relaunchService();
    expect(await completeLoad(service.loadPin(PIN))).toBeNull();
  });

  it('makes a request at launch wait, so that a fresh cache costs nothing', async () => {
    const { service, cacheFile, disk, relaunchService, listPointCounts } = createForecastHarness();
    await completeLoad(Promise.all([service.loadPin(PIN), service.loadGrid(VIEW)]));
    cacheFile.readText = () => new Promise((resolve) => setTimeout(resolve, 300, disk.cacheText));
    const relaunched = await relaunchService();
    await completeLoad(Promise.all([relaunched.loadPin(PIN), relaunched.loadGrid(VIEW)]));
    expect(listPointCounts()).toEqual([1, 49]);
  });
});

describe('writing', () => {
  it('happens once for a burst of responses', async () => {
    const { service, cacheFile } = createForecastHarness();
    await completeLoad(service.loadGrid(VIEW));
    await completeLoad(service.loadPin(PIN));
    await waitForWrite();
    expect(cacheFile.writeText).toHaveBeenCalledTimes(1);
  });

  it('waits for the end of a drag', async () => {
    const { service, cacheFile } = createForecastHarness();
    await completeLoad(service.loadPin(PIN));
    service.setInteracting(true);
    await jest.advanceTimersByTimeAsync(10 * WRITE_DEBOUNCE_MS);
    expect(cacheFile.writeText).not.toHaveBeenCalled();
    service.setInteracting(false);
    await waitForWrite();
    expect(cacheFile.writeText).toHaveBeenCalledTimes(1);
  });

  it('happens at once when the app goes to the background', async () => {
    const { service, cacheFile, isForeground } = createForecastHarness();
    await completeLoad(service.loadPin(PIN));
    isForeground.setValue(false);
    await jest.advanceTimersByTimeAsync(0);
    expect(cacheFile.writeText).toHaveBeenCalledTimes(1);
  });

  it('does not happen when nothing has changed since the restore', async () => {
    const { cacheFile, isForeground } = createForecastHarness({ cacheText: VERSION_1_TEXT });
    await waitForWrite();
    isForeground.setValue(false);
    await waitForWrite();
    expect(cacheFile.writeText).not.toHaveBeenCalled();
  });

  it('is not triggered by a change of LRU order', async () => {
    const { service, cacheFile } = createForecastHarness();
    await completeLoad(service.loadGrid(VIEW));
    await completeLoad(service.loadGrid(createView(PIN, 5)));
    await waitForWrite();
    service.cache.putGrid(service.cache.store.getState().grids[1]);
    await waitForWrite();
    expect(cacheFile.writeText).toHaveBeenCalledTimes(1);
  });

  it('is tried again after a full disk', async () => {
    const { service, cacheFile, disk, isForeground } = createForecastHarness();
    cacheFile.writeText.mockRejectedValueOnce(new Error('ENOSPC'));
    await completeLoad(service.loadPin(PIN));
    await waitForWrite();
    expect(disk.cacheText).toBeNull();
    isForeground.setValue(false);
    await jest.advanceTimersByTimeAsync(0);
    expect(JSON.parse(disk.cacheText).points).toMatchObject([PIN]);
  });

  it('leaves out the map’s centre, which can be the user’s position', async () => {
    const { service, disk } = createForecastHarness();
    await completeLoad(service.loadCenter({ lat: 35.681, lon: 139.691 }));
    await completeLoad(service.loadPin(PIN));
    await waitForWrite();
    expect(JSON.parse(disk.cacheText).points).toMatchObject([PIN]);
  });
});
