import { getTag, readNumber, readText, type Dataset } from '../dicom/dataset';
import { InstanceRefusal } from './refusal';

/** Above the largest mammograms, which have about 30 million. */
const MAX_FRAME_PIXEL_COUNT = 50_000_000;

const SAMPLE_COUNT_BY_PHOTOMETRIC: Record<string, number | undefined> = {
  MONOCHROME1: 1,
  MONOCHROME2: 1,
  'PALETTE COLOR': 1,
  RGB: 3,
  YBR_FULL: 3,
  YBR_FULL_422: 3,
  YBR_ICT: 3,
  YBR_RCT: 3,
};

export interface PixelLayout {
  transferSyntax: string;
  rows: number;
  columns: number;
  samplesPerPixel: number;
  photometric: string;
  isPlanar: boolean;
  bitsAllocated: number;
  bitsStored: number;
  highBit: number;
  isSigned: boolean;
}

/** The uncompressed little-endian samples of one frame. */
export interface RawFrame {
  bytes: Uint8Array;
  layout: PixelLayout;
}

export type StoredValues =
  Int8Array | Uint8Array | Int16Array | Uint16Array | Int32Array | Uint32Array;

export function readPixelLayout(dataset: Dataset): PixelLayout {
  assertImage(dataset);
  const bitsAllocated = readNumber(dataset, 'BitsAllocated') ?? 0;
  const bitsStored = Math.min(readNumber(dataset, 'BitsStored') || bitsAllocated, bitsAllocated);
  const layout = {
    transferSyntax: readText(dataset, 'TransferSyntaxUID'),
    rows: readNumber(dataset, 'Rows') ?? 0,
    columns: readNumber(dataset, 'Columns') ?? 0,
    samplesPerPixel: readNumber(dataset, 'SamplesPerPixel') ?? 1,
    photometric: readText(dataset, 'PhotometricInterpretation') || 'MONOCHROME2',
    isPlanar: readNumber(dataset, 'PlanarConfiguration') === 1,
    bitsAllocated,
    bitsStored,
    highBit: readNumber(dataset, 'HighBit') ?? bitsStored - 1,
    isSigned: readNumber(dataset, 'PixelRepresentation') === 1,
  };
  assertSupportedLayout(layout);
  return layout;
}

export function countFrameSamples({ rows, columns, samplesPerPixel }: PixelLayout): number {
  return rows * columns * samplesPerPixel;
}

function assertImage(dataset: Dataset): void {
  if (dataset[getTag('PixelData')]) return;
  if (dataset[getTag('FloatPixelData')] ?? dataset[getTag('DoubleFloatPixelData')]) {
    throw new InstanceRefusal('unsupported', 'Floating-point pixels are not supported');
  }
  if (!dataset[getTag('SOPInstanceUID')] || dataset[getTag('BitsAllocated')]) {
    throw new InstanceRefusal('damaged', 'Not a DICOM file, or truncated before its pixel data');
  }
  const modality = readText(dataset, 'Modality') || 'unknown';
  throw new InstanceRefusal('notImage', `Not an image: no pixel data (modality ${modality})`);
}

function assertSupportedLayout(layout: PixelLayout): void {
  const { rows, columns, photometric, samplesPerPixel, bitsAllocated } = layout;
  if (rows < 1 || columns < 1 || rows * columns > MAX_FRAME_PIXEL_COUNT) {
    const message = `${columns}x${rows} is outside 1 to ${MAX_FRAME_PIXEL_COUNT} pixels`;
    throw new InstanceRefusal('unsupported', message);
  }
  if (SAMPLE_COUNT_BY_PHOTOMETRIC[photometric] !== samplesPerPixel) {
    const message = `${photometric} with ${samplesPerPixel} samples per pixel is not supported`;
    throw new InstanceRefusal('unsupported', message);
  }
  if (![1, 8, 16, 32].includes(bitsAllocated)) {
    throw new InstanceRefusal('unsupported', `BitsAllocated ${bitsAllocated} is not supported`);
  }
}
