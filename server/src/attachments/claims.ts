import { partition } from 'es-toolkit/array';
import { sql, type UpdateObject } from 'kysely';
import type { UnitOfWork } from '../platform/context';
import { matchAnyId } from '../platform/database/expressions';
import type { Tables } from '../platform/database/tables';
import type { CommandWork } from '../platform/http/handlers';
import { lockAttachments, publishAttachments } from './access';
import { eraseReleasedAttachments } from './erasure';
import type { AttachmentRow } from './tables';

// The server cannot see a draft, and can hold the only copy of its photos. So an expired staged
// attachment is only hidden, until the device that made it has said that it does not need it.

interface UserDevice {
  userId: string;
  deviceId: string;
}

/** Replaces the device's claims with `attachmentIds`, and erases what that releases. */
export async function claimAttachments(
  work: UnitOfWork,
  { userId, deviceId }: UserDevice,
  attachmentIds: string[],
): Promise<void> {
  const claimedIds = new Set(attachmentIds);
  const rows = await lockAttachments(
    work,
    sql`author_id = ${userId} and (request_id is null or upload_state <> 'uploaded')`,
  );
  const [claimedRows, otherRows] = partition(rows, ({ id }) => claimedIds.has(id));

  const awaitsDevice = ({ kind, uploadState, originDeviceId }: AttachmentRow): boolean =>
    kind !== 'archiveSeries' && uploadState === 'uploading' && originDeviceId === deviceId;
  const abandonedRows = otherRows.filter(awaitsDevice);
  await updateRows(work, abandonedRows, { uploadState: 'failed' });

  await updateRows(work, claimedRows, {
    claimDeviceIds: sql`array_append(array_remove(claim_device_ids, ${deviceId}), ${deviceId})`,
    claimedAt: work.now,
  });
  const unhiddenRows = claimedRows.filter(
    ({ expiresAt, claimDeviceIds }) => expiresAt <= work.now && claimDeviceIds.length === 0,
  );
  await publishAttachments(work, [...abandonedRows, ...unhiddenRows]);
  await releaseRows(
    work,
    deviceId,
    otherRows.filter(({ requestId }) => requestId === null),
  );
}

/** A revoked device will never report again, so nothing waits for it, expired or not. */
export async function releaseDevice(work: UnitOfWork, device: UserDevice): Promise<void> {
  await claimAttachments(work, device, []);
  await work.db
    .updateTable('attachments')
    .set({ originDeviceId: null })
    .where('authorId', '=', device.userId)
    .where('originDeviceId', '=', device.deviceId)
    .where('requestId', 'is', null)
    .execute();
}

/** Expires those of `attachmentIds` that the user has staged, and releases them for the device. */
export async function discardStagedAttachments(
  work: CommandWork,
  attachmentIds: string[],
): Promise<void> {
  const rows = await lockAttachments(
    work,
    sql`author_id = ${work.user.id} and request_id is null and id = ${matchAnyId(attachmentIds)}`,
  );
  await updateRows(work, rows, { expiresAt: work.now });
  await publishAttachments(work, rows);
  await releaseRows(work, work.user.deviceId, rows);
}

async function releaseRows(
  work: UnitOfWork,
  deviceId: string,
  rows: AttachmentRow[],
): Promise<void> {
  if (rows.length === 0) return;
  await updateRows(work, rows, {
    claimDeviceIds: sql`array_remove(claim_device_ids, ${deviceId})`,
    originDeviceId: sql`case when expires_at <= ${work.now}
      then nullif(origin_device_id, ${deviceId}) else origin_device_id end`,
  });
  await eraseReleasedAttachments(
    work,
    rows.map(({ id }) => id),
  );
}

async function updateRows(
  work: UnitOfWork,
  rows: AttachmentRow[],
  changes: UpdateObject<Tables, 'attachments'>,
): Promise<void> {
  if (rows.length === 0) return;
  await work.db
    .updateTable('attachments')
    .set(changes)
    .where('id', '=', matchAnyId(rows.map(({ id }) => id)))
    .execute();
}
