import { loadSeriesManifest } from '../archive/series-store';
import type { DomainEvents, UserWork } from '../platform/context';
import { createValidationError } from '../platform/errors';
import { requireFrame } from './stored-series';

/** Keeps another patient's image off a reply, even when its author may see that patient. */
export async function assertKeyImagesBelongToRequest(
  { db }: UserWork,
  { request, reply }: DomainEvents['replyAdded'],
): Promise<void> {
  for (const keyImage of reply.keyImages) {
    await db
      .selectFrom('attachments')
      .select('id')
      .where('id', '=', keyImage.attachmentId)
      .where('requestId', '=', request.id)
      .where('kind', '=', 'archiveSeries')
      .executeTakeFirstOrThrow(() => createValidationError({ 'reply.keyImages': 'unknownSeries' }));

    // An identity correction can block the series after pinning. That must not lose the reply.
    const series = await loadSeriesManifest(db, keyImage.attachmentId);
    if (series) requireFrame(series.manifest, keyImage);
  }
}
