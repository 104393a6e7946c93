import type { Point } from '@tele/contract/viewer';
import { getDistance } from '../state/viewport';

/** Receives each movement of a drag, in stage coordinates. */
export type DragHandler = (point: Point, previousPoint: Point) => void;

export interface GestureHandlers {
  startDrag(point: Point): DragHandler | undefined;
  /** A second finger turned the drag into a pinch. */
  cancelDrag(): void;
  pinch(from: Point, to: Point, factor: number): void;
  doubleTap(point: Point): void;
}

const TAP_TOLERANCE_PX = 6;
const DOUBLE_TAP_TOLERANCE_PX = 32;
const DOUBLE_TAP_INTERVAL_MS = 300;

export function getStagePoint(stage: HTMLElement, event: MouseEvent): Point {
  const { left, top } = stage.getBoundingClientRect();
  return { x: event.clientX - left, y: event.clientY - top };
}

/** Turns the pointer events of a finger, a pen or a mouse into drags, pinches and double taps. */
export function listenToGestures(stage: HTMLElement, handlers: GestureHandlers): void {
  const pointsById = new Map<number, Point>();
  let drag: { start: Point; hasMoved: boolean; onMove?: DragHandler } | undefined;
  let lastTap: { point: Point; timeMs: number } | undefined;

  function handleTap(point: Point, timeMs: number): void {
    const isDoubleTap =
      lastTap !== undefined &&
      timeMs - lastTap.timeMs <= DOUBLE_TAP_INTERVAL_MS &&
      getDistance(lastTap.point, point) <= DOUBLE_TAP_TOLERANCE_PX;
    lastTap = isDoubleTap ? undefined : { point, timeMs };
    if (isDoubleTap) handlers.doubleTap(point);
  }

  stage.addEventListener('pointerdown', (event) => {
    if (event.button !== 0 || pointsById.size === 2) return;
    const point = getStagePoint(stage, event);
    stage.setPointerCapture(event.pointerId);
    pointsById.set(event.pointerId, point);
    if (pointsById.size === 1) {
      drag = { start: point, hasMoved: false, onMove: handlers.startDrag(point) };
    } else if (drag) {
      drag = undefined;
      handlers.cancelDrag();
    }
  });

  stage.addEventListener('pointermove', (event) => {
    const previousPoint = pointsById.get(event.pointerId);
    if (!previousPoint) return;
    const point = getStagePoint(stage, event);
    const otherPoint = [...pointsById.values()].find((other) => other !== previousPoint);
    pointsById.set(event.pointerId, point);

    if (otherPoint) {
      const factor = getDistance(point, otherPoint) / (getDistance(previousPoint, otherPoint) || 1);
      handlers.pinch(
        getMidpoint(previousPoint, otherPoint),
        getMidpoint(point, otherPoint),
        factor,
      );
    } else if (drag) {
      drag.hasMoved ||= getDistance(drag.start, point) > TAP_TOLERANCE_PX;
      if (drag.hasMoved) drag.onMove?.(point, previousPoint);
    }
  });

  for (const type of ['pointerup', 'pointercancel'] as const) {
    stage.addEventListener(type, (event) => {
      if (!pointsById.delete(event.pointerId)) return;
      if (type === 'pointerup' && drag && !drag.hasMoved) handleTap(drag.start, event.timeStamp);
      drag = undefined;
    });
  }
}

function getMidpoint(first: Point, second: Point): Point {
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}
