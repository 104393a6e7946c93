import { foldText } from '@tele/contract/common';
import type { Professional } from '@tele/contract/directory';
import { findIdentityMismatches, formatPatientName } from '@tele/contract/patients';
import type { AuditEvent, AuditPaging, PatientQuery } from '@tele/contract/privacy';
import { uniqBy } from 'es-toolkit/array';
import { sql, type SqlBool } from 'kysely';
import { matchUserSearch, USER_NAME_ORDER } from '../admin/users/search';
import { recordAuditEvent } from '../platform/audit';
import type { UserWork } from '../platform/context';
import type { Database } from '../platform/database/connection';
import { matchAnyId } from '../platform/database/expressions';
import { readPage, type Page } from '../platform/database/paging';
import { listAuditEvents } from './audit-events';

interface PatientRecord {
  id: string;
  firstName: string;
}

export async function listPatientAuditEvents(
  work: UserWork,
  query: PatientQuery & AuditPaging,
): Promise<Page<AuditEvent>> {
  const records = await findPatientRecords(work.db, query);
  const anyRecordId = matchAnyId(records.map(({ id }) => id));
  // A refused call names its request and no patient.
  const concernsPatient = sql<SqlBool>`(
    patient_id = ${anyRecordId}
    or patient_id is null
      and request_id = any(array(select id from requests where patient_id = ${anyRecordId}))
  )`;
  const page = await listAuditEvents(work.db, concernsPatient, query);
  await auditPatientSearch(work, query, records);
  return page;
}

export async function listUserAuditEvents(
  work: UserWork,
  { userId, ...paging }: AuditPaging & { userId: string },
): Promise<Page<AuditEvent>> {
  const page = await listAuditEvents(work.db, sql<SqlBool>`user_id = ${userId}`, paging);
  await recordAuditEvent(work, { action: 'userLog.searched', details: { targetUserId: userId } });
  return page;
}

export function searchAuditedUsers(
  db: Database,
  query: { search: string; afterId?: string },
): Promise<Page<Professional>> {
  return readPage(
    db
      .selectFrom('users')
      .innerJoin('establishments', 'establishments.id', 'users.establishmentId')
      .select(['users.id', 'displayName', 'profession', 'name as establishmentName'])
      .where(matchUserSearch(query))
      .orderBy(USER_NAME_ORDER),
  );
}

/** Each professional who enters a person creates a record, with their own local ID. */
async function findPatientRecords(db: Database, query: PatientQuery): Promise<PatientRecord[]> {
  const records = await db
    .selectFrom('patients')
    .select(['id', 'lastName', 'firstName', 'birthDate', 'sex', 'localId'])
    .where('birthDate', '=', query.birthDate)
    .execute();
  return records.filter((record) => {
    const names = { lastName: query.lastName, firstName: query.firstName || record.firstName };
    return findIdentityMismatches(record, { ...record, ...names }).length === 0;
  });
}

/** The search appears once in the log of each person whom it found. */
async function auditPatientSearch(
  work: UserWork,
  query: PatientQuery,
  records: PatientRecord[],
): Promise<void> {
  const entry = {
    action: 'patientLog.searched',
    details: { searchedIdentity: `${formatPatientName(query)}, ${query.birthDate}` },
  };
  if (records.length === 0) await recordAuditEvent(work, entry);
  for (const { id } of uniqBy(records, ({ firstName }) => foldText(firstName))) {
    await recordAuditEvent(work, { ...entry, patientId: id });
  }
}
