import type { Page } from '@playwright/test';
import { millisecondsInHour } from 'date-fns/constants';

import { SAVED_SPOTS_KEY } from '@/services/savedSpots/spotDocument';

import type { LaunchParameters } from '../../../dev/launchParameters';
import { createGpx, createSpot, createSpots, formatSpotDocument } from '../../support/savedSpots';
import { expect, LAKE_DISTRICT, test } from '../support/fixtures';
import type { PreviewApp } from '../support/PreviewApp';
import {
  clickButton,
  getBestSpotCard,
  getRows,
  importFile,
  submitName,
} from '../support/savedSpots';
import { waitForSheetForecast } from '../support/spotSheet';

const SPOTS = [
  createSpot('Loughrigg Fell', { lat: 54.437, lon: -3.008 }),
  createSpot('Seiser Alm', { lat: 46.541, lon: 11.619 }),
  createSpot('Mam Tor', { lat: 53.349, lon: -1.81 }),
  createSpot('Lake Kawaguchi', { lat: 35.517, lon: 138.752 }),
  createSpot('Val d’Orcia', { lat: 43.066, lon: 11.611 }),
];
const LONG_NAME_SPOTS = [
  createSpot('Mirador de las Torres, upper moraine 🌄', { lat: -50.94, lon: -72.95 }),
  createSpot('W'.repeat(40), { lat: 47.2, lon: -101.6 }),
  createSpot('Llanfairpwllgwyngyll, Menai Strait shore', { lat: 53.22, lon: -4.2 }),
];

async function openList(
  app: PreviewApp,
  page: Page,
  stored: readonly unknown[] | string,
  parameters: Partial<LaunchParameters> = {},
) {
  const text = typeof stored === 'string' ? stored : formatSpotDocument(stored);
  await app.seedStorage({ [SAVED_SPOTS_KEY]: text });
  await app.open({ ...LAKE_DISTRICT, ...parameters });
  await clickButton(page, 'Saved spots');
}

async function openRankedList(...args: Parameters<typeof openList>) {
  await openList(...args);
  await getBestSpotCard(args[1]).waitFor();
}

async function scrollToRows(page: Page) {
  await getRows(page)
    .first()
    .evaluate((row) => row.scrollIntoView());
}

test('saved: empty', async ({ app, page }) => {
  await openList(app, page, []);
  await app.takeScreenshot('saved-empty');
});

test('saved: loading', async ({ app, page }) => {
  await openList(app, page, SPOTS, { weatherServerMode: 'timeout' });
  await app.takeScreenshot('saved-loading');
});

test('saved: one spot', async ({ app, page }) => {
  await openRankedList(app, page, SPOTS.slice(0, 1));
  await app.takeScreenshot('saved-one');
});

test('saved: each sort order', async ({ app, page }) => {
  await openRankedList(app, page, SPOTS);
  await app.takeScreenshot('saved-best-fog');
  await page.getByRole('radio', { name: 'Best sky' }).click();
  await app.takeScreenshot('saved-best-sky');
  await page.getByRole('radio', { name: 'Newest' }).click();
  await app.takeScreenshot('saved-newest');
});

test('saved: no fog anywhere', async ({ app, page }) => {
  await openList(app, page, SPOTS, { weatherServerMode: 'clear' });
  await page.getByText(/^No fog is forecast/).waitFor();
  await app.takeScreenshot('saved-no-fog');
});

test('saved: 200 spots', async ({ app, page }) => {
  await openRankedList(app, page, createSpots(200));
  await expect(page.getByText(/compared so far/)).toBeHidden();
  await scrollToRows(page);
  await app.takeScreenshot('saved-200');
});

test('saved: long names and a 12-hour clock', async ({ app, page }) => {
  await openRankedList(app, page, LONG_NAME_SPOTS, { uses24HourClock: false });
  await app.takeScreenshot('saved-long-names');
  await scrollToRows(page);
  await app.takeScreenshot('saved-long-names-rows');
});

test('saved: swiped, then deleted', async ({ app, page }) => {
  await openRankedList(app, page, SPOTS);
  await app.swipe(getRows(page).first(), -100);
  await app.takeScreenshot('saved-swiped');
  await clickButton(page, 'Delete');
  await app.takeScreenshot('saved-undo');
});

test('saved: row menu and rename', async ({ app, page }) => {
  await openRankedList(app, page, SPOTS);
  await clickButton(page, 'Rename or delete Loughrigg Fell');
  await app.takeScreenshot('saved-row-menu');
  await clickButton(page, 'Rename');
  await app.takeScreenshot('saved-rename');
});

test('saved: stale after a service error, then offline', async ({ app, page }) => {
  await openRankedList(app, page, SPOTS);
  await app.setServerMode('serverError');
  await app.advanceClock(3 * millisecondsInHour);
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await app.takeScreenshot('saved-stale');
  await app.setServerMode('offline');
  await app.takeScreenshot('saved-offline');
});

test('saved: offline with no forecast', async ({ app, page }) => {
  const spots = SPOTS.map((spot) => ({ ...spot, isTimezoneEstimated: true }));
  await openList(app, page, spots, { weatherServerMode: 'offline' });
  await app.takeScreenshot('saved-offline-no-forecast');
});

test('saved: polar spots', async ({ app, page }) => {
  const spots = [
    createSpot('Adventdalen', { lat: 78.2, lon: 15.8 }),
    createSpot('Observation Hill', { lat: -77.85, lon: 166.69 }),
  ];
  await openList(app, page, spots, { clockTime: '2027-06-21T20:04:00Z' });
  await page.getByTestId('saved-spot-list').getByText('Updated just now').waitFor();
  await app.takeScreenshot('saved-polar');
});

test('saved: import', async ({ app, page }) => {
  await openRankedList(app, page, SPOTS);
  await clickButton(page, 'Import and export');
  await app.takeScreenshot('saved-file-menu');
  await app.setServerMode('offline');
  const waypoints = [
    '<wpt lat="57.507" lon="-6.183"><name>Old Man of Storr</name></wpt>',
    '<wpt lat="57.643" lon="-6.265"><name>Quiraing, the lone tree below the road bend</name></wpt>',
    '<wpt lat="56.647" lon="-4.866"/>',
    '<wpt lat="53.349" lon="-1.81"><name>Mam Tor</name></wpt>',
    '<wpt lat="" lon=""><name>Car park</name></wpt>',
  ];
  await importFile(page, 'Scotland autumn.gpx', createGpx(waypoints.join('\n')));
  await app.takeScreenshot('saved-import-result');
  await clickButton(page, 'OK');
  await app.takeScreenshot('saved-partly-compared');
});

test('saved: import refused', async ({ app, page }) => {
  await openList(app, page, []);
  await importFile(page, 'My places.kml', '<kml></kml>');
  await app.takeScreenshot('saved-import-refused');
});

test('saved: import of more waypoints than are read', async ({ app, page }) => {
  await openList(app, page, []);
  const waypoint = '<wpt lat="54.5" lon="-3.1"><name>Tarn</name></wpt>';
  await importFile(page, 'Everything.gpx', createGpx(waypoint.repeat(2500)));
  await app.takeScreenshot('saved-import-unread');
});

test('saved: unreadable storage', async ({ app, page }) => {
  await openList(app, page, '{"version":1,"spo');
  await app.takeScreenshot('saved-storage-error');
});

test('saved: an invalid record and a failed write', async ({ app, page }) => {
  await openRankedList(app, page, [...SPOTS, { id: 'broken' }]);
  await app.takeScreenshot('saved-invalid-record');
  await app.setControls({ storageFault: 'write' });
  await clickButton(page, 'Rename or delete Mam Tor');
  await clickButton(page, 'Delete');
  await app.takeScreenshot('saved-write-failed');
});

test('name dialog: default name, errors and discard question', async ({ app, page }) => {
  await app.open(LAKE_DISTRICT);
  await app.tapMap();
  await waitForSheetForecast(page);
  await clickButton(page, 'Save spot');
  await app.takeScreenshot('name-dialog');
  await submitName(page, ' ');
  await app.takeScreenshot('name-dialog-empty');
  await submitName(page, 'The lone birch above Rydal Water, by the wall');
  await app.takeScreenshot('name-dialog-too-long');
  await app.setControls({ storageFault: 'write' });
  await submitName(page, 'Lone birch');
  await app.takeScreenshot('name-dialog-write-failed');
  await app.pressBack();
  await app.takeScreenshot('name-dialog-discard');
});

test('name dialog: 200-spot limit', async ({ app, page }) => {
  await app.seedStorage({ [SAVED_SPOTS_KEY]: formatSpotDocument(createSpots(200)) });
  await app.open({ lat: 46.5, lon: 11.6, zoom: 7 });
  await app.tapMap();
  await waitForSheetForecast(page);
  await clickButton(page, 'Save spot');
  await expect(page.getByRole('dialog', { name: 'Your list is full' })).toBeVisible();
  await app.takeScreenshot('name-dialog-limit');
});
