import { ApiError, type CommandInput } from '@tele/contract/api';
import { assertAttachmentMatches } from '@tele/contract/attachments';
import { getRoundItemExpiry, roundItemRecordType, type roundRoutes } from '@tele/contract/rounds';
import { sql } from 'kysely';
import { lockAttachments, publishAttachments } from '../attachments/access';
import { discardStagedAttachments } from '../attachments/claims';
import {
  assertStagingQuota,
  ensureAttachments,
  type StagingWork,
} from '../attachments/ensure-attachments';
import { recordAuditEvent } from '../platform/audit';
import { matchAnyId } from '../platform/database/expressions';
import { createNotFoundError } from '../platform/errors';
import type { CommandWork } from '../platform/http/handlers';

const MAX_ROUND_ITEMS = 200;

/** An item's patient and deadline never change: a later save replaces only its note. */
export async function saveRoundItem(
  work: StagingWork,
  { item, attachments = [] }: CommandInput<typeof roundRoutes.saveRoundItem>,
): Promise<void> {
  const authorId = work.user.id;
  // A device clock that fell behind must not shorten the item's life.
  const latestCreationMs = Date.parse(item.createdAt) + Math.max(0, work.clockErrorMs ?? 0);
  const createdAt = new Date(Math.min(latestCreationMs, work.now.getTime()));
  const { patient, expiresAt } = await work.db
    .insertInto('roundItems')
    .values({ ...item, authorId, createdAt, expiresAt: getRoundItemExpiry(createdAt) })
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet({ note: item.note })
        .where('roundItems.authorId', '=', authorId),
    )
    .returning(['patient', 'expiresAt'])
    .executeTakeFirstOrThrow(() => createNotFoundError('Round item'));
  await assertRoundItemQuota(work);
  work.feed.publishRecord(roundItemRecordType, item.id, [authorId]);

  const movedRows = await ensureAttachments(work, attachments);
  for (const row of movedRows) assertAttachmentMatches(row, patient);
  if (movedRows.length > 0) await assertStagingQuota(work);

  // This also gives the item's deadline to the photos that arrived before it.
  const photos = await lockAttachments(
    work,
    sql`author_id = ${authorId} and request_id is null and (
      id = ${matchAnyId(movedRows.map(({ id }) => id))}
      or (round_item_id = ${item.id} and expires_at > ${expiresAt})
    )`,
  );
  await work.db
    .updateTable('attachments')
    .set({ roundItemId: item.id, expiresAt })
    .where('id', '=', matchAnyId(photos.map(({ id }) => id)))
    .execute();
  await publishAttachments(work, photos);
}

/** The item may never have reached the server. Its discard is audited all the same. */
export async function discardRoundItem(
  work: CommandWork,
  { itemId, attachmentIds, reason }: CommandInput<typeof roundRoutes.discardRoundItem>,
): Promise<void> {
  const item = await work.db
    .deleteFrom('roundItems')
    .where('id', '=', itemId)
    .where('authorId', '=', work.user.id)
    .returning('patient')
    .executeTakeFirst();
  await discardStagedAttachments(work, attachmentIds);
  await recordAuditEvent(work, {
    action: 'roundItem.discarded',
    patientId: item?.patient.id,
    details: { itemId, reason },
  });
  work.feed.publishRecord(roundItemRecordType, itemId, [work.user.id]);
}

async function assertRoundItemQuota(work: StagingWork): Promise<void> {
  const { count } = await work.db
    .selectFrom('roundItems')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('authorId', '=', work.user.id)
    .where('expiresAt', '>', work.now)
    .executeTakeFirstOrThrow();
  if (count > MAX_ROUND_ITEMS) {
    throw new ApiError(429, 'tooManyRoundItems', `A user can have ${MAX_ROUND_ITEMS} round items`);
  }
}
