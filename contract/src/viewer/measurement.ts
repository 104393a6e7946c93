import type { FrameFormat } from '../archive/manifest';
import type { Measurement, Point } from './key-image';

const UNIT_SPACING = { x: 1, y: 1 };

/** A frame without pixel spacing is measured in pixels. */
export function measureLine(
  start: Point,
  end: Point,
  { pixelSpacingMm }: Pick<FrameFormat, 'pixelSpacingMm'>,
): Measurement {
  const spacing = pixelSpacingMm ?? UNIT_SPACING;
  const length = Math.hypot((end.x - start.x) * spacing.x, (end.y - start.y) * spacing.y);
  return { start, end, length, unit: pixelSpacingMm ? 'mm' : 'px' };
}

export interface Size {
  width: number;
  height: number;
}

/** In millimetres, or in pixel widths for a frame without pixel spacing. */
export function getPhysicalSize(
  format: Pick<FrameFormat, 'rows' | 'columns' | 'pixelSpacingMm' | 'pixelAspectRatio'>,
): Size {
  const { x, y } = format.pixelSpacingMm ?? { x: 1, y: format.pixelAspectRatio ?? 1 };
  return { width: format.columns * x, height: format.rows * y };
}
