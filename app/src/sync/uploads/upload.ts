import { v4 as generateUuid } from 'uuid';
import type { OutboxEntry } from '../outbox/entry';
import { defineLocalTable, defineMemoryTable, putRow, type RowChange } from '../tables';

/** Bytes that wait on the device, encrypted, for the outbox entry whose input has their id. */
export interface Upload {
  id: string;
  sizeBytes: number;
  /** A small data URI, wiped together with the bytes. */
  thumbnailUri?: string;
}

export const uploadTable = defineLocalTable<Upload>('upload');
/** The count of bytes sent, by upload id. */
export const sentBytesTable = defineMemoryTable<number>('uploadSentBytes');

/** Put `uploadId` in a command's input, and `change` in its `relatedChanges`. */
export function createUpload(
  bytes: Uint8Array,
  thumbnailUri?: string,
): { uploadId: string; change: RowChange } {
  const id = generateUuid();
  const row = putRow(uploadTable, id, { id, sizeBytes: bytes.length, thumbnailUri });
  return { uploadId: id, change: { ...row, blob: bytes } };
}

export function getUploadId({ input }: OutboxEntry<unknown>): string | undefined {
  return (input as { uploadId?: string }).uploadId;
}
