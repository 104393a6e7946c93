import { getPhysicalSize } from '@tele/contract/viewer';
import fc from 'fast-check';
import { writeInstance, type InstanceContent } from '../../dev/stand-ins/archive/series';
import { createFrameDecoder, type FrameDecoder } from '../../pages/viewer/src/pixels/frame-decoder';
import { transcodeInstance } from '../../server/src/archive/transcode/transcode-instance';
import { compressInstance, encapsulateCodestream } from './compress-instance';

const EIGHT_BITS = { BitsAllocated: 8, BitsStored: 8, HighBit: 7 };
const TWO_COLOR_PIXELS = { ...EIGHT_BITS, Rows: 1, SamplesPerPixel: 3 };
const RAMP = {
  Rows: 64,
  Columns: 48,
  PixelRepresentation: 1,
  pixels: Int16Array.from({ length: 64 * 48 }, (_value, index) => index - 1024),
};
const RGB_RAMP = {
  ...EIGHT_BITS,
  Rows: 64,
  Columns: 48,
  SamplesPerPixel: 3,
  PhotometricInterpretation: 'RGB',
  PlanarConfiguration: 0,
  pixels: Uint8Array.from({ length: 64 * 48 * 3 }, (_value, index) => index),
};

let decodeFrame: FrameDecoder;
beforeAll(async () => {
  decodeFrame = await createFrameDecoder();
});

async function transcodeFrame(content: InstanceContent) {
  return (await transcodeInstance(writeInstance(content))).frames[0];
}

/** The samples that the viewer gets for the first frame of `file`. */
async function readSamples(...parameters: Parameters<typeof transcodeInstance>) {
  const [frame] = (await transcodeInstance(...parameters)).frames;
  return [...decodeFrame(frame.segments, frame.format.sampleType).samples];
}

/** `firstInput` is written unsigned, as an implicit VR file is parsed. */
function buildLutSequence(firstInput: number, entries: number[]) {
  return [
    {
      LUTDescriptor: [entries.length, firstInput & 0xffff, 16],
      LUTData: Uint16Array.from(entries).buffer,
    },
  ];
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

  test.each([
    { PhotometricInterpretation: 'MONOCHROME1' },
    { PresentationLUTShape: 'INVERSE' },
    { PhotometricInterpretation: 'MONOCHROME1', PresentationLUTShape: 'INVERSE' },
  ])('%j is marked as inverted', async (attributes) => {
    expect((await transcodeFrame(attributes)).format.isInverted).toBe(true);
  });

  test('HighBit locates the stored bits of a compressed word', async () => {
    const pixels = Uint16Array.of(0x0010, 0x0020, 0x8000, 0xfff0);
    const file = await compressInstance({ BitsStored: 12, HighBit: 15, pixels }, 'RleLossless');

    expect(await readSamples(file)).toEqual([1, 2, 2048, 4095]);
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

describe('a Modality LUT', () => {
  const CONTENT = {
    PixelRepresentation: 1,
    ModalityLUTSequence: buildLutSequence(-1, [10, 500, 60_000]),
    pixels: Int16Array.of(-5, -1, 0, 7),
  };

  test('maps signed values, and clamps those outside it', async () => {
    expect(await readSamples(writeInstance(CONTENT))).toEqual([10, 10, 500, 60_000]);
  });

  test('can hold two 8-bit entries in a word', async () => {
    const file = writeInstance({
      ModalityLUTSequence: [
        { LUTDescriptor: [4, 0, 8], LUTData: Uint8Array.of(5, 7, 9, 255).buffer },
      ],
      pixels: Uint16Array.of(0, 1, 2, 3),
    });

    expect(await readSamples(file)).toEqual([5, 7, 9, 255]);
  });

  test('replaces the rescale', async () => {
    const { format } = await transcodeFrame({ ...CONTENT, RescaleIntercept: -1024 });

    expect(format).toMatchObject({ rescaleIntercept: 0, isHounsfield: false });
  });

  test('is not applied to an angiogram', async () => {
    const file = writeInstance({ ...CONTENT, Modality: 'XA' });

    expect(await readSamples(file)).toEqual([...CONTENT.pixels]);
  });

  test('is left out with keepsStoredValues', async () => {
    const samples = await readSamples(writeInstance(CONTENT), { keepsStoredValues: true });

    expect(samples).toEqual([...CONTENT.pixels]);
  });
});

describe('the default window', () => {
  const LINEAR_ENTRIES = Array.from({ length: 101 }, (_entry, index) => index * 40);

  test('follows a VOI LUT, whose inputs are rescaled values', async () => {
    const VOILUTSequence = buildLutSequence(-20, LINEAR_ENTRIES);

    const { window } = await transcodeFrame({ RescaleIntercept: -1024, VOILUTSequence });

    expect(window).toEqual({ width: 100, level: 30 });
  });

  test('is inverted by a descending VOI LUT', async () => {
    const VOILUTSequence = buildLutSequence(0, LINEAR_ENTRIES.toReversed());

    expect(await transcodeFrame({ VOILUTSequence })).toMatchObject({
      window: { width: 100, level: 50 },
      format: { isInverted: true },
    });
  });

  test('is widened to cover the tails of a sigmoid', async () => {
    const attributes = { WindowWidth: 1000, WindowCenter: 200, VOILUTFunction: 'SIGMOID' };

    const { window } = await transcodeFrame(attributes);

    expect(window).toEqual({ width: expect.closeTo(1373, 0), level: 200 });
  });

  test('leaves pixel padding out of the range of values', async () => {
    const { window } = await transcodeFrame({
      PixelRepresentation: 1,
      PixelPaddingValue: 0x8000,
      pixels: Int16Array.of(-32768, 0, 50, 99),
    });

    expect(window).toEqual({ width: 100, level: 50 });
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

  test('JPEG-LS with one scan for each component is interleaved', async () => {
    // RGB 1,2,3 and 4,5,6, compressed by DCMTK's `dcmcjpls --interleave-none`.
    const codestream = Buffer.from(
      'ffd8fff70011080001000203011100021100031100ffda000801010000000055ffda000801020000000075ffda00080103000000002a80ffffd9feffdde000000000',
      'hex',
    );
    const content = { ...TWO_COLOR_PIXELS, PhotometricInterpretation: 'RGB' };
    const file = encapsulateCodestream(content, 'JpegLsLossless', codestream);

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

  /** The encoder stores samples unchanged only when they are labelled YBR_RCT. */
  async function compressRedAsYbr() {
    const pixels = RGB_RAMP.pixels.map((_value, index) => [76, 85, 255][index % 3]);
    const source = { ...RGB_RAMP, PhotometricInterpretation: 'YBR_RCT', pixels };
    const file = Buffer.from(await compressInstance(source, 'Jpeg2000Lossless'));
    const codestream = file.subarray(
      file.indexOf('ff4fff51', 'hex'),
      file.lastIndexOf('feffdde0', 'hex'),
    );
    const content = { ...RGB_RAMP, PhotometricInterpretation: 'YBR_FULL' };
    return Buffer.from(encapsulateCodestream(content, 'Jpeg2000Lossless', codestream));
  }

  test('YBR_FULL in JPEG 2000 becomes RGB', async () => {
    const samples = await readSamples(await compressRedAsYbr());

    expect(samples.slice(0, 3)).toEqual([254, 0, 0]);
  });

  test('YBR_FULL in JPEG 2000 with a colour transform is refused', async () => {
    const file = await compressRedAsYbr();
    file[file.indexOf('ff52', 'hex') + 8] = 1;

    const { refusal } = await transcodeInstance(file);

    expect(refusal.reason).toBe('The JPEG 2000 colour transform contradicts YBR_FULL');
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

  test.each([{ PixelAspectRatio: [2, 1] }, { ImagerPixelSpacing: [0.4, 0.2] }])(
    '%j makes a pixel twice as high as wide',
    async (attributes) => {
      const { format } = await transcodeFrame(attributes);

      expect(getPhysicalSize(format)).toEqual({ width: 2, height: 4 });
    },
  );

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

  test.each([
    [{ offset: 40, value: 15 }, 'JPEG 2000 colour of 16 bits is not supported'],
    [{ offset: 44, value: 2 }, 'JPEG 2000 with subsampled chroma is not supported'],
  ])('a SIZ segment with %j is refused: %s', async ({ offset, value }, expectedReason) => {
    const file = Buffer.from(await compressInstance(RGB_RAMP, 'Jpeg2000Lossless'));
    file[file.indexOf(Buffer.from([0xff, 0x51])) + offset] = value;

    expect((await transcodeInstance(file)).refusal.reason).toBe(expectedReason);
  });

  test('frames that total too many pixels are refused', async () => {
    const file = writeInstance({ Rows: 5000, Columns: 5000, NumberOfFrames: 2000 });

    const { refusal } = await transcodeInstance(file);

    expect(refusal.reason).toBe('The frames total more than 2000000000 pixels');
  });
});
