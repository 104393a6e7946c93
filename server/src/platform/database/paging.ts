import type { SelectQueryBuilder, Simplify } from 'kysely';

const PAGE_SIZE = 50;

export interface Page<Item> {
  items: Item[];
  hasMore: boolean;
}

/** Reads the first rows of an ordered `query`. */
export async function readPage<Tables, Name extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Name, Row>,
): Promise<Page<Simplify<Row>>> {
  const rows = await query.limit(PAGE_SIZE + 1).execute();
  return { items: rows.slice(0, PAGE_SIZE), hasMore: rows.length > PAGE_SIZE };
}
