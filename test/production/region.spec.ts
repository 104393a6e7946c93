import type { Page } from '@playwright/test';
import { portalRoutes } from '@tele/contract/portal';
import { SAMPLE_PASSWORD } from '../../dev/sample/directory';
import { readIdentity } from '../../server/src/archive/dicom/study-attributes';
import { countPdfImages, extractPageTexts } from '../interop/support/poppler';
import { listPasswordLinks } from '../support/accounts';
import {
  chooseOption,
  findButton,
  findField,
  findRequestRow,
  findText,
  signInOnPage,
} from '../support/app-page';
import { createJpeg } from '../support/attachments';
import { readReceivedMedia, waitForRemoteVideo } from '../support/call-page';
import { fileRequest, registerPortal } from '../support/portal';
import { buildPatient, sendRequest } from '../support/requests';
import { signIn } from '../support/user-client';
import { waitUntil } from '../support/wait-until';
import { generateNumberedSeries } from '../viewer/series';
import { findViewer, readCenterGrey, waitForAllSlices } from '../viewer/viewer-page';
import { expect, test } from './support/fixtures';
import { createFirstAdministrator, fillDirectory, storeSeries } from './support/operator';

const OPINION = 'Venous ulcer: apply compression.';

async function choosePassword(page: Page) {
  await findField(page, 'New password').fill(SAMPLE_PASSWORD);
  await findButton(page, 'Save password').click();
  await findButton(page, 'Go to sign-in').click();
  await findButton(page, 'Continue').waitFor();
}

test('an empty database becomes a working region', async ({ deploy, openBrowser, orthanc }) => {
  const deployment = await deploy();
  await deployment.startServer();

  async function signInFromInvitation(identifier: string) {
    const link = await waitUntil(() => listPasswordLinks(deployment, identifier).at(-1));
    const page = await openBrowser(link.href);
    await choosePassword(page);
    await signInOnPage(page, deployment, identifier);
    return page;
  }

  const admin = await test.step('one command makes the first administrator', async () => {
    await choosePassword(await openBrowser(await createFirstAdministrator(deployment)));
    return signIn(deployment, 'admin');
  });

  const directory = await test.step('the staff list is imported', () =>
    fillDirectory(admin, orthanc));

  const [requester, expert] = await test.step('the invited users sign in', () =>
    Promise.all(['gp', 'dermatologist'].map(signInFromInvitation)));

  const portal = await registerPortal(deployment, admin);
  const { requestId } = await test.step('the expert sees the portal’s photo', async () => {
    const filed = await fileRequest(directory, portal, { type: 'derm' });
    await portal.uploadAttachment(filed, await createJpeg());
    await findRequestRow(expert).click();
    await expect(findButton(expert, /^Photo/).locator('img')).toHaveJSProperty('naturalWidth', 64);
    return filed;
  });

  await test.step('the requester adds a series from Orthanc', async () => {
    const series = generateNumberedSeries(21);
    await storeSeries(orthanc, series);
    await findRequestRow(requester).click();
    await findButton(requester, 'Add info').click();
    await findField(requester, 'Information to add').fill('The CT is attached.');
    await findButton(requester, 'Archive import').click();
    await findField(requester, 'Patient ID').fill(readIdentity(series.summary).localId);
    await findButton(requester, 'Search').click();
    await requester.getByRole('checkbox', { name: /Generated series/ }).click();
    await findButton(requester, 'Attach 1 series').click();
    await findButton(requester, 'Send').click();
  });

  await test.step('the expert views the series and pins a slice', async () => {
    await findButton(expert, /Generated series.*21 images/).click();
    const viewer = findViewer(expert);
    await waitForAllSlices(viewer);
    await expect.poll(() => readCenterGrey(viewer)).toBe(10);
    await findButton(viewer, 'Pin').click();
    await findButton(expert, 'Back').click();
  });

  await test.step('the opinion reaches the requester and the portal', async () => {
    await findButton(expert, 'Reply').click();
    await findField(expert, 'Your opinion').fill(OPINION);
    await chooseOption(expert, 'Conclusion', 'Advice');
    await findButton(expert, 'Send').click();
    await expect(findText(requester, OPINION)).toBeVisible();
    expect(await portal.callRoute(portalRoutes.getPortalRequest, { requestId })).toMatchObject({
      status: 'answered',
    });
  });

  await test.step('the PDF has the opinion, the key image and the photo', async () => {
    const pdf = await portal.downloadReport({ requestId, format: 'pdf' });
    expect(extractPageTexts(pdf)[0]).toContain(OPINION);
    expect(countPdfImages(pdf)).toBe(2);
  });

  await test.step('the case screen opens the PDF', async () => {
    await findButton(requester, 'Report').click();
    const [response] = await Promise.all([
      requester.context().waitForEvent('response', (event) => /\/report\/pdf\?/.test(event.url())),
      findButton(requester, /^PDF report/).click(),
    ]);
    expect(response.headers()['content-type']).toBe('application/pdf');
  });

  await test.step('a video call goes through coturn', async () => {
    const patient = buildPatient({ firstName: 'Anne', lastName: 'Bertin' });
    await sendRequest(directory, await signIn(deployment, 'gp'), { type: 'derm', patient });
    await findButton(requester, 'Back').click();
    await findButton(requester, /A\. B\. 1950/).click();
    await findButton(requester, 'Start video').click();
    await findButton(expert, 'Accept').click();
    await Promise.all([requester, expert].map(waitForRemoteVideo));
    expect(await readReceivedMedia(expert)).toMatchObject({ relayProtocol: 'udp' });
    await findButton(requester, 'Hang up').click();
  });

  expect(deployment.getServerLog()).not.toMatch(/Lebœuf|1950-01-01|"level":50/i);
});
