import type { RecordType } from '@tele/contract/feed';
import type { RowChange } from '../device/local-database';

export type { RowChange };

/** A typed handle on one table of the local store. */
export interface Table<Value> {
  name: string;
  /** Never set: it only carries the type. */
  valueType?: Value;
}

export const CACHE_PREFIX = 'cache/';
export const MEMORY_PREFIX = 'memory/';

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

export function putRow<Value>(table: Table<Value>, id: string, value: NoInfer<Value>): RowChange {
  return { table: table.name, id, json: JSON.stringify(value) };
}

export function deleteRow(table: Table<unknown>, id: string): RowChange {
  return { table: table.name, id, json: null };
}
