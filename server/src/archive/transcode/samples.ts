import type { FrameFormat } from '@tele/contract/archive';
import type { Samples } from '@tele/contract/viewer';
import type { Dataset } from '../dicom/dataset';
import { convertToRgb } from './color';
import { applyPalette } from './palette';
import type { RawFrame, StoredValues } from './pixel-layout';
import { InstanceRefusal } from './refusal';

export interface ValueRange {
  minValue: number;
  maxValue: number;
}

export interface FramePixels
  extends ValueRange, Pick<FrameFormat, 'rows' | 'columns' | 'sampleType'> {
  samples: Samples;
  /** A Modality LUT has replaced the stored values, and takes the place of the rescale. */
  isRescaled?: boolean;
}

/** Converts a frame to stored grey values with their sign, or to interleaved 8-bit RGB. */
export function normalizeFrame(dataset: Dataset, frame: RawFrame): FramePixels {
  const { rows, columns, photometric, bitsStored, isSigned } = frame.layout;
  const { values, ...range } = readStoredValues(frame);
  if (!photometric.startsWith('MONOCHROME')) {
    const samples =
      photometric === 'PALETTE COLOR'
        ? applyPalette(dataset, values, isSigned)
        : convertToRgb(values, frame.layout);
    return { rows, columns, samples, sampleType: 'rgb8', minValue: 0, maxValue: 255 };
  }

  const grey = { rows, columns, ...range };
  if (!isSigned && bitsStored <= 8) {
    return { ...grey, sampleType: 'uint8', samples: new Uint8Array(values) };
  }
  if (!isSigned && grey.maxValue < 2 ** 16) {
    return { ...grey, sampleType: 'uint16', samples: new Uint16Array(values) };
  }
  if (isSigned && grey.minValue >= -(2 ** 15) && grey.maxValue < 2 ** 15) {
    return { ...grey, sampleType: 'int16', samples: new Int16Array(values) };
  }
  throw new InstanceRefusal('unsupported', 'Grey values of more than 16 bits are not supported');
}

/** Drops the bits outside BitsStored, which can hold overlays, and extends the sign. */
function readStoredValues(frame: RawFrame): ValueRange & { values: StoredValues } {
  const { bitsAllocated, bitsStored, highBit, isSigned } = frame.layout;
  const isHighBitValid = highBit >= bitsStored - 1 && highBit < bitsAllocated;
  const leftShift = 31 - (isHighBitValid ? highBit : bitsStored - 1);
  const rightShift = 32 - bitsStored;
  const extractValue = (word: number): number =>
    isSigned ? (word << leftShift) >> rightShift : (word << leftShift) >>> rightShift;

  const words = copyWords(frame);
  const range = findRange(words);
  // In most files each word already is its value, which saves a pass over the frame.
  const isUnchanged = [range.minValue, range.maxValue].every((word) => extractValue(word) === word);
  if (isUnchanged && leftShift === rightShift) return { ...range, values: words };
  const values = words.map(extractValue);
  return { ...findRange(values), values };
}

function copyWords({ bytes, layout: { bitsAllocated, isSigned } }: RawFrame): StoredValues {
  const { buffer } = new Uint8Array(bytes);
  if (bitsAllocated === 8) return isSigned ? new Int8Array(buffer) : new Uint8Array(buffer);
  if (bitsAllocated === 16) return isSigned ? new Int16Array(buffer) : new Uint16Array(buffer);
  return isSigned ? new Int32Array(buffer) : new Uint32Array(buffer);
}

export function findRange(values: ArrayLike<number>): ValueRange {
  let minValue = values[0] ?? 0;
  let maxValue = minValue;
  for (let index = 1; index < values.length; index++) {
    const value = values[index] ?? 0;
    if (value < minValue) minValue = value;
    if (value > maxValue) maxValue = value;
  }
  return { minValue, maxValue };
}
