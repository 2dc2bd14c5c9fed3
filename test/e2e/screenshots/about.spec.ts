import { LAKE_DISTRICT, test } from '../support/fixtures';

const SECTIONS = {
  'fog-score': 'How the fog score is made',
  limits: 'What it cannot see',
  cautions: 'Reasons and cautions',
  light: 'Golden and blue hour',
  credits: 'Data and licences',
};

test('about', async ({ app, page }) => {
  await app.open(LAKE_DISTRICT);
  await page.getByRole('button', { name: 'About', exact: true }).click();
  await app.takeScreenshot('about');

  for (const [section, name] of Object.entries(SECTIONS)) {
    await page.getByRole('heading', { name }).evaluate((heading) => {
      heading.style.scrollMarginTop = '32px';
      heading.scrollIntoView();
    });
    await app.takeScreenshot(`about-${section}`);
  }
});
