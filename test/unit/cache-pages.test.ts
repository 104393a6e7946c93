import { sortBy } from 'es-toolkit/array';
import fc from 'fast-check';
import { packCacheInPages } from '../../app/src/device/browser/cache-pages';
import type { LocalDatabase } from '../../app/src/device/local-database';
import { MemoryDatabase } from '../support/memory-storage';

const REQUEST_ROWS = fc
  .sample(fc.noBias(fc.uuid()), { seed: 1, numRuns: 1000 })
  .map((id) => ({ table: 'cache/request', id, json: '{}' }));

const changeArbitrary = fc.record({
  table: fc.constantFrom('cache/request', 'cache/message', 'local/draft'),
  id: fc.constantFrom('a01', 'b01', 'a41', 'aff', 'value', 'two\nlines', ''),
  json: fc.option(fc.oneof(fc.json({ maxDepth: 1 }), fc.constant(JSON.stringify('two\nlines'))), {
    freq: 3,
  }),
});
const writeArbitrary = fc.record({
  changes: fc.array(changeArbitrary),
  writeError: fc.constantFrom(undefined, undefined, new Error('The disk is full')),
  isAfterRestart: fc.boolean(),
});

async function openPackedDatabase(storage: MemoryDatabase) {
  const database = packCacheInPages(storage);
  await database.readRows();
  return database;
}

async function readSortedRows(database: LocalDatabase) {
  return sortBy(await database.readRows(), ['table', 'id']);
}

test('after any writes, failures and restarts, the pages hold what plain rows would', async () => {
  const property = fc.asyncProperty(fc.array(writeArbitrary), async (writes) => {
    const [storage, reference] = [new MemoryDatabase(), new MemoryDatabase()];
    let database = await openPackedDatabase(storage);

    for (const { changes, writeError, isAfterRestart } of writes) {
      if (isAfterRestart) database = await openPackedDatabase(storage);
      storage.writeError = reference.writeError = writeError;
      await Promise.allSettled([database.writeRows(changes), reference.writeRows(changes)]);
    }

    expect(await readSortedRows(packCacheInPages(storage))).toEqual(
      await readSortedRows(reference),
    );
  });
  await fc.assert(property, { seed: 1, numRuns: 200 });
});

test('a thousand cached rows take 64 records', async () => {
  const storage = new MemoryDatabase();
  const database = await openPackedDatabase(storage);

  await database.writeRows(REQUEST_ROWS);

  expect(storage.rows.size).toBe(64);
});

test('an emptied cache leaves no record', async () => {
  const storage = new MemoryDatabase();
  const database = await openPackedDatabase(storage);
  await database.writeRows(REQUEST_ROWS);

  await database.writeRows(REQUEST_ROWS.map((row) => ({ ...row, json: null })));

  expect(storage.rows.size).toBe(0);
});
