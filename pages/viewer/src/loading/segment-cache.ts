import type { Frame, Segment } from './stack';

/** Holds about 320 lossless CT slices of 512². */
const DEFAULT_BUDGET_BYTES = 68_000_000;

/** The compressed bytes of every stack, in memory only. Frames are decoded as they are shown. */
export class SegmentCache {
  private readonly bytesBySegment = new Map<Segment, Uint8Array>();
  private readonly listeners = new Set<() => void>();
  private totalBytes = 0;

  constructor(readonly budgetBytes = DEFAULT_BUDGET_BYTES) {}

  /** Calls `listener` after each added segment. */
  subscribe(listener: () => void): void {
    this.listeners.add(listener);
  }

  hasSegment(segment: Segment): boolean {
    return this.bytesBySegment.has(segment);
  }

  /** The cache takes ownership of the buffer of `bytes`. */
  addSegment(segment: Segment, bytes: Uint8Array): void {
    // The decoder accepts a truncated codestream, which would pass as lossless.
    if (bytes.length !== segment.byteLength) {
      throw new Error(`Expected a segment of ${segment.byteLength} bytes, got ${bytes.length}`);
    }
    if (this.hasSegment(segment)) return;
    this.bytesBySegment.set(segment, bytes);
    this.totalBytes += bytes.length;
    for (const listener of this.listeners) listener();
  }

  /** The consecutive segments held from the start of the frame's codestream. */
  getCodestreamPrefix(frame: Frame): Uint8Array[] {
    const prefix: Uint8Array[] = [];
    for (const segment of frame.segments) {
      const bytes = this.bytesBySegment.get(segment);
      if (!bytes) break;
      prefix.push(bytes);
    }
    return prefix;
  }

  /** Evicts down to the budget: the finest level first, and within a level the oldest. */
  evictExcess(retainedSegments: Segment[]): void {
    if (this.totalBytes <= this.budgetBytes) return;
    const retained = new Set(retainedSegments);
    const candidates = [...this.bytesBySegment]
      .filter(([segment]) => !retained.has(segment))
      .sort(([left], [right]) => right.level - left.level);
    for (const [segment, bytes] of candidates) {
      releaseBuffer(bytes.buffer);
      this.bytesBySegment.delete(segment);
      this.totalBytes -= segment.byteLength;
      if (this.totalBytes <= this.budgetBytes) return;
    }
  }
}

/** Frees the memory now, where supported. The garbage collector would let hundreds of MB wait. */
function releaseBuffer(buffer: ArrayBufferLike & { transfer?(byteLength: number): unknown }): void {
  buffer.transfer?.(0);
}
