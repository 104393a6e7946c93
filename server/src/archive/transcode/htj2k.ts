import loadOpenJph from '@cornerstonejs/codec-openjph/wasmjs';
import type { FrameFormat, ResolutionLevel } from '@tele/contract/archive';
import type { Samples } from '@tele/contract/viewer';
import { once } from 'es-toolkit/function';
import type { FramePixels } from './samples';

/** The parts of a codestream, in the order of `RESOLUTION_LEVELS`. */
export type Segments = [Uint8Array, Uint8Array, Uint8Array];

const FULL_LEVEL = 2;
const DECOMPOSITION_COUNT = 5;
const RPCL_PROGRESSION = 2;
const START_OF_TILE_PART = 0xff90;
const TILE_PART_LENGTH_OFFSET = 6;

const loadCodec = once(() => loadOpenJph({ print: () => undefined }));

export async function encodeFrame(pixels: FramePixels): Promise<Segments> {
  const { rows, columns, sampleType, samples } = pixels;
  const { HTJ2KEncoder } = await loadCodec();
  const isColor = sampleType === 'rgb8';
  const encoder = new HTJ2KEncoder();
  try {
    const input = encoder.getDecodedBuffer({
      width: columns,
      height: rows,
      bitsPerSample: samples.BYTES_PER_ELEMENT * 8,
      componentCount: isColor ? 3 : 1,
      isSigned: sampleType === 'int16',
      isUsingColorTransform: isColor,
    });
    input.set(new Uint8Array(samples.buffer));
    encoder.setQuality(true, 0);
    encoder.setDecompositions(DECOMPOSITION_COUNT);
    encoder.setProgressionOrder(RPCL_PROGRESSION);
    encoder.setTilePartDivisionsAtResolutions(true);
    encoder.encode();
    return splitCodestream(Buffer.from(encoder.getEncodedBuffer().slice().buffer));
  } finally {
    encoder.delete();
  }
}

export async function decodeFrame(
  codestream: Uint8Array,
  { sampleType }: FrameFormat,
  level: ResolutionLevel = FULL_LEVEL,
): Promise<Samples> {
  const { HTJ2KDecoder } = await loadCodec();
  const decoder = new HTJ2KDecoder();
  try {
    decoder.getEncodedBuffer(codestream.length).set(codestream);
    decoder.decodeSubResolution(FULL_LEVEL - level);
    const { buffer } = decoder.getDecodedBuffer().slice();
    if (sampleType === 'int16') return new Int16Array(buffer);
    return sampleType === 'uint16' ? new Uint16Array(buffer) : new Uint8Array(buffer);
  } finally {
    decoder.delete();
  }
}

/** Each resolution is one tile-part, so the last two hold the half-size and full-size detail. */
function splitCodestream(codestream: Buffer): Segments {
  let offset = 2;
  while (codestream.readUInt16BE(offset) !== START_OF_TILE_PART) {
    offset += 2 + codestream.readUInt16BE(offset + 2);
  }
  const tilePartOffsets: number[] = [];
  while (codestream.readUInt16BE(offset) === START_OF_TILE_PART) {
    tilePartOffsets.push(offset);
    offset += codestream.readUInt32BE(offset + TILE_PART_LENGTH_OFFSET);
  }
  const [halfOffset, fullOffset] = tilePartOffsets.slice(-2);
  return [
    codestream.subarray(0, halfOffset),
    codestream.subarray(halfOffset, fullOffset),
    codestream.subarray(fullOffset),
  ];
}
