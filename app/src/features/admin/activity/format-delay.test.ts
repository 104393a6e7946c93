import { formatDelay } from './format-delay';

test.each([
  [0, '0 s'],
  [45, '45 s'],
  [200, '3 min 20 s'],
  [7230, '2 h'],
  [100_900, '1 d 4 h'],
])('formats %i seconds as "%s"', (seconds, expected) => {
  expect(formatDelay(seconds, 'd')).toBe(expected);
});
