import type { Page } from '@playwright/test';
import { ALERT_REPEAT_INTERVAL_MS } from '@tele/contract/alerts';
import { fillNewRequest, findButton, findField, findText } from '../support/app-page';
import { lockOnPage, unlockOnPage } from '../support/lock';
import { readRequest, sendRequest } from '../support/requests';
import { signIn } from '../support/user-client';
import { expect, test } from './fixtures';

const OFFLINE_WARNING = 'Offline. Alerts may not reach this device.';

/** Returns a function that tells whether the page has an audio context running. */
async function watchSound(page: Page) {
  const statesById = new Map<string, string>();
  const devTools = await page.context().newCDPSession(page);
  for (const event of ['WebAudio.contextCreated', 'WebAudio.contextChanged'] as const) {
    devTools.on(event, ({ context }) => statesById.set(context.contextId, context.contextState));
  }
  await devTools.send('WebAudio.enable');
  return () => [...statesById.values()].includes('running');
}

/** Headless Chromium has no notification centre. Returns a function that taps the notification. */
async function installNotificationStandIn(page: Page) {
  const shownNotifications = await page.evaluateHandle(() => {
    const notifications: EventTarget[] = [];
    class Notification extends EventTarget {
      constructor() {
        super();
        notifications.push(this);
      }
      close() {}
    }
    Object.assign(window, { Notification: Object.assign(Notification, { permission: 'granted' }) });
    return notifications;
  });
  return () =>
    page.waitForFunction(
      ([notification]) => notification?.dispatchEvent(new Event('click')),
      shownNotifications,
    );
}

test('an alert takes over the screen with sound, and keeps what was being typed', async ({
  openApp,
  region,
}) => {
  const page = await openApp('neurologist');
  const isSounding = await watchSound(page);
  await fillNewRequest(page);
  const requester = await signIn(region, 'emergency');

  const { id } = await sendRequest(region, requester, { type: 'stroke' });

  await expect.poll(isSounding).toBe(true);
  await page.getByRole('alertdialog').getByRole('button', { name: 'Take the case' }).click();
  await expect.poll(isSounding).toBe(false);
  await expect
    .poll(() => readRequest(requester, id))
    .toMatchObject({ assignedExpert: { id: region.userIds.neurologist } });
  await findButton(page, 'Back').click();
  await expect(findField(page, 'Clinical question')).toHaveValue('Should the treatment change?');
});

test('a locked app sounds, and a tapped notification opens its case after unlocking', async ({
  openApp,
  region,
}) => {
  const page = await openApp('neurologist');
  const isSounding = await watchSound(page);
  const tapNotification = await installNotificationStandIn(page);
  await lockOnPage(page);
  const requester = await signIn(region, 'emergency');

  const { id } = await sendRequest(region, requester, { type: 'stroke' });

  await expect.poll(isSounding).toBe(true);
  await tapNotification();
  await expect(findText(page, 'Urgent request. Unlock to see it.')).toBeVisible();
  await expect(page.getByRole('alertdialog')).toBeHidden();
  expect(await readRequest(requester, id)).toMatchObject({ status: 'sent' });
  await unlockOnPage(page);
  await expect(page.getByTestId('case-status')).toContainText('Received');
});

test('the lock screen tells an expert on duty that it is offline', async ({ openApp }) => {
  const page = await openApp('neurologist');
  await lockOnPage(page);

  await page.context().setOffline(true);

  await expect(findText(page, OFFLINE_WARNING)).toBeVisible();
});

test.describe('a browser reloaded while locked', () => {
  let page: Page;

  test.beforeEach(async ({ openApp }) => {
    page = await openApp('neurologist');
    await lockOnPage(page);
    await page.reload();
    // Also the gesture that allows sound.
    await findText(page, 'Enter your password to continue').click();
  });

  test('notifies of an alert, and shows it after unlocking', async ({ region }) => {
    const tapNotification = await installNotificationStandIn(page);

    await sendRequest(region, await signIn(region, 'emergency'), { type: 'stroke' });

    await tapNotification();
    await unlockOnPage(page);
    await expect(findButton(page, 'Take the case')).toBeVisible();
  });

  test('sounds a silenced alert again at its repeat', async ({ region }) => {
    const isSounding = await watchSound(page);
    await sendRequest(region, await signIn(region, 'emergency'), { type: 'stroke' });
    await expect.poll(isSounding).toBe(true);
    await findButton(page, 'Silence').click();
    await expect.poll(isSounding).toBe(false);

    region.clock.advanceBy(ALERT_REPEAT_INTERVAL_MS);

    await expect.poll(isSounding).toBe(true);
  });

  test('says when it is offline', async () => {
    await page.context().setOffline(true);

    await expect(findText(page, OFFLINE_WARNING)).toBeVisible();
  });

  test('says when its session ends, since alerts then stop', async ({ region }) => {
    region.clock.advanceBy(region.services.sessionLifetimesMs.browser);

    await expect(findText(page, 'Your session has ended.')).toBeVisible();
  });
});
