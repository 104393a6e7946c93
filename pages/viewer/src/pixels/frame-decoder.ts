import loadOpenJph from '@cornerstonejs/codec-openjph/wasmjs';
import type { FrameFormat, ResolutionLevel } from '@tele/contract/archive';
import type { Samples } from '@tele/contract/viewer';

export interface DecodedFrame {
  width: number;
  height: number;
  samples: Samples;
}

/** `segments` are consecutive parts of a codestream, from its start to the end of `level`. */
export type FrameDecoder = (
  segments: Uint8Array[],
  sampleType: FrameFormat['sampleType'],
  level?: ResolutionLevel,
) => DecodedFrame;

export const FULL_LEVEL = 2;

const SAMPLE_ARRAYS = {
  uint8: Uint8Array,
  uint16: Uint16Array,
  int16: Int16Array,
  rgb8: Uint8Array,
};

/** A browser passes `wasmUrl`. In Node the codec finds its own file. */
export async function createFrameDecoder(wasmUrl?: string): Promise<FrameDecoder> {
  const { HTJ2KDecoder } = await loadOpenJph({
    locateFile: wasmUrl === undefined ? undefined : () => wasmUrl,
    // OpenJPH prints a notice for each truncated codestream, and every preview is one.
    print: () => undefined,
  });
  const decoder = new HTJ2KDecoder();

  return (segments, sampleType, level = FULL_LEVEL) => {
    const input = decoder.getEncodedBuffer(segments.reduce((sum, { length }) => sum + length, 0));
    let offset = 0;
    for (const segment of segments) {
      input.set(segment, offset);
      offset += segment.length;
    }

    const decompositionLevel = FULL_LEVEL - level;
    decoder.decodeSubResolution(decompositionLevel);
    // The codec does not throw, and its output could still hold the previous frame.
    const errorMessage = decoder.getLastErrorMessage();
    if (errorMessage) throw new Error(`HTJ2K decoding failed at level ${level}: ${errorMessage}`);

    const { width, height } = decoder.calculateSizeAtDecompositionLevel(decompositionLevel);
    const { buffer } = decoder.getDecodedBuffer().slice();
    return { width, height, samples: new SAMPLE_ARRAYS[sampleType](buffer) };
  };
}
