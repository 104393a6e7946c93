import {
  MAX_ESTABLISHMENT_COUNT,
  type EstablishmentFields,
  type ManagedEstablishment,
} from '@tele/contract/admin';
import { sql } from 'kysely';
import { removeArchiveLink } from '../archive/links';
import { recordAuditEvent } from '../platform/audit';
import type { UnitOfWork } from '../platform/context';
import type { Database } from '../platform/database/connection';
import { publishStaffProfiles } from '../profile/publish-profiles';
import { lockDirectory } from './directory-lock';
import { assertRecordFits, deleteUnusedRecord } from './named-records';

export function listEstablishments(db: Database): Promise<ManagedEstablishment[]> {
  return db
    .selectFrom('establishments')
    .leftJoin('archiveLinks', 'archiveLinks.establishmentId', 'establishments.id')
    .select(['id', 'name', 'kind', 'url as archiveUrl'])
    .orderBy(sql`name_words`)
    .execute();
}

export async function saveEstablishment(
  work: UnitOfWork,
  { establishmentId: id, name, kind }: EstablishmentFields & { establishmentId: string },
): Promise<void> {
  await lockDirectory(work);
  await assertRecordFits(work, 'establishments', { id, name }, MAX_ESTABLISHMENT_COUNT);
  await work.db
    .insertInto('establishments')
    .values({ id, name, kind })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ name, kind }))
    .execute();

  await publishStaffProfiles(work, id);
  await recordAuditEvent(work, {
    action: 'establishment.saved',
    details: { establishmentId: id, establishmentName: name, kind },
  });
}

export async function deleteEstablishment(
  work: UnitOfWork,
  { establishmentId }: { establishmentId: string },
): Promise<void> {
  await lockDirectory(work);
  await removeArchiveLink(work, establishmentId);
  const establishmentName = await deleteUnusedRecord(work, 'establishments', establishmentId);
  await recordAuditEvent(work, {
    action: 'establishment.deleted',
    details: { establishmentId, establishmentName },
  });
}
