import type { AttachmentRecord } from '@tele/contract/attachments';
import { sql, type Expression, type SqlBool } from 'kysely';
import { formatInstant, matchAnyId } from '../platform/database/expressions';
import type { Reader } from '../platform/feed/sources';
import { canReadAttachment } from './access';

export function loadAttachmentRecords(reader: Reader, ids: string[]): Promise<AttachmentRecord[]> {
  return loadRecords(reader, sql`id = ${matchAnyId(ids)}`);
}

export function loadRequestAttachments(
  reader: Reader,
  requestId: string,
): Promise<AttachmentRecord[]> {
  return loadRecords(reader, sql`request_id = ${requestId}`);
}

export function loadAttachmentSnapshot(reader: Reader): Promise<AttachmentRecord[]> {
  return loadRecords(reader, isInAttachmentSnapshot(reader.userId));
}

/** Staged attachments and those of open requests. A finished case loads its own when opened. */
export function isInAttachmentSnapshot(userId: string): Expression<SqlBool> {
  const groupIds = sql`array(select group_id from group_members where user_id = ${userId})`;
  return sql`(
    (attachments.request_id is null and attachments.author_id = ${userId})
    or attachments.request_id = any(array(
      select id from requests where not is_finished and (
        requester_id = ${userId}
        or target_group_id = any(${groupIds})
        or escalation_group_id = any(${groupIds})
      )
    ))
  )`;
}

function loadRecords(reader: Reader, condition: Expression<SqlBool>): Promise<AttachmentRecord[]> {
  return reader.db
    .selectFrom('attachments')
    .select(['id', 'kind', 'requestId', 'roundItemId', 'sourcePatient', 'photoView', 'fileName'])
    .select(['uploadState', 'sizeBytes', formatInstant('capturedAt').as('capturedAt')])
    .where(condition)
    .where(canReadAttachment(reader))
    .orderBy('attachments.capturedAt')
    .execute();
}
