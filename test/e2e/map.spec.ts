import { expect, LAKE_DISTRICT, test } from './support/fixtures';

/** 300 km at zoom 8 and 54° N. */
const PAN_DISTANCE_DP = 840;
/** Longer than the debounce. */
const REQUEST_WAIT_MS = 1500;

/** One continuous drag, so that no view on the way lasts long enough to be requested. */
async function dragMapOnce(app, distance: number) {
  await app.drag({ x: 20, y: 350 }, { x: 20, y: 350 + distance });
  await app.waitForMap();
}

async function dragSliderTo(app, page, hourIndex: number) {
  const { x, y, width } = await page.getByTestId('time-slider').boundingBox();
  const getPoint = (index) => ({ x: x + 16 + ((width - 32) * index) / 71, y: y + 50 });
  await app.drag(getPoint(0), getPoint(hourIndex));
}

test('the first launch shows a world heatmap for one grid request', async ({ app, page }) => {
  await app.open();
  expect(await app.getHeatmapUri()).toMatch(/^data:image\/png/);
  await page.waitForTimeout(REQUEST_WAIT_MS);
  expect(app.pointCount).toBeLessThanOrEqual(50);
});

test('acceptance check 5: a pan of 300 km loads a new overlay, and a pan back makes no request', async ({
  app,
  page,
}) => {
  await app.open({ ...LAKE_DISTRICT, zoom: 8 });
  const firstUri = await app.getHeatmapUri();
  await dragMapOnce(app, -PAN_DISTANCE_DP);
  await expect.poll(() => app.getHeatmapUri()).not.toBe(firstUri);
  await expect(page.getByRole('progressbar')).toBeHidden();

  const requestCount = app.requestCount;
  await dragMapOnce(app, PAN_DISTANCE_DP);
  await page.waitForTimeout(REQUEST_WAIT_MS);
  expect(await app.getHeatmapUri()).toBe(firstUri);
  expect(app.requestCount).toBe(requestCount);
});

test('acceptance check 6: dragging the slider to +40 h re-colours the overlay with no request', async ({
  app,
  page,
}) => {
  await app.open(LAKE_DISTRICT);
  const firstUri = await app.getHeatmapUri();
  const requestCount = app.requestCount;
  await dragSliderTo(app, page, 40);

  await expect(page.getByTestId('map-header')).toContainText('13:00');
  await expect(page.getByTestId('map-header')).toContainText('Low confidence');
  await expect(page.getByTestId('golden-band').first()).toBeVisible();
  await expect(page.getByTestId('blue-band').first()).toBeVisible();
  await page.waitForTimeout(REQUEST_WAIT_MS);
  expect(await app.getHeatmapUri()).not.toBe(firstUri);
  expect(app.requestCount).toBe(requestCount);
});

test('acceptance check 7: an offline relaunch shows the last overlay with the stale chip', async ({
  app,
  page,
}) => {
  await app.open(LAKE_DISTRICT);
  const firstUri = await app.getHeatmapUri();
  await page
    .getByRole('button', { name: /^Sunrise/ })
    .first()
    .click();
  await expect.poll(() => app.getHeatmapUri()).not.toBe(firstUri);
  const sunriseUri = await app.getHeatmapUri();

  await app.relaunch({ weatherServerMode: 'offline', clockTime: '2026-10-15T07:10Z' });
  await expect(page.getByText(/^Stale since Wed 22:0\d$/)).toBeVisible();
  expect(await app.getHeatmapUri()).toBe(sunriseUri);
});

test('acceptance check 8: offline with no cache shows the banner, and a pin has solar times', async ({
  app,
  page,
}) => {
  await app.open({ ...LAKE_DISTRICT, weatherServerMode: 'offline' });
  await expect(page.getByText('Offline — forecasts unavailable')).toBeVisible();
  await expect(page.getByTestId('heatmap')).toHaveCount(0);
  await app.tapMap();
  await expect(page.getByTestId('spot-sheet')).toContainText(/07:[34]\d/);
});

test('the heatmap spans the antimeridian', async ({ app, page }) => {
  await app.open({ lat: -17, lon: 179.9, zoom: 6 });
  const { x, width } = await page.getByTestId('heatmap').boundingBox();
  expect([x <= 0, x + width >= 390]).toEqual([true, true]);
});

test('at least 40% of the height stays clear of panels', async ({ app, page }) => {
  await app.open(LAKE_DISTRICT);
  await app.getHeatmapUri();
  const header = await page.getByTestId('map-header').boundingBox();
  const panel = await page.getByTestId('map-panel').boundingBox();
  expect(panel.y - (header.y + header.height)).toBeGreaterThanOrEqual(0.4 * 844);
});

for (const mode of ['stalledBody', 'connectionReset', 'captivePortal'] as const) {
  test(`a real ${mode} fault keeps the overlay until Retry succeeds`, async ({ app, page }) => {
    await app.open(LAKE_DISTRICT);
    const firstUri = await app.getHeatmapUri();
    await app.setServerMode(mode);
    await app.zoomMap(1);
    const retryButton = page.getByRole('button', { name: 'Retry' });
    await expect(retryButton).toBeVisible({ timeout: 30_000 });
    expect(await app.getHeatmapUri()).toBe(firstUri);

    await app.setServerMode('ok');
    await retryButton.click();
    await expect(retryButton).toBeHidden();
    await expect.poll(() => app.getHeatmapUri()).not.toBe(firstUri);
  });
}
