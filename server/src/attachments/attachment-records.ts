import type { AttachmentRecord } from '@tele/contract/attachments';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Database } from '../platform/database/connection';
import { formatInstant, matchAnyId } from '../platform/database/expressions';
import { prepareQuery } from '../platform/database/prepared-query';
import type { Reader } from '../platform/feed/sources';
import { canReadAttachment } from './access';

interface QueryInput {
  userId: string;
  now: Date;
  ids: string[];
}

const queryByIds = prepareRecordQuery(({ ids }) => sql`id = ${matchAnyId(ids)}`);
const queryByRequestIds = prepareRecordQuery(({ ids }) => sql`request_id = ${matchAnyId(ids)}`);
const querySnapshot = prepareRecordQuery(({ userId }) => isInAttachmentSnapshot(userId));

export function loadAttachmentRecords(reader: Reader, ids: string[]): Promise<AttachmentRecord[]> {
  return queryByIds(reader.db, { ...reader, ids });
}

export function loadRequestAttachments(
  reader: Reader,
  requestId: string,
): Promise<AttachmentRecord[]> {
  return queryByRequestIds(reader.db, { ...reader, ids: [requestId] });
}

export function loadAttachmentSnapshot(reader: Reader): Promise<AttachmentRecord[]> {
  return querySnapshot(reader.db, { ...reader, ids: [] });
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

function prepareRecordQuery(
  buildCondition: (input: QueryInput) => Expression<SqlBool>,
): (db: Database, input: QueryInput) => Promise<AttachmentRecord[]> {
  return prepareQuery((db, input: QueryInput) =>
    db
      .selectFrom('attachments')
      .select(['id', 'kind', 'requestId', 'roundItemId', 'sourcePatient', 'photoView', 'fileName'])
      .select(['uploadState', 'sizeBytes', formatInstant('capturedAt').as('capturedAt')])
      .where(buildCondition(input))
      .where(canReadAttachment(input))
      .orderBy('attachments.capturedAt'),
  );
}
