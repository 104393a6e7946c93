import { sortBy } from 'es-toolkit/array';
import type { ByteRange } from '../platform/storage/object-storage';

/** Reading and dropping this many bytes costs about as much as one more storage request. */
const MAX_GAP_BYTES = 128 * 1024;

export interface PackRange extends ByteRange {
  packIndex: number;
}

/** One storage request, and the ranges that it covers. */
interface PackRead<Range> extends PackRange {
  ranges: Range[];
}

export function planPackReads<Range extends PackRange>(ranges: Range[]): PackRead<Range>[] {
  const reads: PackRead<Range>[] = [];
  for (const range of sortBy(ranges, ['packIndex', 'offset'])) {
    const { packIndex, offset, length } = range;
    const read = reads.at(-1);
    if (read?.packIndex === packIndex && offset - (read.offset + read.length) <= MAX_GAP_BYTES) {
      read.length = Math.max(read.length, offset + length - read.offset);
      read.ranges.push(range);
    } else {
      reads.push({ packIndex, offset, length, ranges: [range] });
    }
  }
  return reads;
}
