import { expect, LAKE_DISTRICT, test } from '../support/fixtures';

const VIEWS = {
  world: {},
  country: { lat: 54.2, lon: -3, zoom: 6 },
  valley: { ...LAKE_DISTRICT, zoom: 10 },
};

const selectFirstSunrise = (page) =>
  page
    .getByRole('button', { name: /^Sunrise/ })
    .first()
    .click();

for (const [viewName, view] of Object.entries(VIEWS)) {
  test(`each layer at ${viewName} zoom`, async ({ app, page }) => {
    await app.open(view);
    await app.getHeatmapUri();
    if (viewName === 'world') await app.takeScreenshot('map-first-launch');
    await selectFirstSunrise(page);
    for (const layer of ['Both', 'Fog', 'High cloud']) {
      await page.getByRole('radio', { name: layer }).click();
      await app.takeScreenshot(`map-${viewName}-${layer.toLowerCase().replace(' ', '-')}`);
    }
  });
}

const STATES = {
  loading: { weatherServerMode: 'timeout', expectedText: /^Loading the forecast/ },
  'nothing-in-view': { weatherServerMode: 'clear', expectedText: /reaches 30%$/ },
  offline: { weatherServerMode: 'offline', expectedText: 'Offline — forecasts unavailable' },
  error: { weatherServerMode: 'serverError', expectedText: 'Retry' },
  'back-off': { weatherServerMode: 'minutelyLimit', expectedText: /^Forecasts resume/ },
  'back-off-daily': { weatherServerMode: 'dailyLimit', expectedText: /^Forecasts resume/ },
  'wrong-clock': { clockErrorHours: 5, expectedText: /clock is about/ },
  'location-denied': { locationPermission: 'denied', expectedText: /pan the map by hand/ },
  polar: {
    lat: 78.2,
    lon: 15.6,
    zoom: 6,
    clockTime: '2027-06-21T10:00:00Z',
    expectedText: /^Sampled/,
  },
  'long-zone-12-hour': {
    lat: -31.5,
    lon: -68.5,
    uses24HourClock: false,
    usesMiles: true,
    expectedText: /^Sampled/,
  },
  recovery: { isMapCrashing: true, expectedText: 'Something went wrong' },
};

for (const [name, { expectedText, ...parameters }] of Object.entries(STATES)) {
  test(name, async ({ app, page }) => {
    await app.open({ ...LAKE_DISTRICT, ...parameters });
    await expect(page.getByText(expectedText)).toBeVisible();
    await app.takeScreenshot(`map-${name}`);
  });
}

test('location unavailable', async ({ app, page }) => {
  await app.open({ ...LAKE_DISTRICT, positionResult: 'servicesDisabled' });
  await page.getByRole('button', { name: 'Locate me' }).click();
  await expect(page.getByText(/^Location services are off/)).toBeVisible();
  await app.takeScreenshot('map-location-unavailable');
});

test('stale, with low confidence and beyond the stored hours', async ({ app, page }) => {
  await app.open(LAKE_DISTRICT);
  await app.getHeatmapUri();
  await app.relaunch({ weatherServerMode: 'offline', clockTime: '2026-10-15T05:30:00Z' });
  await expect(page.getByText(/^Stale since/)).toBeVisible();
  await app.takeScreenshot('map-stale');

  const slider = page.getByTestId('time-slider');
  const { width } = await slider.boundingBox();
  await slider.click({ position: { x: width * 0.68, y: 30 } });
  await app.takeScreenshot('map-low-confidence');
  await slider.click({ position: { x: width - 18, y: 30 } });
  await expect(page.getByText(/doesn’t cover this hour/)).toBeVisible();
  await app.takeScreenshot('map-hour-not-covered');
});
