import pLimit from 'p-limit';
import { createStore } from 'tinybase/store';
import { CACHE_PREFIX, type LocalDatabase } from '../device/local-database';
import { deleteRow, HISTORY_PREFIX, MEMORY_PREFIX, type RowChange, type Table } from './tables';

/** A table's rows are the cells of this one tinybase row, which load faster than tinybase rows. */
const TINYBASE_ROW_ID = 'rows';

/** A function computes the changes after all earlier writes. */
type Changes = RowChange[] | (() => RowChange[]);

/**
 * What screens read. `write` reaches the encrypted database before it becomes visible, so whatever
 * a screen shows as saved survives a crash.
 */
export class LocalStore {
  private readonly tinybase = createStore();
  private readonly runExclusively = pLimit(1);
  private readonly cacheClearListeners: (() => RowChange[])[] = [];
  private readonly deferredChanges = new Map<string, RowChange>();
  // Parsed values keep their identity until they change, which React relies on.
  private readonly parsedRows = new Map<string, unknown>();
  private readonly rowLists = new Map<string, unknown[]>();

  private constructor(private readonly database: LocalDatabase) {}

  /** No store exists until loading has succeeded, so nothing can overwrite unloaded rows. */
  static async load(database: LocalDatabase): Promise<LocalStore> {
    const store = new LocalStore(database);
    store.applyChanges(await database.readRows());
    return store;
  }

  getRow<Value>(table: Table<Value>, id: string): Value | undefined {
    const json = this.tinybase.getCell(table.name, TINYBASE_ROW_ID, id);
    if (typeof json !== 'string') return undefined;
    const key = `${table.name}/${id}`;
    if (!this.parsedRows.has(key)) this.parsedRows.set(key, JSON.parse(json));
    return this.parsedRows.get(key) as Value;
  }

  /** The order is unspecified. */
  listRows<Value>(table: Table<Value>): readonly Value[] {
    if (!this.rowLists.has(table.name)) {
      const rows = this.listRowIds(table).map((id) => this.getRow(table, id));
      this.rowLists.set(table.name, rows);
    }
    return this.rowLists.get(table.name) as Value[];
  }

  listRowIds(table: Table<unknown>): string[] {
    return this.tinybase.getCellIds(table.name, TINYBASE_ROW_ID);
  }

  readBlob(table: Table<unknown>, id: string): Promise<Uint8Array | undefined> {
    return this.database.readBlob(table.name, id);
  }

  /** Returns a function that unsubscribes. */
  subscribe(table: Table<unknown>, listener: () => void): () => void {
    const listenerId = this.tinybase.addTableListener(table.name, () => listener());
    return () => this.tinybase.delListener(listenerId);
  }

  /** Writes atomically. When the database fails, it rejects and changes nothing. */
  write(changes: Changes): Promise<void> {
    return this.runExclusively(async () => {
      const rowChanges = resolveChanges(changes);
      await this.saveChanges(rowChanges);
      this.applyChanges(rowChanges);
    });
  }

  /**
   * For changes that a full disk must not hold back, such as an incoming alert. When the database
   * fails, they apply in memory and are saved with the next write that succeeds.
   */
  writeOrDefer(changes: Changes): Promise<void> {
    return this.runExclusively(async () => {
      const rowChanges = resolveChanges(changes);
      await this.saveChanges(rowChanges).catch(() => {
        for (const change of rowChanges.filter(isDurableChange)) {
          this.deferredChanges.set(`${change.table}/${change.id}`, change);
        }
      });
      this.applyChanges(rowChanges);
    });
  }

  /** Writes `buildChanges()` now and after each change of `tables`. Returns a function that stops. */
  addTrigger(tables: Table<unknown>[], buildChanges: () => RowChange[]): () => void {
    const runTrigger = (): void => void this.writeOrDefer(buildChanges);
    const subscriptions = tables.map((table) => this.subscribe(table, runTrigger));
    runTrigger();
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  /** The changes that `listener` returns are saved atomically with each clearing of the cache. */
  addCacheClearListener(listener: () => RowChange[]): void {
    this.cacheClearListeners.push(listener);
  }

  buildCacheDeletions(): RowChange[] {
    const deletions = this.tinybase
      .getTableIds()
      .filter((name) => name.startsWith(CACHE_PREFIX) || name.startsWith(HISTORY_PREFIX))
      .flatMap((name) => this.listRowIds({ name }).map((id) => deleteRow({ name }, id)));
    return [...this.cacheClearListeners.flatMap((listener) => listener()), ...deletions];
  }

  /** Closes the database after the pending writes. */
  close(): Promise<void> {
    return this.runExclusively(() => this.database.close());
  }

  /** The deferred changes join the transaction, so the database never skips a write. */
  private async saveChanges(changes: RowChange[]): Promise<void> {
    const durableChanges = changes.filter(isDurableChange);
    if (durableChanges.length === 0) return;
    await this.database.writeRows([...this.deferredChanges.values(), ...durableChanges]);
    this.deferredChanges.clear();
  }

  private applyChanges(changes: RowChange[]): void {
    this.tinybase.transaction(() => {
      for (const { table, id, json } of changes) {
        this.parsedRows.delete(`${table}/${id}`);
        this.rowLists.delete(table);
        if (json === null) this.tinybase.delCell(table, TINYBASE_ROW_ID, id);
        else this.tinybase.setCell(table, TINYBASE_ROW_ID, id, json);
      }
    });
  }
}

function resolveChanges(changes: Changes): RowChange[] {
  return typeof changes === 'function' ? changes() : changes;
}

function isDurableChange({ table }: RowChange): boolean {
  return !table.startsWith(MEMORY_PREFIX);
}
