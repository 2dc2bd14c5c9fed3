import { readFile } from 'node:fs/promises';

import { SAVED_SPOTS_KEY } from '@/services/savedSpots/spotDocument';

import { createSpot, createSpots, formatSpotDocument } from '../support/savedSpots';

import { expect, LAKE_DISTRICT, test } from './support/fixtures';
import type { PreviewApp } from './support/PreviewApp';
import {
  clickButton,
  getBestSpotCard,
  getRow,
  getRows,
  importFile,
  submitName,
} from './support/savedSpots';

const EMPTY_MESSAGE = 'No saved spots yet — tap the map to drop a pin.';
const SHORT_SWIPE = -100;

async function openWithSpots(app: PreviewApp, spots: readonly unknown[]) {
  await app.seedStorage({ [SAVED_SPOTS_KEY]: formatSpotDocument(spots) });
  await app.open(LAKE_DISTRICT);
}

async function readStoredSpots(app: PreviewApp) {
  return JSON.parse(await app.readStorage(SAVED_SPOTS_KEY)).spots;
}

test('acceptance check 9: save, long-press to rename and swipe to delete each survive a relaunch', async ({
  app,
  page,
}) => {
  async function relaunchIntoList() {
    await app.relaunch();
    await clickButton(page, 'Saved spots');
  }

  await app.open(LAKE_DISTRICT);
  await app.tapMap();
  await clickButton(page, 'Save spot');
  await submitName(page, 'Ridge');
  await clickButton(page, 'Close spot');
  await clickButton(page, 'Saved spots');
  await expect(getRow(page, 'Ridge')).toBeVisible();
  await relaunchIntoList();

  await app.longPress(getRow(page, 'Ridge'));
  await submitName(page, 'Ridge east');
  await expect(getRow(page, 'Ridge east')).toBeVisible();
  await relaunchIntoList();

  await page
    .getByTestId('saved-spot-list')
    .getByText(/^Updated/)
    .waitFor();
  await app.swipe(getRow(page, 'Ridge east'), SHORT_SWIPE);
  await clickButton(page, 'Delete');
  await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();
  await relaunchIntoList();
  await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();
});

test('a full swipe deletes at once, and Undo restores the spot', async ({ app, page }) => {
  const spots = createSpots(2);
  await openWithSpots(app, spots);
  await clickButton(page, 'Saved spots');
  await getBestSpotCard(page).waitFor();
  const { x, y, width, height } = await getRow(page, 'Spot 1').boundingBox();
  await app.drag({ x: x + width - 20, y: y + height / 2 }, { x: x + 20, y: y + height / 2 });
  await expect(getRows(page)).toHaveCount(1);
  await clickButton(page, 'Undo');
  await expect(getRows(page)).toHaveCount(2);
  expect(await readStoredSpots(app)).toEqual(spots);
});

test('a row that was swiped and closed again still opens its spot', async ({ app, page }) => {
  await openWithSpots(app, createSpots(1));
  await clickButton(page, 'Saved spots');
  await getBestSpotCard(page).waitFor();
  await app.swipe(getRow(page, 'Spot 1'), SHORT_SWIPE);
  await expect(page.getByRole('button', { name: 'Delete', exact: true })).toBeVisible();
  await page.mouse.click(100, (await getRow(page, 'Spot 1').boundingBox()).y + 40);
  await getRow(page, 'Spot 1').click();
  await expect(page.getByTestId('spot-sheet')).toContainText('54.600° N, 3.200° W');
});

test('the best of 30 saved spots takes one tap', async ({ app, page }) => {
  await openWithSpots(app, createSpots(30));
  await clickButton(page, 'Saved spots');

  const card = getBestSpotCard(page);
  await expect(card).toBeInViewport({ ratio: 1 });
  await expect(card).toHaveAccessibleName(
    /^Best fog in the next 3 days\. Spot \d+\. Sunrise \w{3} \d\d:\d\d\. Fog \d+%\. .+\.$/,
  );
  const bestName = await card.getByText(/^Spot \d+$/).innerText();
  await expect(getRows(page).first().getByText(bestName, { exact: true })).toBeVisible();
});

test('the best spot’s card opens the map at that sunrise, with the same value', async ({
  app,
  page,
}) => {
  await openWithSpots(app, createSpots(30));
  await clickButton(page, 'Saved spots');
  const cardLabel = await getBestSpotCard(page).getAttribute('aria-label');
  const [, weekday, fogLabel] = cardLabel.match(/Sunrise (\w{3}).*\. (Fog \d+%)/);
  await getBestSpotCard(page).click();
  await expect(page.getByTestId('map-header')).toContainText(weekday);
  await expect(page.getByTestId('spot-sheet').getByLabel(fogLabel).first()).toBeAttached();
});

test('a list of 200 spots scrolls to its end with few rows mounted', async ({ app, page }) => {
  await openWithSpots(app, createSpots(200));
  await clickButton(page, 'Saved spots');
  await page.getByRole('radio', { name: 'Newest' }).click();
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(getRow(page, 'Spot 1')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 60_000 });
  await expect.poll(() => getRows(page).count()).toBeLessThan(60);
});

test('spots survive a GPX export and import', async ({ app, page }) => {
  const spots = [
    createSpot('Rock & <roll>', { lat: 54.437412, lon: -3.008134 }),
    createSpot('Þórsmörk 🌄', { lat: 63.68, lon: -19.48 }),
  ];
  await openWithSpots(app, spots);
  await clickButton(page, 'Saved spots');
  await clickButton(page, 'Import and export');
  const download = page.waitForEvent('download');
  await clickButton(page, 'Export GPX');
  const gpx = await readFile(await (await download).path(), 'utf8');

  await openWithSpots(app, []);
  await clickButton(page, 'Saved spots');
  await importFile(page, 'mistlight-spots.gpx', gpx);
  await expect(page.getByRole('dialog', { name: '2 spots imported' })).toBeVisible();
  expect(await readStoredSpots(app)).toMatchObject(
    spots.map(({ name, lat, lon }) => ({ name, lat, lon })),
  );
});
