import { findButton, findRequestRow, findText } from '../support/app-page';
import { expectNoAxeViolations } from '../support/axe';
import {
  connectConsultation,
  findRoom,
  listCapturedTracks,
  MEDIA_PERMISSIONS,
  observeCallMedia,
  waitForRemoteAudio,
  waitForRemoteVideo,
} from '../support/call-page';
import { createGroup } from '../support/messages';
import { sendRequest } from '../support/requests';
import { signIn } from '../support/user-client';
import { expect, test as base } from './fixtures';

const test = base.extend({
  /** Signs in on a device that allows the camera and the microphone. Media goes by the relay. */
  async openCallApp({ openApp, region }, provide) {
    region.services.relay.transportPolicy = 'relay';
    await provide(async (identifier: string) => {
      const page = await openApp(identifier, MEDIA_PERMISSIONS);
      await observeCallMedia(page);
      return page;
    });
  },
});

test.beforeEach(async ({ region }) => {
  await sendRequest(region, await signIn(region, 'emergency'));
});

test('acceptance 12: both users join the same room, and the end is logged', async ({
  openCallApp,
}) => {
  const requester = await openCallApp('emergency');
  const expert = await openCallApp('internist');

  await test.step('the expert is rung, and accepts', async () => {
    await findRequestRow(requester).click();
    await findButton(requester, 'Start video').click();
    await expect(findText(expert, 'Incoming video call')).toBeVisible();
    await findButton(expert, 'Accept').click();
  });

  await test.step('each decodes the video and hears the audio of the other', async () => {
    await Promise.all([requester, expert].map(waitForRemoteVideo));
    await Promise.all([requester, expert].map(waitForRemoteAudio));
    await expect(findRoom(expert).getByText('Dr Karim Haddad')).toBeVisible();
    await expect(expert.getByRole('timer')).toHaveText(/^\d:\d\d$/);
  });

  await test.step('muting shows at the other end', async () => {
    await findButton(requester, 'Mute').click();
    await expect(findRoom(expert).getByText('Muted')).toBeVisible();
  });

  await test.step('the call continues in a corner of the case', async () => {
    await findButton(expert, 'Show case').click();
    await findButton(expert, 'Take').click();
    await findButton(requester, 'Switch camera').click();
    await waitForRemoteVideo(expert);
  });

  await test.step('hanging up ends every track, and logs the end for each', async () => {
    await findButton(requester, 'Hang up').click();
    for (const page of [requester, expert]) {
      await expect.poll(async () => String(await listCapturedTracks(page))).not.toContain('live');
      await expect(findText(page, 'Left the call')).toHaveCount(2);
      await expect(findText(page, /^Video call ended after \d:\d\d$/)).toBeVisible();
    }
  });
});

test('when two people call each other at once, the camera of the voice caller stays off', async ({
  openCallApp,
  region,
}) => {
  await createGroup(await signIn(region, 'nurse'), [await signIn(region, 'gp')], 'Ward 3');
  const voiceCaller = await openCallApp('nurse');
  const videoCaller = await openCallApp('gp');
  // Neither request reaches the server until both users have pressed their button.
  const heldRoutes = [];
  for (const page of [voiceCaller, videoCaller]) {
    await page.getByRole('tab', { name: 'Messages' }).click();
    await findButton(page, /Ward 3/).click();
    await page.context().route('**/api/calls', (route) => void heldRoutes.push(route));
  }

  await findButton(voiceCaller, 'Voice call').click();
  await findButton(videoCaller, 'Video call').click();
  await expect.poll(() => heldRoutes.length).toBe(2);
  await Promise.all(heldRoutes.map((route) => route.continue()));

  await waitForRemoteVideo(voiceCaller);
  await waitForRemoteAudio(videoCaller);
  expect(await listCapturedTracks(voiceCaller)).toEqual(['audio live']);
});

test('a call reconnects after the server restarts', async ({ openCallApp, region }) => {
  const requester = await openCallApp('emergency');
  const expert = await openCallApp('internist');
  await connectConsultation(requester, expert);
  await waitForRemoteVideo(expert);

  await region.restartServer();
  await findButton(requester, 'Mute').click();

  await expect(findRoom(expert).getByText('Muted')).toBeVisible();
  await waitForRemoteVideo(expert);
});

test('a room that cannot be made shows "Call unavailable", and Retry rings', async ({
  openCallApp,
}) => {
  const page = await openCallApp('emergency');
  await page.context().route('**/api/calls', (route) => route.abort(), { times: 1 });
  await findRequestRow(page).click();

  await findButton(page, 'Start video').click();
  await expect(findText(page, 'Call unavailable')).toBeVisible();
  await expectNoAxeViolations(page);
  await findButton(page, 'Retry').click();

  await expect(findText(page, 'Calling…')).toBeVisible();
});

test('a denied microphone is explained, and nobody is rung', async ({ openApp, region }) => {
  const page = await openApp('emergency', { permissions: [] });
  await findRequestRow(page).click();

  await findButton(page, 'Start video').click();

  await expect(findText(page, 'Microphone not allowed')).toBeVisible();
  expect(await region.db.selectFrom('callSessions').select('id').execute()).toEqual([]);
});
