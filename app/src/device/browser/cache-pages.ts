import { partition, zip } from 'es-toolkit/array';
import {
  CACHE_PREFIX,
  type LocalDatabase,
  type RowChange,
  type StoredRow,
} from '../local-database';

const PAGES_PER_TABLE = 64;
/** `JSON.stringify` never writes it. */
const SEPARATOR = '\n';

interface Page {
  table: string;
  id: string;
  jsonByRowId: Map<string, string>;
}

/**
 * Stores each cache table as a few pages of rows, because IndexedDB and WebCrypto cost time for each
 * record and little for each byte. Unsent work keeps a record for each row.
 */
export function packCacheInPages(database: LocalDatabase): LocalDatabase {
  const storedPages = new Map<string, Page>();

  function rememberPages(pages: Page[]): void {
    for (const page of pages) storedPages.set(getPageKey(page), page);
  }

  function buildChangedPages(changes: RowChange[]): Page[] {
    const changedPages = new Map<string, Page>();
    for (const { table, id: rowId, json } of changes) {
      const id = getPageId(rowId);
      const key = getPageKey({ table, id });
      const page = changedPages.get(key) ?? {
        table,
        id,
        jsonByRowId: new Map(storedPages.get(key)?.jsonByRowId),
      };
      if (json === null) page.jsonByRowId.delete(rowId);
      else page.jsonByRowId.set(rowId, json);
      changedPages.set(key, page);
    }
    return [...changedPages.values()];
  }

  return {
    async readRows() {
      const [pageRecords, otherRows] = partition(await database.readRows(), isInCache);
      const pages = pageRecords.map(parsePage);
      rememberPages(pages);
      return [...otherRows, ...pages.flatMap(listPageRows)];
    },
    async writeRows(changes) {
      const [cacheChanges, otherChanges] = partition(changes, isInCache);
      const pages = buildChangedPages(cacheChanges);
      await database.writeRows([...otherChanges, ...pages.map(serializePage)]);
      rememberPages(pages);
    },
    readBlob: (table, id) => database.readBlob(table, id),
    close: () => database.close(),
  };
}

function isInCache({ table }: RowChange): boolean {
  return table.startsWith(CACHE_PREFIX);
}

/** The ids of every large table end in a UUID. */
function getPageId(rowId: string): string {
  return String((Number.parseInt(rowId.slice(-2), 16) || 0) % PAGES_PER_TABLE);
}

function getPageKey({ table, id }: Pick<Page, 'table' | 'id'>): string {
  return `${table}/${id}`;
}

/** The list of row ids, then the JSON of each row. An empty page is deleted. */
function serializePage({ table, id, jsonByRowId }: Page): RowChange {
  const lines = [JSON.stringify([...jsonByRowId.keys()]), ...jsonByRowId.values()];
  return { table, id, json: jsonByRowId.size > 0 ? lines.join(SEPARATOR) : null };
}

function parsePage({ table, id, json }: StoredRow): Page {
  const [rowIdsJson = '', ...rowJsons] = json.split(SEPARATOR);
  return { table, id, jsonByRowId: new Map(zip(JSON.parse(rowIdsJson) as string[], rowJsons)) };
}

function listPageRows({ table, jsonByRowId }: Page): StoredRow[] {
  return Array.from(jsonByRowId, ([id, json]) => ({ table, id, json }));
}
