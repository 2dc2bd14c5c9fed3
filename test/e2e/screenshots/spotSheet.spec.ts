import { SAVED_SPOTS_KEY } from '@/services/savedSpots/spotDocument';

import { createSpots, formatSpotDocument } from '../../support/savedSpots';
import { expect, LAKE_DISTRICT, test } from '../support/fixtures';
import { clickButton } from '../support/savedSpots';
import { expandSheet, getSheet, waitForSheetForecast } from '../support/spotSheet';

const LONGEST_NAME = 'Loughrigg Fell, above the Grasmere shore';

/** Places and times whose expanded sheet shows a state of its own. */
const EXPANDED_SCENARIOS = {
  expanded: LAKE_DISTRICT,
  'event-passed': { ...LAKE_DISTRICT, clockTime: '2026-10-15T11:00:00Z' },
  'polar-day': { lat: 78.2, lon: 15.6, zoom: 8, clockTime: '2027-06-21T10:00:00Z' },
  'polar-night': { lat: 68.2, lon: 14.2, zoom: 8, clockTime: '2026-12-21T07:00:00Z' },
  'sunrise-only': { lat: 69.65, lon: 18.96, zoom: 11, clockTime: '2027-05-17T22:40:00Z' },
  'after-midnight': { lat: 64.15, lon: -21.8, zoom: 10, clockTime: '2027-06-21T01:00:00Z' },
  '12-hour-miles': { lat: -29.4, lon: -66.9, zoom: 8, uses24HourClock: false, usesMiles: true },
  'missing-values': { ...LAKE_DISTRICT, weatherServerMode: 'nullColumns' },
} as const;

for (const [name, parameters] of Object.entries(EXPANDED_SCENARIOS)) {
  test(`spot sheet: ${name}`, async ({ app, page }) => {
    await app.open(parameters);
    await app.tapMap();
    await waitForSheetForecast(page);
    await expandSheet(page);
    await app.takeScreenshot(`spot-${name}`);
    await getSheet(page).getByText('Sunrise and sunset').hover();
    await page.mouse.wheel(0, 240);
    await app.takeScreenshot(`spot-${name}-days`);
  });
}

test('spot sheet: peek on the best place at sunrise', async ({ app, page }) => {
  await app.open(LAKE_DISTRICT);
  await page
    .getByRole('button', { name: /^Sunrise/ })
    .first()
    .click();
  await page
    .getByRole('button', { name: /^Best in view/ })
    .first()
    .click();
  await waitForSheetForecast(page);
  await app.takeScreenshot('spot-peek');
  await expandSheet(page);
  await getSheet(page)
    .getByRole('button', { name: /^Sunrise/ })
    .first()
    .click();
  await getSheet(page).getByText('Set slider to this sunrise').scrollIntoViewIfNeeded();
  await app.takeScreenshot('spot-event-details');
});

test('spot sheet: beyond the window', async ({ app, page }) => {
  await app.open(EXPANDED_SCENARIOS['event-passed']);
  await app.tapMap();
  await waitForSheetForecast(page);
  await expandSheet(page);
  await getSheet(page).getByRole('link').scrollIntoViewIfNeeded();
  await app.takeScreenshot('spot-beyond-window');
});

for (const [name, weatherServerMode, message] of [
  ['loading', 'timeout', /approximate/],
  ['offline', 'offline', /forecasts unavailable/],
  ['error', 'serverError', /Retry/],
  ['back-off', 'minutelyLimit', /limit reached/],
] as const) {
  test(`spot sheet: ${name}`, async ({ app, page }) => {
    await app.open({ ...LAKE_DISTRICT, weatherServerMode });
    await app.tapMap();
    await expect(getSheet(page).getByText(message)).toBeVisible();
    await expandSheet(page);
    await app.takeScreenshot(`spot-${name}`);
  });
}

test('spot sheet: offline with the last forecast', async ({ app, page }) => {
  await app.open(LAKE_DISTRICT);
  await app.tapMap();
  await waitForSheetForecast(page);
  await app.setServerMode('offline');
  await app.setClock('2026-10-15T04:30:00Z');
  await expect(getSheet(page).getByText(/^Stale since/)).toBeVisible();
  await app.takeScreenshot('spot-stale');
});

test('spot sheet: saving', async ({ app, page }) => {
  await app.open(LAKE_DISTRICT);
  await app.tapMap();
  await waitForSheetForecast(page);
  await clickButton(page, 'Save spot');
  await app.takeScreenshot('spot-name-dialog');
  const nameField = page.getByRole('textbox', { name: 'Name' });
  await nameField.fill(' ');
  await clickButton(page, 'Save');
  await app.takeScreenshot('spot-name-empty');
  await nameField.fill(`${LONGEST_NAME} path`);
  await app.takeScreenshot('spot-name-too-long');
  await nameField.fill(LONGEST_NAME);
  await clickButton(page, 'Save');
  await expect(page.getByRole('heading', { name: LONGEST_NAME })).toBeVisible();
  await app.takeScreenshot('spot-saved');
});

test('spot sheet: 200-spot limit', async ({ app, page }) => {
  await app.seedStorage({ [SAVED_SPOTS_KEY]: formatSpotDocument(createSpots(200)) });
  await app.open({ lat: 46.54, lon: 11.62, zoom: 8 });
  await app.tapMap();
  await waitForSheetForecast(page);
  await clickButton(page, 'Save spot');
  await app.takeScreenshot('spot-limit');
});
