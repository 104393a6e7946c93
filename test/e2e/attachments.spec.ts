import {
  fillLesion,
  fillNewRequest,
  findButton,
  findField,
  findRequestRow,
  findText,
  signInOnPage,
} from '../support/app-page';
import { expectNoAxeViolations } from '../support/axe';
import { createJpeg, createPdf, readDicomTags } from '../support/attachments';
import { dumpBrowserStorage, fillBrowserStorage } from '../support/browser-storage';
import { DESK_VIEWPORT } from '../support/chromium';
import { attachFiles, findThumbnails, takePhotos, WITH_CAMERA } from '../support/photo-page';
import { sendRequest } from '../support/requests';
import { signIn } from '../support/user-client';
import { expect, test } from './fixtures';

/** Above any record of this test, and far below a photo. */
const MAX_RECORD_BYTES = 8000;

test('acceptance 4: a denied camera gets an explanation and a settings link', async ({
  openApp,
}) => {
  const page = await openApp('nurse');
  await fillNewRequest(page);

  await findButton(page, 'Camera').click();

  await expect(findText(page, 'Camera access is off')).toBeVisible();
  await findButton(page, 'Open settings').click();
  await expect(findText(page, /allow Camera for this site/)).toBeVisible();
  await expectNoAxeViolations(page);
});

test('acceptance 5: a photo is unreadable on the device until it is uploaded, then gone', async ({
  openApp,
  region,
}) => {
  const page = await openApp('nurse', {
    ...WITH_CAMERA,
    timezoneId: 'America/Martinique',
    serviceWorkers: 'allow',
    usesSignInScreens: true,
  });
  const countLargeValues = async () =>
    (await dumpBrowserStorage(page)).values.filter(({ length }) => length > MAX_RECORD_BYTES)
      .length;
  await fillNewRequest(page, 'Dermatology');
  await fillLesion(page);
  await page.context().setOffline(true);

  await findButton(page, 'Camera').click();
  await expect(findText(page, 'LEBŒUF Hélène')).toBeVisible();
  await expect(findText(page, /^Overview:/)).toBeVisible();
  await takePhotos(page);
  await findButton(page, 'Send').click();

  const { values, ...otherStorage } = await dumpBrowserStorage(page);
  expect(Buffer.concat(values).toString()).not.toMatch(/JFIF|\/9j\/|Lebœuf|Hélène|1950-01/);
  expect(otherStorage).toEqual({ fileNames: [], cachedApiUrls: [] });
  expect(await countLargeValues()).toBeGreaterThan(0);

  await page.context().setOffline(false);

  await expect(findText(page, /^Uploaded$/)).toBeVisible();
  await expect.poll(countLargeValues).toBe(0);
  const { id } = await region.db.selectFrom('attachments').select('id').executeTakeFirstOrThrow();
  expect(await readDicomTags(await signIn(region, 'nurse'), id)).toMatchObject({
    PatientBirthDate: '19500101',
    SeriesDescription: 'Overview',
  });
});

test('a full disk is reported before the photo is confirmed', async ({ openApp, region }) => {
  const page = await openApp(undefined, { ...WITH_CAMERA, hasOwnContext: true });
  // Chromium caches an origin's free space, so the quota is set on one that it has not yet used.
  const origin = region.url.replace('127.0.0.1', 'localhost');
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 1_000_000 });
  await page.goto(origin);
  await signInOnPage(page, region, 'nurse');
  await fillNewRequest(page);
  await findButton(page, 'Camera').click();
  await findButton(page, 'Take photo').click();
  await fillBrowserStorage(page);

  await findButton(page, 'Yes, use photo').click();

  await expect(findText(page, /This photo is NOT saved/)).toBeVisible();
  await devTools.send('Storage.overrideQuotaForOrigin', { origin });
  await findButton(page, 'Yes, use photo').click();
  await expect(findText(page, '1 of 20 saved')).toBeVisible();
});

test('a mismatch shows both identities, and the photo stays with its own patient', async ({
  openApp,
}) => {
  const page = await openApp('nurse', { ...WITH_CAMERA, viewport: DESK_VIEWPORT });
  await fillNewRequest(page);
  await findButton(page, 'Camera').click();
  await takePhotos(page);
  await findField(page, 'Last name').fill('Martin');

  await findButton(page, 'Send').click();

  await expect(page.getByRole('dialog')).toContainText(/Last name · differs\s*Martin\s*Lebœuf/);
  await expectNoAxeViolations(page);
  await findButton(page, 'Send without these images').click();
  await expect(page.getByTestId('case-status')).toContainText('Sent');
  await expect(findButton(page, 'Photo 1')).toBeHidden();
  await fillNewRequest(page);
  await findButton(page, 'Round images').click();
  await expectNoAxeViolations(page);
  await findButton(page, 'Attach (1)').click();
  await expect(findButton(page, 'Photo 1')).toBeVisible();
});

test('files added to a request reach the expert, who sees two photos side by side', async ({
  openApp,
  region,
}) => {
  await sendRequest(region, await signIn(region, 'gp'), { type: 'derm' });
  const requester = await openApp('gp');
  const expert = await openApp('dermatologist', { viewport: DESK_VIEWPORT });
  await findRequestRow(requester).click();
  await findButton(requester, 'Add info').click();

  await attachFiles(requester, [
    { name: 'dermoscopy-1.jpg', buffer: await createJpeg() },
    { name: 'dermoscopy-2.jpg', buffer: await createJpeg() },
    { name: 'biopsy.pdf', buffer: createPdf() },
  ]);
  await findButton(requester, 'Send').click();

  await findRequestRow(expert).click();
  await expect(findText(expert, 'biopsy.pdf')).toBeVisible();
  await expect(findThumbnails(expert)).toHaveCount(2);
  await findButton(expert, 'Photo 1').click();
  await findButton(expert, 'Side by side').click();
  await expect(expert.getByRole('img', { name: /^Photo · \d \/ 2$/ })).toHaveCount(2);
});
