import { isSegmentList } from './segment-list';

test('a repeated segment is refused, because it would multiply the largest response', () => {
  expect([isSegmentList('0.1,0.2'), isSegmentList('0.2,0.2'), isSegmentList('0.2,00.2')]).toEqual([
    true,
    false,
    false,
  ]);
});
