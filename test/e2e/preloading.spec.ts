import type { Page } from '@playwright/test';
import { requestRoutes } from '@tele/contract/requests';
import { findButton, findField, findRequestRow, findText } from '../support/app-page';
import { attachSeries } from '../support/archive';
import { sendPhotoRequest } from '../support/attachments';
import { DESK_VIEWPORT } from '../support/chromium';
import { buildPatient, buildReply, sendReply, sendRequest } from '../support/requests';
import { signIn } from '../support/user-client';
import { buildKeyImage, generateNumberedSeries } from '../viewer/series';
import { expect, test } from './fixtures';

/** A path with an id, or the viewer's. The session's background calls have neither. */
const CASE_URL_PATTERN = /\/[\da-f]{8}-|\/viewer\//;
const LONG_HISTORY = 'A line of the history.\n'.repeat(60);

/** Holds the row until its hidden case is discarded, and returns the calls made for that case. */
async function listCallsDuringPress(page: Page) {
  const calledUrls: string[] = [];
  page.on('request', (request) => calledUrls.push(request.url()));
  const caseStatus = page.getByTestId('case-status');

  await findRequestRow(page).hover();
  await page.clock.pauseAt(Date.now() + 5000);
  await page.mouse.down();
  await expect(caseStatus).toBeAttached();
  await expect(caseStatus).toBeHidden();
  await page.clock.resume();
  await expect(caseStatus).not.toBeAttached();
  return calledUrls.filter((url) => CASE_URL_PATTERN.test(url));
}

test('a pressed request is not reported as opened, and its photo is not downloaded', async ({
  openApp,
  region,
}) => {
  await sendPhotoRequest(region, await signIn(region, 'gp'));
  const expert = await openApp('dermatologist', { hasFakeClock: true });

  expect(await listCallsDuringPress(expert)).toEqual([]);
});

test('a pressed closed request loads neither its attachments nor its key image', async ({
  openApp,
  region,
}) => {
  const requester = await signIn(region, 'emergency');
  const expert = await signIn(region, 'internist');
  const { requestId, attachmentId } = await attachSeries(
    region,
    requester,
    generateNumberedSeries(1),
  );
  const reply = { ...buildReply('opinion'), keyImages: [buildKeyImage(attachmentId)] };
  await expert.sendCommand(requestRoutes.addReply, { requestId, reply });
  await expert.sendCommand(requestRoutes.closeRequest, { requestId });
  const page = await openApp('emergency', { hasFakeClock: true });

  expect(await listCallsDuringPress(page)).toEqual([]);
});

test('an unread case opens at its last reply for the requester, even after a press on another', async ({
  openApp,
  region,
}) => {
  const gp = await signIn(region, 'gp');
  const expert = await signIn(region, 'internist');
  const unreadRequest = await sendRequest(region, gp, { history: LONG_HISTORY });
  await sendReply(expert, unreadRequest.id, 'opinion', 'Start compression.');
  const patient = buildPatient({ birthDate: '1960-01-01' });
  await sendReply(gp, (await sendRequest(region, gp, { patient })).id, 'info');
  const requester = await openApp('gp', { hasFakeClock: true });
  await requester.clock.pauseAt(Date.now() + 5000);
  await findButton(requester, /H\. L\. 1960/).dragTo(findButton(requester, 'Refresh'));
  await expect(requester.getByTestId('case-status')).toBeAttached();

  await findRequestRow(requester).click();
  await requester.clock.resume();

  await expect(findText(requester, 'Start compression.')).toBeInViewport();
});

test('a case that an alert opens in place of a scrolled one starts at its top', async ({
  openApp,
  region,
}) => {
  const requester = await signIn(region, 'emergency');
  await sendRequest(region, requester, {
    history: LONG_HISTORY,
    targetGroupId: region.groupIds.stroke,
  });
  const expert = await openApp('neurologist');
  await findRequestRow(expert).click();
  await findText(expert, 'Timeline').scrollIntoViewIfNeeded();
  await sendRequest(region, requester, { type: 'stroke', history: LONG_HISTORY });

  await findButton(expert, 'Open').click();

  await expect(expert.getByTestId('case-status').filter({ hasText: 'Urgent' })).toBeInViewport();
});

test('an empty reply has the focus when its case reopens', async ({ openApp, region }) => {
  await sendRequest(region, await signIn(region, 'gp'));
  const expert = await openApp('internist');
  await findRequestRow(expert).click();
  await findButton(expert, 'Reply').click();
  await findField(expert, 'Your opinion').waitFor();
  await findButton(expert, 'Back').click();

  await findRequestRow(expert).click();

  await expect(findField(expert, 'Your opinion')).toBeFocused();
});

test('a window that was widened renders a case only once', async ({ openApp, region }) => {
  await sendRequest(region, await signIn(region, 'gp'));
  const expert = await openApp('internist');
  await expert.setViewportSize(DESK_VIEWPORT);
  await findText(expert, 'Select a request').waitFor();

  await findRequestRow(expert).click();
  await findButton(expert, 'Reply').waitFor();

  // `toHaveCount` would retry until a second copy had been discarded.
  expect(await expert.getByTestId('case-status').count()).toBe(1);
});
