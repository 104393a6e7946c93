import { alertRoutes } from '@tele/contract/alerts';
import { HOUR_MS } from '@tele/contract/common';
import { feedRoutes } from '@tele/contract/feed';
import { registerCleanup } from '../support/cleanup';
import { startHeadlessApp } from '../support/headless-app';
import { startRegion } from '../support/region';
import { signIn } from '../support/user-client';
import { waitUntil } from '../support/wait-until';

const stopAfterTest = registerCleanup();
let region, gp;

beforeAll(async () => {
  region = await startRegion();
  gp = await signIn(region, 'gp');
});
afterAll(() => region.stop());

test('a device that names the current version is not sent the shared documents again', async () => {
  const { page, documentsVersion } = await gp.callRoute(feedRoutes.readFeed, {});

  const update = await gp.callRoute(feedRoutes.readFeed, { ...page.cursor, documentsVersion });

  expect(update.documents).toBeUndefined();
});

test('a device that was offline during a change receives the new version', async () => {
  await region.db.updateTable('users').set({ onDutyUntil: null }).execute();
  const app = await stopAfterTest(startHeadlessApp(region, 'nurse'));
  const { feed, connection } = app.session;
  const previousVersion = feed.getDocumentsVersion();
  const expert = await signIn(region, 'internist');

  app.proxy.setOffline(true);
  const until = new Date(region.clock.now() + HOUR_MS).toISOString();
  await expert.callRoute(alertRoutes.startDuty, { until });
  app.proxy.setOffline(false);
  connection.reconnect();
  await waitUntil(() => feed.getDocumentsVersion() !== previousVersion);

  const { documentsVersion } = await gp.callRoute(feedRoutes.readFeed, {});
  expect(feed.getDocumentsVersion()).toBe(documentsVersion);
});
