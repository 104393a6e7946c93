import { ApiError } from '@tele/contract/api';
import { foldText } from '@tele/contract/common';
import pg from 'pg';
import type { UnitOfWork } from '../platform/context';
import type { Database } from '../platform/database/connection';
import { createNotFoundError, createValidationError } from '../platform/errors';

// Establishments and groups, which a staff list refers to by name.

export interface NamedRecord {
  id: string;
  name: string;
}

type NamedTable = 'establishments' | 'expertGroups';

const FOREIGN_KEY_VIOLATION = '23503';

export function listNamedRecords(db: Database, table: NamedTable): Promise<NamedRecord[]> {
  return db.selectFrom(table).select(['id', 'name']).execute();
}

/** Throws when saving `record` would repeat a name or give `table` more than `maxCount` rows. */
export async function assertRecordFits(
  work: UnitOfWork,
  table: NamedTable,
  record: NamedRecord,
  maxCount: number,
): Promise<void> {
  const records = await listNamedRecords(work.db, table);
  const otherRecords = records.filter(({ id }) => id !== record.id);
  const foldedName = foldText(record.name);
  if (otherRecords.some(({ name }) => foldText(name) === foldedName)) {
    throw createValidationError({ name: 'nameTaken' });
  }
  assertRecordCount(table, otherRecords.length + 1, maxCount);
}

export function assertRecordCount(table: NamedTable, count: number, maxCount: number): void {
  if (count <= maxCount) return;
  const message = `${table} is limited to ${maxCount} rows`;
  throw new ApiError(409, 'directoryFull', message, { maxCount: String(maxCount) });
}

/** Deletes a record that no row refers to, and returns its name. */
export async function deleteUnusedRecord(
  work: UnitOfWork,
  table: NamedTable,
  id: string,
): Promise<string> {
  try {
    const { name } = await work.db
      .deleteFrom(table)
      .where('id', '=', id)
      .returning('name')
      .executeTakeFirstOrThrow(() => createNotFoundError('Record'));
    return name;
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === FOREIGN_KEY_VIOLATION)) throw error;
    throw new ApiError(409, 'recordInUse', `A row of ${error.table} refers to ${id}`);
  }
}
