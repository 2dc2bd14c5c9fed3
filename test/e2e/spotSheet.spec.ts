import { expect, LAKE_DISTRICT, test } from './support/fixtures';
import {
  expandSheet,
  getSelectedHour,
  getSheet,
  getSheetHandle,
  measureSheetFraction,
  waitForSheetForecast,
} from './support/spotSheet';

test.beforeEach(({ app }) => app.open(LAKE_DISTRICT));

async function dragHandle(app, page, distance: number) {
  await waitForSheetForecast(page);
  await getSheetHandle(page).hover();
  const box = await getSheetHandle(page).boundingBox();
  const from = { x: box.x + box.width / 2, y: box.y + 10 };
  await app.drag(from, { x: from.x, y: from.y + distance });
}

for (const viewport of [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
]) {
  test.describe(`at ${viewport.width} dp`, () => {
    test.use({ viewport });

    test('a sunrise chip and a marker show the best place with its reason', async ({ page }) => {
      await page
        .getByRole('button', { name: /^Sunrise/ })
        .first()
        .click();
      const marker = page.getByRole('button', { name: /^Best in view/ }).first();
      await marker.hover();
      const [rating] = (await marker.getAttribute('aria-label')).match(/(fog|high cloud) \d+%/i);
      await marker.click();

      const selectedHour = getSelectedHour(page);
      await expect(selectedHour.getByRole('img', { name: rating })).toBeVisible();
      await expect(selectedHour.getByText(/^[A-Z].{10,}\.$/)).toBeVisible();
      await expect(selectedHour).toBeInViewport({ ratio: 1 });
      await expect(page.getByRole('button', { name: 'Save spot' })).toBeInViewport({ ratio: 1 });
    });
  });
}

test('dragging the sheet up expands it and leaves the pin visible above it', async ({
  app,
  page,
}) => {
  await app.tapMap();
  await dragHandle(app, page, -250);
  await expect.poll(() => measureSheetFraction(page)).toBeCloseTo(0.76, 2);
  const pin = page.getByLabel(/^Pin at/);
  const sheetTop = (await getSheetHandle(page).boundingBox()).y;
  await expect(async () => {
    const { y, height } = await pin.boundingBox();
    expect(y).toBeGreaterThan(0);
    expect(y + height).toBeLessThan(sheetTop);
  }).toPass();
});

test('dragging the sheet down closes it and brings the slider back', async ({ app, page }) => {
  await app.tapMap();
  await dragHandle(app, page, 320);
  await expect(getSheet(page)).toHaveCount(0);
  await expect(page.getByTestId('time-slider')).toBeVisible();
});

test('selecting the last sunset lowers the sheet and shows that hour', async ({ app, page }) => {
  await app.tapMap();
  await waitForSheetForecast(page);
  await expandSheet(page);
  await getSheet(page)
    .getByRole('button', { name: /^Sunset/ })
    .last()
    .click();
  await page.getByRole('button', { name: 'Set slider to this sunset' }).click();

  await expect.poll(() => measureSheetFraction(page)).toBeCloseTo(0.45, 2);
  await expect(getSelectedHour(page)).toContainText('Sat 18:00');
  await expect(getSelectedHour(page)).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('map-header')).toContainText('18:00');
});

test('a second tap on the map moves the pin and keeps the sheet open', async ({ app, page }) => {
  await app.tapMap();
  await waitForSheetForecast(page);
  const title = getSheet(page).getByRole('heading').first();
  const firstPosition = await title.textContent();
  await app.tapMap({ x: 30, y: 420 });
  await expect(title).not.toHaveText(firstPosition);
  await waitForSheetForecast(page);
});
