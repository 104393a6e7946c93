import { decodeVoiceNote, encodeVoiceNote } from './voice-note';

// 16-bit levels of the G.711 µ-law table.
const LEVELS = [
  [0xff, 0],
  [0xfe, 8],
  [0xef, 132],
  [0xce, 988],
  [0x80, 32_124],
  [0x4e, -988],
  [0x00, -32_124],
];

test.each(LEVELS)('byte %i decodes to level %i', (byte, level) => {
  expect(decodeVoiceNote(Uint8Array.of(byte))[0] * 32_768).toBe(level);
});

test.each(LEVELS)('byte %i encodes level %i', (byte, level) => {
  expect([...encodeVoiceNote(Float32Array.of(level / 32_768))]).toEqual([byte]);
});

test('a sample beyond full scale is clipped and does not wrap', () => {
  expect([...encodeVoiceNote(Float32Array.of(1, 7, -1, -7))]).toEqual([0x80, 0x80, 0, 0]);
});
