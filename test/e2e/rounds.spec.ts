import type { Page } from '@playwright/test';
import { HOUR_MS } from '@tele/contract/common';
import { fillPatient, findButton, findField, findRequestRow, findText } from '../support/app-page';
import { unlockOnPage } from '../support/lock';
import { findThumbnails, takePhotos, WITH_CAMERA } from '../support/photo-page';
import { expect, test } from './fixtures';

async function photographPatient(page: Page, lastName: string) {
  await fillPatient(page, { lastName });
  await findButton(page, 'Take photos').click();
  await takePhotos(page);
  await findField(page, /^Note/).fill(`Heel of ${lastName}`);
}

async function waitHours(page: Page, hours: number) {
  await page.clock.fastForward(hours * HOUR_MS);
  await unlockOnPage(page);
}

test('acceptance 11: offline, a round item is gone after 72 h unless a draft uses it', async ({
  openApp,
  region,
}) => {
  region.services.sessionLifetimesMs.browser = region.services.sessionLifetimesMs.phone;
  const page = await openApp('nurse', { ...WITH_CAMERA, hasFakeClock: true });
  await findButton(page, 'Round mode').click();
  await expect(findText(page, 'No patient in this round')).toBeVisible();
  await page.context().setOffline(true);
  await findButton(page, 'Start a round').click();
  await photographPatient(page, 'Martin');
  await findButton(page, 'Next patient').click();
  await photographPatient(page, 'Lebœuf');
  await findButton(page, 'Create request').click();
  await findButton(page, 'Save draft').click();
  await findButton(page, 'Round mode').click();

  await waitHours(page, 61);
  await expect(findButton(page, /MARTIN.*Heel of Martin.*Erased in 1\d h/)).toBeVisible();
  await waitHours(page, 12);

  await expect(findText(page, 'No patient in this round')).toBeVisible();
  await findButton(page, 'Back').click();
  await findRequestRow(page).click();
  await expect(findThumbnails(page)).toHaveCount(1);
});
