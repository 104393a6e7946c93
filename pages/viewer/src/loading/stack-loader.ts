import { MAX_SEGMENTS_PER_REQUEST } from '@tele/contract/viewer';
import { planSegments, sumByteLengths, takeSegments } from './loading-plan';
import { AccessDeniedError } from './opening-client';
import type { SegmentCache } from './segment-cache';
import type { SeriesSource } from './series-source';
import { getItem, type Segment, type Stack } from './stack';

export const RETRY_DELAY_MS = 2000;

const MAX_BATCH_BYTES = 320_000;
/**
 * The next batch is requested when fewer bytes than this are still to arrive. That keeps a mobile
 * link busy across a round trip, with little queued ahead of the slice that the user stops on.
 */
const PIPELINE_BYTES = 192_000;
const MAX_PENDING_REQUESTS = 4;
/** A slice that is in view for less time is being scrolled past, and gets no priority. */
const DWELL_MS = 100;

interface Options {
  source: Pick<SeriesSource, 'loadSegments'>;
  cache: SegmentCache;
  onSuccess: () => void;
  onError: (error: unknown) => void;
}

interface PendingRequest {
  segments: Segment[];
  remainingBytes: number;
  /** No batch starts beside it, so the slice in view gets the whole link. */
  hasPriority: boolean;
}

/** Requests the missing segments of one stack, starting with the slice in view. */
export class StackLoader {
  private readonly pendingRequests = new Set<PendingRequest>();
  private focus?: { stack: Stack; frameIndex: number; hasPriority: boolean };
  private dwellTimer?: ReturnType<typeof setTimeout>;
  private isWaitingToRetry = false;

  constructor(private readonly options: Options) {}

  setFocus(stack: Stack, frameIndex: number): void {
    const focus = { stack, frameIndex, hasPriority: stack !== this.focus?.stack };
    this.stop();
    this.focus = focus;
    this.dwellTimer = setTimeout(() => {
      focus.hasPriority = true;
      this.requestMissingSegments();
    }, DWELL_MS);
    this.requestMissingSegments();
  }

  /** Pending requests still complete. */
  stop(): void {
    clearTimeout(this.dwellTimer);
    this.focus = undefined;
  }

  private requestMissingSegments(): void {
    if (!this.focus || !this.canRequest()) return;
    const { stack, frameIndex, hasPriority } = this.focus;
    const { cache } = this.options;

    const focusSegments = this.filterMissing(getItem(stack.frames, frameIndex).segments);
    if (hasPriority && focusSegments.length > 0) {
      void this.requestBatch(stack, focusSegments, { hasPriority });
    }

    const plan = planSegments(stack.frames, frameIndex, cache.budgetBytes);
    cache.evictExcess(plan);
    const queue = this.filterMissing(plan);
    while (queue.length > 0 && this.canRequest() && !this.isPipelineFull()) {
      const batch = takeSegments(queue.slice(0, MAX_SEGMENTS_PER_REQUEST), MAX_BATCH_BYTES);
      queue.splice(0, batch.length);
      void this.requestBatch(stack, batch);
    }
  }

  private async requestBatch(
    stack: Stack,
    segments: Segment[],
    { hasPriority = false } = {},
  ): Promise<void> {
    const request = { segments, hasPriority, remainingBytes: sumByteLengths(segments) };
    this.pendingRequests.add(request);
    try {
      await this.options.source.loadSegments(stack, segments, (byteCount) => {
        const wasPipelineFull = this.isPipelineFull();
        request.remainingBytes -= byteCount;
        if (wasPipelineFull && !this.isPipelineFull()) this.requestMissingSegments();
      });
      if (stack === this.focus?.stack) this.options.onSuccess();
    } catch (error) {
      if (stack === this.focus?.stack) this.handleError(error);
    }
    this.pendingRequests.delete(request);
    this.requestMissingSegments();
  }

  private handleError(error: unknown): void {
    this.options.onError(error);
    if (error instanceof AccessDeniedError) return this.stop();
    if (this.isWaitingToRetry) return;
    this.isWaitingToRetry = true;
    setTimeout(() => {
      this.isWaitingToRetry = false;
      this.requestMissingSegments();
    }, RETRY_DELAY_MS);
  }

  private filterMissing(segments: Segment[]): Segment[] {
    const requested = new Set([...this.pendingRequests].flatMap((request) => request.segments));
    return segments.filter(
      (segment) => !this.options.cache.hasSegment(segment) && !requested.has(segment),
    );
  }

  private canRequest(): boolean {
    return !this.isWaitingToRetry && this.pendingRequests.size < MAX_PENDING_REQUESTS;
  }

  private isPipelineFull(): boolean {
    const requests = [...this.pendingRequests];
    if (requests.some((request) => request.hasPriority)) return true;
    return requests.reduce((sum, request) => sum + request.remainingBytes, 0) >= PIPELINE_BYTES;
  }
}
