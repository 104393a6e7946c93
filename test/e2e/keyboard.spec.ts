import { findButton, findField, findRequestRow, findText } from '../support/app-page';
import { DESK_VIEWPORT } from '../support/chromium';
import { buildPatient, readRequest, sendRequest } from '../support/requests';
import { signIn } from '../support/user-client';
import { expect, test } from './fixtures';

test('by keyboard alone, an expert answers and opens the request that has waited longest', async ({
  openApp,
  region,
}) => {
  const gp = await signIn(region, 'gp');
  for (const lastName of ['Older', 'Newer']) {
    await sendRequest(region, gp, { patient: buildPatient({ lastName }) });
  }
  const { id } = await sendRequest(region, gp);
  const page = await openApp('internist', { viewport: DESK_VIEWPORT });

  await findRequestRow(page).press('Enter');
  await findButton(page, 'Reply').waitFor();
  await page.keyboard.press('Alt+KeyR');
  await expect(findField(page, 'Your opinion')).toBeFocused();
  await page.keyboard.insertText('Send her to us.');
  await page.getByRole('radio', { name: 'Advice' }).press('ArrowRight');
  await page.keyboard.press('Space');
  await page.keyboard.press('Control+Enter');
  await findButton(page, 'Next case (2)').waitFor();
  await page.keyboard.press('Alt+KeyN');

  await expect(findText(page, 'OLDER Hélène')).toBeVisible();
  await expect
    .poll(() => readRequest(gp, id))
    .toMatchObject({ replies: [{ text: 'Send her to us.', conclusion: 'transfer' }] });
});

test('Escape closes a dialog first, and then its screen', async ({ openApp }) => {
  const page = await openApp('gp');
  await findButton(page, 'New request').click();
  await findButton(page, 'Discard draft').click();
  await page.getByRole('dialog').waitFor();

  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(findButton(page, 'Save draft')).toBeVisible();

  await page.keyboard.press('Escape');
  await expect(findButton(page, 'New request')).toBeVisible();
});
