import type { FeedChange, RecordType } from '@tele/contract/feed';
import { CACHE_PREFIX, type RowChange } from '../device/local-database';

export type { RowChange };

/** A typed handle on one table of the local store. */
export interface Table<Value> {
  name: string;
  /** Never set: it only carries the type. */
  valueType?: Value;
}

export const MEMORY_PREFIX = 'memory/';
export const HISTORY_PREFIX = `${MEMORY_PREFIX}history/`;

/** The id of the row in a table that holds one value. */
export const SINGLE_ROW_ID = 'value';

/** A copy of server data. A snapshot or a sign-out clears it. */
export function defineCacheTable<Value>(name: string): Table<Value> {
  return { name: `${CACHE_PREFIX}${name}` };
}

/** Data that exists only on this device. It survives snapshots, sign-out and session expiry. */
export function defineLocalTable<Value>(name: string): Table<Value> {
  return { name: `local/${name}` };
}

/** State that screens observe and that is never written to disk. */
export function defineMemoryTable<Value>(name: string): Table<Value> {
  return { name: `${MEMORY_PREFIX}${name}` };
}

/** The table in which the feed stores the records of `type`. */
export function getFeedTable<Value extends { id: string }>(type: RecordType<Value>): Table<Value> {
  return defineCacheTable(type.name);
}

/**
 * Records of `type` that were fetched on demand, in memory. Each is dropped when the feed reports
 * on it, and all by a snapshot, so that none outlives the user's access.
 */
export function getHistoryTable<Value extends { id: string }>(
  type: RecordType<Value>,
): Table<Value> {
  return { name: `${HISTORY_PREFIX}${type.name}` };
}

/** Applies one change of the feed to its feed table and its history table. */
export function buildRecordChanges({ type, id, record }: FeedChange): RowChange[] {
  const table = defineCacheTable(type);
  return [
    record === null ? deleteRow(table, id) : putRow(table, id, record),
    deleteRow({ name: `${HISTORY_PREFIX}${type}` }, id),
  ];
}

export function putRow<Value>(table: Table<Value>, id: string, value: NoInfer<Value>): RowChange {
  return { table: table.name, id, json: JSON.stringify(value) };
}

export function deleteRow(table: Table<unknown>, id: string): RowChange {
  return { table: table.name, id, json: null };
}
