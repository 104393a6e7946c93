import { ApiError, type Route } from '@tele/contract/api';
import type { ResolutionLevel } from '@tele/contract/archive';
import type { FramePosition, SegmentId } from '@tele/contract/viewer';
import { sumBy } from 'es-toolkit/math';
import { getPackKey } from '../archive/series-store';
import { limitDownload } from '../platform/http/concurrency-limits';
import type { UserRouteCall } from '../platform/http/handlers';
import type { StorageServices } from '../platform/storage/services';
import { planPackReads, type PackRange } from './pack-reads';
import { requireFrame, type StoredSeries } from './stored-series';

/** For a read of several frames. One frame is never refused, whatever its size. */
const MAX_READ_BYTES = 8_000_000;

/** Reads segments for a response, and returns them in the order of `segmentIds`. */
export function downloadSegments(
  call: Pick<UserRouteCall<Route>, 'context' | 'reply' | 'user'>,
  series: StoredSeries,
  stackIndex: number,
  segmentIds: SegmentId[],
): Promise<Buffer[]> {
  const ranges = segmentIds.map(({ frameIndex, level }) =>
    locateSegment(series, { stackIndex, frameIndex }, level),
  );
  const byteCount = sumBy(ranges, ({ length }) => length);
  assertWithinReadLimit(segmentIds, byteCount);
  return limitDownload(call, byteCount, () => readRanges(call.context, series, ranges));
}

export function readFrameSegments(
  storage: StorageServices,
  series: StoredSeries,
  position: FramePosition,
  levels: ResolutionLevel[],
): Promise<Buffer[]> {
  const ranges = levels.map((level) => locateSegment(series, position, level));
  return readRanges(storage, series, ranges);
}

function locateSegment(
  { manifest }: StoredSeries,
  position: FramePosition,
  level: ResolutionLevel,
): PackRange {
  const { packIndex, segmentOffsets, segmentLengths } = requireFrame(manifest, position);
  return { packIndex, offset: segmentOffsets[level], length: segmentLengths[level] };
}

async function readRanges(
  { mediaStore }: StorageServices,
  { storageKey }: StoredSeries,
  ranges: PackRange[],
): Promise<Buffer[]> {
  const indexedRanges = ranges.map((range, outputIndex) => ({ ...range, outputIndex }));
  const segments: Buffer[] = [];
  await Promise.all(
    planPackReads(indexedRanges).map(async (read) => {
      const bytes = await mediaStore.readRange(getPackKey(storageKey, read.packIndex), read);
      for (const { outputIndex, offset, length } of read.ranges) {
        const start = offset - read.offset;
        segments[outputIndex] = bytes.subarray(start, start + length);
      }
    }),
  );
  return segments;
}

function assertWithinReadLimit(segmentIds: SegmentId[], byteCount: number): void {
  const frameCount = new Set(segmentIds.map(({ frameIndex }) => frameIndex)).size;
  if (frameCount > 1 && byteCount > MAX_READ_BYTES) {
    const message = `segments total ${byteCount} bytes, and the limit is ${MAX_READ_BYTES}`;
    throw new ApiError(400, 'tooLarge', message);
  }
}
