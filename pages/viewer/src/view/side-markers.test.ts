import { STRINGS } from '../strings';
import { getSideMarkers } from './side-markers';

const { sides } = STRINGS.en;

test('an axial slice has the left of the patient at its right edge', () => {
  expect(getSideMarkers({ right: [1, 0, 0], down: [0, 1, 0] }, sides)).toEqual({
    top: 'A',
    right: 'L',
    bottom: 'P',
    left: 'R',
  });
});

test('a mirrored slice has the right of the patient at its right edge', () => {
  expect(getSideMarkers({ right: [-1, 0, 0], down: [0, 1, 0] }, sides)?.right).toBe('R');
});

test('a slice without orientation has no markers', () => {
  expect(getSideMarkers(null, sides)).toBeUndefined();
});

test('an oblique direction names its main axis first', () => {
  expect(getSideMarkers({ right: [1, 0, 0], down: [0, 0.6, -0.8] }, sides)?.bottom).toBe('FP');
});
