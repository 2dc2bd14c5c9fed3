import type { Locator, Page } from '@playwright/test';

/** The rows that the virtualised list has mounted, in list order. */
export function getRows(page: Page): Locator {
  return page.getByTestId('saved-spot-row');
}

export function getRow(page: Page, name: string): Locator {
  return getRows(page).filter({ has: page.getByText(name, { exact: true }) });
}

export function getBestSpotCard(page: Page): Locator {
  return page.getByRole('button', { name: /^(Best|Little) .*\. Sun(rise|set) / });
}

export async function clickButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function submitName(page: Page, name: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await clickButton(page, 'Save');
}

/** Presses a visible "Import GPX" button and picks a file that holds `content`. */
export async function importFile(page: Page, name: string, content: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Import GPX');
  const buffer = Buffer.from(content);
  await (await fileChooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}
