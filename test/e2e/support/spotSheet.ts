import { expect, type Page } from '@playwright/test';

export const getSheet = (page: Page) => page.getByTestId('spot-sheet');
export const getSelectedHour = (page: Page) => page.getByRole('group', { name: 'Selected hour' });
export const getSheetHandle = (page: Page) =>
  page.getByRole('button', { name: 'Expand or lower the sheet' });

/** The part of the screen's height that the sheet covers. */
export async function measureSheetFraction(page: Page): Promise<number> {
  const { y } = (await getSheetHandle(page).boundingBox())!;
  return 1 - y / page.viewportSize()!.height;
}

export async function waitForSheetForecast(page: Page): Promise<void> {
  await waitForPeek(page);
  await expect(getSelectedHour(page).getByText(/^Updated/)).toBeVisible();
}

/** Playwright scrolls toward an element that is still off the screen, which displaces the sheet. */
async function waitForPeek(page: Page): Promise<void> {
  await expect.poll(() => measureSheetFraction(page)).toBeGreaterThan(0.44);
}

export async function expandSheet(page: Page): Promise<void> {
  await waitForPeek(page);
  await getSheetHandle(page).click();
  await expect.poll(() => measureSheetFraction(page)).toBeCloseTo(0.76, 2);
}
