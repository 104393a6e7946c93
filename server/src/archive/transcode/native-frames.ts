import { readBuffers, readFrameCount, type Dataset } from '../dicom/dataset';
import type { PixelLayout, RawFrame } from './pixel-layout';
import { InstanceRefusal } from './refusal';

const EXPLICIT_BIG_ENDIAN = '1.2.840.10008.1.2.2';

/** The empty string stands for a dataset without file meta information. */
const NATIVE_TRANSFER_SYNTAXES = [
  '',
  '1.2.840.10008.1.2',
  '1.2.840.10008.1.2.1',
  '1.2.840.10008.1.2.1.99',
  EXPLICIT_BIG_ENDIAN,
];

export function isNativeTransferSyntax(transferSyntax: string): boolean {
  return NATIVE_TRANSFER_SYNTAXES.includes(transferSyntax);
}

export function* readNativeFrames(dataset: Dataset, layout: PixelLayout): Generator<RawFrame> {
  const pixelData = readPixelData(dataset, layout);
  const bitsAllocated = Math.max(layout.bitsAllocated, 8);
  const frameCount = readFrameCount(dataset);
  const fullLength = (layout.rows * layout.columns * layout.samplesPerPixel * bitsAllocated) / 8;
  // Some tools decompress a JPEG image to full chroma and leave YBR_FULL_422 in its attributes.
  const isSubsampled =
    layout.photometric === 'YBR_FULL_422' && pixelData.length < fullLength * frameCount;
  const frameLength = isSubsampled ? (fullLength * 2) / 3 : fullLength;
  if (pixelData.length < frameLength * frameCount) {
    const message = `PixelData has ${pixelData.length} of ${frameLength * frameCount} bytes`;
    throw new InstanceRefusal('damaged', message);
  }
  for (let index = 0; index < frameCount; index++) {
    const bytes = pixelData.subarray(index * frameLength, (index + 1) * frameLength);
    yield {
      bytes: isSubsampled ? upsampleChroma(bytes) : bytes,
      layout: { ...layout, bitsAllocated },
    };
  }
}

function readPixelData(dataset: Dataset, layout: PixelLayout): Uint8Array {
  const [bytes = Buffer.alloc(0)] = readBuffers(dataset, 'PixelData');
  if (layout.bitsAllocated === 1) return unpackBits(bytes);
  // The parser has swapped 16-bit words, whatever the size of a sample.
  const hasSwappedWords =
    layout.transferSyntax === EXPLICIT_BIG_ENDIAN && layout.bitsAllocated === 32;
  return hasSwappedWords ? bytes.swap16().swap32() : bytes;
}

function unpackBits(bytes: Uint8Array): Uint8Array {
  return new Uint8Array(bytes.length * 8).map(
    (_value, index) => ((bytes[index >> 3] ?? 0) >> (index & 7)) & 1,
  );
}

/** Expands each Y1 Y2 Cb Cr to Y1 Cb Cr Y2 Cb Cr. */
function upsampleChroma(bytes: Uint8Array): Uint8Array {
  const sourceOffsets = [0, 2, 3, 1, 2, 3];
  return new Uint8Array((bytes.length * 3) / 2).map(
    (_value, index) => bytes[Math.floor(index / 6) * 4 + (sourceOffsets[index % 6] ?? 0)] ?? 0,
  );
}
