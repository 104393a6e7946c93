import type * as Codecs from 'dcmjs-codecs';
import { readBuffers, readFrameCount, type Dataset } from '../dicom/dataset';
import {
  hasColorTransform,
  hasOneComponentPerScan,
  readJpeg2000Header,
  readJpegHeader,
} from './codestream-header';
import { countFrameSamples, type PixelLayout, type RawFrame } from './pixel-layout';
import { InstanceRefusal } from './refusal';

type DecoderName = Extract<keyof typeof Codecs.NativeCodecs, `decode${string}`>;

const DECODER_BY_TRANSFER_SYNTAX: Record<string, DecoderName | undefined> = {
  '1.2.840.10008.1.2.4.50': 'decodeJpeg',
  '1.2.840.10008.1.2.4.51': 'decodeJpeg',
  '1.2.840.10008.1.2.4.53': 'decodeJpeg',
  '1.2.840.10008.1.2.4.55': 'decodeJpeg',
  '1.2.840.10008.1.2.4.57': 'decodeJpeg',
  '1.2.840.10008.1.2.4.70': 'decodeJpeg',
  '1.2.840.10008.1.2.4.80': 'decodeJpegLs',
  '1.2.840.10008.1.2.4.81': 'decodeJpegLs',
  '1.2.840.10008.1.2.4.90': 'decodeJpeg2000',
  '1.2.840.10008.1.2.4.91': 'decodeJpeg2000',
  '1.2.840.10008.1.2.4.201': 'decodeJpeg2000',
  '1.2.840.10008.1.2.4.202': 'decodeJpeg2000',
  '1.2.840.10008.1.2.4.203': 'decodeJpeg2000',
  '1.2.840.10008.1.2.5': 'decodeRle',
};

/** EOI in JPEG and JPEG-LS, and EOC in JPEG 2000. Padding can follow it. */
const END_MARKER = Buffer.from([0xff, 0xd9]);

export async function* decodeCompressedFrames(
  dataset: Dataset,
  layout: PixelLayout,
): AsyncGenerator<RawFrame> {
  const decoderName = DECODER_BY_TRANSFER_SYNTAX[layout.transferSyntax];
  if (!decoderName) {
    const message = `Transfer syntax ${layout.transferSyntax} is not supported`;
    throw new InstanceRefusal('unsupported', message);
  }
  const codecs = await loadCodecs();
  for (const encodedFrame of joinFragments(dataset)) {
    // The JPEG decoder would fill the missing rows with grey and report success.
    if (decoderName === 'decodeJpeg' && encodedFrame.lastIndexOf(END_MARKER) < 0) {
      throw new InstanceRefusal('damaged', 'The JPEG data is truncated');
    }
    const decodedLayout = readDecodedLayout(encodedFrame, decoderName, layout);
    yield describeDecodedFrame(
      runDecoder(codecs, decoderName, encodedFrame, layout),
      decodedLayout,
    );
  }
}

/** Describes the decoder's output, and refuses a codestream that it would mishandle. */
function readDecodedLayout(
  codestream: Buffer,
  name: DecoderName,
  layout: PixelLayout,
): PixelLayout {
  if (name === 'decodeRle') return { ...layout, isPlanar: false };
  const isJpeg2000 = name === 'decodeJpeg2000';
  const header = isJpeg2000 ? readJpeg2000Header(codestream) : readJpegHeader(codestream);
  // A decoder allocates what the codestream declares, which can be gigabytes in a tiny file.
  if (header?.sampleCount !== countFrameSamples(layout)) {
    throw new InstanceRefusal('damaged', 'The codestream header disagrees with Rows and Columns');
  }
  // The decoder would keep only the low byte of each sample.
  if (isJpeg2000 && layout.samplesPerPixel > 1 && header.precision > 8) {
    const message = `JPEG 2000 colour of ${header.precision} bits is not supported`;
    throw new InstanceRefusal('unsupported', message);
  }
  if (header.isSubsampled) {
    throw new InstanceRefusal('unsupported', 'JPEG 2000 with subsampled chroma is not supported');
  }
  // PS3.5 8.2.4 forbids this pair. Encoders that write it mean either RGB or YBR samples.
  if (isJpeg2000 && layout.photometric.startsWith('YBR_FULL') && hasColorTransform(codestream)) {
    const message = `The JPEG 2000 colour transform contradicts ${layout.photometric}`;
    throw new InstanceRefusal('unsupported', message);
  }
  return {
    ...layout,
    // A codestream holds either whole words or only their stored bits.
    highBit: layout.highBit < header.precision ? layout.highBit : layout.bitsStored - 1,
    isPlanar: name === 'decodeJpegLs' && hasOneComponentPerScan(codestream),
  };
}

/** On demand, since a thread that meets only uncompressed files needs no decoder. */
async function loadCodecs(): Promise<typeof Codecs> {
  const codecs = (await import('dcmjs-codecs')).default;
  codecs.log.disableAll();
  if (!codecs.NativeCodecs.isInitialized()) await codecs.NativeCodecs.initializeAsync();
  return codecs;
}

/** Returns one buffer for each frame. The parser joins fragments only by an offset table. */
function joinFragments(dataset: Dataset): Buffer[] {
  const fragments = readBuffers(dataset, 'PixelData');
  const frameCount = readFrameCount(dataset);
  if (fragments.length === frameCount) return fragments;
  if (frameCount === 1) return [Buffer.concat(fragments)];

  const endIndexes = fragments.flatMap((fragment, index) =>
    fragment.subarray(-3).includes(END_MARKER) ? [index + 1] : [],
  );
  if (endIndexes.length !== frameCount) {
    const message = `PixelData has ${endIndexes.length} of ${frameCount} frames`;
    throw new InstanceRefusal('damaged', message);
  }
  return endIndexes.map((end, index) => Buffer.concat(fragments.slice(endIndexes[index - 1], end)));
}

function describeDecodedFrame(bytes: Uint8Array, layout: PixelLayout): RawFrame {
  const sampleCount = countFrameSamples(layout);
  // The codestream's precision overrides BitsAllocated. The output is padded to an even length.
  const bitsAllocated = [layout.bitsAllocated, 8, 16].find((bitCount) =>
    [0, 1].includes(bytes.length - (sampleCount * bitCount) / 8),
  );
  if (bitsAllocated === undefined) {
    throw new InstanceRefusal('damaged', 'The decoded size disagrees with Rows and Columns');
  }
  const bitsStored = Math.min(layout.bitsStored, bitsAllocated);
  return {
    bytes: bytes.subarray(0, (sampleCount * bitsAllocated) / 8),
    layout: { ...layout, bitsAllocated, bitsStored },
  };
}

function runDecoder(
  { Context, NativeCodecs }: typeof Codecs,
  name: DecoderName,
  encodedBuffer: Buffer,
  layout: PixelLayout,
): Uint8Array {
  try {
    const input = new Context({
      encodedBuffer,
      width: layout.columns,
      height: layout.rows,
      bitsAllocated: layout.bitsAllocated,
      bitsStored: layout.bitsStored,
      samplesPerPixel: layout.samplesPerPixel,
      pixelRepresentation: Number(layout.isSigned),
      photometricInterpretation: layout.photometric,
      planarConfiguration: 0,
    });
    return NativeCodecs[name](input).getDecodedBuffer() ?? new Uint8Array();
  } catch (error) {
    // An exception leaks the module's memory and stack, so the next frame gets a new instance.
    NativeCodecs.release();
    throw new InstanceRefusal('damaged', `The pixel data cannot be decoded (${String(error)})`);
  }
}
