import { foldText } from '@tele/contract/common';
import type { Database } from '../../platform/database/connection';
import { listNamedRecords, type NamedRecord } from '../named-records';
import { selectAccounts, type Account } from '../users/queries';

/** What the rows of a staff list can refer to. Names are keyed by `foldText`. */
export interface DirectoryIndex {
  establishmentsByName: Map<string, NamedRecord>;
  groupsByName: Map<string, NamedRecord>;
  accountsByIdentifier: Map<string, Account>;
  cliniciansByEmail: Map<string, Account[]>;
}

export async function loadDirectoryIndex(db: Database): Promise<DirectoryIndex> {
  const accounts = await selectAccounts(db).execute();
  const cliniciansByEmail = new Map<string, Account[]>();
  for (const account of accounts.filter(({ role }) => role === 'clinician')) {
    const clinicians = cliniciansByEmail.get(account.email) ?? [];
    clinicians.push(account);
    cliniciansByEmail.set(account.email, clinicians);
  }
  return {
    establishmentsByName: indexByName(await listNamedRecords(db, 'establishments')),
    groupsByName: indexByName(await listNamedRecords(db, 'expertGroups')),
    accountsByIdentifier: new Map(accounts.map((account) => [account.identifier, account])),
    cliniciansByEmail,
  };
}

function indexByName(records: NamedRecord[]): Map<string, NamedRecord> {
  return new Map(records.map((record) => [foldText(record.name), record]));
}
