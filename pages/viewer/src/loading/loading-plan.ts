import type { ResolutionLevel } from '@tele/contract/archive';
import type { Frame, Segment } from './stack';

/** Each level may take this share of what the levels before it left of the budget. */
const BUDGET_SHARES: { level: ResolutionLevel; share: number }[] = [
  { level: 0, share: 0.5 },
  { level: 1, share: 0.5 },
  { level: 2, share: 1 },
];

/**
 * Lists the segments to hold, in loading order: level by level, outwards from `focusIndex`.
 * In a stack that exceeds `budgetBytes`, each level covers fewer frames than the one before.
 */
export function planSegments(frames: Frame[], focusIndex: number, budgetBytes: number): Segment[] {
  const getDistance = (frame: Frame): number => Math.abs(frame.index - focusIndex);
  let candidates = [...frames].sort((left, right) => getDistance(left) - getDistance(right));
  const plan: Segment[] = [];

  for (const { level, share } of BUDGET_SHARES) {
    const segments = takeSegments(
      candidates.map((frame) => frame.segments[level]),
      (budgetBytes - sumByteLengths(plan)) * share,
    );
    plan.push(...segments);
    candidates = candidates.slice(0, segments.length);
  }
  return plan;
}

/** The leading segments that fit in `limitBytes`, and at least one. */
export function takeSegments(segments: Segment[], limitBytes: number): Segment[] {
  let totalBytes = 0;
  return segments.filter(({ byteLength }, index) => {
    totalBytes += byteLength;
    return index === 0 || totalBytes <= limitBytes;
  });
}

export function sumByteLengths(segments: Segment[]): number {
  return segments.reduce((sum, { byteLength }) => sum + byteLength, 0);
}
