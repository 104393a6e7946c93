import type { Page, Route } from '@playwright/test';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@tele/contract/common';
import { findButton, findField, findRequestRow, findText, chooseOption } from '../support/app-page';
import { unlockOnPage } from '../support/lock';
import { sendRequest } from '../support/requests';
import { signIn } from '../support/user-client';
import { expect, test } from './fixtures';

const GROUP_PHONE_LABEL = /^Call Stroke unit, Valmont\s\+33 1 99 00 10 01$/;

async function fillUnidentifiedAlert(page: Page) {
  await findButton(page, 'Stroke alert').click();
  await chooseOption(page, 'Identity unknown? Tap the estimated age', '≈ 70');
  await chooseOption(page, 'Witnessed onset, how long ago?', '30 min');
  await chooseOption(page, 'On anticoagulant', 'Unknown');
  await findField(page, 'NIHSS (0–42)').click();
  await page.keyboard.type('14');
}

async function sendUnidentifiedAlert(page: Page) {
  await fillUnidentifiedAlert(page);
  await findButton(page, 'Send').click();
}

test('acceptance 3: NIHSS 50 shows an error and disables Send', async ({ openApp }) => {
  const page = await openApp('emergency');
  await findButton(page, 'New request').click();
  await chooseOption(page, 'Type', 'Stroke alert');
  await expect(findButton(page, 'Send')).toBeEnabled();

  await findField(page, 'NIHSS (0–42)').fill('50');

  await expect(findText(page, 'NIHSS must be a whole number from 0 to 42.')).toBeVisible();
  await expect(findButton(page, 'Send')).toBeDisabled();
});

test('acceptance 8: opening a stroke request makes it received for the requester', async ({
  openApp,
  region,
}) => {
  await sendRequest(region, await signIn(region, 'emergency'), { type: 'stroke' });
  const requester = await openApp('emergency');
  const expert = await openApp('neurologist');
  await expect(findRequestRow(requester)).toContainText('Sent');

  await findButton(expert, 'Open').click();

  await expect(findRequestRow(requester)).toContainText('Received');
});

test('an alert goes in 8 taps from a clock 21 hours fast, and its progress is live', async ({
  openApp,
}) => {
  const requester = await openApp('emergency', { hasFakeClock: true });
  const expert = await openApp('neurologist');
  await requester.clock.setSystemTime(Date.now() + 21 * HOUR_MS);
  await requester.reload();
  await unlockOnPage(requester);
  await findButton(requester, 'Refresh').click();
  await expect(findButton(requester, 'Refresh')).toBeEnabled();
  const taps = await requester.evaluateHandle(() => {
    const counter = { count: 0 };
    for (const type of ['pointerdown', 'keydown'])
      addEventListener(type, () => counter.count++, true);
    return counter;
  });

  await sendUnidentifiedAlert(requester);

  expect(await taps.jsonValue()).toEqual({ count: 8 });
  for (const page of [requester, expert]) {
    await expect(page.getByRole('timer')).toHaveText(/^Since onset3[01] min \d\d s$/);
    await expect(findText(page, 'Provisional identity')).toBeVisible();
  }
  const progress = requester.getByRole('list', { name: 'Alerted experts' }).getByRole('listitem');
  await expect(progress).toHaveText(['Dr Claire VasseurSMS sent', 'Dr Hugo MarchalSMS sent']);
  await findButton(expert, 'Open').click();
  await expect(progress.first()).toContainText('Opened it');
  await findButton(expert, /^Take/).click();
  await expect(findText(requester, 'Dr Claire Vasseur has the case.')).toBeVisible();
});

test('the expert is asked to confirm an onset picked after the clock changed offline', async ({
  openApp,
}) => {
  const requester = await openApp('emergency', { hasFakeClock: true });
  const expert = await openApp('neurologist');
  await requester.context().setOffline(true);
  await findText(requester, /^Offline/).waitFor();
  await requester.clock.setSystemTime(Date.now() + 4 * MINUTE_MS);
  await fillUnidentifiedAlert(requester);
  // The socket opens once the app has read the server's time.
  await Promise.all([requester.waitForEvent('websocket'), requester.context().setOffline(false)]);

  await findButton(requester, 'Send').click();

  await expect(findText(expert, 'Confirm the onset time')).toBeVisible();
});

test('correcting a provisional identity starts without its invented birth date', async ({
  openApp,
}) => {
  const page = await openApp('emergency');
  await sendUnidentifiedAlert(page);

  await findButton(page, 'Correct identity').click();

  await expect(findField(page, 'Birth date')).toHaveValue('');
});

test('an alert unconfirmed after 10 s says NOT DELIVERED, with the phone number, until it goes', async ({
  openApp,
}) => {
  const page = await openApp('emergency', { hasFakeClock: true });
  const stalledRoutes: Route[] = [];
  await page.route('**/api/requests', (route) => stalledRoutes.push(route));
  await sendUnidentifiedAlert(page);
  await expect(page.getByRole('timer')).toBeVisible();

  await page.clock.setSystemTime(Date.now() + 10 * SECOND_MS);

  const screen = page.getByRole('alertdialog', { name: 'NOT DELIVERED' });
  await expect(screen.getByRole('button', { name: GROUP_PHONE_LABEL })).toBeVisible();
  await stalledRoutes[0]?.continue();
  await expect(findText(page, 'Alert sent. Nobody has taken the case yet.')).toBeVisible();
  await expect(screen).toBeHidden();
});

test('an alert sent offline can be withdrawn as handled by phone', async ({ openApp }) => {
  const page = await openApp('emergency');
  await expect(findText(page, 'No requests yet')).toBeVisible();
  await page.context().setOffline(true);
  await sendUnidentifiedAlert(page);

  await page
    .getByRole('alertdialog', { name: 'NOT DELIVERED' })
    .getByRole('button', { name: 'Handled by phone' })
    .click();
  await findButton(page, 'Withdraw').click();

  await expect(findButton(page, /X\. U\. \d{4}/)).toContainText('Draft');
});
