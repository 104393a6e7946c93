import { measureLine, type Point } from '@tele/contract/viewer';
import type { SliceNavigator } from '../state/navigator';
import { getWindow, isPreview } from '../state/slice';
import { setMeasurement, type Slice, type ToolName, type ViewerStore } from '../state/store';
import {
  clamp,
  convertToImagePoint,
  convertToStagePoint,
  getDistance,
  type Viewport,
} from '../state/viewport';
import type { DragHandler } from './gestures';
import { transformImage } from './zoom';

/** The state when the pointer went down at the stage point `start`. */
interface DragContext {
  store: ViewerStore;
  navigator: SliceNavigator;
  slice: Slice;
  viewport: Viewport;
  start: Point;
}

const SWIPE_PX_PER_FRAME = { minimum: 4, maximum: 32 };
/** A drag of this length doubles the window's width, or moves its level by one width. */
const WINDOW_DRAG_PX = 200;
/** A narrower window belongs to fractional values, and is not rounded. */
const MIN_ROUNDED_WIDTH = 10;
const HANDLE_RADIUS_PX = 24;

export const TOOLS: Record<ToolName, (context: DragContext) => DragHandler | undefined> = {
  browse: (context) => (context.viewport.camera.zoom > 1 ? startPan(context) : startSwipe(context)),
  window: startWindowDrag,
  length: startMeasurement,
  probe: startProbe,
};

function startPan({ store }: DragContext): DragHandler {
  return (point, previousPoint) => transformImage(store, previousPoint, point);
}

function startSwipe({ store, navigator, slice, viewport, start }: DragContext): DragHandler {
  const startIndex = store.getState().requestedIndex;
  const { minimum, maximum } = SWIPE_PX_PER_FRAME;
  const pxPerFrame = clamp(viewport.stageSize.height / slice.stack.frames.length, minimum, maximum);
  let axis: keyof Point | undefined;
  return (point) => {
    axis ??= Math.abs(point.x - start.x) > Math.abs(point.y - start.y) ? 'x' : 'y';
    navigator.goToFrame(startIndex + Math.trunc((point[axis] - start[axis]) / pxPerFrame));
  };
}

/** Right widens the window, and down raises its level. */
function startWindowDrag({ store, slice, start }: DragContext): DragHandler {
  const initial = getWindow(slice, store.getState().customWindow);
  return (point) => {
    const width = initial.width * 2 ** ((point.x - start.x) / WINDOW_DRAG_PX);
    const level = initial.level + (initial.width * (point.y - start.y)) / WINDOW_DRAG_PX;
    const rounded = { width: Math.round(width), level: Math.round(level) };
    store.setState({ customWindow: width < MIN_ROUNDED_WIDTH ? { width, level } : rounded });
  };
}

/** A drag from an end of the slice's line moves that end. Any other drag draws a new line. */
function startMeasurement({ store, slice, viewport, start }: DragContext): DragHandler | undefined {
  if (isPreview(slice)) return undefined;
  const { frame } = slice;
  const line = store.getState().measurements.get(frame);
  const [nearEnd, farEnd] = (line ? [line.start, line.end] : [])
    .map((end) => convertToStagePoint(end, viewport))
    .sort((left, right) => getDistance(left, start) - getDistance(right, start));
  const isOnHandle = nearEnd && farEnd && getDistance(nearEnd, start) <= HANDLE_RADIUS_PX;
  const [movingEnd, fixedEnd] = isOnHandle ? [nearEnd, farEnd] : [start, start];

  return (point) => {
    const end = { x: movingEnd.x + point.x - start.x, y: movingEnd.y + point.y - start.y };
    const measurement = measureLine(
      convertToImagePoint(fixedEnd, viewport),
      convertToImagePoint(end, viewport),
      frame.format,
    );
    setMeasurement(store, frame, measurement);
  };
}

function startProbe({ store, viewport, start }: DragContext): DragHandler {
  const moveProbe = (point: Point): void =>
    store.setState({ probePoint: convertToImagePoint(point, viewport) });
  moveProbe(start);
  return moveProbe;
}
