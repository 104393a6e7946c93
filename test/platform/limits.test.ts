import { once } from 'node:events';
import { request as sendHttpRequest, type ClientRequest } from 'node:http';
import { archiveRoutes } from '@tele/contract/archive';
import { authRoutes, MAX_SIGN_IN_FAILURES } from '@tele/contract/auth';
import { feedRoutes, SocketCloseCode } from '@tele/contract/feed';
import { MAX_SINGLE_CHUNK_BYTES, MEGABYTE } from '@tele/contract/media';
import { requestRoutes } from '@tele/contract/requests';
import { WebSocket } from 'ws';
import { verifyWithLockout } from '../../server/src/auth/lockout';
import { createServerBusyError } from '../../server/src/platform/errors';
import { createWorkQueue } from '../../server/src/platform/work-queue';
import { openSubscribedSocket } from '../auth/sign-in-client';
import { downloadAttachment, sendPhotoRequest } from '../support/attachments';
import { startRegion, type TestRegion } from '../support/region';
import { sendReply, sendRequest } from '../support/requests';
import { startUpload, uploadBytes } from '../support/uploads';
import { signIn, type UserClient } from '../support/user-client';
import { waitUntil } from '../support/wait-until';

const RATE_LIMITED = { status: 429, code: 'rateLimited' };
const MESSAGE_TOO_BIG = 1009;

let region: TestRegion;
let gp: UserClient, internist: UserClient;

beforeAll(async () => {
  const rateLimits = { perCaller: 2500, perAddress: 1000 };
  region = await startRegion({
    httpSettings: { requiresHttps: false, trustedProxies: [], rateLimits },
  });
  gp = await signIn(region, 'gp');
  internist = await signIn(region, 'internist');
});
afterAll(() => region.stop());

function captureError(call: Promise<unknown>) {
  return call.then(
    () => undefined,
    (error) => error,
  );
}

describe('a body', () => {
  test('of an anonymous caller is refused above 8 KB', async () => {
    const call = gp.callRoute(authRoutes.startSignIn, { identifier: 'a'.repeat(9000) });

    await expect(call).rejects.toMatchObject({
      status: 413,
      message: 'The body exceeds 8192 bytes',
    });
  });

  test('of a user is refused above 256 KB', async () => {
    const call = sendRequest(region, gp, { history: 'a'.repeat(270_000) });

    await expect(call).rejects.toMatchObject({
      status: 413,
      message: 'The body exceeds 262144 bytes',
    });
  });

  test('with thousands of invalid items is refused before each is validated', async () => {
    const call = gp.sendCommand(requestRoutes.createRequest, {
      attachments: Array(80_000).fill({}),
    });

    await expect(call).rejects.toMatchObject({
      status: 413,
      message: 'The body exceeds 10000 JSON values',
    });
  });
});

describe('with 50 MB of uploads stalled', () => {
  let stalledRequests: ClientRequest[];

  beforeEach(async () => {
    const { url } = await startUpload(gp, MAX_SINGLE_CHUNK_BYTES);
    const headers = {
      'content-type': 'application/octet-stream',
      'content-length': MAX_SINGLE_CHUNK_BYTES,
    };
    stalledRequests = Array.from({ length: 10 }, () =>
      sendHttpRequest(`${region.url}${url}&chunkIndex=0`, { method: 'PUT', headers }),
    );
    for (const request of stalledRequests) request.on('error', () => {}).flushHeaders();
    await waitUntil(() => captureError(uploadBytes(gp, Buffer.of(1))));
  });
  afterEach(async () => {
    for (const request of stalledRequests) request.destroy();
    await waitUntil(() => uploadBytes(gp, Buffer.of(1)).catch(() => undefined));
  });

  test('the next upload of that user is refused', async () => {
    await expect(uploadBytes(gp, Buffer.of(1))).rejects.toMatchObject(RATE_LIMITED);
  });

  test('a colleague still uploads', async () => {
    await expect(uploadBytes(internist, Buffer.of(1))).resolves.toBeDefined();
  });

  test('that user still sends a stroke alert', async () => {
    await expect(sendRequest(region, gp, { type: 'stroke' })).resolves.toBeDefined();
  });
});

test('a download is refused while the server holds 200 MB of them', async () => {
  const { photo } = await sendPhotoRequest(region, gp);
  const { downloads } = region.server.context.concurrencyLimits;
  const releaseBytes = downloads.reserveAmount(internist.userId, 200 * MEGABYTE);

  const error = await captureError(downloadAttachment(gp, photo.id));
  releaseBytes();

  expect(error.message).toContain('HTTP 503');
});

test('archive searches reach their strict limit without affecting other calls', async () => {
  const input = { field: 'PatientID', text: '1' } as const;
  const searchArchive = () => captureError(gp.callRoute(archiveRoutes.searchArchive, input));
  await Promise.all(Array.from({ length: 50 }, searchArchive));

  expect(await searchArchive()).toMatchObject(RATE_LIMITED);
  await expect(sendRequest(region, gp)).resolves.toBeDefined();
});

test('a full work queue refuses at once', async () => {
  const queueTask = createWorkQueue('test', { concurrency: 1, maxPendingCount: 1 });
  const queueBlockedTask = () => queueTask(() => new Promise(() => {}));

  const firstResult = Promise.race([queueBlockedTask(), queueBlockedTask(), queueBlockedTask()]);

  await expect(firstResult).rejects.toMatchObject({ status: 503, code: 'serverBusy' });
});

test('a password that a busy server did not check is no failed attempt', async () => {
  const failureError = createServerBusyError('The queue is full');
  const verifyFactor = () => Promise.reject(failureError);
  const attempt = { identifier: 'nurse', user: undefined, verifyFactor, failureError };
  for (let index = 0; index < MAX_SIGN_IN_FAILURES; index++) {
    await captureError(verifyWithLockout(region.server.context, attempt));
  }

  await expect(signIn(region, 'nurse')).resolves.toBeDefined();
});

describe('a request with 500 changes', () => {
  async function sendFullRequest() {
    const { id } = await sendRequest(region, gp);
    await region.db.updateTable('requests').set({ version: 500 }).where('id', '=', id).execute();
    return id;
  }

  test('refuses another reply', async () => {
    const reply = sendReply(gp, await sendFullRequest(), 'info');

    await expect(reply).rejects.toMatchObject({ status: 409, code: 'tooManyChanges' });
  });

  test('can be closed', async () => {
    const input = { requestId: await sendFullRequest(), reason: 'Too long' };

    await expect(internist.sendCommand(requestRoutes.closeRequest, input)).resolves.toBeDefined();
  });
});

describe('a socket', () => {
  async function openSocket(origin = region.url) {
    const url = region.url.replace('http', 'ws') + feedRoutes.openFeedSocket.path;
    const socket = new WebSocket(url, { origin });
    await once(socket, 'open');
    return socket;
  }

  test('is refused to a page of another site', async () => {
    await expect(openSocket('https://other.example')).rejects.toThrow('403');
  });

  test('closes on a message above 64 KB', async () => {
    const socket = await openSocket();

    socket.send('a'.repeat(70_000));

    expect((await once(socket, 'close'))[0]).toBe(MESSAGE_TOO_BIG);
  });

  test('closes after 600 messages in a minute', async () => {
    const socket = await openSocket();

    socket.send(JSON.stringify({ accessToken: gp.getAccessToken() }));
    for (let index = 0; index < 600; index++) socket.send('{}');

    expect((await once(socket, 'close'))[0]).toBe(SocketCloseCode.invalidMessage);
  });

  test('closes when its session has opened four newer ones', async () => {
    const oldestSocket = await openSubscribedSocket(region, gp.getAccessToken());

    for (let index = 0; index < 4; index++) await openSubscribedSocket(region, gp.getAccessToken());

    await expect(oldestSocket.closeCode).resolves.toBeDefined();
  });
});
