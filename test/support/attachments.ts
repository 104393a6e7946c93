import { randomBytes, randomUUID } from 'node:crypto';
import type { Route } from '@tele/contract/api';
import {
  attachmentDescriptorSchema,
  attachmentRoutes,
  type AttachmentDescriptor,
  type Rendition,
} from '@tele/contract/attachments';
import type { Patient } from '@tele/contract/patients';
import { requestRoutes, type RequestContent } from '@tele/contract/requests';
import dcmjs from 'dcmjs';
import sharp from 'sharp';
import {
  saveAttachment,
  type AttachmentDestination,
} from '../../app/src/features/attachments/save-attachment';
import type { ApiClient } from '../../app/src/sync/api-client';
import type { ObjectStorage } from '../../server/src/platform/storage/object-storage';
import type { HeadlessApp } from './headless-app';
import type { TestRegion } from './region';
import { buildRequest } from './requests';
import { uploadBytes } from './uploads';
import type { UserClient } from './user-client';

/** Random pixels, so that no two are alike. */
export function createJpeg(width = 64, height = 48, quality = 80) {
  const raw = { width, height, channels: 3 } as const;
  return sharp(randomBytes(width * height * 3), { raw })
    .jpeg({ quality })
    .toBuffer();
}

export function createPdf(sizeBytes = 2000) {
  const header = Buffer.from('%PDF-1.7\n');
  return Buffer.concat([header, randomBytes(sizeBytes - header.length)]);
}

export function buildDescriptor(
  sourcePatient: Patient,
  overrides: Partial<AttachmentDescriptor> = {},
) {
  const capturedAt = new Date().toISOString();
  return attachmentDescriptorSchema.parse({
    id: randomUUID(),
    kind: 'photo',
    sourcePatient,
    capturedAt,
    ...overrides,
  });
}

export async function uploadAttachment(
  client: UserClient,
  attachment: AttachmentDescriptor,
  bytes?: Buffer,
) {
  const uploadId = await uploadBytes(client, bytes ?? (await createJpeg()));
  await client.sendCommand(attachmentRoutes.addAttachment, { uploadId, attachment });
  return attachment;
}

/** Sends a dermatology request with one uploaded photo. */
export async function sendPhotoRequest(
  region: Pick<TestRegion, 'groupIds'>,
  requester: UserClient,
  { jpeg, ...overrides }: Partial<RequestContent> & { jpeg?: Buffer } = {},
) {
  const request = buildRequest(region, { type: 'derm', ...overrides });
  const photo = await uploadAttachment(requester, buildDescriptor(request.patient), jpeg);
  await requester.sendCommand(requestRoutes.createRequest, { request, attachments: [photo] });
  return { request, photo };
}

export async function listAttachments(client: ApiClient, requestId: string) {
  return (await client.callRoute(attachmentRoutes.listAttachments, { requestId })).attachments;
}

export async function downloadAttachment(
  client: ApiClient,
  attachmentId: string,
  rendition: Rendition = 'content',
) {
  const { url } = await client.callRoute(attachmentRoutes.signAttachmentUrl, {
    attachmentId,
    rendition,
  });
  const config = { url, responseType: 'arraybuffer' } as const;
  return (await client.callRoute<Route>(
    attachmentRoutes.downloadAttachment,
    {},
    config,
  )) as Buffer<ArrayBuffer>;
}

export async function readDicomTags(client: ApiClient, attachmentId: string) {
  const dicom = await downloadAttachment(client, attachmentId, 'dicom');
  const { dict } = dcmjs.data.DicomMessage.readFile(new Uint8Array(dicom).buffer);
  const tags = dcmjs.data.DicomMetaDictionary.naturalizeDataset(dict);
  return { ...tags, PatientName: String(tags.PatientName) };
}

/** Saves a photo on the device, as the camera's confirmation does. */
export async function savePhoto(
  app: HeadlessApp,
  patient: Patient,
  destination: AttachmentDestination,
  jpeg?: Buffer,
) {
  const descriptor = buildDescriptor(patient, { roundItemId: destination.roundItemId });
  const bytes = jpeg ?? (await createJpeg());
  await saveAttachment(app.session, { descriptor, bytes }, destination);
  return descriptor;
}

export function getLocalDatabase(app: HeadlessApp) {
  return app.device.databases.getDatabase(app.session.userId);
}

/** The objects as the storage host sees them. */
export async function readRawObjects(storage: ObjectStorage, prefix = '') {
  const objects: Buffer[] = [];
  for await (const key of storage.listKeys(prefix)) objects.push(await storage.getObject(key));
  return objects;
}
