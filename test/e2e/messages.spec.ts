import type { Page } from '@playwright/test';
import { findButton, findField, findText } from '../support/app-page';
import { expectNoAxeViolations } from '../support/axe';
import { DESK_VIEWPORT } from '../support/chromium';
import { insertHistory, openPair, sendText } from '../support/messages';
import type { TestRegion } from '../support/region';
import { signIn } from '../support/user-client';
import { expect, test } from './fixtures';

function findMessagesTab(page: Page) {
  return page.getByRole('tab', { name: /^Messages/ });
}

function findThread(page: Page) {
  return page.getByRole('region', { name: 'Conversation' });
}

function findBubble(page: Page, body: string) {
  return findThread(page)
    .getByRole('group')
    .filter({ has: page.getByText(body, { exact: true }) });
}

/** The conversation of the GP and the nurse. Returns a client for the GP. */
async function createConversation(region: TestRegion, messageCount: number) {
  const gp = await signIn(region, 'gp');
  const { id: conversationId } = await openPair(gp, { userId: region.userIds.nurse });
  await insertHistory(region.db, conversationId, messageCount);
  return { gp, conversationId };
}

async function openConversation(page: Page, title: RegExp) {
  await findMessagesTab(page).click();
  await findButton(page, title).click();
}

test('acceptance 10: a text reaches the other user, and is marked read when they open it', async ({
  openApp,
}) => {
  const [gp, nurse] = await Promise.all([openApp('gp'), openApp('nurse')]);
  await findMessagesTab(gp).click();
  await findButton(gp, 'New message').click();
  await findField(gp, 'Search the directory').fill('ines');
  await findButton(gp, /Inès Moreau/).click();

  await findField(gp, 'Message').fill('<b>Room 12</b> at 14:00?');
  await findButton(gp, 'Send').click();

  await expect(findMessagesTab(nurse)).toHaveAccessibleName(/1 unread/);
  await expect(findBubble(gp, '<b>Room 12</b> at 14:00?')).toContainText('Sent');
  await openConversation(nurse, /Dr Paul Garnier/);
  await expect(findBubble(nurse, '<b>Room 12</b> at 14:00?')).toBeVisible();
  await expect(findBubble(gp, '<b>Room 12</b> at 14:00?')).toContainText('Read');
});

test('at desk width, a new group opens beside the list and each conversation keeps its draft', async ({
  openApp,
  region,
}) => {
  await createConversation(region, 1);
  const page = await openApp('nurse', { viewport: DESK_VIEWPORT });
  await openConversation(page, /Dr Paul Garnier/);
  await findField(page, 'Message').fill('Half a thought');

  await findButton(page, 'New message').click();
  await findButton(page, 'New group').click();
  await findField(page, 'Search the directory').fill('stroke');
  await findButton(page, /^Dr Claire Vasseur/).click();
  await findButton(page, /^Dr Hugo Marchal/).click();
  await findButton(page, 'Next').click();
  await findField(page, 'Group name').fill('Night team');
  await findButton(page, 'Create group').click();

  await expect(findButton(page, /3 members/)).toBeVisible();
  await expect(findField(page, 'Message')).toHaveValue('');
  await findButton(page, /Draft: Half a thought/).click();
  await expect(findField(page, 'Message')).toHaveValue('Half a thought');
});

test('a message sent offline fails after 2 minutes, and Retry delivers it', async ({
  openApp,
  region,
}) => {
  await createConversation(region, 1);
  const page = await openApp('nurse', { hasFakeClock: true });
  await openConversation(page, /Dr Paul Garnier/);
  await page.context().setOffline(true);

  await findField(page, 'Message').fill('From the basement');
  await findButton(page, 'Send').click();
  await expect(findBubble(page, 'From the basement')).toContainText('Sending');
  await page.clock.fastForward('02:00');
  await expect(findBubble(page, 'From the basement')).toContainText('Failed');

  await page.context().setOffline(false);
  await findButton(page, 'Retry').click();
  await expect(findBubble(page, 'From the basement')).toContainText('Sent');
});

test('a long conversation opens at its end, and scrolling back leaves new messages unread', async ({
  openApp,
  region,
}) => {
  const { gp, conversationId } = await createConversation(region, 10_000);
  const page = await openApp('nurse');
  await openConversation(page, /Dr Paul Garnier/);
  await expect(findBubble(page, 'Message 10000')).toBeInViewport();

  await findThread(page).hover();
  await expect(async () => {
    await page.mouse.wheel(0, -600);
    await expect(findThread(page)).toContainText(/Message 99[0-3]\d/, { timeout: 50 });
  }).toPass({ intervals: [50] });
  await sendText(gp, conversationId, 'Just arrived');

  await expect(page.getByRole('img', { name: '1 unread' })).toBeVisible();
  await findButton(page, 'Go to the latest message').click();
  await expect(findBubble(page, 'Just arrived')).toBeInViewport();
});

test('a voice note is recorded, heard, sent, and played by the recipient', async ({
  openApp,
  region,
}) => {
  await createConversation(region, 1);
  const [nurse, gp] = await Promise.all([
    openApp('nurse', { permissions: ['microphone'] }),
    openApp('gp'),
  ]);
  const expectProgress = (page: Page) =>
    expect(page.getByRole('progressbar', { name: 'Playback position' })).not.toHaveAttribute(
      'aria-valuenow',
      '0',
    );
  await openConversation(nurse, /Dr Paul Garnier/);

  await findButton(nurse, 'Record a voice note').click();
  await expect(nurse.getByRole('timer')).not.toContainText(/0:0[01] /);
  await findButton(nurse, 'Stop').click();
  await findButton(nurse, 'Play').click();
  await expectProgress(nurse);
  await findButton(nurse, 'Send the voice note').click();

  await openConversation(gp, /Voice note/);
  await findButton(gp, 'Play').click();
  await expectProgress(gp);
  await expectNoAxeViolations(gp);
});

test('a denied microphone is explained', async ({ openApp, region }) => {
  await createConversation(region, 1);
  const page = await openApp('nurse', { permissions: [] });
  await openConversation(page, /Dr Paul Garnier/);

  await findButton(page, 'Record a voice note').click();

  await expect(findText(page, /allow this app to use the microphone/)).toBeVisible();
});
