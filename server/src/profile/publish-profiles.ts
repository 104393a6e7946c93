import { profileRecordType } from '@tele/contract/profile';
import type { UnitOfWork } from '../platform/context';

/** A profile includes its establishment, so a change to one reaches all of its staff. */
export async function publishStaffProfiles(
  work: UnitOfWork,
  establishmentId: string,
): Promise<void> {
  const staff = await work.db
    .selectFrom('users')
    .select('id')
    .where('establishmentId', '=', establishmentId)
    .execute();
  for (const { id } of staff) work.feed.publishRecord(profileRecordType, id, [id]);
}
