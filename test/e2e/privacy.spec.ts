import { findButton, findField, findText } from '../support/app-page';
import { expectNoAxeViolations } from '../support/axe';
import { sendRequest } from '../support/requests';
import { signIn } from '../support/user-client';
import { expect, test } from './fixtures';

test('a deletion request from Profile becomes a ticket, and erasure signs the user out', async ({
  openApp,
}) => {
  const user = await openApp('newcomer');
  await user.getByRole('tab', { name: 'Profile' }).click();
  await findButton(user, 'Request data deletion').click();
  await expect(findText(user, 'Medical records are kept, as the law requires.')).toBeVisible();
  await findButton(user, 'Send request').click();
  await expect(findText(user, 'is with support, as ticket 1.')).toBeVisible();

  const admin = await openApp('admin');
  await findButton(admin, /^Tickets/).click();
  await expect(findText(admin, 'Léa Fontaine')).toBeVisible();
  await expectNoAxeViolations(admin);
  await findButton(admin, 'Erase data').click();
  await findButton(admin.getByRole('dialog'), 'Erase data').click();

  await expect(findText(admin, 'No open tickets')).toBeVisible();
  await expect(findField(user, 'Identifier')).toBeVisible();
});

test('an auditor lists who used a patient’s files, with no name in the address bar', async ({
  openApp,
  region,
}) => {
  await sendRequest(region, await signIn(region, 'gp'));
  const page = await openApp('auditor');
  await findField(page, 'Last name').fill('leboeuf');
  await findField(page, 'Birth date').fill('1 Jan 1950');

  await findButton(page, 'Search').click();

  await expect(findText(page, 'Dr Paul Garnier')).toBeVisible();
  expect(page.url()).not.toMatch(/leboeuf/i);
});
