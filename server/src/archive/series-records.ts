import type { SeriesRecord } from '@tele/contract/archive';
import { findIdentityMismatches, type Patient } from '@tele/contract/patients';
import {
  sql,
  type Expression,
  type SelectQueryBuilder,
  type SqlBool,
  type Updateable,
} from 'kysely';
import { canReadAttachment, publishAttachments } from '../attachments/access';
import { isInAttachmentSnapshot } from '../attachments/attachment-records';
import type { AttachmentRow } from '../attachments/tables';
import { selectPatient } from '../patients/queries';
import type { UnitOfWork } from '../platform/context';
import type { Database } from '../platform/database/connection';
import { matchAnyId } from '../platform/database/expressions';
import type { Tables } from '../platform/database/tables';
import { createNotFoundError } from '../platform/errors';
import type { Reader } from '../platform/feed/sources';

interface StateColumns extends Pick<AttachmentRow, 'uploadState' | 'sourcePatient'> {
  /** Null while the series is staged. */
  requestPatient: Patient | null;
}

const STATE_BY_UPLOAD_STATE = {
  uploading: 'importing',
  uploaded: 'ready',
  failed: 'failed',
} as const;

export function selectSeries(
  db: Database,
): SelectQueryBuilder<Tables, 'archiveSeries' | 'attachments', StateColumns> {
  const requestPatient = sql<Patient | null>`(
    select ${selectPatient('requests.patientId')} from requests where id = attachments.request_id
  )`;
  return db
    .selectFrom('archiveSeries')
    .innerJoin('attachments', 'id', 'attachmentId')
    .select(['uploadState', 'sourcePatient', requestPatient.as('requestPatient')]);
}

/** The identity is compared at each read, so no order of commands can leave a stale verdict. */
export function getSeriesState(row: StateColumns): SeriesRecord['state'] {
  const { uploadState, sourcePatient, requestPatient } = row;
  const mismatches = findIdentityMismatches(sourcePatient, requestPatient ?? sourcePatient);
  return mismatches.length > 0 ? 'mismatched' : STATE_BY_UPLOAD_STATE[uploadState];
}

export function loadSeriesRecords(reader: Reader, ids: string[]): Promise<SeriesRecord[]> {
  return loadRecords(reader, sql`id = ${matchAnyId(ids)}`);
}

export function loadSeriesSnapshot(reader: Reader): Promise<SeriesRecord[]> {
  return loadRecords(reader, isInAttachmentSnapshot(reader.userId));
}

export async function loadSeriesRecord(reader: Reader, id: string): Promise<SeriesRecord> {
  const [record] = await loadSeriesRecords(reader, [id]);
  if (!record) throw createNotFoundError('Series');
  return record;
}

async function loadRecords(
  reader: Reader,
  condition: Expression<SqlBool>,
): Promise<SeriesRecord[]> {
  const rows = await selectSeries(reader.db)
    .select(['id', 'requestId', 'authorId', 'seriesUid', 'label'])
    .select(['progress', 'frameCount', 'failure', 'refusals'])
    .where(condition)
    .where(canReadAttachment(reader))
    .execute();
  return rows.map(({ label, uploadState, sourcePatient, requestPatient, ...columns }) => ({
    ...columns,
    ...label,
    patientId: (requestPatient ?? sourcePatient).id,
    state: getSeriesState({ uploadState, sourcePatient, requestPatient }),
  }));
}

/** Changes the locked attachment of a series, and publishes it. */
export async function updateSeriesAttachment(
  work: UnitOfWork,
  attachment: AttachmentRow,
  changes: Updateable<Tables['attachments']>,
): Promise<void> {
  await work.db.updateTable('attachments').set(changes).where('id', '=', attachment.id).execute();
  await publishAttachments(work, [attachment]);
}
