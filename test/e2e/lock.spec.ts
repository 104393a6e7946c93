import type { Page } from '@playwright/test';
import { MINUTE_MS } from '@tele/contract/common';
import { fillNewRequest, findButton, findField, findText, signInOnPage } from '../support/app-page';
import { unlockOnPage } from '../support/lock';
import { expect, test } from './fixtures';

async function reloadAtMinute(page: Page, minute: number) {
  await page.clock.setSystemTime(Date.now() + minute * MINUTE_MS);
  await page.reload();
}

test('an idle browser locks, and keeps the typed text out of reach until it is unlocked offline', async ({
  openApp,
}) => {
  const page = await openApp('gp', { hasFakeClock: true, usesSignInScreens: true });
  await fillNewRequest(page);
  await page.context().setOffline(true);

  await page.clock.setSystemTime(Date.now() + 6 * MINUTE_MS);
  await page.keyboard.press('Shift');

  await expect(findField(page, 'Password')).toBeFocused();
  await expect(page.getByRole('textbox')).toHaveCount(1);
  await page.getByLabel('Clinical question').focus();
  await expect(page.getByLabel('Clinical question')).not.toBeFocused();
  await unlockOnPage(page);
  await expect(findField(page, 'Clinical question')).toHaveValue('Should the treatment change?');
});

test('idle time runs from the last input, embedded pages included, and no reload resets it', async ({
  openApp,
}) => {
  const page = await openApp('gp', { hasFakeClock: true, usesSignInScreens: true });
  await page.evaluate(
    () =>
      new Promise((onload) => {
        const frame = Object.assign(document.createElement('iframe'), { onload });
        frame.srcdoc = '<button>Next slice</button>';
        document.body.prepend(frame);
      }),
  );
  await page.clock.setSystemTime(Date.now() + 3 * MINUTE_MS);
  await findButton(page.frameLocator('iframe'), 'Next slice').press('Enter');

  await reloadAtMinute(page, 6);
  await expect(findButton(page, 'New request')).toBeVisible();

  await reloadAtMinute(page, 9);
  await expect(findButton(page, 'Unlock')).toBeVisible();

  await page.reload();
  await expect(findText(page, 'Enter your password to continue')).toBeVisible();
});

test('the next user of a locked browser does not land on the address of the previous user’s draft', async ({
  openApp,
  region,
}) => {
  const page = await openApp('gp', { hasFakeClock: true, usesSignInScreens: true });
  await findButton(page, 'New request').click();
  await page.clock.setSystemTime(Date.now() + 6 * MINUTE_MS);
  await page.keyboard.press('Shift');
  await findButton(page, 'Sign in again, or as someone else').click();
  await findButton(page, 'End session').click();

  await signInOnPage(page, region, 'nurse');

  await expect(findButton(page, 'New request')).toBeVisible();
  await expect(page).not.toHaveURL(/draftId/);
});
