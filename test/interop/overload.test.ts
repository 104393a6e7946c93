import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { request as sendHttpRequest, type ClientRequest, type RequestOptions } from 'node:http';
import { attachmentRoutes } from '@tele/contract/attachments';
import { authRoutes } from '@tele/contract/auth';
import { MAX_SINGLE_CHUNK_BYTES, MAX_UPLOAD_BYTES } from '@tele/contract/media';
import { requestRoutes } from '@tele/contract/requests';
import { insertAccount } from '../support/accounts';
import { buildDescriptor, createPdf, uploadAttachment } from '../support/attachments';
import { startProductionRegion, type ProductionRegion } from '../support/production-server';
import { buildPatient, sendRequest } from '../support/requests';
import { startUpload } from '../support/uploads';
import { signIn, type UserClient } from '../support/user-client';
import { waitUntil } from '../support/wait-until';

// The built server with its default limits. Without them, each flood of transfers needs 2 GB or more.

/** Unlike Node's heap limit, RLIMIT_DATA also counts buffers and native allocations. */
const MEMORY_CAP_BYTES = 1.5 * 1024 ** 3;
const TIMEOUT_MS = 300_000;
jest.setTimeout(TIMEOUT_MS);

let region: ProductionRegion;
let emergencyDoctor: UserClient;
const stalledRequests: ClientRequest[] = [];

beforeAll(async () => {
  region = await startProductionRegion();
  const { pid } = region.productionServer.child;
  execFileSync('prlimit', [`--pid=${pid}`, `--data=${MEMORY_CAP_BYTES}`]);
  emergencyDoctor = await signIn(region, 'emergency');
});
afterEach(() => {
  for (const request of stalledRequests.splice(0)) request.destroy();
});
afterAll(async () => {
  try {
    const status = readFileSync(`/proc/${region.productionServer.child.pid}/status`, 'utf8');
    console.info(`Peak resident memory: ${/VmHWM:\s*(.*)/.exec(status)[1]}`);
  } finally {
    await region.stop();
  }
});

/**
 * Starts `count` calls that never end their body or read their response. The returned array gains
 * the status of each one that is answered.
 */
function startStalledCalls(count: number, path: string, options: RequestOptions, body?: Buffer) {
  const statuses: number[] = [];
  for (let index = 0; index < count; index++) {
    const request = sendHttpRequest(region.url + path, options, ({ statusCode }) =>
      statuses.push(statusCode),
    );
    stalledRequests.push(request.on('error', () => {}));
    if (body) request.setHeader('content-length', body.length + 1).write(body);
    else request.end();
  }
  return statuses;
}

async function expectRefusals(statuses: number[], expectedCount: number) {
  const countRefusals = () => statuses.filter((status) => status === 429).length;
  await waitUntil(() => countRefusals() >= expectedCount, TIMEOUT_MS / 5);
  expect(countRefusals()).toBe(expectedCount);
}

async function expectAlertAccepted() {
  await expect(sendRequest(region, emergencyDoctor, { type: 'stroke' })).resolves.toBeDefined();
}

test('300 staff sign in at once from one address', async () => {
  const accounts = await Promise.all(Array.from({ length: 300 }, () => insertAccount(region)));

  const users = await Promise.all(accounts.map(({ identifier }) => signIn(region, identifier)));

  expect(users.map(({ userId }) => userId)).toEqual(accounts.map(({ userId }) => userId));
});

test('of 400 stalled 5 MB uploads of one user, 10 are held', async () => {
  const { url } = await startUpload(await signIn(region, 'nurse'), MAX_SINGLE_CHUNK_BYTES);
  const options = { method: 'PUT', headers: { 'content-type': 'application/octet-stream' } };
  const body = Buffer.alloc(MAX_SINGLE_CHUNK_BYTES - 1);

  await expectRefusals(startStalledCalls(400, `${url}&chunkIndex=0`, options, body), 390);
  await expectAlertAccepted();
});

test('of 150 unread 25 MB downloads of one user, 2 are held', async () => {
  const gp = await signIn(region, 'gp');
  const descriptor = buildDescriptor(buildPatient(), { kind: 'file' });
  await uploadAttachment(gp, descriptor, createPdf(MAX_UPLOAD_BYTES));
  const { url } = await gp.callRoute(attachmentRoutes.signAttachmentUrl, {
    attachmentId: descriptor.id,
    rendition: 'content',
  });

  await expectRefusals(startStalledCalls(150, url, {}), 148);
  await expectAlertAccepted();
});

test('of 500 stalled commands of one user, 200 are held', async () => {
  const authorization = `Bearer ${(await signIn(region, 'newcomer')).getAccessToken()}`;
  const options = {
    method: 'POST',
    headers: { authorization, 'content-type': 'application/json' },
  };
  const { path } = requestRoutes.createRequest;

  await expectRefusals(startStalledCalls(500, path, options, Buffer.alloc(250_000, ' ')), 300);
  await expectAlertAccepted();
});

test('an oversized body is refused before it has been received', async () => {
  const headers = { 'content-type': 'application/json', 'content-length': 10 * 1024 ** 3 };

  const statuses = startStalledCalls(1, authRoutes.startSignIn.path, { method: 'POST', headers });

  expect(await waitUntil(() => statuses[0])).toBe(413);
});
