import { readBuffers, readFrameCount, type Dataset } from '../dicom/dataset';
import { countFrameSamples, type PixelLayout, type RawFrame } from './pixel-layout';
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
  const isPacked = layout.bitsAllocated === 1;
  const bitsAllocated = isPacked ? 8 : layout.bitsAllocated;
  const dataLength = isPacked ? pixelData.length * 8 : pixelData.length;
  const frameCount = readFrameCount(dataset);
  const fullLength = (countFrameSamples(layout) * bitsAllocated) / 8;
  // Some tools decompress a JPEG image to full chroma and leave YBR_FULL_422 in its attributes.
  const isSubsampled =
    layout.photometric === 'YBR_FULL_422' && dataLength < fullLength * frameCount;
  const frameLength = isSubsampled ? (fullLength * 2) / 3 : fullLength;
  if (dataLength < frameLength * frameCount) {
    const message = `PixelData has ${dataLength} of ${frameLength * frameCount} bytes`;
    throw new InstanceRefusal('damaged', message);
  }
  for (let index = 0; index < frameCount; index++) {
    const offset = index * frameLength;
    const bytes = isPacked
      ? unpackBits(pixelData, offset, frameLength)
      : pixelData.subarray(offset, offset + frameLength);
    yield {
      bytes: isSubsampled ? upsampleChroma(bytes) : bytes,
      layout: { ...layout, bitsAllocated },
    };
  }
}

function readPixelData(dataset: Dataset, layout: PixelLayout): Uint8Array {
  const [bytes = Buffer.alloc(0)] = readBuffers(dataset, 'PixelData');
  // The parser has swapped 16-bit words, whatever the size of a sample.
  const hasSwappedWords =
    layout.transferSyntax === EXPLICIT_BIG_ENDIAN && layout.bitsAllocated === 32;
  return hasSwappedWords ? bytes.swap16().swap32() : bytes;
}

/** One frame at a time, because a bit becomes a byte. */
function unpackBits(bytes: Uint8Array, bitOffset: number, bitCount: number): Uint8Array {
  return new Uint8Array(bitCount).map((_value, index) => {
    const bitIndex = bitOffset + index;
    return ((bytes[bitIndex >>> 3] ?? 0) >> (bitIndex & 7)) & 1;
  });
}

/** Expands each Y1 Y2 Cb Cr to Y1 Cb Cr Y2 Cb Cr. */
function upsampleChroma(bytes: Uint8Array): Uint8Array {
  const sourceOffsets = [0, 2, 3, 1, 2, 3];
  return new Uint8Array((bytes.length * 3) / 2).map(
    (_value, index) => bytes[Math.floor(index / 6) * 4 + (sourceOffsets[index % 6] ?? 0)] ?? 0,
  );
}
