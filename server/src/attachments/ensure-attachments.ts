import { STAGING_LIFETIME_MS, type AttachmentDescriptor } from '@tele/contract/attachments';
import { sortBy, uniqBy } from 'es-toolkit/array';
import { sql } from 'kysely';
import type { UserWork } from '../platform/context';
import { matchAnyId } from '../platform/database/expressions';
import { createNotFoundError } from '../platform/errors';
import { assertAttachmentMatches } from './identity-check';
import type { AttachmentRow } from './tables';

/** `deviceId` is absent when the user acts through the portal. */
export type StagingWork = UserWork & { user: { deviceId?: string } };

/**
 * Returns the locked row of each descriptor, and creates those that are missing. A request and its
 * content arrive in either order, so whichever comes second must agree with the first.
 */
export async function ensureAttachments(
  work: StagingWork,
  descriptors: AttachmentDescriptor[],
): Promise<AttachmentRow[]> {
  if (descriptors.length === 0) return [];
  const { id: authorId, deviceId: originDeviceId } = work.user;
  const defaultExpiresAt = new Date(work.now.getTime() + STAGING_LIFETIME_MS);
  const values = sortBy(descriptors, ['id']).map((descriptor) => ({
    ...descriptor,
    authorId,
    originDeviceId,
    capturedAt: new Date(descriptor.capturedAt),
    expiresAt: sql<Date>`coalesce((
      select expires_at from round_items
      where id = ${descriptor.roundItemId} and author_id = ${authorId}
    ), ${defaultExpiresAt})`,
  }));
  await work.db
    .insertInto('attachments')
    .values(values)
    .onConflict((conflict) => conflict.doNothing())
    .execute();

  const rows = await work.db
    .selectFrom('attachments')
    .selectAll()
    .where('id', '=', matchAnyId(descriptors.map(({ id }) => id)))
    .where('authorId', '=', authorId)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return uniqBy(descriptors, ({ id }) => id).map((descriptor) => {
    const row = rows.find(({ id, kind }) => id === descriptor.id && kind === descriptor.kind);
    if (!row) throw createNotFoundError('Attachment');
    assertAttachmentMatches(row, descriptor.sourcePatient);
    return row;
  });
}
