import { expect, type Locator, type Page } from '@playwright/test';
import path from 'node:path';

import type { Controls } from '../../../dev/controlStore';
import type { LaunchParameters } from '../../../dev/launchParameters';
import { countRequestPoints } from '../../../dev/standIns/createLoggingFetch';

/** A Wednesday, at 21:04 in London. */
export const DEFAULT_CLOCK_TIME = '2026-10-14T20:04:00Z';
export const LAKE_DISTRICT = { lat: 54.45, lon: -3.05, zoom: 7 };

const SCREENSHOT_DIRECTORY = path.join(__dirname, '../../../screenshots');
const DRAG_STEP_COUNT = 12;
const PAN_ACTIVATION_DP = 6;
const WHEEL_PIXELS_PER_ZOOM_LEVEL = 200;
const LONG_PRESS_MS = 900;
/** Longer than the app's longest animation. */
const ANIMATION_SETTLE_MS = 600;

interface Point {
  x: number;
  y: number;
}

/** The preview in one browser page, with the actions that a user of the phone can take. */
export class PreviewApp {
  /** The URL of every forecast request of the test, across relaunches. */
  readonly requestUrls: string[] = [];

  constructor(
    private readonly page: Page,
    private readonly servers: { previewOrigin: string; weatherServerPort: number },
    private readonly textScale: number,
  ) {
    page.on('request', (request) => {
      if (request.url().includes('/v1/forecast')) this.requestUrls.push(request.url());
    });
  }

  get requestCount(): number {
    return this.requestUrls.length;
  }

  get pointCount(): number {
    return this.requestUrls.reduce((total, url) => total + countRequestPoints(url), 0);
  }

  /** Resolves when the map is drawn, which can be before the forecast arrives. */
  async open(parameters: Partial<LaunchParameters> = {}): Promise<void> {
    const { previewOrigin, weatherServerPort } = this.servers;
    const entries = Object.entries({
      clockTime: DEFAULT_CLOCK_TIME,
      weatherServerPort,
      ...parameters,
    });
    const query = new URLSearchParams(entries.map(([name, value]) => [name, String(value)]));
    await this.page.goto(`${previewOrigin}/?${query}`);
    await expect(this.page.getByTestId('preview-status-bar')).toBeAttached();
    if (!parameters.isMapCrashing) await this.waitForMap();
  }

  /** Backgrounds the app and launches it again with the same storage, clock and controls. */
  async relaunch(parameters: Partial<LaunchParameters> = {}): Promise<void> {
    await this.setControls({ isForeground: false });
    await this.waitForCacheWrites();
    const { clockOffsetMs, isForeground, requests, externalActions, ...controls } =
      await this.getControls();
    const clockTime = new Date(Date.now() + clockOffsetMs).toISOString();
    await this.open({ ...controls, clockTime, ...parameters });
  }

  /** Call before `open`. Values that are not strings are stored as JSON. */
  async seedStorage(items: Record<string, unknown>): Promise<void> {
    // Any document of the origin gives access to its storage.
    await this.page.goto(`${this.servers.previewOrigin}/metadata.json`);
    await this.page.evaluate((entries) => {
      for (const [key, value] of entries) {
        localStorage.setItem(key, typeof value === 'string' ? value : JSON.stringify(value));
      }
    }, Object.entries(items));
  }

  readStorage(key: string): Promise<string | null> {
    return this.page.evaluate((itemKey) => localStorage.getItem(itemKey), key);
  }

  /** Reads the forecast cache file from the database and store that idb-keyval uses. */
  readCacheFile(): Promise<string | null> {
    return this.page.evaluate(
      () =>
        new Promise<string | null>((resolve) => {
          const opening = indexedDB.open('keyval-store');
          opening.onupgradeneeded = () => opening.result.createObjectStore('keyval');
          opening.onsuccess = () => {
            const reading = opening.result.transaction('keyval').objectStore('keyval').getAll();
            reading.onsuccess = () => resolve(reading.result[0] ?? null);
          };
        }),
    );
  }

  getControls(): Promise<Controls> {
    return this.page.evaluate(() => previewControls.getState());
  }

  async setControls(controls: Partial<Controls>): Promise<void> {
    await this.page.evaluate((state) => previewControls.setState(state), controls);
  }

  async setServerMode(weatherServerMode: Controls['weatherServerMode']): Promise<void> {
    await this.setControls({ weatherServerMode });
  }

  async setClock(clockTime: string): Promise<void> {
    await this.setControls({ clockOffsetMs: Date.parse(clockTime) - Date.now() });
  }

  async advanceClock(durationMs: number): Promise<void> {
    const { clockOffsetMs } = await this.getControls();
    await this.setControls({ clockOffsetMs: clockOffsetMs + durationMs });
  }

  /** Waits until the map has stopped moving and has its tiles. */
  async waitForMap(): Promise<void> {
    await expect(this.page.getByTestId('map-view')).toHaveAttribute('aria-busy', 'false');
  }

  /** Waits for an overlay, and returns its PNG data URI. */
  async getHeatmapUri(): Promise<string | null> {
    return this.page.getByTestId('heatmap').locator('img').getAttribute('src');
  }

  async drag(from: Point, to: Point): Promise<void> {
    await this.page.mouse.move(from.x, from.y);
    await this.page.mouse.down();
    await this.page.mouse.move(to.x, to.y, { steps: DRAG_STEP_COUNT });
    await this.page.mouse.up();
  }

  /** Moves the map's content by `offset`, in as many drags as the screen's size requires. */
  async dragMap(offset: Point): Promise<void> {
    const maxDistance = this.getViewportSize().width / 2 - 10;
    const dragCount = Math.ceil(Math.hypot(offset.x, offset.y) / maxDistance);
    for (let index = 0; index < dragCount; index++) {
      const { x, y } = await this.findBareMapPoint();
      const to = { x: x + offset.x / dragCount, y: y + offset.y / dragCount };
      await this.page.mouse.move(x, y);
      await this.page.mouse.down();
      // The movement that activates the gesture does not move the map.
      await this.page.mouse.move(x, y + PAN_ACTIVATION_DP);
      await this.page.mouse.move(to.x, to.y + PAN_ACTIVATION_DP, { steps: DRAG_STEP_COUNT });
      await this.page.mouse.up();
    }
    await this.waitForMap();
  }

  async zoomMap(zoomDelta: number): Promise<void> {
    const { x, y } = await this.findBareMapPoint();
    await this.page.mouse.move(x, y);
    const pixelRatio = await this.page.evaluate(() => devicePixelRatio);
    await this.page.mouse.wheel(0, -zoomDelta * WHEEL_PIXELS_PER_ZOOM_LEVEL * pixelRatio);
    await this.page.evaluate(() => new Promise(requestAnimationFrame));
    await this.waitForMap();
  }

  /** Taps `point`, or by default a point near the middle that no marker or panel covers. */
  async tapMap(point?: Point): Promise<void> {
    const { x, y } = point ?? (await this.findBareMapPoint());
    await this.page.mouse.click(x, y);
  }

  /** Drags horizontally from the middle of `element`. */
  async swipe(element: Locator, distance: number): Promise<void> {
    await element.hover();
    const box = (await element.boundingBox())!;
    const from = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
    await this.drag(from, { x: from.x + distance, y: from.y });
  }

  async longPress(element: Locator): Promise<void> {
    await element.click({ delay: LONG_PRESS_MS });
  }

  /** Presses Android's back button. It reaches only listeners that intercept the button. */
  async pressBack(): Promise<void> {
    await this.page.keyboard.press('Escape');
  }

  /** Writes screenshots/<size>/<name>.png. */
  async takeScreenshot(name: string): Promise<void> {
    await expect(this.page.locator('[data-testid="map-view"][aria-busy="true"]')).toHaveCount(0);
    await this.page.waitForTimeout(ANIMATION_SETTLE_MS);
    const { width, height } = this.getViewportSize();
    const suffix = this.textScale === 1 ? '' : `-text${this.textScale * 100}`;
    await this.page.screenshot({
      path: path.join(SCREENSHOT_DIRECTORY, `${width}x${height}${suffix}`, `${name}.png`),
    });
  }

  private getViewportSize() {
    return this.page.viewportSize()!;
  }

  /** IndexedDB orders transactions, so a read completes after every write that precedes it. */
  private async waitForCacheWrites(): Promise<void> {
    await this.readCacheFile();
  }

  private findBareMapPoint(): Promise<Point> {
    return this.page.getByTestId('map-surface').evaluate((map) => {
      const { left, top, width, height } = map.getBoundingClientRect();
      const point = [0.42, 0.36, 0.48, 0.3, 0.54, 0.24, 0.18, 0.12, 0.06]
        .map((fraction) => ({ x: left + width / 2, y: top + Math.round(height * fraction) }))
        .find(({ x, y }) => document.elementFromPoint(x, y) === map);
      if (!point) throw new Error('The middle column of map-view is covered at every height.');
      return point;
    });
  }
}
