import type { DisplayWindow, FrameFormat } from '@tele/contract/archive';
import { castWord, readNumber, readText, type Dataset } from '../dicom/dataset';
import { readLookupTable, type LookupTable } from './lookup-tables';
import { findRange, type FramePixels, type ValueRange } from './samples';

// The viewer's window is linear, so a curve becomes the line through its 10% and 90% points.
const LOW_FRACTION = 0.1;
const HIGH_FRACTION = 0.9;
const FRACTION_SPAN = HIGH_FRACTION - LOW_FRACTION;
/** Follows from the equation in DICOM PS3.3 C.11.2.1.3.1. */
const SIGMOID_WIDTH_FACTOR = Math.log(HIGH_FRACTION / LOW_FRACTION) / 2 / FRACTION_SPAN;

/** The width is negative when a VOI table descends, which inverts the picture. */
export function chooseDefaultWindow(
  dataset: Dataset,
  pixels: FramePixels,
  format: FrameFormat,
): DisplayWindow {
  if (format.sampleType === 'rgb8') return computeFullWindow(pixels, format);
  return (
    readWindow(dataset) ??
    readVoiTableWindow(dataset, format) ??
    computeFullWindow(findUnpaddedRange(dataset, pixels), format)
  );
}

function readWindow(dataset: Dataset): DisplayWindow | undefined {
  const width = readNumber(dataset, 'WindowWidth') ?? 0;
  const level = readNumber(dataset, 'WindowCenter');
  if (width <= 0 || level === undefined) return undefined;
  const isSigmoid = readText(dataset, 'VOILUTFunction') === 'SIGMOID';
  return { width: isSigmoid ? width * SIGMOID_WIDTH_FACTOR : width, level };
}

function readVoiTableWindow(dataset: Dataset, format: FrameFormat): DisplayWindow | undefined {
  const isSigned = format.sampleType === 'int16' || format.rescaleIntercept < 0;
  const table = readLookupTable(dataset, 'VOILUTSequence', isSigned);
  return table && fitWindow(table);
}

function fitWindow({ firstInput, entries }: LookupTable): DisplayWindow | undefined {
  const firstEntry = entries[0] ?? 0;
  const outputSpan = (entries.at(-1) ?? 0) - firstEntry;
  if (outputSpan === 0) return undefined;
  const findInput = (fraction: number): number =>
    firstInput + entries.findIndex((entry) => (entry - firstEntry) / outputSpan >= fraction);
  const lowInput = findInput(LOW_FRACTION);
  const highInput = findInput(HIGH_FRACTION);
  return {
    width: Math.sign(outputSpan) * Math.max((highInput - lowInput) / FRACTION_SPAN, 1),
    level: (lowInput + highInput) / 2,
  };
}

/** Padding, such as -32768 around a CT's field of view, would take most of the grey scale. */
function findUnpaddedRange(dataset: Dataset, pixels: FramePixels): ValueRange {
  const paddingValue = readNumber(dataset, 'PixelPaddingValue');
  if (paddingValue === undefined) return pixels;
  const limits = [paddingValue, readNumber(dataset, 'PixelPaddingRangeLimit') ?? paddingValue];
  const padding = findRange(limits.map((word) => castWord(word, pixels.sampleType === 'int16')));
  return findRange(
    pixels.samples.filter((sample) => sample < padding.minValue || sample > padding.maxValue),
  );
}

function computeFullWindow({ minValue, maxValue }: ValueRange, format: FrameFormat): DisplayWindow {
  return {
    width: (maxValue - minValue + 1) * Math.abs(format.rescaleSlope),
    level: ((minValue + maxValue + 1) / 2) * format.rescaleSlope + format.rescaleIntercept,
  };
}
