import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Locator, Page } from '@playwright/test';
import { kebabCase } from 'es-toolkit/string';
import { globSync } from 'tinyglobby';
import { insertSampleCases } from '../../dev/sample/insert-cases';
import { insertSampleMessages } from '../../dev/sample/insert-messages';
import { insertSamplePhotos } from '../../dev/sample/insert-photos';
import { insertSamplePortal } from '../../dev/sample/insert-portal';
import { runTransaction } from '../../server/src/platform/transaction';
import { expectNoAxeViolations } from '../support/axe';
import type { TestRegion } from '../support/region';
import { expect, test } from './fixtures';
import { tourAccount } from './tours/account';
import { tourDesk, tourRound } from './tours/dermatology';
import { tourAdministration, tourAudit } from './tours/operator';
import { tourStroke } from './tours/stroke';

const TOURS = [tourStroke, tourAccount, tourRound, tourDesk, tourAdministration, tourAudit];

/** Reads the declarations, because the screens themselves cannot be imported in Node. */
function listScreenPaths() {
  const cwd = path.resolve(import.meta.dirname, '../../app/src/features');
  return globSync('*/navigation.ts', { cwd, absolute: true })
    .flatMap((file) => readFileSync(file, 'utf8').match(/(?<=^ +)[A-Z]\w*(?=:)/gm) ?? [])
    .map((screenName) => `/${kebabCase(screenName)}`);
}

/** Leaves out the sample CT, whose import would take longer than the tours. */
function insertSampleData(region: TestRegion) {
  return runTransaction(region.server.context, async (work) => {
    const requests = await insertSampleCases(work, region);
    const sample = { work, ids: region, standIns: region.standIns, requests };
    await insertSamplePhotos(sample);
    await insertSampleMessages(sample);
    await insertSamplePortal(sample);
  });
}

test('accessibility', async ({ region, openApp }, { timeout }) => {
  test.setTimeout(timeout * TOURS.length);
  await insertSampleData(region);
  const inspectedPaths = new Set<string>();
  const inspectedPages = new Set<Page>();

  async function inspectScreen(name: string, content: Locator) {
    await expect(content).toBeVisible();
    await expectNoAxeViolations(content.page(), name);
    inspectedPaths.add(new URL(content.page().url()).pathname);
    inspectedPages.add(content.page());
  }

  for (const runTour of TOURS) {
    await test.step(runTour.name, () => runTour({ region, openApp, inspectScreen }));
    await Promise.all([...inspectedPages].map((page) => page.close()));
  }

  expect(inspectedPaths).toEqual(new Set(['/', '/set-password', ...listScreenPaths()]));
});
