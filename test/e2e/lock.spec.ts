import { MINUTE_MS } from '@tele/contract/common';
import { fillNewRequest, findButton, findField } from '../support/app-page';
import { unlockOnPage } from '../support/lock';
import { expect, expectNoAxeViolations, test } from './fixtures';

test('an idle browser locks, and keeps the typed text out of reach until it is unlocked offline', async ({
  openApp,
}) => {
  const page = await openApp('gp');
  await fillNewRequest(page);
  await page.context().setOffline(true);

  await page.clock.setSystemTime(Date.now() + 6 * MINUTE_MS);
  await page.keyboard.press('Shift');

  await expect(findField(page, 'Password')).toBeFocused();
  await expectNoAxeViolations(page);
  await expect(page.getByRole('textbox')).toHaveCount(1);
  await page.getByLabel('Clinical question').focus();
  await expect(page.getByLabel('Clinical question')).not.toBeFocused();
  await unlockOnPage(page);
  await expect(findField(page, 'Clinical question')).toHaveValue('Should the treatment change?');
});

test('a reload neither resets the idle time nor unlocks', async ({ openApp }) => {
  const page = await openApp('gp');
  await page.clock.setSystemTime(Date.now() + 6 * MINUTE_MS);
  await page.reload();
  await expect(findButton(page, 'Unlock')).toBeVisible();

  await page.clock.setSystemTime(Date.now());
  await page.reload();

  await expect(findButton(page, 'Unlock')).toBeVisible();
  expect(await page.evaluate(() => sessionStorage.length)).toBe(0);
});

test('input inside an embedded page counts as activity', async ({ openApp }) => {
  const page = await openApp('gp');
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

  await page.clock.setSystemTime(Date.now() + 6 * MINUTE_MS);
  await page.getByRole('tab', { name: 'Profile' }).press('Enter');

  await expect(findButton(page, 'Lock now')).toBeVisible();
});
