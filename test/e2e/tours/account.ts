import { inviteUser } from '../../../server/src/accounts/administration';
import { runTransaction } from '../../../server/src/platform/transaction';
import { insertAccount, waitForLinkToken } from '../../support/accounts';
import {
  findButton,
  findField,
  findText,
  submitCredentials,
  submitSignInCode,
} from '../../support/app-page';
import { goBack, openTab, type TourContext } from './tour';

const PASSWORD = 'lantern orchid gravel';

/** An invited user's first visit. */
export async function tourAccount({ region, openApp, inspectScreen }: TourContext) {
  const { userId, identifier } = await insertAccount(region, { passwordHash: null });
  await runTransaction(region.server.context, (work) => inviteUser(work, userId));
  const page = await openApp();

  await page.goto(`${region.url}/set-password#${await waitForLinkToken(region, identifier)}`);
  await inspectScreen('invitation', findField(page, 'New password'));
  await findField(page, 'New password').fill(PASSWORD);
  await findButton(page, 'Save password').click();
  await findButton(page, 'Go to sign-in').click();
  await inspectScreen('sign-in', findButton(page, 'Continue'));
  await submitCredentials(page, identifier, PASSWORD);
  await findButton(page, 'Send a new code').click();
  await inspectScreen('sign-in code', findText(page, 'The previous one no longer works.'));
  await submitSignInCode(page, region, identifier);
  await inspectScreen('no requests', findText(page, 'No requests yet'));

  await openTab(page, 'Profile');
  await findButton(page, 'Change password').click();
  await inspectScreen('password change', findField(page, 'Current password'));
  await goBack(page);
  await findButton(page, /^Authenticator app/).click();
  await findField(page, 'Password').fill(PASSWORD);
  await findButton(page, 'Continue').click();
  await inspectScreen('authenticator', findField(page, 'Six-digit code'));
  await goBack(page);
  await findButton(page, 'Signed-in devices').click();
  await inspectScreen('devices', findText(page, 'This device'));
  await goBack(page);
  await findButton(page, 'Lock now').click();
  await inspectScreen('lock', findButton(page, 'Unlock'));
}
