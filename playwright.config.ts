import { defineConfig } from '@playwright/test';
import which from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

const PHONE_SIZES = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 430, height: 932 },
];

// With neither, Playwright uses the browser from `npx playwright install chromium`.
const executablePath =
  process.env.CHROMIUM_PATH ??
  CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean) ??
  undefined;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath },
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    // UTC−5. The phone's own zone must never affect a displayed time.
    timezoneId: 'America/Bogota',
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e', testIgnore: '**/screenshots/**' },
    ...PHONE_SIZES.map((viewport) => ({
      name: `${viewport.width}x${viewport.height}`,
      testDir: 'test/e2e/screenshots',
      use: { viewport, deviceScaleFactor: 2 },
    })),
  ],
});
