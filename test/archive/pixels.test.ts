import fc from 'fast-check';
import { writeInstance, type InstanceContent } from '../../dev/stand-ins/archive/series';
import { createFrameDecoder, type FrameDecoder } from '../../pages/viewer/src/pixels/frame-decoder';
import { transcodeInstance } from '../../server/src/archive/transcode/transcode-instance';
import { compressInstance } from './compress-instance';

const EIGHT_BITS = { BitsAllocated: 8, BitsStored: 8, HighBit: 7 };
const TWO_COLOR_PIXELS = { ...EIGHT_BITS, Rows: 1, SamplesPerPixel: 3 };
const RAMP = {
  Rows: 64,
  Columns: 48,
  PixelRepresentation: 1,
  pixels: Int16Array.from({ length: 64 * 48 }, (_value, index) => index - 1024),
};

let decodeFrame: FrameDecoder;
beforeAll(async () => {
  decodeFrame = await createFrameDecoder();
});

async function transcodeFrame(content: InstanceContent) {
  return (await transcodeInstance(writeInstance(content))).frames[0];
}

/** The samples that the viewer gets for the first frame of `file`. */
async function readSamples(file: Uint8Array) {
  const [frame] = (await transcodeInstance(file)).frames;
  return [...decodeFrame(frame.segments, frame.format.sampleType).samples];
}

describe('grey values', () => {
  test('12 signed bits 0x0800 and 0x0FFF are -2048 and -1', async () => {
    const pixels = Uint16Array.of(0x0800, 0x0fff, 0x07ff, 0xf001);
    const file = writeInstance({ BitsStored: 12, HighBit: 11, PixelRepresentation: 1, pixels });

    expect(await readSamples(file)).toEqual([-2048, -1, 2047, 1]);
  });

  test('a frame of single bits can start inside a byte', async () => {
    const bits = { BitsAllocated: 1, BitsStored: 1, HighBit: 0 };
    const file = writeInstance({
      ...bits,
      NumberOfFrames: 2,
      pixels: Uint8Array.of(0b1010_0000, 0),
    });

    const [, { segments }] = (await transcodeInstance(file)).frames;

    expect([...decodeFrame(segments, 'uint8').samples]).toEqual([0, 1, 0, 1]);
  });

  test('MONOCHROME1 is marked as inverted', async () => {
    const { format } = await transcodeFrame({ PhotometricInterpretation: 'MONOCHROME1' });

    expect(format.isInverted).toBe(true);
  });

  test('any 16-bit image reaches the viewer unchanged', () =>
    fc.assert(
      fc.asyncProperty(fc.uint16Array({ minLength: 35, maxLength: 35 }), async (pixels) => {
        const file = writeInstance({ Rows: 5, Columns: 7, pixels });

        expect(await readSamples(file)).toEqual([...pixels]);
      }),
      { seed: 1, numRuns: 30 },
    ));

  test.each([
    'ImplicitVRLittleEndian',
    'RleLossless',
    'JpegLosslessProcess14V1',
    'JpegLsLossless',
    'Jpeg2000Lossless',
    'HtJpeg2000Lossless',
  ])('%s decodes exactly', async (syntaxName) => {
    expect(await readSamples(await compressInstance(RAMP, syntaxName))).toEqual([...RAMP.pixels]);
  });

  test.each([0, 1] as const)('level %i needs none of the later segments', async (level) => {
    const { segments } = await transcodeFrame(RAMP);

    const preview = decodeFrame(segments.slice(0, level + 1), 'int16', level);

    expect(preview).toEqual(decodeFrame(segments, 'int16', level));
  });
});

describe('colour', () => {
  test('planar RGB is interleaved', async () => {
    const file = writeInstance({
      ...TWO_COLOR_PIXELS,
      PhotometricInterpretation: 'RGB',
      PlanarConfiguration: 1,
      pixels: Uint8Array.of(1, 4, 2, 5, 3, 6),
    });

    expect(await readSamples(file)).toEqual([1, 2, 3, 4, 5, 6]);
  });

  test('YBR_FULL_422 becomes RGB', async () => {
    const file = writeInstance({
      ...TWO_COLOR_PIXELS,
      PhotometricInterpretation: 'YBR_FULL_422',
      pixels: Uint8Array.of(76, 76, 85, 255),
    });

    expect(await readSamples(file)).toEqual([254, 0, 0, 254, 0, 0]);
  });

  test('a segmented palette is expanded and applied', async () => {
    const buildRamp = (endValue: number) => Uint16Array.of(0, 1, 0, 1, 2, endValue).buffer;
    const file = writeInstance({
      ...EIGHT_BITS,
      Rows: 1,
      PhotometricInterpretation: 'PALETTE COLOR',
      RedPaletteColorLookupTableDescriptor: [3, 10, 16],
      SegmentedRedPaletteColorLookupTableData: buildRamp(0x8000),
      SegmentedGreenPaletteColorLookupTableData: buildRamp(0x4000),
      SegmentedBluePaletteColorLookupTableData: buildRamp(0),
      pixels: Uint8Array.of(11, 12),
    });

    expect(await readSamples(file)).toEqual([64, 32, 0, 128, 64, 0]);
  });
});

describe('attributes', () => {
  test('PixelSpacing 0.8\\0.5 puts columns 0.5 mm apart', async () => {
    const { format } = await transcodeFrame({ PixelSpacing: [0.8, 0.5] });

    expect(format.pixelSpacingMm).toEqual({ x: 0.5, y: 0.8 });
  });

  test('missing geometry is not invented', async () => {
    const { format } = await transcodeFrame({ ImageOrientationPatient: undefined });

    expect(format).toMatchObject({ orientation: null, pixelSpacingMm: null });
  });

  test('MR values are not Hounsfield units', async () => {
    expect((await transcodeFrame({ Modality: 'MR' })).format.isHounsfield).toBe(false);
  });

  test('a decompressed lossy image is still marked as lossy', async () => {
    expect((await transcodeFrame({ LossyImageCompression: '01' })).format.isLossy).toBe(true);
  });

  test('each frame of an enhanced image has its own rescale', async () => {
    const file = writeInstance({
      NumberOfFrames: 2,
      pixels: new Uint16Array(8),
      PerFrameFunctionalGroupsSequence: [-1024, -1000].map((RescaleIntercept) => ({
        PixelValueTransformationSequence: [{ RescaleIntercept }],
      })),
    });

    const { frames } = await transcodeInstance(file);

    expect(frames.map(({ format }) => format.rescaleIntercept)).toEqual([-1024, -1000]);
  });
});

describe('refusals', () => {
  test.each([
    ['a report', { Modality: 'SR', pixels: undefined, BitsAllocated: undefined }, 'notImage'],
    ['short pixel data', { Rows: 3 }, 'damaged'],
    ['four billion pixels', { Rows: 65535, Columns: 65535 }, 'unsupported'],
    ['CMYK', { PhotometricInterpretation: 'CMYK', SamplesPerPixel: 4 }, 'unsupported'],
  ])('%s is refused with its cause', async (_name, content, code) => {
    const instance = await transcodeInstance(writeInstance(content));

    expect(instance).toMatchObject({ frames: [], refusal: { code } });
  });

  test.each([
    ['JpegLosslessProcess14V1', [0xff, 0xc3], [5, 7]],
    ['JpegLsLossless', [0xff, 0xf7], [5, 7]],
    ['Jpeg2000Lossless', [0xff, 0x51], [8, 12, 24, 28]],
  ])(
    '%s that declares a huge frame is refused undecoded',
    async (syntaxName, marker, sizeOffsets) => {
      const file = Buffer.from(await compressInstance(RAMP, syntaxName));
      const markerOffset = file.indexOf(Buffer.from(marker));
      for (const offset of sizeOffsets) file.writeUInt16BE(20_000, markerOffset + offset);

      const { refusal } = await transcodeInstance(file);

      expect(refusal.reason).toBe('The codestream header disagrees with Rows and Columns');
    },
  );

  test('frames that total too many pixels are refused', async () => {
    const file = writeInstance({ Rows: 5000, Columns: 5000, NumberOfFrames: 2000 });

    const { refusal } = await transcodeInstance(file);

    expect(refusal.reason).toBe('The frames total more than 2000000000 pixels');
  });
});
