import { randomUUID } from 'node:crypto';
import type { ErrorBody } from '@tele/contract/api';
import { omit } from 'es-toolkit/object';
import { sql, type Updateable } from 'kysely';
import { lockAttachments, publishAttachments } from '../../attachments/access';
import type { AttachmentRow } from '../../attachments/tables';
import { scheduleObjectCleanup } from '../../attachments/unused-objects';
import { recordAuditEvent } from '../../platform/audit';
import type { ServerContext, UnitOfWork } from '../../platform/context';
import type { Tables } from '../../platform/database/tables';
import { runTransaction } from '../../platform/transaction';
import { loadRequestRow } from '../../requests/access';
import { addTimelineEvent } from '../../requests/request-changes';
import type { SeriesUids } from '../dicomweb/queries';
import { updateSeriesAttachment } from '../series-records';
import type { CopiedSeries } from './copy-series';

/**
 * One run of the import job. Each run writes under a new `storageKey`, which is also its fencing
 * token: a run that another server has taken over can change nothing.
 */
export interface ImportAttempt extends SeriesUids, Pick<AttachmentRow, 'sourcePatient'> {
  context: ServerContext;
  attachmentId: string;
  establishmentId: string;
  storageKey: string;
}

/** Returns undefined when the series was erased or its import has ended. */
export function beginAttempt(
  context: ServerContext,
  attachmentId: string,
): Promise<ImportAttempt | undefined> {
  return runTransaction(context, async (work) => {
    const row = await work.db
      .selectFrom('attachments')
      .innerJoin('archiveSeries', 'attachmentId', 'id')
      .select(['sourcePatient', 'storageKey', 'establishmentId', 'studyUid', 'seriesUid'])
      .where('id', '=', attachmentId)
      .where('uploadState', '=', 'uploading')
      .forNoKeyUpdate('attachments')
      .executeTakeFirst();
    if (!row) return undefined;
    if (row.storageKey) await scheduleObjectCleanup(work, row.storageKey);
    const storageKey = `series/${randomUUID()}`;
    await work.db
      .updateTable('attachments')
      .set({ storageKey })
      .where('id', '=', attachmentId)
      .execute();
    return { ...row, context, attachmentId, storageKey };
  });
}

export function saveProgress(attempt: ImportAttempt, progress: number): Promise<void> {
  return runFenced(attempt, async (work, attachment) => {
    await updateSeries(work, attachment.id, { progress });
    await publishAttachments(work, [attachment]);
  });
}

export function completeAttempt(attempt: ImportAttempt, series: CopiedSeries): Promise<void> {
  const { manifest, frameCount, sizeBytes } = series;
  const refusals = JSON.stringify(series.refusals);
  return runFenced(attempt, async (work, attachment) => {
    await updateSeries(work, attachment.id, { manifest, frameCount, refusals, progress: 1 });
    if (!manifest) {
      const failure = { code: 'noImages', message: 'No instance can be shown', details: {} };
      return recordFailure(work, attachment, failure);
    }
    await updateSeries(work, attachment.id, { label: omit(manifest, ['formats', 'stacks']) });
    await updateSeriesAttachment(work, attachment, { uploadState: 'uploaded', sizeBytes });
    await recordOutcome(work, attachment, 'series.imported', { frameCount: String(frameCount) });
  });
}

export function failAttempt(attempt: ImportAttempt, failure: ErrorBody): Promise<void> {
  return runFenced(attempt, (work, attachment) => recordFailure(work, attachment, failure));
}

function runFenced(
  { context, attachmentId, storageKey }: ImportAttempt,
  performWork: (work: UnitOfWork, attachment: AttachmentRow) => Promise<void>,
): Promise<void> {
  return runTransaction(context, async (work) => {
    const [attachment] = await lockAttachments(
      work,
      sql`id = ${attachmentId} and storage_key = ${storageKey}`,
    );
    await (attachment ? performWork(work, attachment) : scheduleObjectCleanup(work, storageKey));
  });
}

async function recordFailure(
  work: UnitOfWork,
  attachment: AttachmentRow,
  failure: ErrorBody,
): Promise<void> {
  if (attachment.storageKey) await scheduleObjectCleanup(work, attachment.storageKey);
  await updateSeries(work, attachment.id, { failure, progress: 0 });
  await updateSeriesAttachment(work, attachment, { uploadState: 'failed', storageKey: null });
  await recordOutcome(work, attachment, 'series.importFailed', { code: failure.code });
}

async function updateSeries(
  work: UnitOfWork,
  attachmentId: string,
  changes: Updateable<Tables['archiveSeries']>,
): Promise<void> {
  await work.db
    .updateTable('archiveSeries')
    .set(changes)
    .where('attachmentId', '=', attachmentId)
    .execute();
}

async function recordOutcome(
  work: UnitOfWork,
  { id: attachmentId, requestId }: AttachmentRow,
  action: string,
  details: Record<string, string>,
): Promise<void> {
  const entry = { action, details: { ...details, attachmentId } };
  if (requestId === null) return recordAuditEvent(work, entry);
  const request = await loadRequestRow(work.db, requestId);
  await addTimelineEvent(work, request, entry);
}
