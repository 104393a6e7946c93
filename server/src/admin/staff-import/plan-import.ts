import { randomUUID } from 'node:crypto';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import {
  establishmentFieldsSchema,
  MAX_ESTABLISHMENT_COUNT,
  type EstablishmentFields,
  type StaffColumn,
  type StaffReport,
  type StaffRowReport,
  type UserFields,
} from '@tele/contract/admin';
import { foldText } from '@tele/contract/common';
import type { Database } from '../../platform/database/connection';
import { assertRecordCount, type NamedRecord } from '../named-records';
import type { Account } from '../users/queries';
import { listChangedFields } from '../users/update-users';
import { loadDirectoryIndex, type DirectoryIndex } from './directory-index';
import {
  buildProblem,
  COLUMN_BY_FIELD,
  getDisplayName,
  parseStaffRow,
  truncateValue,
  type ImportDefaults,
  type ParsedStaffRow,
} from './parse-staff-row';
import type { StaffList, StaffRow } from './read-staff-list';
import { findEstablishmentKind } from './vocabulary';

export interface StaffChange {
  userId: string;
  fields: UserFields;
  /** Undefined for a new account. */
  account?: Account;
  addedGroups: NamedRecord[];
}

type NewEstablishment = EstablishmentFields & { id: string };

export interface ImportPlan {
  report: StaffReport;
  newEstablishments: NewEstablishment[];
  changes: StaffChange[];
}

/** Alerts go through the same process, so a long list must not block it. */
const ROWS_BETWEEN_YIELDS = 250;

/** Compares a staff list with the directory. The preview and the import share this plan. */
export async function planImport(
  db: Database,
  { rows, ignoredHeaders }: StaffList,
  defaults: ImportDefaults,
): Promise<ImportPlan> {
  const directory = await loadDirectoryIndex(db);
  const newEstablishments: NewEstablishment[] = [];
  const changes: StaffChange[] = [];
  const reportedRows: StaffRowReport[] = [];
  const seenIdentifiers = new Set<string>();

  for (const [index, row] of rows.entries()) {
    if (index % ROWS_BETWEEN_YIELDS === 0) await yieldToEventLoop();
    const establishment = registerNewEstablishment(row, directory);
    if (establishment) newEstablishments.push(establishment);

    const parsedRow = refuseRepeatedRow(parseStaffRow(row, directory, defaults), seenIdentifiers);
    const change = buildChange(parsedRow);
    const changedColumns = change ? listChangedColumns(change) : [];
    if (change?.account && changedColumns.length === 0) continue;
    if (change) changes.push(change);
    reportedRows.push({
      rowNumber: row.rowNumber,
      name: truncateValue(change?.fields.displayName ?? getDisplayName(row.cells)),
      email: truncateValue(row.cells.email ?? ''),
      outcome: getOutcome(change),
      problems: parsedRow.problems,
      changedColumns,
    });
  }

  assertRecordCount('establishments', directory.establishmentsByName.size, MAX_ESTABLISHMENT_COUNT);
  const report = {
    rows: reportedRows,
    unchangedRowCount: rows.length - reportedRows.length,
    newEstablishmentNames: newEstablishments.map(({ name }) => name),
    ignoredHeaders,
  };
  return { report, newEstablishments, changes };
}

/** Only a row that gives its kind creates an establishment. Otherwise the name may be misspelt. */
function registerNewEstablishment(
  { cells }: StaffRow,
  { establishmentsByName }: DirectoryIndex,
): NewEstablishment | undefined {
  const { establishment: name, establishmentKind } = cells;
  if (!name || !establishmentKind || establishmentsByName.has(foldText(name))) return undefined;
  const kind = findEstablishmentKind(establishmentKind);
  const fields = establishmentFieldsSchema.safeParse({ name, kind }).data;
  if (!fields) return undefined;
  const establishment = { ...fields, id: randomUUID() };
  establishmentsByName.set(foldText(name), establishment);
  return establishment;
}

function refuseRepeatedRow(row: ParsedStaffRow, seenIdentifiers: Set<string>): ParsedStaffRow {
  if (!row.fields) return row;
  const { identifier } = row.fields;
  if (seenIdentifiers.has(identifier)) {
    return { groups: [], problems: [buildProblem('identifier', 'repeatedRow', identifier)] };
  }
  seenIdentifiers.add(identifier);
  return row;
}

function buildChange({ fields, account, groups }: ParsedStaffRow): StaffChange | undefined {
  const addedGroups = groups.filter(({ id }) => !account?.groupIds.includes(id));
  return fields && { userId: account?.id ?? randomUUID(), fields, account, addedGroups };
}

function listChangedColumns({ account, fields, addedGroups }: StaffChange): StaffColumn[] {
  if (!account) return [];
  const columns = listChangedFields(account, fields).map((field) => COLUMN_BY_FIELD[field]);
  return addedGroups.length > 0 ? [...columns, 'groups'] : columns;
}

function getOutcome(change: StaffChange | undefined): StaffRowReport['outcome'] {
  if (!change) return 'invalid';
  return change.account ? 'updated' : 'created';
}
