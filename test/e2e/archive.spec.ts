import type { Page } from '@playwright/test';
import { generateSeries } from '../../dev/stand-ins/archive/series';
import {
  fillNewRequest,
  findButton,
  findField,
  findRequestRow,
  findText,
} from '../support/app-page';
import { expectNoAxeViolations } from '../support/axe';
import { blockLastInstance, linkArchive } from '../support/archive';
import type { TestRegion } from '../support/region';
import { buildPatient, sendRequest } from '../support/requests';
import { signIn } from '../support/user-client';
import { expect, test } from './fixtures';

const LOCAL_ID = 'A-1';

async function addSeries(region: TestRegion, identityChanges = {}) {
  const identity = buildPatient({ localId: LOCAL_ID, ...identityChanges });
  const series = generateSeries({ identity, instanceCount: 2 });
  region.standIns.archive.addSeries(series);
  await linkArchive(region);
  return series;
}

async function searchArchive(page: Page) {
  await findButton(page, 'Archive import').click();
  await findField(page, 'Patient ID').fill(LOCAL_ID);
  await findButton(page, 'Search').click();
}

async function attachFoundSeries(page: Page) {
  await page.getByRole('checkbox', { name: /Generated series.*2 images/ }).click();
  await findButton(page, 'Attach 1 series').click();
}

test('acceptance 7: with no linked archive, Archive import says so', async ({ openApp }) => {
  const page = await openApp('nurse');
  await findButton(page, 'New request').click();

  await findButton(page, 'Archive import').click();

  await expect(findText(page, 'Archive not linked for your establishment')).toBeVisible();
});

test('the expert sees the progress of an added series, and then the series', async ({
  openApp,
  region,
}) => {
  const block = blockLastInstance(await addSeries(region));
  await sendRequest(region, await signIn(region, 'emergency'));
  const requester = await openApp('emergency');
  const expert = await openApp('internist');
  await findRequestRow(expert).click();
  await findRequestRow(requester).click();
  await findButton(requester, 'Add info').click();
  await searchArchive(requester);
  await requester.getByRole('checkbox').waitFor();
  await attachFoundSeries(requester);

  await findButton(requester, 'Send').click();

  await expect(findText(expert, 'Importing, 50%')).toBeVisible();
  block.release();
  await expect(findButton(expert, /Generated series.*2 images/)).toBeVisible();
});

test('a study of another identity shows both identities and offers no series', async ({
  openApp,
  region,
}) => {
  await addSeries(region, { birthDate: '1951-01-01' });
  const page = await openApp('emergency');
  await fillNewRequest(page);

  await searchArchive(page);

  await expect(findText(page, '1 Jan 1951')).toBeVisible();
  await expect(findButton(page, 'Correct the patient')).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(0);
  await expectNoAxeViolations(page);
});

test("an unidentified patient can take the archive's identity", async ({ openApp, region }) => {
  await addSeries(region);
  const page = await openApp('emergency');
  await findButton(page, 'Stroke alert').click();
  await page
    .getByRole('radiogroup', { name: /Identity unknown/ })
    .getByRole('radio')
    .last()
    .click();
  await searchArchive(page);

  await findButton(page, 'Use the archive’s identity').click();
  await findButton(page, 'Yes, use this identity').click();
  await attachFoundSeries(page);

  await expect(findField(page, 'Last name')).toHaveValue('LEBŒUF');
  await expect(findButton(page, /^Generated series.*2 images/)).toBeVisible();
});
