import { attachmentRoutes } from '@tele/contract/attachments';
import { authRoutes } from '@tele/contract/auth';
import { DAY_MS, SECOND_MS } from '@tele/contract/common';
import {
  MAX_UPLOAD_BYTES,
  mediaRoutes,
  MEGABYTE,
  SIGNED_URL_LIFETIME_MS,
} from '@tele/contract/media';
import { saveAttachment } from '../../app/src/features/attachments/save-attachment';
import { outboxTable } from '../../app/src/sync/outbox/entry';
import {
  buildDescriptor,
  createPdf,
  downloadAttachment,
  getLocalDatabase,
  readRawObjects,
  savePhoto,
  sendPhotoRequest,
} from '../support/attachments';
import { registerCleanup } from '../support/cleanup';
import { startHeadlessApp, type HeadlessApp } from '../support/headless-app';
import { startRegion, type TestRegion } from '../support/region';
import { buildPatient } from '../support/requests';
import { putChunk, startUpload } from '../support/uploads';
import { signIn, type UserClient } from '../support/user-client';
import { waitUntil } from '../support/wait-until';

const DESTINATION = { requestId: '00000000-0000-4000-8000-000000000000' };
const stopAfterTest = registerCleanup();
let region: TestRegion;
let nurse: UserClient;

beforeAll(async () => {
  region = await startRegion();
  nurse = await signIn(region, 'nurse');
});
afterAll(() => region.stop());

function waitForFailedAttempt(app: HeadlessApp) {
  return waitUntil(() =>
    app.session.store.listRows(outboxTable).find(({ attempts }) => attempts > 0),
  );
}

async function signThumbnailUrl(client: UserClient) {
  const { photo } = await sendPhotoRequest(region, nurse);
  const input = { attachmentId: photo.id, rendition: 'thumbnail' } as const;
  return region.url + (await client.callRoute(attachmentRoutes.signAttachmentUrl, input)).url;
}

describe('on the device', () => {
  test('an upload above 5 MB resumes without resending its stored chunks', async () => {
    const app = await stopAfterTest(startHeadlessApp(region, 'nurse'));
    const bytes = createPdf(5.5 * MEGABYTE);
    const descriptor = buildDescriptor(buildPatient(), { kind: 'file' });
    app.proxy.blockRequests(/chunkIndex=3/);
    await saveAttachment(app.session, { descriptor, bytes }, DESTINATION);
    await waitForFailedAttempt(app);

    app.proxy.blockRequests(/chunkIndex=[012]/);
    await app.restart();
    await app.waitUntilSynced();

    expect((await downloadAttachment(nurse, descriptor.id)).equals(bytes)).toBe(true);
  });

  test('a failed upload keeps its local copy until a retry succeeds', async () => {
    const app = await stopAfterTest(startHeadlessApp(region, 'nurse'));
    region.standIns.storage.bucket.isUnavailable = true;
    await savePhoto(app, buildPatient(), DESTINATION);
    await waitForFailedAttempt(app);
    region.standIns.storage.bucket.isUnavailable = false;
    expect(getLocalDatabase(app).blobs.size).toBe(1);

    app.device.clock.advanceBy(5 * SECOND_MS);
    await app.waitUntilSynced();

    expect(getLocalDatabase(app).blobs.size).toBe(0);
  });

  test('a photo waits through a sign-out for the same user', async () => {
    const app = await stopAfterTest(startHeadlessApp(region, 'nurse'));
    app.proxy.blockRequests(/uploads/);
    const photo = await savePhoto(app, buildPatient(), DESTINATION);
    await app.auth.signOut();

    app.proxy.blockRequests(undefined);
    await app.signIn('nurse');
    await app.waitUntilSynced();

    await expect(downloadAttachment(nurse, photo.id)).resolves.toBeDefined();
  });
});

describe('on the server', () => {
  test('an upload over 25 MB is refused before any byte is sent', async () => {
    await expect(startUpload(nurse, MAX_UPLOAD_BYTES + 1)).rejects.toMatchObject({
      details: { sizeBytes: 'tooLarge' },
    });
  });

  test('a chunk of the wrong length is refused', async () => {
    const { url } = await startUpload(nurse, 10);

    await expect(putChunk(nurse, url, 0, Buffer.alloc(9))).rejects.toMatchObject({ status: 400 });
  });

  test('a wrong SHA-256 restarts the upload', async () => {
    const { uploadId, url } = await startUpload(nurse, 10);
    await putChunk(nurse, url, 0, Buffer.alloc(10));

    const verifying = nurse.callRoute(mediaRoutes.verifyUpload, {
      uploadId,
      sha256: 'a'.repeat(64),
    });

    await expect(verifying).rejects.toMatchObject({ code: 'checksumMismatch' });
    expect(await startUpload(nurse, 10, uploadId)).toMatchObject({ storedChunkIndexes: [] });
  });

  test('the bucket holds no plain bytes in the middle of an upload', async () => {
    await region.server.jobs.runDueJobs();
    const { url } = await startUpload(nurse, 6 * MEGABYTE);
    await putChunk(nurse, url, 0, Buffer.alloc(MEGABYTE, 'plain text'));

    const stored = Buffer.concat(await readRawObjects(region.standIns.storage.bucket, 'uploads/'));

    expect(stored.length).toBeGreaterThan(MEGABYTE);
    expect(stored.includes('plain text')).toBe(false);
  });

  test('an abandoned upload is deleted after 7 days', async () => {
    const { url } = await startUpload(nurse, 10);
    await putChunk(nurse, url, 0, Buffer.alloc(10));

    region.clock.advanceBy(7 * DAY_MS + SECOND_MS);
    await region.server.jobs.runDueJobs();

    expect(await readRawObjects(region.standIns.storage.bucket, 'uploads/')).toEqual([]);
  });
});

describe('a signed URL', () => {
  test('works without a session header, and is not cached', async () => {
    const { status, headers } = await fetch(await signThumbnailUrl(nurse));

    expect([status, headers.get('content-type'), headers.get('cache-control')]).toEqual([
      200,
      'image/jpeg',
      'no-store',
    ]);
  });

  test('serves no other purpose', async () => {
    const url = await signThumbnailUrl(nurse);

    expect((await fetch(url.replace('thumbnail', 'dicom'))).status).toBe(401);
  });

  test('expires', async () => {
    const url = await signThumbnailUrl(nurse);

    region.clock.advanceBy(SIGNED_URL_LIFETIME_MS);

    expect((await fetch(url)).status).toBe(401);
  });

  test('ends with its session', async () => {
    const expert = await signIn(region, 'dermatologist');
    const url = await signThumbnailUrl(expert);

    await expert.callRoute(authRoutes.signOut, { revocationToken: expert.grant.revocationToken });

    expect((await fetch(url)).status).toBe(401);
  });

  test('ends with its user’s access to the request', async () => {
    const expert = await signIn(region, 'dermatologist');
    const url = await signThumbnailUrl(expert);

    await region.db.deleteFrom('groupMembers').where('userId', '=', expert.userId).execute();

    expect((await fetch(url)).status).toBe(404);
  });
});
