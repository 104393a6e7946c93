import type { AttachmentRecord } from '@tele/contract/attachments';
import { sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Database } from '../platform/database/connection';
import { formatInstant, type IdOperand } from '../platform/database/expressions';
import { prepareQuery } from '../platform/database/prepared-query';
import type { Tables } from '../platform/database/tables';
import { prepareRecordLoader } from '../platform/feed/record-loader';
import type { Reader } from '../platform/feed/sources';
import { canReadAttachment } from './access';

export const loadAttachmentRecords = prepareRecordLoader((db, lookup) =>
  selectReadableRecords(db, lookup).where('id', '=', lookup.recordId),
);

const queryByRequestId = prepareQuery((db, input: Reader & { requestId: string }) =>
  selectReadableRecords(db, input)
    .where('requestId', '=', input.requestId)
    .orderBy('attachments.capturedAt'),
);

const querySnapshot = prepareQuery((db, reader: Reader) =>
  selectReadableRecords(db, reader).where(isInAttachmentSnapshot(reader.userId)),
);

export function loadRequestAttachments(
  reader: Reader,
  requestId: string,
): Promise<AttachmentRecord[]> {
  return queryByRequestId(reader.db, { ...reader, requestId });
}

export function loadAttachmentSnapshot(reader: Reader): Promise<AttachmentRecord[]> {
  return querySnapshot(reader.db, reader);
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

function selectReadableRecords(
  db: Database,
  reader: { userId: IdOperand; now: Date },
): SelectQueryBuilder<Tables, 'attachments', AttachmentRecord> {
  return db
    .selectFrom('attachments')
    .select(['id', 'kind', 'requestId', 'roundItemId', 'sourcePatient', 'photoView', 'fileName'])
    .select(['uploadState', 'sizeBytes', formatInstant('capturedAt').as('capturedAt')])
    .where(canReadAttachment(reader));
}
