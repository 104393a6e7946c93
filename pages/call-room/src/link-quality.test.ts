import { isWeakLink } from './link-quality';

const previous = { receivedPacketCount: 1000, lostPacketCount: 300, roundTripSeconds: 0.05 };

test.each([
  ['earlier loss and none since', { receivedPacketCount: 1100 }, false],
  ['2% loss', { receivedPacketCount: 1098, lostPacketCount: 302 }, false],
  ['10% loss', { receivedPacketCount: 1090, lostPacketCount: 310 }, true],
  ['a round trip of 0.8 s', { receivedPacketCount: 1100, roundTripSeconds: 0.8 }, true],
])('a link with %s', (_description, changes, expected) => {
  expect(isWeakLink(previous, { ...previous, ...changes })).toBe(expected);
});
