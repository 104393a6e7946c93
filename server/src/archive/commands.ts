import type { CommandInput } from '@tele/contract/api';
import type { archiveRoutes } from '@tele/contract/archive';
import {
  assertStagingQuota,
  ensureAttachments,
  type StagingWork,
} from '../attachments/ensure-attachments';
import type { AttachmentRow } from '../attachments/tables';
import { recordAuditEvent } from '../platform/audit';
import type { UserWork } from '../platform/context';
import { createNotFoundError, createRateLimitError } from '../platform/errors';
import { scheduleJob } from '../platform/jobs/job';
import { importJobType } from './import/import-job';
import { requireArchiveLink } from './links';
import { updateSeriesAttachment } from './series-records';

/** Keeps one user from filling the import queue that everybody shares. */
const MAX_PENDING_IMPORTS_PER_USER = 40;

export async function importSeries(
  work: StagingWork,
  input: CommandInput<typeof archiveRoutes.importSeries>,
): Promise<void> {
  const { studyUid, seriesUid, label } = input;
  const { establishmentId } = work.user;
  await requireArchiveLink({ ...work.context, db: work.db }, establishmentId);
  const [attachment] = await ensureAttachments(work, [input.attachment]);
  const insertedRow = await work.db
    .insertInto('archiveSeries')
    .values({ attachmentId: input.attachment.id, establishmentId, studyUid, seriesUid, label })
    .onConflict((conflict) => conflict.doNothing())
    .returning('attachmentId')
    .executeTakeFirst();
  if (!attachment || !insertedRow) return;
  if (attachment.requestId === null) await assertStagingQuota(work);
  await startImport(work, attachment, seriesUid);
}

export async function retrySeriesImport(
  work: UserWork,
  { attachmentId }: { attachmentId: string },
): Promise<void> {
  const { seriesUid, ...attachment } = await work.db
    .selectFrom('attachments')
    .innerJoin('archiveSeries', 'attachmentId', 'id')
    .selectAll('attachments')
    .select('seriesUid')
    .where('id', '=', attachmentId)
    .where('authorId', '=', work.user.id)
    .forNoKeyUpdate('attachments')
    .executeTakeFirstOrThrow(() => createNotFoundError('Series'));
  if (attachment.uploadState !== 'failed') return;
  await work.db
    .updateTable('archiveSeries')
    .set({ failure: null, refusals: '[]' })
    .where('attachmentId', '=', attachmentId)
    .execute();
  await startImport(work, attachment, seriesUid);
}

async function startImport(
  work: UserWork,
  attachment: AttachmentRow,
  seriesUid: string,
): Promise<void> {
  const attachmentId = attachment.id;
  await updateSeriesAttachment(work, attachment, { uploadState: 'uploading' });
  await assertWithinPendingLimit(work);
  await scheduleJob(work, importJobType, { attachmentId }, { key: attachmentId });
  await recordAuditEvent(work, {
    action: 'series.importRequested',
    requestId: attachment.requestId ?? undefined,
    patientId: attachment.sourcePatient.id,
    details: { attachmentId, seriesUid },
  });
}

async function assertWithinPendingLimit(work: UserWork): Promise<void> {
  const pendingRows = await work.db
    .selectFrom('attachments')
    .innerJoin('archiveSeries', 'attachmentId', 'id')
    .select('id')
    .where('authorId', '=', work.user.id)
    .where('uploadState', '=', 'uploading')
    .execute();
  if (pendingRows.length > MAX_PENDING_IMPORTS_PER_USER) {
    const message = `A user can have ${MAX_PENDING_IMPORTS_PER_USER} imports pending`;
    throw createRateLimitError(message);
  }
}
