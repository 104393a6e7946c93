import { chromium, type Browser, type Page } from '@playwright/test';
import { WEB_BUILD_DIRECTORY } from '../../server/src/paths';
import { callSettingsSchema, createCallServices } from '../../server/src/production/calls';
import { findButton, findRequestRow, signInOnPage } from '../support/app-page';
import {
  connectConsultation,
  findRoom,
  MEDIA_PERMISSIONS,
  observeCallMedia,
  readReceivedMedia,
  waitForRemoteAudio,
  waitForRemoteVideo,
} from '../support/call-page';
import { chromiumLaunchOptions, PHONE_VIEWPORT } from '../support/chromium';
import { registerCleanup } from '../support/cleanup';
import { buildProduction } from '../support/production-server';
import { startRegion, type TestRegion } from '../support/region';
import { sendRequest } from '../support/requests';
import { startServerProcess } from '../support/server-process';
import { signIn } from '../support/user-client';
import { waitUntil } from '../support/wait-until';
import { startCoturn, type Coturn } from './support/coturn';
import { startLossyUdpProxy } from './support/lossy-udp-proxy';

jest.setTimeout(180_000);

const stopAfterTest = registerCleanup();
let coturn: Coturn;
let browser: Browser;

beforeAll(async () => {
  buildProduction();
  coturn = await startCoturn();
  const args = [...chromiumLaunchOptions.args, ...coturn.chromiumArgs];
  browser = await chromium.launch({ ...chromiumLaunchOptions, args });
});
afterAll(async () => {
  await browser.close();
  await coturn.stop();
});

async function startRegionWithRequest(turnUrl: string) {
  const settings = callSettingsSchema.parse({ TURN_URLS: turnUrl, TURN_SECRET: coturn.secret });
  const region = await stopAfterTest(
    startRegion({ ...createCallServices(settings), webDirectory: WEB_BUILD_DIRECTORY }),
  );
  await sendRequest(region, await signIn(region, 'emergency'));
  return region;
}

async function openApp(region: Pick<TestRegion, 'url' | 'inbox'>, identifier: string) {
  const page = await browser.newPage({ ...MEDIA_PERMISSIONS, viewport: PHONE_VIEWPORT });
  await stopAfterTest(Promise.resolve({ stop: () => page.close() }));
  await observeCallMedia(page);
  await page.goto(region.url);
  await signInOnPage(page, region, identifier);
  return page;
}

async function openConsultation(region: TestRegion, expertUrl = region.url) {
  const requester = await openApp(region, 'emergency');
  const expert = await openApp({ ...region, url: expertUrl }, 'internist');
  await connectConsultation(requester, expert);
  return [requester, expert];
}

async function waitForRemoteMedia(pages: Page[]) {
  await Promise.all(pages.map(waitForRemoteVideo));
  await Promise.all(pages.map(waitForRemoteAudio));
}

test.each(['udp', 'tcp', 'tls'])(
  'acceptance 12: each browser sees and hears the other through coturn over %s',
  async (relayProtocol) => {
    const pages = await openConsultation(await startRegionWithRequest(coturn.urls[relayProtocol]));

    await waitForRemoteMedia(pages);

    for (const page of pages)
      expect(await readReceivedMedia(page)).toMatchObject({ relayProtocol });
  },
);

test('each browser sees and hears the other from a different server process', async () => {
  const region = await startRegionWithRequest(coturn.urls.udp);
  const secondServer = await stopAfterTest(startServerProcess(region));

  await waitForRemoteMedia(await openConsultation(region, secondServer.url));
});

test('video and audio resume after the relay has dropped the link', async () => {
  const pages = await openConsultation(await startRegionWithRequest(coturn.urls.udp));
  await waitForRemoteMedia(pages);

  await coturn.restart();

  for (const page of pages) {
    await page.waitForFunction(() => window.observedMedia.connections.length > 1);
  }
  await waitForRemoteMedia(pages);
});

test('packet loss shows the weak-link sign', async () => {
  const proxy = await stopAfterTest(startLossyUdpProxy(coturn.port));
  const [requester] = await openConsultation(
    await startRegionWithRequest(`turn:127.0.0.1:${proxy.port}`),
  );
  await waitForRemoteVideo(requester);

  proxy.setLossRatio(0.2);

  await findRoom(requester).getByText('Weak connection').waitFor();
});

test('each of four people sees the other three', async () => {
  const region = await startRegionWithRequest(coturn.urls.udp);
  const pages = await openConsultation(region);

  for (const identifier of ['gp', 'nurse']) {
    const membership = { groupId: region.groupIds.generic, userId: region.userIds[identifier] };
    await region.db.insertInto('groupMembers').values(membership).execute();
    const page = await openApp(region, identifier);
    await findRequestRow(page).click();
    await findButton(page, 'Join call').click();
    pages.push(page);
  }

  for (const page of pages) {
    await waitUntil(
      () =>
        findRoom(page)
          .locator('.peer video')
          .evaluateAll((videos) => videos.filter((video) => video.videoWidth > 0).length === 3),
      60_000,
    );
  }
});
