import { clamp } from 'es-toolkit/math';

export const MAX_SCALE = 8;

/** Relative to the centre of the frame. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** The image is scaled about its centre, then moved by `x` and `y`. */
export interface Zoom extends Point {
  scale: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };
export const CENTRE: Point = { x: 0, y: 0 };

/** Multiplies the scale by `factor`, and moves the detail at `from` to `to`. */
export function changeZoom(
  zoom: Zoom,
  frame: Size,
  factor: number,
  from = CENTRE,
  to = from,
): Zoom {
  const scale = clamp(zoom.scale * factor, 1, MAX_SCALE);
  const ratio = scale / zoom.scale;
  const maxX = (frame.width * (scale - 1)) / 2;
  const maxY = (frame.height * (scale - 1)) / 2;
  return {
    scale,
    x: clamp(to.x - (from.x - zoom.x) * ratio, -maxX, maxX),
    y: clamp(to.y - (from.y - zoom.y) * ratio, -maxY, maxY),
  };
}

/** One finger drags and two pinch. A finger that lands or lifts moves nothing. */
export function followTouches(zoom: Zoom, frame: Size, previous: Point[], current: Point[]): Zoom {
  if (previous.length !== current.length) return zoom;
  const [from, to] = [measureTouches(previous), measureTouches(current)];
  const factor = from.distance > 0 ? to.distance / from.distance : 1;
  return changeZoom(zoom, frame, factor, from, to);
}

function measureTouches([first = CENTRE, second = first]: Point[]): Point & { distance: number } {
  return {
    x: (first.x + second.x) / 2,
    y: (first.y + second.y) / 2,
    distance: Math.hypot(first.x - second.x, first.y - second.y),
  };
}
