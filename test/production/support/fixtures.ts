import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { buildChromiumTrustArg, getCertificatePaths } from '../../interop/support/certificate';
import { startCoturn, type Coturn } from '../../interop/support/coturn';
import { startOrthanc, type Orthanc } from '../../interop/support/orthanc';
import { MEDIA_PERMISSIONS, observeCallMedia } from '../../support/call-page';
import { createDeployment, TLS_DIRECTORY, type Deployment } from './deployment';

interface Fixtures {
  deploy: (settings?: Record<string, string>) => Promise<Deployment>;
  /** Opens `url` on a new device. An uncaught error or a policy violation then fails the test. */
  openBrowser: (url: string) => Promise<Page>;
}

/* eslint-disable no-empty-pattern -- Playwright reads dependencies from this pattern. */
export const test = base.extend<Fixtures, { coturn: Coturn; orthanc: Orthanc }>({
  async launchOptions({ launchOptions }, provide) {
    const trustArg = buildChromiumTrustArg(getCertificatePaths(TLS_DIRECTORY).certificatePath);
    await provide({ ...launchOptions, args: [...launchOptions.args, trustArg] });
  },
  coturn: [
    async ({}, provide) => {
      const coturn = await startCoturn();
      await provide(coturn);
      await coturn.stop();
    },
    { scope: 'worker' },
  ],
  orthanc: [
    async ({}, provide) => {
      const orthanc = await startOrthanc();
      await provide(orthanc);
      await orthanc.stop();
    },
    { scope: 'worker' },
  ],
  async deploy({ coturn }, provide) {
    const deployments: Deployment[] = [];
    await provide(async (settings) => {
      const deployment = await createDeployment(coturn, settings);
      deployments.push(deployment);
      return deployment;
    });
    await Promise.all(deployments.map((deployment) => deployment.destroy()));
  },
  async openBrowser({ browser }, provide) {
    const contexts: BrowserContext[] = [];
    const problems: string[] = [];
    await provide(async (url) => {
      const context = await browser.newContext(MEDIA_PERMISSIONS);
      contexts.push(context);
      context.on('weberror', (webError) => problems.push(String(webError.error())));
      await observePolicyViolations(context, problems);
      const page = await context.newPage();
      await observeCallMedia(page);
      await page.goto(url);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(problems).toEqual([]);
  },
});

export { expect };

/** Appends to `violations` each content-policy violation of any frame of `context`. */
export async function observePolicyViolations(context: BrowserContext, violations: string[]) {
  await context.exposeFunction('reportViolation', (text: string) => violations.push(text));
  await context.addInitScript(() => {
    addEventListener('securitypolicyviolation', ({ effectiveDirective, blockedURI, sourceFile }) =>
      window.reportViolation(`${effectiveDirective} blocked ${blockedURI} in ${sourceFile}`),
    );
  });
}
