import { ApiError } from '@tele/contract/api';
import type { ResolutionLevel } from '@tele/contract/archive';
import type { FramePosition, SegmentId } from '@tele/contract/viewer';
import { sumBy } from 'es-toolkit/math';
import { getPackKey } from '../archive/series-store';
import type { StorageServices } from '../platform/storage/services';
import { planPackReads } from './pack-reads';
import { requireFrame, type StoredSeries } from './stored-series';

/** For a read of several frames. One frame is never refused, whatever its size. */
const MAX_READ_BYTES = 8_000_000;

/** Returns the segments in the order of `segmentIds`. */
export async function readSegments(
  { mediaStore }: StorageServices,
  { manifest, storageKey }: StoredSeries,
  stackIndex: number,
  segmentIds: SegmentId[],
): Promise<Buffer[]> {
  const ranges = segmentIds.map(({ frameIndex, level }, outputIndex) => {
    const frame = requireFrame(manifest, { stackIndex, frameIndex });
    const { packIndex, segmentOffsets, segmentLengths } = frame;
    return { outputIndex, packIndex, offset: segmentOffsets[level], length: segmentLengths[level] };
  });
  assertWithinReadLimit(
    segmentIds,
    sumBy(ranges, ({ length }) => length),
  );

  const segments: Buffer[] = [];
  await Promise.all(
    planPackReads(ranges).map(async (read) => {
      const bytes = await mediaStore.readRange(getPackKey(storageKey, read.packIndex), read);
      for (const { outputIndex, offset, length } of read.ranges) {
        const start = offset - read.offset;
        segments[outputIndex] = bytes.subarray(start, start + length);
      }
    }),
  );
  return segments;
}

export function readFrameSegments(
  storage: StorageServices,
  series: StoredSeries,
  { stackIndex, frameIndex }: FramePosition,
  levels: ResolutionLevel[],
): Promise<Buffer[]> {
  const segmentIds = levels.map((level) => ({ frameIndex, level }));
  return readSegments(storage, series, stackIndex, segmentIds);
}

function assertWithinReadLimit(segmentIds: SegmentId[], byteCount: number): void {
  const frameCount = new Set(segmentIds.map(({ frameIndex }) => frameIndex)).size;
  if (frameCount > 1 && byteCount > MAX_READ_BYTES) {
    const message = `segments total ${byteCount} bytes, and the limit is ${MAX_READ_BYTES}`;
    throw new ApiError(400, 'tooLarge', message);
  }
}
