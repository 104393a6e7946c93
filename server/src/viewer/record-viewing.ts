import { loadReadableAttachment } from '../attachments/access';
import { buildAttachmentAuditEntry } from '../attachments/audit-entry';
import { recordAuditEvent } from '../platform/audit';
import type { UserWork } from '../platform/context';
import { lockRequest } from '../requests/access';
import { addTimelineEvent } from '../requests/request-changes';

const VIEWED_ACTION = 'series.viewed';

/** Audits every viewing. The timeline shows only each user's first, to stay readable. */
export async function recordSeriesViewing(
  work: UserWork,
  { attachmentId }: { attachmentId: string },
): Promise<void> {
  const attachment = await loadReadableAttachment({ ...work, userId: work.user.id }, attachmentId);
  const entry = await buildAttachmentAuditEntry(work.db, VIEWED_ACTION, attachment);
  const request = attachment.requestId && (await lockRequest(work, attachment.requestId));

  if (request && !(await hasViewedBefore(work, request.id))) {
    await addTimelineEvent(work, request, entry);
  } else {
    await recordAuditEvent(work, entry);
  }
}

async function hasViewedBefore(work: UserWork, requestId: string): Promise<boolean> {
  const event = await work.db
    .selectFrom('auditEvents')
    .select('id')
    .where('requestId', '=', requestId)
    .where('isInTimeline', '=', true)
    .where('userId', '=', work.user.id)
    .where('action', '=', VIEWED_ACTION)
    .executeTakeFirst();
  return event !== undefined;
}
