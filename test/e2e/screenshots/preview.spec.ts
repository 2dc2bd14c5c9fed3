import { LAKE_DISTRICT, test } from '../support/fixtures';

test('preview in a desktop window', async ({ app, page, viewport }) => {
  test.skip(viewport?.width !== 390, 'The desktop layout is the same for every phone size.');
  await page.setViewportSize({ width: 1280, height: 900 });
  await app.open(LAKE_DISTRICT);
  await app.getHeatmapUri();
  await app.takeScreenshot('preview-desktop');
});
