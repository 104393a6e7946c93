import { MINUTE_MS } from '@tele/contract/common';
import { fillNewRequest, findButton, findRequestRow, findText } from '../support/app-page';
import { sendRequest } from '../support/requests';
import { signIn } from '../support/user-client';
import { expect, test } from './fixtures';

test('acceptance 6: a request sent offline is queued, then sent within a minute of reconnecting', async ({
  openApp,
}) => {
  const page = await openApp('gp', { serviceWorkers: 'allow' });
  await expect(findText(page, 'No requests yet')).toBeVisible();
  await page.context().setOffline(true);
  await fillNewRequest(page);
  await findButton(page, 'Send').click();
  await expect(page.getByTestId('case-status')).toContainText('Queued');
  await findButton(page, 'Back').click();
  await findButton(page, 'Outbox').click();
  await expect(findText(page, 'Queued')).toBeVisible();

  await page.context().setOffline(false);

  await expect(findText(page, 'Everything has been sent')).toBeVisible({ timeout: MINUTE_MS });
  await findButton(page, 'Back').click();
  await expect(findRequestRow(page)).toContainText('Sent');
});

test('the app starts with no network, from a cache that holds only its code', async ({
  openApp,
  region,
}) => {
  await sendRequest(region, await signIn(region, 'gp'));
  const page = await openApp('gp', { serviceWorkers: 'allow' });
  await expect(findRequestRow(page)).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await page.context().setOffline(true);

  await page.reload();

  await expect(findRequestRow(page)).toBeVisible();
  await expect(findText(page, /^Offline, last synced .*\d\d:\d\d$/)).toBeVisible();
  const cachedPaths = await page.evaluate(async () => {
    const openedCaches = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(openedCaches.map((cache) => cache.keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });
  expect(cachedPaths.filter((path) => !path.startsWith('/assets/'))).toEqual(['/index.html']);
});
