import { convertToImagePoint, FITTED_CAMERA, getImageRectangle, moveCamera } from './viewport';

const viewport = {
  format: { columns: 400, rows: 400, pixelSpacingMm: { x: 0.5, y: 0.8 } },
  stageSize: { width: 400, height: 800 },
  camera: FITTED_CAMERA,
};

test('the image fits the stage in its physical proportions', () => {
  expect(getImageRectangle(viewport)).toEqual({ x: 0, y: 80, width: 400, height: 640 });
});

test('zooming keeps the same image point under the fingers', () => {
  const point = { x: 100, y: 240 };

  const camera = moveCamera(viewport, point, point, 4);

  expect(convertToImagePoint(point, { ...viewport, camera })).toEqual({ x: 100, y: 100 });
});

test('panning stops at the edge of the image', () => {
  const camera = moveCamera(viewport, { x: 200, y: 400 }, { x: 9000, y: 400 }, 2);

  expect(getImageRectangle({ ...viewport, camera }).x).toBe(0);
});
