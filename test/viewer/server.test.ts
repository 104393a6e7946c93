import { randomUUID } from 'node:crypto';
import { SIGNED_URL_LIFETIME_MS } from '@tele/contract/media';
import { patientRoutes } from '@tele/contract/patients';
import { requestRoutes } from '@tele/contract/requests';
import { viewerRoutes, type KeyImage } from '@tele/contract/viewer';
import sharp from 'sharp';
import { OpeningRelay } from '../../app/src/features/viewer/opening-relay';
import { AccessDeniedError, OpeningClient } from '../../pages/viewer/src/loading/opening-client';
import { SegmentCache } from '../../pages/viewer/src/loading/segment-cache';
import { SeriesSource } from '../../pages/viewer/src/loading/series-source';
import { createFrameDecoder } from '../../pages/viewer/src/pixels/frame-decoder';
import { attachSeries } from '../support/archive';
import { startRegion, type TestRegion } from '../support/region';
import { buildReply, readRequest } from '../support/requests';
import { signIn, type UserClient } from '../support/user-client';
import { buildKeyImage, fillSlice, generateNumberedSeries, SLICE_SIDE } from './series';

const FRAME_COUNT = 5;

let region: TestRegion;
let requester: UserClient;
let expert: UserClient;
let attached: Awaited<ReturnType<typeof attachSeries>>;
let attachmentId: string;
let requestId: string;

beforeAll(async () => {
  region = await startRegion();
  requester = await signIn(region, 'emergency');
  expert = await signIn(region, 'internist');
});
afterAll(() => region.stop());

async function attachNewSeries() {
  attached = await attachSeries(region, requester, generateNumberedSeries(FRAME_COUNT));
  ({ attachmentId, requestId } = attached);
}

/** The loading code of the page, connected to that of the app. */
async function openSeriesInPage() {
  const relay = new OpeningRelay(expert, { attachmentId });
  const page = { postMessage: (message) => client.receiveMessage(message) };
  const client = new OpeningClient({
    postMessage: (message) => relay.answerRequest(message, page),
  });
  const cache = new SegmentCache();
  const source = new SeriesSource(client, cache, region.url);
  const decodeFrame = await createFrameDecoder();
  const { stacks, openingFrameDelivery } = await source.loadSeries(attachmentId);
  await openingFrameDelivery;
  const { frames } = stacks[0];

  return {
    loadFrames: (...frameIndexes: number[]) =>
      source.loadSegments(
        stacks[0],
        frameIndexes.flatMap((index) => frames[index].segments),
      ),
    decodeCachedFrame(frameIndex: number, level = 2) {
      const segments = cache.getCodestreamPrefix(frames[frameIndex]);
      return decodeFrame(segments.slice(0, level + 1), 'uint16', level);
    },
  };
}

async function fetchSegmentList(segments: string) {
  const { segmentsUrl } = await expert.callRoute(viewerRoutes.openSeries, { attachmentId });
  return fetch(`${region.url}${segmentsUrl.url}&stackIndex=0&segments=${segments}`);
}

function listAuditEvents(action: string) {
  return region.db
    .selectFrom('auditEvents')
    .selectAll()
    .where('requestId', '=', requestId)
    .where('action', '=', action)
    .execute();
}

function sendKeyImages(keyImages: KeyImage[]) {
  return expert.sendCommand(requestRoutes.addReply, {
    requestId,
    reply: { ...buildReply('opinion'), keyImages },
  });
}

describe('loading', () => {
  beforeAll(attachNewSeries);

  test('the first segment alone decodes at quarter size', async () => {
    const { width, samples } = (await openSeriesInPage()).decodeCachedFrame(2, 0);

    expect([width, samples[0]]).toEqual([SLICE_SIDE / 4, 2]);
  });

  test('the prefetch of the app delivers the middle slice losslessly', async () => {
    const page = await openSeriesInPage();

    expect(page.decodeCachedFrame(2).samples).toEqual(fillSlice(2));
  });

  test('segments requested out of order reach their own frames', async () => {
    const page = await openSeriesInPage();

    await page.loadFrames(4, 0, 3);

    expect([4, 0, 3].map((index) => page.decodeCachedFrame(index).samples)).toEqual(
      [4, 0, 3].map(fillSlice),
    );
  });

  test('an expired URL is renewed without an error', async () => {
    const page = await openSeriesInPage();
    region.clock.advanceBy(SIGNED_URL_LIFETIME_MS);

    await page.loadFrames(1);

    expect(page.decodeCachedFrame(1).samples).toEqual(fillSlice(1));
  });

  test('segments may not be cached', async () => {
    expect((await fetchSegmentList('0.0')).headers.get('cache-control')).toBe('no-store');
  });

  test.each([
    ['a frame outside the stack', `${FRAME_COUNT}.0`],
    ['an unknown level', '0.3'],
    ['65 segments', Array(65).fill('0.0').join()],
  ])('a list with %s is refused', async (_fault, segments) => {
    expect((await fetchSegmentList(segments)).status).toBe(400);
  });
});

describe('lost access', () => {
  beforeEach(attachNewSeries);

  test('a valid URL stops working when the request goes to another group', async () => {
    const page = await openSeriesInPage();

    await expert.sendCommand(requestRoutes.redirectRequest, {
      requestId,
      targetGroupId: region.groupIds.derm,
    });

    await expect(page.loadFrames(1)).rejects.toThrow(AccessDeniedError);
  });

  test('a valid URL stops working when the patient is corrected to someone else', async () => {
    const page = await openSeriesInPage();
    const { patient } = attached.request;

    await requester.sendCommand(patientRoutes.correctPatient, {
      patientId: patient.id,
      identity: { ...patient, lastName: 'Other' },
    });

    await expect(page.loadFrames(1)).rejects.toThrow(AccessDeniedError);
  });
});

describe('audit', () => {
  beforeEach(attachNewSeries);

  const recordViewing = () =>
    expert.sendCommand(viewerRoutes.recordSeriesViewing, { attachmentId });

  test('opening a series is audited with its user and patient', async () => {
    await openSeriesInPage();

    expect(await listAuditEvents('series.fetched')).toMatchObject([
      { userId: expert.userId, patientId: attached.request.patient.id, details: { attachmentId } },
    ]);
  });

  test('drawing a key image is audited', async () => {
    await expert.callRoute(viewerRoutes.renderKeyImage, { keyImage: buildKeyImage(attachmentId) });

    expect(await listAuditEvents('series.fetched')).toMatchObject([{ userId: expert.userId }]);
  });

  test('a series that was staged under another patient id is audited under that of its request', async () => {
    const sourcePatient = { ...attached.request.patient, id: randomUUID() };
    await region.db
      .updateTable('attachments')
      .set({ sourcePatient })
      .where('id', '=', attachmentId)
      .execute();

    await openSeriesInPage();

    expect(await listAuditEvents('series.fetched')).toMatchObject([
      { patientId: attached.request.patient.id },
    ]);
  });

  test('a prefetch does not make the request received', async () => {
    await openSeriesInPage();

    expect((await readRequest(requester, requestId)).status).toBe('sent');
  });

  test('each viewing is audited, and only the first is in the timeline', async () => {
    await recordViewing();
    await recordViewing();

    const { timeline } = await readRequest(requester, requestId);
    expect(await listAuditEvents('series.viewed')).toHaveLength(2);
    expect(timeline.filter(({ action }) => action === 'series.viewed')).toHaveLength(1);
  });
});

describe('key images', () => {
  beforeAll(attachNewSeries);

  const measurement = {
    start: { x: 0, y: 16 },
    end: { x: 32, y: 16 },
    length: 32,
    unit: 'px',
  } as const;

  test('the requester receives them with the reply', async () => {
    const keyImages = [buildKeyImage(attachmentId, { frameIndex: 3, measurement })];

    await sendKeyImages(keyImages);

    expect((await readRequest(requester, requestId)).replies).toMatchObject([{ keyImages }]);
  });

  test('one of another request is refused', async () => {
    const other = await attachSeries(region, requester, generateNumberedSeries(1));

    await expect(sendKeyImages([buildKeyImage(other.attachmentId)])).rejects.toMatchObject({
      details: { 'reply.keyImages': 'unknownSeries' },
    });
  });

  test('one outside the stack is refused', async () => {
    await expect(
      sendKeyImages([buildKeyImage(attachmentId, { frameIndex: FRAME_COUNT })]),
    ).rejects.toThrow('stack 0 has no frame 5');
  });

  async function readThumbnailPixel(overrides: Partial<KeyImage>, left: number, top: number) {
    const keyImage = buildKeyImage(attachmentId, overrides);
    const { dataUrl } = await expert.callRoute(viewerRoutes.renderKeyImage, { keyImage });
    const jpeg = Buffer.from(dataUrl.split(',')[1], 'base64');
    return [...(await sharp(jpeg).extract({ left, top, width: 1, height: 1 }).raw().toBuffer())];
  }

  test('the thumbnail shows the slice in its window', async () => {
    const view = { frameIndex: 4, window: { width: 6, level: 3 } };

    expect(await readThumbnailPixel(view, 0, 0)).toEqual([204, 204, 204]);
  });

  test('the thumbnail shows the measured line in colour', async () => {
    const [red, , blue] = await readThumbnailPixel({ measurement }, 96, 96);

    expect(red - blue).toBeGreaterThan(50);
  });
});
