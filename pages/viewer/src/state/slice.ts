import type { DisplayWindow } from '@tele/contract/archive';
import { rescaleSample, type Point } from '@tele/contract/viewer';
import { getMiddleFrame, type Frame, type Stack } from '../loading/stack';
import { FULL_LEVEL } from '../pixels/frame-decoder';
import type { Slice } from './store';

/** A preview has averaged values and blurred edges, so it is never measured or pinned. */
export function isPreview(slice: Slice): boolean {
  return slice.level !== FULL_LEVEL;
}

/** A CT stack has one default window, so that a value in HU has the same grey on every slice. */
export function getWindow({ stack, frame }: Slice, customWindow?: DisplayWindow): DisplayWindow {
  return customWindow ?? (frame.format.isHounsfield ? getMiddleFrame(stack) : frame).window;
}

/** The rescaled value at `point` of a full-size slice, or its red, green and blue. */
export function readPixelValues({ frame, pixels }: Slice, point: Point): number[] {
  const column = Math.min(Math.floor(point.x), pixels.width - 1);
  const row = Math.min(Math.floor(point.y), pixels.height - 1);
  const index = row * pixels.width + column;
  return frame.format.sampleType === 'rgb8'
    ? [...pixels.samples.subarray(index * 3, index * 3 + 3)]
    : [rescaleSample(pixels.samples[index] ?? NaN, frame.format)];
}

export function findFrameAtSamePosition(
  { stack, frame }: Slice,
  otherStack: Stack,
): Frame | undefined {
  const otherFrame = otherStack.frames[frame.index];
  const isSameSeries = otherStack.attachmentId === stack.attachmentId;
  return isSameSeries && otherFrame?.positionMm === frame.positionMm ? otherFrame : undefined;
}
