import { chooseOption, findButton, findField, findText } from '../support/app-page';
import { expect, test } from './fixtures';

test('an expert goes on duty until a set time, and sign-out offers to end it', async ({
  openApp,
}) => {
  const page = await openApp('backup');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(findText(page, /^Notifications are off/)).toBeVisible();

  await findButton(page, 'Go on duty').click();
  await chooseOption(page, 'For how long?', 'Until a set time');
  await findField(page, 'End time').fill('8h30');
  await findButton(page, 'Confirm').click();

  await expect(page.getByRole('switch', { name: 'Urgent requests' })).toBeDisabled();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(findText(page, /^On duty until .*08:30$/)).toBeVisible();

  await findButton(page, 'Sign out').click();
  const dialog = page.getByRole('dialog');
  await dialog.getByRole('button', { name: 'Go off duty' }).click();
  await expect(dialog).toContainText('You are the last one on duty in: Neurology, Brémont.');
  await findButton(page, 'Go off duty anyway').click();
  await expect(findText(page, 'You are off duty')).toBeVisible();
});
