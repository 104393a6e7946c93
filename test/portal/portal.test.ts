import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@tele/contract/common';
import { portalRoutes } from '@tele/contract/portal';
import { createPortalClient } from '../../dev/portal/portal-client';
import { insertAccount } from '../support/accounts';
import { createJpeg, createPdf, downloadAttachment, readDicomTags } from '../support/attachments';
import { buildFiling, fileRequest, registerPortal, type TestPortal } from '../support/portal';
import { startRegion, type TestRegion } from '../support/region';
import { readRequest, sendReply, sendRequest } from '../support/requests';
import { signIn, type UserClient } from '../support/user-client';

let region: TestRegion;
let admin: UserClient;
let expert: UserClient;
let portal: TestPortal;

beforeAll(async () => {
  region = await startRegion();
  admin = await signIn(region, 'admin');
  expert = await signIn(region, 'internist');
});
beforeEach(async () => {
  portal = await registerPortal(region, admin);
});
afterAll(() => region.stop());

function sendFiling(filing: ReturnType<typeof buildFiling>) {
  return portal.callRoute(portalRoutes.filePortalRequest, filing);
}

function readFromPortal(requestId: string) {
  return portal.callRoute(portalRoutes.getPortalRequest, { requestId });
}

async function listPortalAuditActions() {
  const events = await region.db
    .selectFrom('auditEvents')
    .select('action')
    .where('details', '@>', { portalId: portal.portalId })
    .orderBy('id')
    .execute();
  return events.map(({ action }) => action);
}

async function countStoredObjects() {
  const keys = [];
  for await (const key of region.standIns.storage.bucket.listKeys('media/')) keys.push(key);
  return keys.length;
}

describe('filing', () => {
  test('the expert receives the request from the named professional, with its source', async () => {
    const { requestId } = await fileRequest(region, portal);

    expect(await readRequest(expert, requestId)).toMatchObject({
      source: 'portal',
      status: 'sent',
      requester: { id: region.userIds.gp },
    });
  });

  test('a stroke request alerts the experts on duty', async () => {
    const { requestId } = await fileRequest(region, portal, { type: 'stroke' });

    const recipients = await region.db
      .selectFrom('alertRecipients')
      .select('userId')
      .where('requestId', '=', requestId)
      .execute();
    expect(recipients).toContainEqual({ userId: region.userIds.neurologist });
  });

  test('concurrent repeats create one request', async () => {
    const filing = buildFiling(region);

    const [first, second] = await Promise.all([sendFiling(filing), sendFiling(filing)]);

    expect(second).toEqual(first);
    expect((await readRequest(expert, filing.requestId)).timeline).toHaveLength(1);
  });

  test('the same id with other content is refused', async () => {
    const { requestId } = await fileRequest(region, portal);

    await expect(sendFiling(buildFiling(region, { id: requestId }))).rejects.toMatchObject({
      status: 409,
    });
  });

  test.each(['nobody', 'admin'])('"%s" cannot be the requester', async (requesterIdentifier) => {
    await expect(sendFiling({ ...buildFiling(region), requesterIdentifier })).rejects.toMatchObject(
      { status: 400, details: { requesterIdentifier: 'unknownProfessional' } },
    );
  });

  test('a misspelt field is refused by name', async () => {
    await expect(sendFiling(buildFiling(region, { histroy: 'Diabetes' }))).rejects.toThrow(
      /histroy/,
    );
  });
});

describe('attachments', () => {
  test('a photo is stored as DICOM with the identity of the patient', async () => {
    const filed = await fileRequest(region, portal);

    await portal.uploadAttachment(filed, await createJpeg());

    expect(await readDicomTags(expert, filed.attachmentId)).toMatchObject({
      PatientName: expect.stringMatching(/^Lebœuf\^Hélène$/i),
      PatientBirthDate: '19500101',
    });
  });

  test('a repeated upload succeeds, and its second copy is deleted', async () => {
    const filed = await fileRequest(region, portal);
    const jpeg = await createJpeg();
    await portal.uploadAttachment(filed, jpeg);
    const objectCount = await countStoredObjects();

    await portal.uploadAttachment(filed, jpeg);
    region.clock.advanceBy(HOUR_MS);
    await region.server.jobs.runDueJobs();

    expect(await countStoredObjects()).toBe(objectCount);
  });

  test('an attachment cannot be replaced', async () => {
    const filed = await fileRequest(region, portal);
    await portal.uploadAttachment(filed, await createJpeg());

    await expect(portal.uploadAttachment(filed, await createJpeg())).rejects.toMatchObject({
      code: 'duplicateAttachment',
    });
  });

  test('an upload under another request of the same portal is refused', async () => {
    const { attachmentId } = await fileRequest(region, portal);
    const { requestId } = await fileRequest(region, portal);

    await expect(
      portal.uploadAttachment({ requestId, attachmentId }, await createJpeg()),
    ).rejects.toMatchObject({ status: 404 });
  });

  test('bytes of another kind than the declared one are refused', async () => {
    const filed = await fileRequest(region, portal);

    await expect(portal.uploadAttachment(filed, createPdf())).rejects.toMatchObject({
      code: 'unsupportedFile',
    });
  });
});

describe('the exchange', () => {
  test('the portal reads the status, the question and the opinion', async () => {
    const { requestId } = await fileRequest(region, portal);
    await sendReply(expert, requestId, 'question', 'Any fever?');
    await sendReply(expert, requestId, 'opinion', 'Stop the statin.');

    expect(await readFromPortal(requestId)).toMatchObject({
      status: 'answered',
      replies: [
        { kind: 'question', text: 'Any fever?' },
        { kind: 'opinion', text: 'Stop the statin.', conclusion: 'advice' },
      ],
    });
  });

  test('information that is sent twice is added once', async () => {
    const { requestId } = await fileRequest(region, portal);
    const information = { requestId, replyId: randomUUID(), text: 'No fever.' };

    await portal.callRoute(portalRoutes.addPortalInformation, information);
    await portal.callRoute(portalRoutes.addPortalInformation, information);

    expect((await readRequest(expert, requestId)).replies).toMatchObject([{ text: 'No fever.' }]);
  });

  test('information can carry a document', async () => {
    const { requestId } = await fileRequest(region, portal);
    const attachmentId = randomUUID();
    const pdf = createPdf();

    await portal.callRoute(portalRoutes.addPortalInformation, {
      requestId,
      replyId: randomUUID(),
      text: 'Laboratory results.',
      attachments: [{ id: attachmentId, kind: 'file' }],
    });
    await portal.uploadAttachment({ requestId, attachmentId }, pdf);

    expect(await downloadAttachment(expert, attachmentId)).toEqual(pdf);
  });

  test('the list continues after a cursor with the requests that changed since', async () => {
    const { requestId } = await fileRequest(region, portal);
    await fileRequest(region, portal);
    const { items } = await portal.callRoute(portalRoutes.listPortalRequests, {});
    const cursor = { updatedSince: items[1].updatedAt, afterId: items[1].id };

    await sendReply(expert, requestId, 'opinion');

    expect(await portal.callRoute(portalRoutes.listPortalRequests, cursor)).toMatchObject({
      items: [{ id: requestId, status: 'answered' }],
    });
  });
});

describe('access', () => {
  test('the list holds no request of another portal', async () => {
    await fileRequest(region, await registerPortal(region, admin));

    expect((await portal.callRoute(portalRoutes.listPortalRequests, {})).items).toEqual([]);
  });

  test('a request that the same professional sent from the app is not found', async () => {
    await fileRequest(region, portal);
    const { id } = await sendRequest(region, await signIn(region, 'gp'));

    await expect(readFromPortal(id)).rejects.toMatchObject({ status: 404 });
  });

  test('the request of a disabled professional is refused', async () => {
    const { userId, identifier } = await insertAccount(region);
    const { id } = await sendFiling({ ...buildFiling(region), requesterIdentifier: identifier });

    await region.db
      .updateTable('users')
      .set({ disabledAt: new Date() })
      .where('id', '=', userId)
      .execute();

    await expect(readFromPortal(id)).rejects.toMatchObject({ code: 'requesterDisabled' });
  });

  test('a revoked key is refused at once', async () => {
    const { requestId } = await fileRequest(region, portal);

    await admin.callRoute(portalRoutes.revokePortalKey, { keyId: portal.keyId });

    await expect(readFromPortal(requestId)).rejects.toMatchObject({ status: 401 });
  });

  test('a new key reads what a revoked one filed', async () => {
    const { requestId } = await fileRequest(region, portal);
    const { portalId, keyId } = portal;
    await admin.callRoute(portalRoutes.revokePortalKey, { keyId });

    const { key } = await admin.callRoute(portalRoutes.createPortalKey, { portalId });

    await expect(
      createPortalClient(region.url, key).callRoute(portalRoutes.getPortalRequest, { requestId }),
    ).resolves.toMatchObject({ id: requestId });
  });

  test('an administrator sees the end of each key, and that it was used', async () => {
    await portal.callRoute(portalRoutes.listPortalGroups, {});

    const { portals } = await admin.callRoute(portalRoutes.listPortals, {});

    expect(portals.find(({ id }) => id === portal.portalId).keys).toMatchObject([
      { suffix: portal.key.slice(-4), lastUsedAt: expect.any(String) },
    ]);
  });

  test('a third key is refused', async () => {
    const createKey = () =>
      admin.callRoute(portalRoutes.createPortalKey, { portalId: portal.portalId });
    await createKey();

    await expect(createKey()).rejects.toMatchObject({ code: 'tooManyPortalKeys' });
  });

  test('neither the database nor the log holds a key', async () => {
    await fileRequest(region, portal);

    const rows = await region.db.selectFrom('portalKeys').selectAll().execute();
    expect(JSON.stringify([rows, region.logLines])).not.toContain(portal.key);
  });

  test('the audit log names the portal in each of its actions and refusals', async () => {
    const filed = await fileRequest(region, portal);
    await portal.uploadAttachment(filed, await createJpeg());
    await sendReply(expert, filed.requestId, 'opinion');
    await portal.downloadReport({ requestId: filed.requestId, format: 'pdf' });
    await readFromPortal(randomUUID()).catch(() => {});

    expect(await listPortalAuditActions()).toEqual([
      'portal.saved',
      'portalKey.created',
      'portalRequest.filed',
      'portalRequest.read',
      'portalAttachment.uploaded',
      'report.downloaded',
      'access.refused',
    ]);
  });
});
