import type { Page } from '@playwright/test';
import { requestRoutes } from '@tele/contract/requests';
import {
  chooseOption,
  fillLesion,
  fillNewRequest,
  findButton,
  findField,
  findRequestRow,
  findText,
} from '../support/app-page';
import { DESK_VIEWPORT } from '../support/chromium';
import { readRequest, sendReply, sendRequest } from '../support/requests';
import { signIn } from '../support/user-client';
import { expect, test } from './fixtures';

function expectStatus(page: Page, status: string) {
  return expect(page.getByTestId('case-status')).toContainText(status);
}

async function writeReply(page: Page, action: string, fieldName: string, text: string) {
  await findButton(page, action).click();
  await findField(page, fieldName).fill(text);
}

test('acceptance 1: a new account sees the empty state and New request', async ({ openApp }) => {
  const page = await openApp('newcomer');

  await expect(findText(page, 'No requests yet')).toBeVisible();
  await expect(findButton(page, 'New request')).toBeVisible();
});

test('acceptance 2: a sent request is in Sent, with a timestamped created event', async ({
  openApp,
}) => {
  const page = await openApp('gp');
  await fillNewRequest(page);
  await findButton(page, 'Send').click();

  await expect(page.getByRole('list', { name: 'Timeline' })).toContainText(
    /Created.*\d{4}, \d\d:\d\d · Dr Paul Garnier/,
  );
  await findButton(page, 'Back').click();
  await expect(page.getByRole('tab', { name: 'Sent', selected: true })).toBeVisible();
  await expect(findRequestRow(page)).toContainText('Sent');
});

test('a request goes from question to opinion, and each side sees every step live', async ({
  openApp,
}) => {
  const requester = await openApp('nurse', { usesSignInScreens: true });
  const expert = await openApp('dermatologist', { viewport: DESK_VIEWPORT });

  await fillNewRequest(requester, 'Dermatology');
  await fillLesion(requester);
  await findButton(requester, 'Send').click();
  await expectStatus(requester, 'Sent');

  await findRequestRow(expert).click();
  await expect(findText(expert, '3 weeks')).toBeVisible();
  await expectStatus(requester, 'Received');

  await writeReply(expert, 'Ask question', 'Your question', 'Any fever?');
  await findButton(expert, 'Send').click();
  await expect(findText(requester, 'Any fever?')).toBeVisible();
  await expectStatus(requester, 'In progress');

  await writeReply(requester, 'Add info', 'Information to add', 'No fever.');
  await findButton(requester, 'Send').click();
  await expect(findText(expert, 'No fever.')).toBeVisible();

  await writeReply(expert, 'Reply', 'Your opinion', 'Start compression.');
  await chooseOption(expert, 'Conclusion', 'Advice');
  await findButton(expert, 'Send').click();
  await expect(findText(requester, 'Start compression.')).toBeInViewport();
  await expectStatus(requester, 'Answered');

  await findButton(expert, 'Close').click();
  await expert.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await expectStatus(requester, 'Closed');
});

test('an oncodermatology request reaches its team with the chosen diagnosis', async ({
  openApp,
}) => {
  const requester = await openApp('gp');
  const expert = await openApp('dermatologist');
  await fillNewRequest(requester, 'Oncodermatology');
  await fillLesion(requester);
  await findField(requester, 'Diagnosis (ICD-11)').fill('melanoma');
  await findButton(requester, /^Melanoma of skin 2C30$/).click();
  await findButton(requester, 'Send').click();

  await findRequestRow(expert).click();

  await expect(findText(expert, '2C30 Melanoma of skin')).toBeVisible();
});

test('a request is marked unread and New until it is opened', async ({ openApp, region }) => {
  await sendRequest(region, await signIn(region, 'gp'));
  const expert = await openApp('internist');
  await expect(expert.getByRole('img', { name: 'Unread' })).toBeVisible();
  await expect(findRequestRow(expert)).toContainText('New');

  await findRequestRow(expert).click();
  await findButton(expert, 'Back').click();

  await expect(findRequestRow(expert)).toContainText('Received');
  await expect(expert.getByRole('img', { name: 'Unread' })).toHaveCount(0);
});

test('a redirected request leaves the first group', async ({ openApp, region }) => {
  const gp = await signIn(region, 'gp');
  const { id } = await sendRequest(region, gp);
  const expert = await openApp('internist', { viewport: DESK_VIEWPORT });
  await findRequestRow(expert).click();

  await findButton(expert, 'More actions').click();
  await findButton(expert, 'Redirect to another group').click();
  await chooseOption(expert, 'Expert group', /Dermatology/);
  await findButton(expert, 'Redirect').click();

  await expect(findText(expert, 'No requests yet')).toBeVisible();
  expect((await readRequest(gp, id)).targetGroupId).toBe(region.groupIds.derm);
});

test('a reply being typed survives the cancellation of its request', async ({
  openApp,
  region,
}) => {
  const gp = await signIn(region, 'gp');
  const { id } = await sendRequest(region, gp);
  const expert = await openApp('internist');
  await findRequestRow(expert).click();
  await writeReply(expert, 'Ask question', 'Your question', 'Which dose?');

  await gp.sendCommand(requestRoutes.cancelRequest, { requestId: id });
  await expectStatus(expert, 'Cancelled');
  await findButton(expert, 'Send').click();

  await expect(findText(expert, 'Arrived after the request had ended')).toBeVisible();
});

test('the expert is told when the requester corrects the identity', async ({ openApp, region }) => {
  await sendRequest(region, await signIn(region, 'gp'));
  const requester = await openApp('gp');
  const expert = await openApp('internist');
  await findRequestRow(expert).click();

  await findRequestRow(requester).click();
  await findButton(requester, 'Correct identity').click();
  await findField(requester, 'Last name').fill('Lebrun');
  await findButton(requester, 'Save correction').click();

  await expect(findText(expert, 'LEBRUN Hélène')).toBeVisible();
  await expect(
    findText(expert, 'Identity corrected (was LEBŒUF Hélène, 1 Jan 1950)').first(),
  ).toBeVisible();
});

test('an expert adds to an opinion from the menu of the answered case', async ({
  openApp,
  region,
}) => {
  const { id } = await sendRequest(region, await signIn(region, 'gp'));
  await sendReply(await signIn(region, 'internist'), id, 'opinion');
  const expert = await openApp('internist');
  await findRequestRow(expert).click();

  await findButton(expert, 'More actions').click();
  await findButton(expert, 'Add to the opinion').click();

  await expect(findField(expert, 'Your opinion')).toBeVisible();
});
