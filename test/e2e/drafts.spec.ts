import { requestRoutes } from '@tele/contract/requests';
import {
  fillNewRequest,
  findButton,
  findField,
  findRequestRow,
  findText,
  signInOnPage,
} from '../support/app-page';
import { sendRequest } from '../support/requests';
import { signIn } from '../support/user-client';
import { expect, test } from './fixtures';

test('a draft is saved on leaving the form', async ({ openApp }) => {
  const page = await openApp('gp');
  await fillNewRequest(page);

  await findButton(page, 'Back').click();
  await findRequestRow(page).click();

  await expect(findField(page, 'Clinical question')).toHaveValue('Should the treatment change?');
});

test('an open draft saves itself, and survives a reload', async ({ openApp }) => {
  const page = await openApp('gp');
  await fillNewRequest(page);

  await page.waitForTimeout(3000);
  await page.reload();

  await expect(findField(page, 'Clinical question')).toHaveValue('Should the treatment change?');
});

test('the browser asks before it unloads text that is not saved yet', async ({ openApp }) => {
  const page = await openApp('gp');
  await findButton(page, 'New request').click();
  await findField(page, 'Clinical question').click();
  const dialogType = page.waitForEvent('dialog').then(async (dialog) => {
    await dialog.dismiss();
    return dialog.type();
  });

  // Both happen in one task, so no timer can save in between.
  await page.evaluate(() => {
    document.execCommand('insertText', false, 'Last words');
    queueMicrotask(() => location.reload());
  });

  expect(await dialogType).toBe('beforeunload');
  await expect(findField(page, 'Clinical question')).toHaveValue('Last words');
});

test('a server error keeps the request, and Retry sends it', async ({ openApp }) => {
  const page = await openApp('gp');
  const json = { code: 'serverError', message: 'Internal server error', details: {} };
  await page.route('**/api/requests', (route) => route.fulfill({ status: 500, json }));
  await fillNewRequest(page);
  await findButton(page, 'Send').click();
  await expect(page.getByTestId('case-status')).toContainText('Queued');
  await findButton(page, 'Back').click();
  await findButton(page, 'Outbox').first().click();
  await expect(findText(page, 'Nothing was lost')).toBeVisible();

  await page.unrouteAll();
  await findButton(page, 'Retry').click();

  await expect(findText(page, 'Everything has been sent')).toBeVisible();
});

test('a refused request says why, and reopens as its draft', async ({ openApp }) => {
  const page = await openApp('gp');
  const json = { code: 'invalidInput', message: 'Invalid input', details: {} };
  await page.route('**/api/requests', (route) => route.fulfill({ status: 422, json }));
  await fillNewRequest(page);

  await findButton(page, 'Send').click();
  await expect(findText(page, 'Not sent.')).toBeVisible();
  await findButton(page, 'Edit').click();

  await expect(findField(page, 'Clinical question')).toHaveValue('Should the treatment change?');
});

test('a reply being typed stays readable when its request is redirected', async ({
  openApp,
  region,
}) => {
  const { id: requestId } = await sendRequest(region, await signIn(region, 'gp'));
  const otherDevice = await signIn(region, 'internist');
  const page = await openApp('internist');
  await findRequestRow(page).click();
  await findButton(page, 'Ask question').click();
  await page.getByRole('textbox').last().fill('Any fever?');

  const input = { requestId, targetGroupId: region.groupIds.derm, reason: '' };
  await otherDevice.sendCommand(requestRoutes.redirectRequest, input);
  await findButton(page, 'Show').click();

  await expect(findText(page, 'Any fever?')).toBeVisible();
});

test('Send on an incomplete form scrolls to the first missing field', async ({ openApp }) => {
  const page = await openApp('gp');
  await fillNewRequest(page);
  await findField(page, 'Last name').fill('');
  await findField(page, 'History').fill('None');

  await findButton(page, 'Send').click();

  await expect(page.getByRole('alert').filter({ hasText: 'Required' })).toBeInViewport();
});

test('a recent patient is picked without retyping', async ({ openApp, region }) => {
  await sendRequest(region, await signIn(region, 'gp'));
  const page = await openApp('gp');

  await findButton(page, 'New request').click();
  await findButton(page, 'Recent patients').click();
  await findButton(page, /LEBŒUF Hélène/).click();

  await expect(findField(page, 'Birth date')).toHaveValue('01/01/1950');
});

test('a birth date typed in Paris reads the same in Martinique', async ({ openApp }) => {
  const requester = await openApp('gp', { timezoneId: 'Europe/Paris' });
  const expert = await openApp('internist', { timezoneId: 'America/Martinique' });
  await fillNewRequest(requester);
  await findButton(requester, 'Send').click();

  await findRequestRow(expert).click();

  await expect(findText(expert, /^1 Jan 1950/)).toBeVisible();
});

test('a form opened before the first sync gets its default group', async ({ openApp, region }) => {
  const page = await openApp();
  await page.route('**/api/feed*', (route) => route.abort());
  await signInOnPage(page, region, 'gp');
  await findButton(page, 'New request').click();

  await page.unrouteAll();

  await expect(page.getByRole('radio', { name: /Internal medicine/ })).toBeChecked();
});
