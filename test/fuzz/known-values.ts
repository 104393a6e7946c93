import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@tele/contract/accounts';
import type { Route } from '@tele/contract/api';
import { SECOND_MS } from '@tele/contract/common';
import { VOICE_SAMPLE_RATE } from '@tele/contract/messages';
import { SAMPLE_PASSWORD } from '../../dev/sample/directory';
import { computeSha256 } from '../../server/src/platform/crypto';
import { insertAccount } from '../support/accounts';
import { attachSeries, linkArchive } from '../support/archive';
import { buildDescriptor, createJpeg, uploadAttachment } from '../support/attachments';
import { startConsultation } from '../support/calls';
import { createGroup, sendVoiceNote } from '../support/messages';
import { fileRequest, registerPortal } from '../support/portal';
import { startRegion } from '../support/region';
import { buildPatient, sendReply, sendRequest } from '../support/requests';
import { startUpload, uploadBytes } from '../support/uploads';
import { signIn } from '../support/user-client';
import { generateNumberedSeries } from '../viewer/series';
import type { KnownValues } from './schema-arbitrary';

export type FuzzRegion = Awaited<ReturnType<typeof startFuzzRegion>>;

/** A region with a caller of each kind, and the records that are too slow to make for each route. */
export async function startFuzzRegion() {
  const region = await startRegion();
  const requester = await signIn(region, 'emergency');
  const admin = await signIn(region, 'admin');
  const series = generateNumberedSeries(2);
  return {
    region,
    requester,
    admin,
    expert: await signIn(region, 'internist'),
    auditor: await signIn(region, 'auditor'),
    portal: await registerPortal(region, admin),
    series: { ...series, ...(await attachSeries(region, requester, series)) },
    jpeg: await createJpeg(),
  };
}

/** Creates the records that the fields of `route` refer to, so that calls get past their look-up. */
export async function createKnownValues(
  fuzzRegion: FuzzRegion,
  route: Route,
): Promise<KnownValues> {
  const { region, series, jpeg } = fuzzRegion;
  const groupIds = Object.values(region.groupIds);
  const valuesByField = {
    groupId: groupIds,
    targetGroupId: groupIds,
    backupGroupId: groupIds,
    attachmentId: [series.attachmentId],
    studyUid: [series.studyUid],
    seriesUid: [series.seriesUid],
    segments: ['0.0', '1.2,0.1', '9999.0', '0.0,0.0'],
    stackIndex: [0],
    frameIndex: [0, 1, 2],
    sizeBytes: [jpeg.length],
    sha256: [computeSha256(jpeg)],
    durationMs: [SECOND_MS],
    requesterIdentifier: ['gp'],
    timeZone: ['UTC', 'Europe/Paris', 'Etc/GMT+12', 'Nowhere/Unknown'],
    phone: ['06 39 98 12 34'],
  };
  for (const field of Object.keys(route.input)) {
    Object.assign(valuesByField, await RECORD_FACTORIES[field]?.(fuzzRegion, route));
  }
  return { url: region.standIns.archive.link.url, valuesByField };
}

type RecordFactory = (
  fuzzRegion: FuzzRegion,
  route: Route,
) => Promise<KnownValues['valuesByField']>;

const RECORD_FACTORIES: Record<string, RecordFactory | undefined> = {
  async requestId({ region, requester, expert, portal }, { name, path }) {
    if (name === 'filePortalRequest') return {};
    const { requestId, attachmentId } = path.startsWith('/api/portal/')
      ? await fileRequest(region, portal)
      : { requestId: (await sendRequest(region, requester)).id, attachmentId: randomUUID() };
    if (path.includes('/report/')) await sendReply(expert, requestId, 'opinion');
    return { requestId: [requestId], attachmentId: [attachmentId] };
  },
  async patientId({ region, requester }) {
    return { patientId: [(await sendRequest(region, requester)).patient.id] };
  },
  async rendition({ requester, series }) {
    const photo = await uploadAttachment(requester, buildDescriptor(buildPatient()));
    return { attachmentId: [photo.id, series.attachmentId] };
  },
  async uploadId({ requester, jpeg }, { name }) {
    const bytes = name === 'sendVoiceNote' ? Buffer.alloc(VOICE_SAMPLE_RATE) : jpeg;
    const { uploadId: emptyUploadId } = await startUpload(requester, bytes.length);
    return { uploadId: [await uploadBytes(requester, bytes), emptyUploadId] };
  },
  async conversationId({ region, requester, expert }) {
    const { id } = await createGroup(requester, [expert]);
    return { conversationId: [id], memberId: [expert.userId, region.userIds.nurse] };
  },
  async messageId({ requester, expert }, { method }) {
    if (method !== 'GET') return {};
    return {
      messageId: [await sendVoiceNote(requester, (await createGroup(requester, [expert])).id)],
    };
  },
  async subject({ region, requester, expert }) {
    const request = { type: 'request', id: (await sendRequest(region, requester)).id };
    const conversation = { type: 'conversation', id: (await createGroup(requester, [expert])).id };
    return { subject: [request, conversation] };
  },
  async callId({ region, requester }) {
    const access = await startConsultation(requester, (await sendRequest(region, requester)).id);
    return { callId: [access.callId], participantId: [access.participantId] };
  },
  async establishmentId({ region }) {
    await linkArchive(region);
    return { establishmentId: [region.establishmentIds.localHospital] };
  },
  async userId({ region }) {
    const { userId, identifier } = await insertAccount(region, { passwordHash: null });
    return { userId: [userId], email: [`${identifier}@region.example`] };
  },
  async identifier({ region }, { access }) {
    if (access !== 'public') return {};
    return { identifier: [(await insertAccount(region)).identifier], password: [SAMPLE_PASSWORD] };
  },
  async sessionId({ region }) {
    const otherDevice = await signIn(region, 'emergency');
    const { devices } = await otherDevice.callRoute(accountRoutes.listSignedInDevices, {});
    return { sessionId: [devices.find(({ isCurrent }) => isCurrent).sessionId] };
  },
  async ticketId({ region }) {
    const ticket = await region.db
      .insertInto('tickets')
      .values({ userId: (await insertAccount(region)).userId, createdAt: new Date() })
      .returning('id')
      .executeTakeFirstOrThrow();
    return { ticketId: [ticket.id] };
  },
  async portalId({ region, admin }) {
    return { portalId: [(await registerPortal(region, admin)).portalId] };
  },
  async keyId({ region, admin }) {
    return { keyId: [(await registerPortal(region, admin)).keyId] };
  },
};
