import { renderSamples } from './windowing';

const PLAIN_FORMAT = {
  sampleType: 'uint16',
  isInverted: false,
  rescaleSlope: 1,
  rescaleIntercept: 0,
} as const;

function renderGreys(values: number[], window: { width: number; level: number }, format = {}) {
  const rgba = new Uint8ClampedArray(values.length * 4);
  renderSamples(Int16Array.from(values), { ...PLAIN_FORMAT, ...format }, window, rgba);
  return values.map((_value, index) => rgba[index * 4]);
}

test('the window runs from black to white as in the DICOM LINEAR function', () => {
  expect(renderGreys([-1, 0, 1, 40, 78, 79], { width: 80, level: 40 })).toEqual([
    0, 0, 3, 129, 252, 255,
  ]);
});

test('MONOCHROME1 shows its lowest value as white', () => {
  const greys = renderGreys([0, 1000, 4095], { width: 400, level: 1000 }, { isInverted: true });

  expect(greys).toEqual([255, 127, 0]);
});

test('a window narrower than 1 still has grey levels', () => {
  const greys = renderGreys([0, 100, 500], { width: 0.5, level: 0.25 }, { rescaleSlope: 0.001 });

  expect(greys).toEqual([0, 51, 255]);
});

test('colour is shown unchanged in any window', () => {
  const rgba = new Uint8ClampedArray(4);
  const format = { ...PLAIN_FORMAT, sampleType: 'rgb8' } as const;

  renderSamples(Uint8Array.of(10, 20, 30), format, { width: 4, level: 200 }, rgba);

  expect([...rgba]).toEqual([10, 20, 30, 255]);
});
