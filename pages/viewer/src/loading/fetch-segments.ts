import { formatSegmentList } from '@tele/contract/viewer';
import type { Segment } from './stack';

/** A mobile connection can go silent without closing. */
const IDLE_TIMEOUT_MS = 10_000;

export class HttpError extends Error {
  override readonly name = 'HttpError';

  constructor(readonly status: number) {
    super(`The server answered with HTTP ${status}`);
  }
}

export interface SegmentRequest {
  stackIndex: number;
  segments: Segment[];
  onSegment: (segment: Segment, bytes: Uint8Array) => void;
  /** Called for each network chunk. */
  onProgress?: (byteCount: number) => void;
}

/** Delivers each segment as soon as its last byte arrives. */
export async function fetchSegments(signedUrl: string, request: SegmentRequest): Promise<void> {
  const { stackIndex, segments, onSegment, onProgress } = request;
  const url = `${signedUrl}&stackIndex=${stackIndex}&segments=${formatSegmentList(segments)}`;
  const controller = new AbortController();

  function limitIdleTime<Result>(pending: Promise<Result>): Promise<Result> {
    const timer = setTimeout(() => controller.abort(), IDLE_TIMEOUT_MS);
    return pending.finally(() => clearTimeout(timer));
  }

  const response = await limitIdleTime(
    fetch(url, { cache: 'no-store', signal: controller.signal }),
  );
  if (!response.ok || !response.body) throw new HttpError(response.status);
  const reader = response.body.getReader();

  async function readChunk(): Promise<Uint8Array> {
    const { value } = await limitIdleTime(reader.read());
    if (!value) throw new Error('The response ended before its last segment');
    onProgress?.(value.length);
    return value;
  }

  let chunk: Uint8Array = new Uint8Array();
  for (const segment of segments) {
    const bytes = new Uint8Array(segment.byteLength);
    let offset = 0;
    while (offset < bytes.length) {
      if (chunk.length === 0) chunk = await readChunk();
      const part = chunk.subarray(0, bytes.length - offset);
      bytes.set(part, offset);
      offset += part.length;
      chunk = chunk.subarray(part.length);
    }
    onSegment(segment, bytes);
  }
  // The browser keeps the network buffers of a response until its end has been read.
  await limitIdleTime(reader.read());
}
