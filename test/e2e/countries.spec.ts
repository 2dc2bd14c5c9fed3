import { expect, LAKE_DISTRICT, test } from './support/fixtures';

test.beforeEach(async ({ app, page }) => {
  await app.open(LAKE_DISTRICT);
  await page.getByRole('button', { name: 'Countries' }).click();
});

test('a destination found by its area opens in its own time zone', async ({ page }) => {
  await page.getByRole('searchbox').pressSequentially('hokkaido');
  await page.getByRole('button', { name: /^Japan/ }).click();

  await expect(page.getByTestId('map-header')).toContainText('Asia/Tokyo · UTC+9');
  await expect(page.getByTestId('map-view').getByText('Tokyo').first()).toBeVisible();
});

test('typed coordinates open their spot', async ({ page }) => {
  await page.getByRole('searchbox').pressSequentially('51.5, −0.13');
  await page.keyboard.press('Enter');

  await expect(page.getByText('51.500° N, 0.130° W').filter({ visible: true })).toHaveCount(1);
  await expect(page.getByTestId('spot-sheet')).toContainText('Europe/London');
});
