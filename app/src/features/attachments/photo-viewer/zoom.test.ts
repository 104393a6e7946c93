import { changeZoom, followTouches, MAX_SCALE, NO_ZOOM } from './zoom';

const frame = { width: 400, height: 400 };

function createTouches(...positions: number[]) {
  return positions.map((x) => ({ x, y: 0 }));
}

test('a pinch zooms about the point between the fingers', () => {
  const zoom = followTouches(NO_ZOOM, frame, createTouches(90, 110), createTouches(80, 120));

  expect(zoom).toEqual({ scale: 2, x: -100, y: 0 });
});

test('a drag stops at the edge of the image', () => {
  const zoom = followTouches({ ...NO_ZOOM, scale: 2 }, frame, createTouches(0), createTouches(900));

  expect(zoom.x).toBe(200);
});

test('lifting one finger moves nothing', () => {
  const zoom = { scale: 2, x: 10, y: 10 };

  expect(followTouches(zoom, frame, createTouches(0, 100), createTouches(100))).toEqual(zoom);
});

test('the scale has a maximum', () => {
  expect(changeZoom(NO_ZOOM, frame, 100).scale).toBe(MAX_SCALE);
});
