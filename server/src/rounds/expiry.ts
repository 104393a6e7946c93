import { MINUTE_MS } from '@tele/contract/common';
import { roundItemRecordType } from '@tele/contract/rounds';
import { sql } from 'kysely';
import { recordAuditEvent } from '../platform/audit';
import type { UnitOfWork } from '../platform/context';
import { handleRecurringJob } from '../platform/jobs/job';
import { runTransaction } from '../platform/transaction';

const HAS_STAGED_PHOTO = sql`exists (
  select from attachments where round_item_id = round_items.id and request_id is null
)`;

/** A request made from an item takes the item's id. */
const WAS_USED = sql<boolean>`(
  exists (select from attachments where round_item_id = round_items.id)
  or exists (select from requests where requests.id = round_items.id)
)`;

export const eraseExpiredItemsJob = handleRecurringJob(
  'rounds.eraseExpiredItems',
  10 * MINUTE_MS,
  ({ context }) => runTransaction(context, eraseExpiredItems),
);

/** An expired item goes after its photos, which `claimAttachments` releases. */
async function eraseExpiredItems(work: UnitOfWork): Promise<void> {
  const items = await work.db
    .deleteFrom('roundItems')
    .where('expiresAt', '<=', work.now)
    .where(sql<boolean>`not ${HAS_STAGED_PHOTO}`)
    .returning(['id', 'authorId', 'patient', WAS_USED.as('wasUsed')])
    .execute();
  for (const { id, authorId, patient, wasUsed } of items) {
    work.feed.publishRecord(roundItemRecordType, id, [authorId]);
    if (wasUsed) continue;
    await recordAuditEvent(work, {
      action: 'roundItem.discarded',
      patientId: patient.id,
      details: { itemId: id, reason: 'expired' },
    });
  }
}
