import type { Browser, BrowserContext } from '@playwright/test';

/**
 * Lends emptied browser contexts from one test to the next. An idle page keeps the renderer of each
 * alive, so V8 compiles the app once. That needs `--process-per-site` and a constant origin.
 */
export class ContextPool {
  private readonly idleContexts: BrowserContext[] = [];

  constructor(
    private readonly browser: Browser,
    private readonly origin: string,
  ) {}

  async acquireContext() {
    return this.idleContexts.pop() ?? (await this.createContext());
  }

  async releaseContext(context: BrowserContext) {
    const [idlePage, ...testPages] = context.pages();
    await Promise.all(testPages.map((page) => page.close()));
    const devTools = await context.newCDPSession(idlePage);
    await Promise.all([
      devTools.send('Storage.clearDataForOrigin', { origin: this.origin, storageTypes: 'all' }),
      devTools.send('Network.clearBrowserCache'),
      context.clearPermissions(),
      context.setOffline(false),
      context.unrouteAll({ behavior: 'ignoreErrors' }),
    ]);
    await devTools.detach();
    context.removeAllListeners('weberror');
    this.idleContexts.push(context);
  }

  private async createContext() {
    const context = await this.browser.newContext();
    const idlePage = await context.newPage();
    await idlePage.goto(`${this.origin}/api/health`);
    return context;
  }
}
