import { ApiError } from '@tele/contract/api';
import {
  assertAttachmentMatches,
  MAX_STAGED_ATTACHMENTS,
  STAGING_LIFETIME_MS,
  type AttachmentDescriptor,
} from '@tele/contract/attachments';
import { sortBy, uniqBy } from 'es-toolkit/array';
import { sql } from 'kysely';
import type { UserWork } from '../platform/context';
import { matchAnyId } from '../platform/database/expressions';
import { createNotFoundError } from '../platform/errors';
import { lockAttachments } from './access';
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

  const ids = descriptors.map(({ id }) => id);
  const rows = await lockAttachments(
    work,
    sql`id = ${matchAnyId(ids)} and author_id = ${authorId}`,
  );
  return uniqBy(descriptors, ({ id }) => id).map((descriptor) => {
    const row = rows.find(({ id, kind }) => id === descriptor.id && kind === descriptor.kind);
    if (!row) throw createNotFoundError('Attachment');
    assertAttachmentMatches(row, descriptor.sourcePatient);
    return row;
  });
}

export async function assertStagingQuota(work: UserWork): Promise<void> {
  const { count } = await work.db
    .selectFrom('attachments')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('authorId', '=', work.user.id)
    .where('requestId', 'is', null)
    .executeTakeFirstOrThrow();
  if (count > MAX_STAGED_ATTACHMENTS) {
    const message = `A user can stage ${MAX_STAGED_ATTACHMENTS} attachments`;
    throw new ApiError(429, 'tooManyStagedAttachments', message);
  }
}
