import type { FrameFormat } from '@tele/contract/archive';
import type { Dataset } from '../dicom/dataset';
import { convertToRgb } from './color';
import { applyPalette } from './palette';
import type { RawFrame } from './pixel-layout';
import { InstanceRefusal } from './refusal';

export type Samples = Uint8Array | Uint16Array | Int16Array;

export interface FramePixels extends Pick<FrameFormat, 'rows' | 'columns' | 'sampleType'> {
  samples: Samples;
  minValue: number;
  maxValue: number;
}

/** Converts a frame to stored grey values with their sign, or to interleaved 8-bit RGB. */
export function normalizeFrame(dataset: Dataset, frame: RawFrame): FramePixels {
  const { rows, columns, photometric, bitsStored, isSigned } = frame.layout;
  const values = readStoredValues(frame);
  if (!photometric.startsWith('MONOCHROME')) {
    const samples =
      photometric === 'PALETTE COLOR'
        ? applyPalette(dataset, values)
        : convertToRgb(values, frame.layout);
    return { rows, columns, samples, sampleType: 'rgb8', minValue: 0, maxValue: 255 };
  }

  const grey = { rows, columns, ...findRange(values) };
  if (!isSigned && bitsStored <= 8) {
    return { ...grey, sampleType: 'uint8', samples: new Uint8Array(values) };
  }
  if (!isSigned && grey.minValue >= 0 && grey.maxValue < 2 ** 16) {
    return { ...grey, sampleType: 'uint16', samples: new Uint16Array(values) };
  }
  if (isSigned && grey.minValue >= -(2 ** 15) && grey.maxValue < 2 ** 15) {
    return { ...grey, sampleType: 'int16', samples: new Int16Array(values) };
  }
  throw new InstanceRefusal('unsupported', 'Grey values of more than 16 bits are not supported');
}

/** Drops the bits outside BitsStored, which can hold overlays, and extends the sign. */
function readStoredValues({ bytes, layout }: RawFrame): Int32Array {
  const { bitsAllocated, bitsStored, isSigned } = layout;
  const { buffer } = new Uint8Array(bytes);
  const WordArray = { 8: Uint8Array, 16: Uint16Array }[bitsAllocated] ?? Uint32Array;
  const values = new Int32Array(new WordArray(buffer));
  const isHighBitValid = layout.highBit >= bitsStored - 1 && layout.highBit < bitsAllocated;
  const leftShift = 31 - (isHighBitValid ? layout.highBit : bitsStored - 1);
  const rightShift = 32 - bitsStored;
  for (let index = 0; index < values.length; index++) {
    const aligned = (values[index] ?? 0) << leftShift;
    values[index] = isSigned ? aligned >> rightShift : aligned >>> rightShift;
  }
  return values;
}

export function findRange(values: ArrayLike<number>): { minValue: number; maxValue: number } {
  let minValue = values[0] ?? 0;
  let maxValue = minValue;
  for (let index = 1; index < values.length; index++) {
    const value = values[index] ?? 0;
    if (value < minValue) minValue = value;
    if (value > maxValue) maxValue = value;
  }
  return { minValue, maxValue };
}
