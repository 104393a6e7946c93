import type { FrameFormat } from '@tele/contract/archive';
import { getPhysicalSize, type Point, type Size } from '@tele/contract/viewer';

export interface Camera {
  /** 1 fits the image in the stage. */
  zoom: number;
  /** The offset of the image's centre from the stage's centre, in CSS pixels. */
  pan: Point;
}

export interface Viewport {
  format: Pick<FrameFormat, 'rows' | 'columns' | 'pixelSpacingMm' | 'pixelAspectRatio'>;
  stageSize: Size;
  camera: Camera;
}

export const FITTED_CAMERA: Camera = { zoom: 1, pan: { x: 0, y: 0 } };

const MAX_ZOOM = 16;

export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

export function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** The image's rectangle on the stage, in its physical proportions. */
export function getImageRectangle({ format, stageSize, camera }: Viewport): Point & Size {
  const { width: physicalWidth, height: physicalHeight } = getPhysicalSize(format);
  const fittedScale = Math.min(stageSize.width / physicalWidth, stageSize.height / physicalHeight);
  const width = physicalWidth * fittedScale * camera.zoom;
  const height = physicalHeight * fittedScale * camera.zoom;
  return {
    x: (stageSize.width - width) / 2 + camera.pan.x,
    y: (stageSize.height - height) / 2 + camera.pan.y,
    width,
    height,
  };
}

/** A point outside the image gives the nearest point of its edge. */
export function convertToImagePoint(stagePoint: Point, viewport: Viewport): Point {
  const { x, y, width, height } = getImageRectangle(viewport);
  return {
    x: clamp((stagePoint.x - x) / width, 0, 1) * viewport.format.columns,
    y: clamp((stagePoint.y - y) / height, 0, 1) * viewport.format.rows,
  };
}

export function convertToStagePoint(imagePoint: Point, viewport: Viewport): Point {
  const { x, y, width, height } = getImageRectangle(viewport);
  return {
    x: x + (imagePoint.x / viewport.format.columns) * width,
    y: y + (imagePoint.y / viewport.format.rows) * height,
  };
}

/** Zooms by `factor`, and moves what was under the stage point `from` to `to`. */
export function moveCamera(viewport: Viewport, from: Point, to: Point, factor = 1): Camera {
  const { camera, stageSize } = viewport;
  const zoom = clamp(camera.zoom * factor, 1, MAX_ZOOM);
  const ratio = zoom / camera.zoom;
  const center = { x: stageSize.width / 2, y: stageSize.height / 2 };
  const panX = to.x - center.x - (from.x - center.x - camera.pan.x) * ratio;
  const panY = to.y - center.y - (from.y - center.y - camera.pan.y) * ratio;

  // The image always covers its fitted rectangle, so it cannot be lost off the stage.
  const fitted = getImageRectangle({ ...viewport, camera: FITTED_CAMERA });
  const limitX = (fitted.width * (zoom - 1)) / 2;
  const limitY = (fitted.height * (zoom - 1)) / 2;
  return { zoom, pan: { x: clamp(panX, -limitX, limitX), y: clamp(panY, -limitY, limitY) } };
}
