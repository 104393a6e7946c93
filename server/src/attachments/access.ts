import { seriesRecordType } from '@tele/contract/archive';
import { attachmentRecordType } from '@tele/contract/attachments';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { UnitOfWork } from '../platform/context';
import type { IdOperand } from '../platform/database/expressions';
import { createNotFoundError } from '../platform/errors';
import type { Reader } from '../platform/feed/sources';
import { canReadRequest, listParticipantIds, loadRequestRow } from '../requests/access';
import type { AttachmentRow } from './tables';

type AttachmentReference = Pick<AttachmentRow, 'id' | 'kind' | 'authorId' | 'requestId'>;

/** The access predicate of `attachments`: that of the request, or the author while staged. */
export function canReadAttachment({
  userId,
  now,
}: {
  userId: IdOperand;
  now: Date;
}): Expression<SqlBool> {
  return sql`(
    case when attachments.request_id is null
      then attachments.author_id = ${userId}
        and (attachments.expires_at > ${now} or attachments.claim_device_ids <> '{}')
      else (select ${canReadRequest(userId)} from requests where id = attachments.request_id)
    end
  )`;
}

export function loadReadableAttachment(
  reader: Reader,
  attachmentId: string,
): Promise<AttachmentRow> {
  return reader.db
    .selectFrom('attachments')
    .selectAll()
    .where('id', '=', attachmentId)
    .where(canReadAttachment(reader))
    .executeTakeFirstOrThrow(() => createNotFoundError('Attachment'));
}

/** The recipients of the attachment's feed rows. Lock its row first. */
async function listAttachmentReaderIds(
  work: UnitOfWork,
  { authorId, requestId }: Pick<AttachmentRow, 'authorId' | 'requestId'>,
): Promise<string[]> {
  if (requestId === null) return [authorId];
  const request = await loadRequestRow(work.db, requestId);
  return listParticipantIds(work, request);
}

/** Without `userIds`, each attachment goes to its current readers. */
export async function publishAttachments(
  work: UnitOfWork,
  attachments: AttachmentReference[],
  userIds?: string[],
): Promise<void> {
  for (const attachment of attachments) {
    const recipientIds = userIds ?? (await listAttachmentReaderIds(work, attachment));
    work.feed.publishRecord(attachmentRecordType, attachment.id, recipientIds);
    if (attachment.kind === 'archiveSeries') {
      work.feed.publishRecord(seriesRecordType, attachment.id, recipientIds);
    }
  }
}

/** Locks in id order, which prevents deadlocks. It applies no access predicate. */
export function lockAttachments(
  work: UnitOfWork,
  condition: Expression<SqlBool>,
): Promise<AttachmentRow[]> {
  return work.db
    .selectFrom('attachments')
    .selectAll()
    .where(condition)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}
