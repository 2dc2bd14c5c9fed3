import { LAKE_DISTRICT, test } from '../support/fixtures';

const QUERIES = {
  list: '',
  search: 'alps',
  'no-match': 'Atlantis',
  'coordinates-valid': '54°27′N 3°03′W',
  'coordinates-incomplete': '54.45',
  'coordinates-invalid': '138.73, 35.36',
};

test.beforeEach(async ({ app, page }) => {
  await app.open(LAKE_DISTRICT);
  await page.getByRole('button', { name: 'Countries' }).click();
});

for (const [state, query] of Object.entries(QUERIES)) {
  test(`countries ${state}`, async ({ app, page }) => {
    await page.getByRole('searchbox').fill(query);
    await app.takeScreenshot(`countries-${state}`);
  });
}

test('countries at the end of the list', async ({ app, page }) => {
  await page.getByRole('button', { name: /^New Zealand/ }).hover();
  await page.mouse.wheel(0, 1000);
  await app.takeScreenshot('countries-list-end');
});
