import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { signInOnPage } from '../support/app-page';
import { startRegion, type TestRegion } from '../support/region';
import { E2E_WEB_DIRECTORY } from './web-directory';

interface DeviceOptions extends BrowserContextOptions {
  /**
   * Required for `page.clock`. Playwright would otherwise install its clock into the running page,
   * whose `clearTimeout` then cannot cancel the timers that were set earlier.
   */
  hasFakeClock?: boolean;
}

interface Fixtures {
  /** A server and a database for this test alone. */
  region: TestRegion;
  /** Opens the production build on a new device, signed in when `identifier` is given. */
  openApp: (identifier?: string, options?: DeviceOptions) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  async region({}, provide) {
    const region = await startRegion({ webDirectory: E2E_WEB_DIRECTORY });
    await provide(region);
    await region.stop();
  },
  async openApp({ browser, region }, provide) {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];
    await provide(async (identifier, { hasFakeClock, ...options } = {}) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      context.on('weberror', (webError) => uncaughtErrors.push(webError.error()));
      if (hasFakeClock) await context.clock.install();
      const page = await context.newPage();
      await page.goto(region.url);
      if (identifier) {
        // The app opens its socket once the first sync is stored, which a test could outrun.
        await Promise.all([page.waitForEvent('websocket'), signInOnPage(page, region, identifier)]);
      }
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
