import { randomUUID } from 'node:crypto';
import { HOUR_MS, idSchema, MINUTE_MS } from '@tele/contract/common';
import { isEqual } from 'es-toolkit/predicate';
import * as z from 'zod';
import { selectPatient } from '../../patients/queries';
import type { ServerContext, UnitOfWork } from '../../platform/context';
import { handleJob, scheduleJob } from '../../platform/jobs/job';
import { runTransaction } from '../../platform/transaction';
import { readAttachmentContent, writePhotoObjects } from '../attachment-content';
import type { AttachmentRow } from '../tables';
import { scheduleObjectCleanup } from '../unused-objects';

const jobType = {
  name: 'attachments.updatePhotoTags',
  payloadSchema: z.object({ attachmentId: idSchema }),
};

export async function scheduleTagUpdates(
  work: UnitOfWork,
  attachments: AttachmentRow[],
): Promise<void> {
  for (const { id, requestId, taggedPatient } of attachments) {
    if (requestId && taggedPatient) await scheduleJob(work, jobType, { attachmentId: id });
  }
}

export const updatePhotoTagsJob = handleJob(
  jobType,
  { concurrency: 2 },
  ({ context }, { attachmentId }) => updatePhotoTags(context, attachmentId),
);

/** Rewrites a photo's DICOM file until its tags are those of its request's patient. */
export async function updatePhotoTags(context: ServerContext, attachmentId: string): Promise<void> {
  const { db, mediaStore } = context;
  const photo = await db
    .selectFrom('attachments')
    .innerJoin('requests', 'requests.id', 'attachments.requestId')
    .selectAll('attachments')
    .select(selectPatient('requests.patientId').as('patient'))
    .where('attachments.id', '=', attachmentId)
    .where('kind', '=', 'photo')
    .executeTakeFirst();
  if (!photo?.storageKey || isEqual(photo.taggedPatient, photo.patient)) return;

  const previousKey = photo.storageKey;
  const jpeg = await readAttachmentContent(mediaStore, photo, 'content');
  const thumbnail = await readAttachmentContent(mediaStore, photo, 'thumbnail');
  const storageKey = `media/${randomUUID()}`;
  // Scheduled first, so that a crash or a lost race leaves no object behind.
  await runTransaction(context, (work) => scheduleObjectCleanup(work, storageKey, HOUR_MS));
  await writePhotoObjects(mediaStore, storageKey, { ...photo, jpeg, thumbnail }, photo.patient);

  await runTransaction(context, async (work) => {
    await work.db
      .updateTable('attachments')
      .set({ storageKey, taggedPatient: photo.patient })
      .where('storageKey', '=', previousKey)
      .execute();
    // The delay lets a download that has already read the previous key finish.
    await scheduleObjectCleanup(work, previousKey, MINUTE_MS);
  });
  // The patient can have been corrected again meanwhile.
  await updatePhotoTags(context, attachmentId);
}
