import { SETTINGS_KEY } from '../../src/services/settings';

import { expect, LAKE_DISTRICT, test } from './support/fixtures';

async function readCamera(app) {
  return JSON.parse(await app.readStorage(SETTINGS_KEY)).camera;
}

test('a drag moves the map across the antimeridian', async ({ app }) => {
  await app.open({ lat: 0, lon: 175, zoom: 4 });
  // 128 dp are 11.25° at zoom 4.
  await app.dragMap({ x: -128, y: 0 });

  await expect.poll(async () => (await readCamera(app)).center.lon).toBeCloseTo(-173.75, 1);
});

test('the wheel zooms the map', async ({ app }) => {
  await app.open(LAKE_DISTRICT);
  await app.zoomMap(2);

  await expect.poll(async () => (await readCamera(app)).zoom).toBe(9);
});

test('a pinch zooms the map', async ({ app, page, context }) => {
  await app.open({ ...LAKE_DISTRICT, weatherServerMode: 'clear' });
  const session = await context.newCDPSession(page);
  const sendTouches = (type, distance) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints:
        type === 'touchEnd' ? [] : [-1, 1].map((side) => ({ x: 195 + side * distance, y: 330 })),
    });

  await sendTouches('touchStart', 30);
  for (let distance = 35; distance <= 150; distance += 5) await sendTouches('touchMove', distance);
  await sendTouches('touchEnd', 150);

  await expect.poll(async () => (await readCamera(app)).zoom).toBeGreaterThan(8);
});

test('a phone-sized window labels the sample weather and has no controls', async ({
  app,
  page,
}) => {
  await app.open();

  await expect(page.getByText('Sample weather', { exact: true })).toBeVisible();
  await expect(page.getByText('Mistlight preview')).toBeHidden();
});

test.describe('in a desktop window', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test('the request log counts the points spent', async ({ app, page }) => {
    await app.open(LAKE_DISTRICT);
    await app.getHeatmapUri();

    await expect(page.getByText(`Points spent: ${app.pointCount}`)).toBeVisible();
  });

  test('the offline control takes the app offline', async ({ app, page }) => {
    await app.open(LAKE_DISTRICT);
    await page.getByRole('button', { name: 'offline', exact: true }).click();

    await expect(page.getByText(/^Offline/)).toBeVisible();
  });
});
