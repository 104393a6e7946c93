import { readBuffers, type Dataset } from '../dicom/dataset';
import {
  lookUpEntry,
  MAX_ENTRY_COUNT,
  readDescriptor,
  readEntries,
  readWords,
} from './lookup-tables';
import type { StoredValues } from './pixel-layout';
import { InstanceRefusal } from './refusal';

const CHANNELS = ['Red', 'Green', 'Blue'] as const;
const SegmentType = { discrete: 0, linear: 1 };

/** Maps PALETTE COLOR `indexes` to interleaved 8-bit RGB. */
export function applyPalette(
  dataset: Dataset,
  indexes: StoredValues,
  isSigned: boolean,
): Uint8Array {
  const { entryCount, firstInput } = readDescriptor(
    dataset,
    'RedPaletteColorLookupTableDescriptor',
    isSigned,
  );
  const tables = CHANNELS.map((name) => readTable(dataset, name, entryCount));
  // The descriptor's bit count is unreliable: 8-bit entries are often declared as 16-bit.
  const shift = tables.some((table) => table.some((entry) => entry > 255)) ? 8 : 0;
  const pixels = new Uint8Array(indexes.length * 3);
  tables.forEach((entries, channel) => {
    const table = { firstInput, entries };
    indexes.forEach((index, pixel) => {
      pixels[pixel * 3 + channel] = lookUpEntry(table, index) >> shift;
    });
  });
  return pixels;
}

function readTable(
  dataset: Dataset,
  channel: (typeof CHANNELS)[number],
  entryCount: number,
): number[] {
  const [bytes] = readBuffers(dataset, `${channel}PaletteColorLookupTableData`);
  if (bytes) return readEntries(bytes, entryCount);
  const [segments] = readBuffers(dataset, `Segmented${channel}PaletteColorLookupTableData`);
  if (segments) return expandSegments(readWords(segments));
  throw new InstanceRefusal('damaged', `The ${channel} palette is missing`);
}

/** DICOM PS3.3 C.7.9.2. */
function expandSegments(words: number[]): number[] {
  const table: number[] = [];
  let offset = 0;
  while (offset + 2 < words.length && table.length < MAX_ENTRY_COUNT) {
    const [type, length = 0, endValue = 0] = words.slice(offset, offset + 3);
    if (type === SegmentType.discrete) {
      table.push(...words.slice(offset + 2, offset + 2 + length));
      offset += 2 + length;
    } else if (type === SegmentType.linear) {
      const startValue = table.at(-1) ?? 0;
      for (let step = 1; step <= length; step++) {
        table.push(Math.round(startValue + ((endValue - startValue) * step) / length));
      }
      offset += 3;
    } else {
      throw new InstanceRefusal('unsupported', `Palette segment type ${type} is not supported`);
    }
  }
  return table;
}
