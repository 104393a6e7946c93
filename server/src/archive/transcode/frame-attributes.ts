import type { DisplayWindow, FrameFormat, Vector } from '@tele/contract/archive';
import { readNumber, readNumbers, readText, type Dataset, type Keyword } from '../dicom/dataset';
import { chooseDefaultWindow } from './default-window';
import type { FramePixels } from './samples';

/** JPEG's DCT processes always lose detail. */
const LOSSY_SYNTAX_PATTERN = /^1\.2\.840\.10008\.1\.2\.4\.(50|51|53|55)$/;
/** Near-lossless JPEG-LS, JPEG 2000 and HTJ2K do, unless the instance says otherwise. */
const POSSIBLY_LOSSY_SYNTAX_PATTERN = /^1\.2\.840\.10008\.1\.2\.4\.(81|91|203)$/;
/** Some GE scanners add this to the b-value. */
const GE_B_VALUE_OFFSET = 1e9;

/** What can distinguish two frames at the same position. */
export interface Acquisition {
  bValue: number | undefined;
  echoTimeMs: number | undefined;
  imageType: string;
  temporalPosition: number | undefined;
  acquisitionNumber: number | undefined;
}

export interface FrameAttributes {
  format: FrameFormat;
  window: DisplayWindow;
  instanceNumber: number | null;
  position: Vector | null;
  acquisition: Acquisition;
}

/** `dataset` holds the attributes of one frame, as `flattenFrameAttributes` returns them. */
export function readFrameAttributes(dataset: Dataset, pixels: FramePixels): FrameAttributes {
  const format = readFormat(dataset, pixels);
  const { width, level } = chooseDefaultWindow(dataset, pixels, format);
  const instanceNumber = readNumber(dataset, 'InstanceNumber');
  return {
    format: width < 0 ? { ...format, isInverted: !format.isInverted } : format,
    window: { width: Math.abs(width), level },
    instanceNumber: Number.isSafeInteger(instanceNumber) ? Number(instanceNumber) : null,
    position: convertToVector(readNumbers(dataset, 'ImagePositionPatient')),
    acquisition: {
      bValue: readBValue(dataset),
      echoTimeMs: readNumber(dataset, 'EffectiveEchoTime') ?? readNumber(dataset, 'EchoTime'),
      imageType: readText(dataset, 'FrameType') || readText(dataset, 'ImageType'),
      temporalPosition:
        readNumber(dataset, 'TemporalPositionIndex') ??
        readNumber(dataset, 'TemporalPositionIdentifier'),
      acquisitionNumber: readNumber(dataset, 'AcquisitionNumber'),
    },
  };
}

function readFormat(dataset: Dataset, pixels: FramePixels): FrameFormat {
  const { rows, columns, sampleType } = pixels;
  const needsRescale = sampleType !== 'rgb8' && !pixels.isRescaled;
  // PixelSpacing gives the distance between rows first.
  const [y = 0, x = 0] = readNumbers(dataset, 'PixelSpacing');
  return {
    rows,
    columns,
    sampleType,
    // A file that has both describes one inversion twice.
    isInverted:
      readText(dataset, 'PhotometricInterpretation') === 'MONOCHROME1' ||
      readText(dataset, 'PresentationLUTShape') === 'INVERSE',
    rescaleSlope: (needsRescale && readNumber(dataset, 'RescaleSlope')) || 1,
    rescaleIntercept: (needsRescale && readNumber(dataset, 'RescaleIntercept')) || 0,
    isHounsfield: needsRescale && hasHounsfieldRescale(dataset),
    pixelSpacingMm: x > 0 && y > 0 ? { x, y } : null,
    pixelAspectRatio:
      readAspectRatio(dataset, 'PixelAspectRatio') ??
      readAspectRatio(dataset, 'ImagerPixelSpacing'),
    orientation: readOrientation(dataset),
    sliceThicknessMm: readNumber(dataset, 'SliceThickness') ?? null,
    isLossy: isLossy(dataset),
  };
}

function readAspectRatio(dataset: Dataset, keyword: Keyword): number | undefined {
  const [height = 0, width = 0] = readNumbers(dataset, keyword);
  return height > 0 && width > 0 ? height / width : undefined;
}

function hasHounsfieldRescale(dataset: Dataset): boolean {
  return (
    readText(dataset, 'Modality') === 'CT' &&
    readNumber(dataset, 'RescaleIntercept') !== undefined &&
    ['', 'HU'].includes(readText(dataset, 'RescaleType')) &&
    !readText(dataset, 'ImageType').includes('LOCALIZER')
  );
}

function isLossy(dataset: Dataset): boolean {
  const transferSyntax = readText(dataset, 'TransferSyntaxUID');
  const flag = readText(dataset, 'LossyImageCompression');
  return (
    flag === '01' ||
    LOSSY_SYNTAX_PATTERN.test(transferSyntax) ||
    (POSSIBLY_LOSSY_SYNTAX_PATTERN.test(transferSyntax) && flag !== '00')
  );
}

function readOrientation(dataset: Dataset): FrameFormat['orientation'] {
  const cosines = readNumbers(dataset, 'ImageOrientationPatient');
  const right = convertToVector(cosines.slice(0, 3));
  const down = convertToVector(cosines.slice(3));
  return right?.some(Boolean) && down?.some(Boolean) ? { right, down } : null;
}

function convertToVector(values: number[]): Vector | null {
  return values.length === 3 ? (values as Vector) : null;
}

function readBValue(dataset: Dataset): number | undefined {
  const bValue = readNumber(dataset, 'DiffusionBValue');
  if (bValue !== undefined) return bValue;
  if (readText(dataset, 'SiemensBlockCreator') === 'SIEMENS MR HEADER') {
    return readNumber(dataset, 'SiemensBValue');
  }
  if (readText(dataset, 'GeBlockCreator') === 'GEMS_PARM_01') {
    const geValue = readNumber(dataset, 'GeBValue');
    return geValue && geValue % GE_B_VALUE_OFFSET;
  }
  return undefined;
}
