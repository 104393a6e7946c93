import { ApiError } from '@tele/contract/api';
import {
  detectAttachmentKind,
  type AttachmentDescriptor,
  type Rendition,
} from '@tele/contract/attachments';
import type { Patient } from '@tele/contract/patients';
import type { VerifiedUpload } from '../media/upload-command';
import { createNotFoundError } from '../platform/errors';
import type { MediaStore } from '../platform/storage/media-store';
import { normalizePhoto, type NormalizedPhoto } from './photos/normalize-photo';
import { buildPhotoDicom, extractJpeg, type PhotoFacts } from './photos/photo-dicom';
import type { AttachmentRow } from './tables';

export type StoredContent = Pick<
  AttachmentRow,
  'storageKey' | 'sizeBytes' | 'sourceSha256' | 'taggedPatient'
>;

/** Checks the bytes of a photo or a file, and writes its objects. */
export async function storeAttachmentContent(
  mediaStore: MediaStore,
  attachment: AttachmentDescriptor,
  { bytes, sha256: sourceSha256, storageKey }: VerifiedUpload,
): Promise<StoredContent> {
  if (detectAttachmentKind(bytes) !== attachment.kind) {
    const message = `Kind "${attachment.kind}" does not fit the bytes: a photo is a JPEG and a file is a PDF`;
    throw new ApiError(415, 'unsupportedFile', message);
  }
  if (attachment.kind === 'file') {
    await mediaStore.writeObject(`${storageKey}/content`, bytes);
    return { storageKey, sourceSha256, sizeBytes: bytes.length, taggedPatient: null };
  }

  const photo = await normalizePhoto(bytes);
  const facts = { ...attachment, capturedAt: new Date(attachment.capturedAt) };
  const taggedPatient = attachment.sourcePatient;
  await writePhotoObjects(mediaStore, storageKey, { ...facts, ...photo }, taggedPatient);
  return { storageKey, sourceSha256, sizeBytes: photo.jpeg.length, taggedPatient };
}

export async function writePhotoObjects(
  mediaStore: MediaStore,
  storageKey: string,
  photo: PhotoFacts & NormalizedPhoto,
  patient: Patient,
): Promise<void> {
  const dicom = await buildPhotoDicom(photo.jpeg, photo, patient);
  await Promise.all([
    mediaStore.writeObject(`${storageKey}/dicom`, dicom),
    mediaStore.writeObject(`${storageKey}/thumbnail`, photo.thumbnail),
  ]);
}

/** The caller checks access and audits the viewing. */
export async function readAttachmentContent(
  mediaStore: MediaStore,
  { kind, storageKey }: Pick<AttachmentRow, 'kind' | 'storageKey'>,
  rendition: Rendition,
): Promise<Buffer> {
  const hasRendition = kind === 'photo' || (kind === 'file' && rendition === 'content');
  if (storageKey === null || !hasRendition) throw createNotFoundError('Attachment content');
  if (kind === 'photo' && rendition === 'content') {
    return extractJpeg(await mediaStore.readObject(`${storageKey}/dicom`));
  }
  return mediaStore.readObject(`${storageKey}/${rendition}`);
}
