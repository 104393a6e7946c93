import { useMemo } from 'react';
import { useRows } from '../../sync/hooks';
import { outboxTable } from '../../sync/outbox/entry';
import {
  mergeAttachments,
  mergeRequestAttachments,
  type KnownAttachment,
} from './known-attachments';
import { selectionTable } from './selections';
import { attachmentHistoryTable, attachmentTable } from './tables';

export function useKnownAttachments(): KnownAttachment[] {
  const sources = useAttachmentSources();
  return useMemo(() => mergeAttachments(...sources), [sources]);
}

/** Both the sent attachments of a request and those selected for it. */
export function useRequestAttachments(requestId: string): KnownAttachment[] {
  const sources = useAttachmentSources();
  return useMemo(() => mergeRequestAttachments(requestId, ...sources), [requestId, sources]);
}

function useAttachmentSources(): Parameters<typeof mergeAttachments> {
  const historyRecords = useRows(attachmentHistoryTable);
  const records = useRows(attachmentTable);
  const entries = useRows(outboxTable);
  const selections = useRows(selectionTable);
  return useMemo(
    () => [[...historyRecords, ...records], entries, selections],
    [historyRecords, records, entries, selections],
  );
}
