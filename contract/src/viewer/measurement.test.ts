import { formatLength } from './formatting';
import { measureLine } from './measurement';

const ORIGIN = { x: 0, y: 0 };
const pixelSpacingMm = { x: 0.5, y: 0.8 };

test.each([
  ['columns', { x: 400, y: 0 }, '200 mm'],
  ['rows', { x: 0, y: 400 }, '320 mm'],
])('a line across 400 %s uses their spacing', (_axis, end, expected) => {
  expect(formatLength(measureLine(ORIGIN, end, { pixelSpacingMm }), 'en')).toBe(expected);
});

test('a frame without pixel spacing is measured in pixels', () => {
  expect(formatLength(measureLine(ORIGIN, { x: 3, y: 4 }, { pixelSpacingMm: null }), 'en')).toBe(
    '5 px',
  );
});

test('a French length has a decimal comma', () => {
  expect(formatLength(measureLine(ORIGIN, { x: 25, y: 0 }, { pixelSpacingMm }), 'fr')).toBe(
    '12,5 mm',
  );
});
