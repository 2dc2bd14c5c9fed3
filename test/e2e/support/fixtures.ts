import { test as baseTest, expect } from '@playwright/test';

import { startWeatherServer } from '../../../dev/weatherServer/startWeatherServer';

import { PreviewApp } from './PreviewApp';
import { scaleText } from './scaleText';
import { startPreviewServer } from './startPreviewServer';

export { expect };
export { DEFAULT_CLOCK_TIME, LAKE_DISTRICT } from './PreviewApp';

interface TestFixtures {
  /** The phone's text size setting. 1.5 is the largest that the app follows. */
  textScale: number;
  app: PreviewApp;
}

interface WorkerFixtures {
  servers: { previewOrigin: string; weatherServerPort: number };
}

/** Every test that uses `app` fails on an uncaught error, or on a request to another host. */
export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  servers: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const previewServer = await startPreviewServer();
      const weatherServer = await startWeatherServer({});
      const weatherServerPort = Number(new URL(weatherServer.origin).port);
      await provide({ previewOrigin: previewServer.origin, weatherServerPort });
      previewServer.close();
      await weatherServer.close();
    },
    { scope: 'worker' },
  ],

  textScale: [Number(process.env.TEXT_SCALE ?? 1), { option: true }],

  app: async ({ page, context, servers, textScale }, provide) => {
    const uncaughtErrors: string[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.stack ?? error.message));

    const externalRequestUrls: string[] = [];
    await context.route(
      (url) => url.hostname !== '127.0.0.1',
      (route) => {
        externalRequestUrls.push(route.request().url());
        return route.abort();
      },
    );
    // A link opens another app on a phone. Tests read it from the `externalActions` control.
    await page.addInitScript(() => (window.open = () => null));
    if (textScale !== 1) await page.addInitScript(scaleText, textScale);

    await provide(new PreviewApp(page, servers, textScale));

    expect(uncaughtErrors, 'uncaught errors').toEqual([]);
    expect(externalRequestUrls, 'requests to other hosts').toEqual([]);
  },
});
