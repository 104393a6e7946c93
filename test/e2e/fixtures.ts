import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { signInOnPage } from '../support/app-page';
import { findWorkerPort } from '../support/program';
import { startRegion, type TestRegion } from '../support/region';
import { ContextPool } from './context-pool';
import { openAppWithSession } from './stored-session';
import { E2E_WEB_DIRECTORY } from './web-directory';

interface DeviceOptions extends BrowserContextOptions {
  /**
   * Required for `page.clock`. Playwright would otherwise install its clock into the running page,
   * whose `clearTimeout` then cannot cancel the timers that were set earlier.
   */
  hasFakeClock?: boolean;
  /** For a test that changes what `ContextPool` does not reset. */
  hasOwnContext?: boolean;
  /** For a test of what signing in stores. Other devices start with a stored session. */
  usesSignInScreens?: boolean;
}

interface Fixtures {
  /** A server and a database for this test alone. */
  region: TestRegion;
  /** Opens the production build on a new device, signed in when `identifier` is given. */
  openApp: (identifier?: string, options?: DeviceOptions) => Promise<Page>;
}

interface WorkerFixtures {
  serverPort: number;
  contextPool: ContextPool;
}

async function openAppAndSignIn(page: Page, region: TestRegion, identifier: string) {
  await page.goto(region.url);
  await signInOnPage(page, region, identifier);
}

export const test = base.extend<Fixtures, WorkerFixtures>({
  serverPort: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, provide, { parallelIndex }) => provide(await findWorkerPort(parallelIndex)),
    { scope: 'worker' },
  ],
  contextPool: [
    ({ browser, serverPort }, provide) =>
      provide(new ContextPool(browser, `http://127.0.0.1:${serverPort}`)),
    { scope: 'worker' },
  ],
  async region({ serverPort }, provide) {
    const region = await startRegion({ webDirectory: E2E_WEB_DIRECTORY, port: serverPort });
    await provide(region);
    await region.stop();
  },
  async openApp({ browser, contextPool, region }, provide) {
    const contextReleasers: (() => Promise<void>)[] = [];
    const uncaughtErrors: Error[] = [];

    /** A context with its own options or clock cannot be reset, so it stays out of the pool. */
    async function openContext({ hasFakeClock, hasOwnContext, ...options }: DeviceOptions) {
      const isPooled = !hasFakeClock && !hasOwnContext && Object.keys(options).length === 0;
      const context = await (isPooled ? contextPool.acquireContext() : browser.newContext(options));
      contextReleasers.push(() =>
        isPooled ? contextPool.releaseContext(context) : context.close(),
      );
      context.on('weberror', (webError) => uncaughtErrors.push(webError.error()));
      if (hasFakeClock) await context.clock.install();
      return context;
    }

    await provide(async (identifier, options = {}) => {
      const { viewport, permissions, usesSignInScreens, ...contextOptions } = options;
      const context = await openContext(contextOptions);
      if (permissions) await context.grantPermissions(permissions);
      const page = await context.newPage();
      if (viewport) await page.setViewportSize(viewport);
      if (identifier) {
        const signIn = usesSignInScreens ? openAppAndSignIn : openAppWithSession;
        // The app opens its socket once the first sync is stored, which a test could outrun.
        await Promise.all([page.waitForEvent('websocket'), signIn(page, region, identifier)]);
      } else {
        await page.goto(region.url);
      }
      return page;
    });
    await Promise.all(contextReleasers.map((releaseContext) => releaseContext()));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
