import { SAMPLE_PASSWORD } from '../../dev/sample/directory';
import { inviteUser } from '../../server/src/accounts/administration';
import { runTransaction } from '../../server/src/platform/transaction';
import { generateTotpCode, insertAccount, waitForLinkToken } from '../support/accounts';
import { findButton, findField, findText, signInOnPage } from '../support/app-page';
import { unlockOnPage } from '../support/lock';
import { expect, test } from './fixtures';

const NEW_PASSWORD = 'lantern orchid gravel';

test('an invited user chooses a password, signs in and enrols an authenticator', async ({
  openApp,
  region,
}) => {
  const { userId, identifier } = await insertAccount(region, { passwordHash: null });
  await runTransaction(region.server.context, (work) => inviteUser(work, userId));
  const page = await openApp();

  await page.goto(`${region.url}/set-password#${await waitForLinkToken(region, identifier)}`);
  await findField(page, 'New password').fill(NEW_PASSWORD);
  await findButton(page, 'Save password').click();
  await findButton(page, 'Go to sign-in').click();
  await findButton(page, 'Continue').waitFor();
  await signInOnPage(page, region, identifier, NEW_PASSWORD);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await findButton(page, /^Authenticator app/).click();
  await findField(page, 'Password').fill(NEW_PASSWORD);
  await findButton(page, 'Continue').click();
  const setupKey = await findText(page, /^([A-Z2-7]{4} ?){8}$/).innerText();
  await findField(page, 'Six-digit code').fill(generateTotpCode(region, setupKey));
  await findButton(page, 'Turn on').click();

  await expect(findButton(page, 'Turn off')).toBeVisible();
});

test('after a change of password, the new one unlocks the browser', async ({ openApp }) => {
  const page = await openApp('gp');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await findButton(page, 'Change password').click();
  await findField(page, 'Current password').fill(SAMPLE_PASSWORD);
  await findField(page, 'New password').fill(NEW_PASSWORD);
  await findButton(page, 'Save password').click();
  await findButton(page, 'Done').click();

  await findButton(page, 'Lock now').click();
  await unlockOnPage(page, NEW_PASSWORD);

  await findButton(page, 'Signed-in devices').click();
  await expect(findText(page, 'This device')).toBeVisible();
});
