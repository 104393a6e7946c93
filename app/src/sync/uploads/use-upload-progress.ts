import { useRow } from '../hooks';
import type { OutboxEntry } from '../outbox/entry';
import { getUploadId, sentBytesTable, uploadTable } from './upload';

/** The fraction sent of the entry's upload, or undefined when it has none left. */
export function useUploadProgress(entry: OutboxEntry<unknown>): number | undefined {
  const uploadId = getUploadId(entry) ?? '';
  const upload = useRow(uploadTable, uploadId);
  const sentBytes = useRow(sentBytesTable, uploadId) ?? 0;
  return upload && Math.min(sentBytes / upload.sizeBytes, 1);
}
