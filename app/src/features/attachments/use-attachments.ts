import { useMemo } from 'react';
import { useRows } from '../../sync/hooks';
import { outboxTable } from '../../sync/outbox/entry';
import { mergeAttachments, type KnownAttachment } from './known-attachments';
import { selectionTable } from './selections';
import { attachmentHistoryTable, attachmentTable } from './tables';

export function useKnownAttachments(): KnownAttachment[] {
  const historyRecords = useRows(attachmentHistoryTable);
  const records = useRows(attachmentTable);
  const entries = useRows(outboxTable);
  const selections = useRows(selectionTable);
  return useMemo(
    () => mergeAttachments([...historyRecords, ...records], entries, selections),
    [historyRecords, records, entries, selections],
  );
}

/** Both the sent attachments of a request and those selected for it. */
export function useRequestAttachments(requestId: string): KnownAttachment[] {
  return useKnownAttachments().filter((attachment) => attachment.requestId === requestId);
}
