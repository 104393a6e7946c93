import { ApiError } from '@tele/contract/api';
import { detectAttachmentKind, MAX_FILE_NAME_LENGTH } from '@tele/contract/attachments';
import { MAX_UPLOAD_BYTES } from '@tele/contract/media';
import type { Patient } from '@tele/contract/patients';
import { v4 as generateUuid } from 'uuid';
import type { PickedFile } from '../../../device/file-picker';
import type { NewAttachment } from '../save-attachment';

/** A JPEG is uploaded as it is, with its colour profile. The server brings it under 4 MB. */
export async function readPickedFile(
  file: PickedFile,
  patient: Patient,
  now: Date,
): Promise<NewAttachment> {
  assertUploadSize(file, file.sizeBytes ?? 0);
  const bytes = await file.readBytes();
  assertUploadSize(file, bytes.length);
  const kind = detectAttachmentKind(bytes);
  if (!kind) {
    throw new ApiError(415, 'unsupportedFile', 'The file is neither a JPEG nor a PDF', {
      fileName: file.name,
    });
  }
  return {
    bytes,
    descriptor: {
      id: generateUuid(),
      kind,
      sourcePatient: patient,
      capturedAt: now.toISOString(),
      photoView: null,
      fileName: kind === 'file' ? shortenFileName(file.name) : null,
    },
  };
}

function assertUploadSize({ name }: PickedFile, sizeBytes: number): void {
  if (sizeBytes <= MAX_UPLOAD_BYTES) return;
  const message = `A file can have ${MAX_UPLOAD_BYTES} bytes, got ${sizeBytes}`;
  throw new ApiError(413, 'fileTooLarge', message, { fileName: name });
}

function shortenFileName(name: string): string | null {
  return (
    name
      .slice(0, MAX_FILE_NAME_LENGTH)
      .replace(/\p{Surrogate}/gu, '')
      .trim() || null
  );
}
