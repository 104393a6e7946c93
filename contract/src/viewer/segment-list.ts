import type { ResolutionLevel } from '../archive/manifest';

export const MAX_SEGMENTS_PER_REQUEST = 64;

export interface SegmentId {
  frameIndex: number;
  level: ResolutionLevel;
}

/** Writes each segment as `<frameIndex>.<level>`, such as "71.1,71.2,72.0". */
export function formatSegmentList(segments: SegmentId[]): string {
  return segments.map(({ frameIndex, level }) => `${frameIndex}.${level}`).join(',');
}

export function isSegmentList(text: string): boolean {
  const entries = text.split(',');
  return (
    entries.length <= MAX_SEGMENTS_PER_REQUEST &&
    new Set(entries).size === entries.length &&
    entries.every((entry) => /^(0|[1-9]\d{0,3})\.[012]$/.test(entry))
  );
}

/** `text` must satisfy `isSegmentList`. */
export function parseSegmentList(text: string): SegmentId[] {
  return text.split(',').map((entry) => {
    const [frameIndex, level] = entry.split('.');
    return { frameIndex: Number(frameIndex), level: Number(level) as ResolutionLevel };
  });
}
