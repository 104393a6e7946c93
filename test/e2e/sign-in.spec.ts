import { SAMPLE_PASSWORD } from '../../dev/sample/directory';
import { chooseOption, findButton, findField, findText } from '../support/app-page';
import { expect, test } from './fixtures';

test('sign-in says when the server cannot be reached', async ({ openApp }) => {
  const page = await openApp();
  await findField(page, 'Identifier').fill('gp');
  await page.keyboard.press('Enter');
  await expect(findField(page, 'Password')).toBeFocused();
  await page.keyboard.insertText(SAMPLE_PASSWORD);
  await page.context().setOffline(true);

  await findButton(page, 'Continue').click();

  await expect(findText(page, 'Cannot reach sign-in, try again')).toBeVisible();
});

test('sign-out lasts across a reload', async ({ openApp }) => {
  const page = await openApp('gp', { usesSignInScreens: true });
  await page.getByRole('tab', { name: 'Profile' }).click();
  await findButton(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(findField(page, 'Identifier')).toBeVisible();

  await page.reload();

  await expect(findField(page, 'Identifier')).toBeVisible();
});

test('a second tab takes over after the password is entered', async ({ openApp, region }) => {
  const firstTab = await openApp('gp', { usesSignInScreens: true });
  const secondTab = await firstTab.context().newPage();
  await secondTab.goto(region.url);

  await findButton(secondTab, 'Use it here').click();
  await findField(secondTab, 'Password').fill(SAMPLE_PASSWORD);
  await findButton(secondTab, 'Unlock').click();

  await expect(findButton(secondTab, 'New request')).toBeVisible();
  await expect(findText(firstTab, 'open in another tab')).toBeVisible();
});

test('the language follows the device until the setting changes it', async ({ openApp }) => {
  const page = await openApp('gp', { locale: 'fr-FR', usesSignInScreens: true });
  await page.getByRole('tab', { name: 'Profil' }).click();

  await chooseOption(page, 'Langue', 'English');

  await expect(findButton(page, 'Sign out')).toBeVisible();
});
