import { planSegments, sumByteLengths } from './loading-plan';
import type { SegmentCache } from './segment-cache';
import type { Segment, Stack } from './stack';

/** Each is the loaded fraction, from 0 to 1, of what the memory budget allows. */
export interface Progress {
  previews: number;
  total: number;
}

export const NO_PROGRESS: Progress = { previews: 0, total: 0 };

export function computeProgress(stack: Stack, focusIndex: number, cache: SegmentCache): Progress {
  const plan = planSegments(stack.frames, focusIndex, cache.budgetBytes);
  const computeFraction = (segments: Segment[]): number =>
    sumByteLengths(segments.filter((segment) => cache.hasSegment(segment))) /
    sumByteLengths(segments);
  return {
    previews: computeFraction(plan.filter(({ level }) => level === 0)),
    total: computeFraction(plan),
  };
}
