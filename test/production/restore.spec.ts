import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';
import type { Page } from '@playwright/test';
import { adminRoutes } from '@tele/contract/admin';
import { portalRoutes } from '@tele/contract/portal';
import { viewerRoutes } from '@tele/contract/viewer';
import { range } from 'es-toolkit/math';
import { PROJECT_DIRECTORY } from '../../scripts/shipped-modules';
import { findButton, findField, findRequestRow, findText, signInOnPage } from '../support/app-page';
import { sendRequestWithSeries } from '../support/archive';
import { downloadAttachment, listAttachments, sendPhotoRequest } from '../support/attachments';
import { registerPortal } from '../support/portal';
import { buildPatient, readRequest, sendReply, sendRequest } from '../support/requests';
import { signIn, type UserClient } from '../support/user-client';
import { buildKeyImage, generateNumberedSeries } from '../viewer/series';
import { runShellScript, type Deployment } from './support/deployment';
import { expect, test } from './support/fixtures';
import {
  acceptInvitation,
  createFirstAdministrator,
  fillDirectory,
  storeSeries,
} from './support/operator';

const SLICE_COUNT = 5;
const LOSS_NOTICE = 'The server has lost some recent work';

/** The shell block under `heading` in docs/backup.md. */
function readDocumentedScript(heading: string) {
  const page = readFileSync(path.join(PROJECT_DIRECTORY, 'docs/backup.md'), 'utf8');
  return /```sh\n(.*?)```/s.exec(page.split(`\n## ${heading}\n`)[1])[1];
}

function runDocumentedProcedure(heading: 'Backup' | 'Restore', { settings }: Deployment) {
  return runShellScript(
    readDocumentedScript('Reaching the bucket') + readDocumentedScript(heading),
    {
      ...settings,
      BACKUP_DIRECTORY: test.info().outputPath('backup'),
      KEYS_FILE: test.info().outputPath('keys'),
    },
  );
}

/** The record of a request, with the content of each photo and slice. */
async function readWholeCase(client: UserClient, requestId: string) {
  const attachments = await listAttachments(client, requestId);
  const images = attachments.flatMap(({ id, kind }) =>
    kind === 'photo'
      ? [downloadAttachment(client, id, 'dicom'), downloadAttachment(client, id, 'thumbnail')]
      : range(SLICE_COUNT).map((frameIndex) =>
          client.callRoute(viewerRoutes.renderKeyImage, {
            keyImage: buildKeyImage(id, { frameIndex }),
          }),
        ),
  );
  return {
    attachments,
    images: await Promise.all(images),
    record: await readRequest(client, requestId),
  };
}

async function expectLostWork(page: Page, expectedLines: string[]) {
  await findButton(page, 'Review').click();
  await expect(findText(page.getByRole('dialog'), / · /)).toHaveText(expectedLines);
  await findButton(page, 'I have dealt with this').click();
  await expect(findText(page, LOSS_NOTICE)).toHaveCount(0);
}

test('a region is restored from its backup', async ({ deploy, openBrowser, orthanc }) => {
  const original = await deploy();
  await createFirstAdministrator(original);
  await original.startServer();
  const admin = await acceptInvitation(original, 'admin');
  const directory = await fillDirectory(admin, orthanc);
  const portal = await registerPortal(original, admin);
  const requester = await acceptInvitation(original, 'gp');
  const expert = await acceptInvitation(original, 'dermatologist');

  async function openApp(identifier: string) {
    const page = await openBrowser(original.url);
    await signInOnPage(page, original, identifier);
    return page;
  }

  const requestIds = await test.step('a series and a photo are sent', async () => {
    const series = generateNumberedSeries(SLICE_COUNT);
    await storeSeries(orthanc, series);
    const { requestId } = await sendRequestWithSeries(directory, requester, series, {
      type: 'derm',
    });
    await expect
      .poll(() => listAttachments(requester, requestId))
      .toMatchObject([{ uploadState: 'uploaded' }]);
    const patient = buildPatient({ firstName: 'Anne', lastName: 'Bertin' });
    const { request } = await sendPhotoRequest(directory, requester, { patient });
    await sendReply(expert, request.id, 'opinion');
    return [requestId, request.id];
  });
  const readCases = (client: UserClient) =>
    Promise.all(requestIds.map((id) => readWholeCase(client, id)));

  // The backup holds the requester's session and not the expert's, which end in different ways.
  const requesterPage = await openApp('gp');
  const expectedCases = await readCases(requester);
  await test.step('the backup is made', () => runDocumentedProcedure('Backup', original));
  const expertPage = await openApp('dermatologist');

  await test.step('both browsers get ahead of the backup', async () => {
    await sendReply(expert, requestIds[0], 'opinion');
    const patient = buildPatient({ firstName: 'Yves', lastName: 'Zeller' });
    await sendRequest(directory, requester, { type: 'derm', patient });
    await expect(findButton(requesterPage, /Y\. Z\. 1950/)).toBeVisible();
    await expect(findButton(expertPage, /Y\. Z\. 1950/)).toBeVisible();
  });

  await test.step('the server is lost, and the requester writes offline', async () => {
    await original.destroy();
    await findRequestRow(requesterPage).click();
    await findButton(requesterPage, 'Add info').click();
    await findField(requesterPage, 'Information to add').fill('Written during the outage.');
    await findButton(requesterPage, 'Send').click();
  });

  const restored = await test.step('the backup is restored on a new host', async () => {
    const keys = parseEnv(readFileSync(test.info().outputPath('keys'), 'utf8'));
    const deployment = await deploy({ ...keys, PORT: original.settings.PORT });
    await runDocumentedProcedure('Restore', deployment);
    await deployment.startServer();
    return deployment;
  });

  await test.step('every record and image opens as it did', async () => {
    expect(await readCases(await signIn(restored, 'gp'))).toEqual(expectedCases);
  });

  await test.step('the archive’s credentials still decrypt', async () => {
    const restoredAdmin = await signIn(restored, 'admin');
    const establishmentId = restoredAdmin.grant.profile.establishment.id;
    expect(await restoredAdmin.callRoute(adminRoutes.testArchiveLink, { establishmentId })).toEqual(
      {
        result: 'ok',
      },
    );
  });

  await test.step('no session or portal key of the backup works', async () => {
    await expect(readRequest(requester, requestIds[0])).rejects.toMatchObject({ status: 401 });
    await expect(portal.callRoute(portalRoutes.listPortalGroups, {})).rejects.toMatchObject({
      status: 401,
    });
  });

  await test.step('each browser signs in again and names what the server lost', async () => {
    for (const [identifier, page] of Object.entries({
      gp: requesterPage,
      dermatologist: expertPage,
    })) {
      // A browser reconnects with a backoff, which has grown during the outage.
      await page.locator('[autocomplete=username]').waitFor({ timeout: 90_000 });
      await signInOnPage(page, restored, identifier);
      await expectLostWork(page, ['H. L. 1950 · Opinion', 'Y. Z. 1950 · Request']);
      await expect(findButton(page, /Y\. Z\. 1950/)).toHaveCount(0);
    }
  });

  await test.step('the work written during the outage is delivered', async () => {
    await findRequestRow(expertPage).click();
    await expect(findText(expertPage, 'Written during the outage.')).toBeVisible();
  });
});
