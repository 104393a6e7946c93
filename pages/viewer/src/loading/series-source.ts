import type { FramePosition } from '@tele/contract/viewer';
import { fetchSegments, HttpError, type SegmentRequest } from './fetch-segments';
import type { OpeningClient, OpeningResult } from './opening-client';
import type { SegmentCache } from './segment-cache';
import { buildStacks, getItem, type Segment, type Stack } from './stack';

export interface Series {
  stacks: Stack[];
  /** Resolves when the app has delivered all that it fetched of the first frame. */
  openingFrameDelivery: Promise<void>;
}

/** An expired URL, and lost access. Opening the series again tells which. */
const REFUSAL_STATUSES = [401, 404];

/** Loads manifests, and segments into the cache. It renews signed URLs as they expire. */
export class SeriesSource {
  private readonly seriesById = new Map<string, Promise<Series>>();
  private readonly openingsById = new Map<string, Promise<OpeningResult>>();

  constructor(
    private readonly client: Pick<OpeningClient, 'requestOpening'>,
    private readonly cache: SegmentCache,
    private readonly origin: string,
  ) {}

  /** The first call for a series also loads the preview at `position`. */
  loadSeries(attachmentId: string, position?: FramePosition): Promise<Series> {
    return loadOnce(this.seriesById, attachmentId, async () => {
      const opening = await this.loadOpening(attachmentId, position);
      const stacks = buildStacks(attachmentId, opening.manifest);
      return { stacks, openingFrameDelivery: this.storeOpeningFrame(stacks, opening) };
    });
  }

  async loadSegments(
    { attachmentId, index: stackIndex }: Stack,
    segments: Segment[],
    onProgress?: SegmentRequest['onProgress'],
  ): Promise<void> {
    const request: SegmentRequest = {
      stackIndex,
      segments,
      onProgress,
      onSegment: (segment, bytes) => this.cache.addSegment(segment, bytes),
    };
    const opening = this.loadOpening(attachmentId);
    try {
      await fetchSegments(this.origin + (await opening).segmentsUrl.url, request);
    } catch (error) {
      if (!(error instanceof HttpError && REFUSAL_STATUSES.includes(error.status))) throw error;
      // Requests that were refused with the same URL share one renewal.
      if (this.openingsById.get(attachmentId) === opening) this.openingsById.delete(attachmentId);
      const renewedOpening = await this.loadOpening(attachmentId);
      await fetchSegments(this.origin + renewedOpening.segmentsUrl.url, request);
    }
  }

  private loadOpening(attachmentId: string, position?: FramePosition): Promise<OpeningResult> {
    return loadOnce(this.openingsById, attachmentId, () =>
      this.client.requestOpening(attachmentId, position),
    );
  }

  private async storeOpeningFrame(stacks: Stack[], opening: OpeningResult): Promise<void> {
    const { stackIndex, frameIndex } = opening.position;
    const frame = getItem(getItem(stacks, stackIndex).frames, frameIndex);
    const [previewSegment, ...detailSegments] = frame.segments;
    this.cache.addSegment(previewSegment, decodeBase64(opening.preview));
    for (const [index, text] of ((await opening.detail) ?? []).entries()) {
      this.cache.addSegment(getItem(detailSegments, index), decodeBase64(text));
    }
  }
}

/** Shares one result among the callers for `key`. A failure is not kept. */
function loadOnce<Value>(
  results: Map<string, Promise<Value>>,
  key: string,
  load: () => Promise<Value>,
): Promise<Value> {
  const existingResult = results.get(key);
  if (existingResult) return existingResult;
  const result = load();
  results.set(key, result);
  result.catch(() => results.delete(key));
  return result;
}

function decodeBase64(text: string): Uint8Array {
  const characters = atob(text);
  const bytes = new Uint8Array(characters.length);
  for (let index = 0; index < bytes.length; index++) bytes[index] = characters.charCodeAt(index);
  return bytes;
}
