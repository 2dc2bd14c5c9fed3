import { LAKE_DISTRICT, test } from '../support/fixtures';

test('preview in a desktop window', async ({ app, page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await app.open(LAKE_DISTRICT);
  await app.getHeatmapUri();
  await app.takeScreenshot('preview-desktop');
});
