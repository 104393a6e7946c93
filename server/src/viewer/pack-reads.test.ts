import { planPackReads } from './pack-reads';

test('nearby ranges of one pack become one read, whatever their order', () => {
  const reads = planPackReads([
    { packIndex: 0, offset: 5000, length: 100 },
    { packIndex: 0, offset: 1000, length: 100 },
  ]);

  expect(reads).toMatchObject([{ packIndex: 0, offset: 1000, length: 4100 }]);
});

test.each([
  ['far apart', { packIndex: 0, offset: 1_000_000, length: 100 }],
  ['in different packs', { packIndex: 1, offset: 100, length: 100 }],
])('ranges that are %s are read separately', (_relation, range) => {
  expect(planPackReads([{ packIndex: 0, offset: 0, length: 100 }, range])).toHaveLength(2);
});
