import type { DisplayWindow, FrameFormat } from '../archive/manifest';

/** Stored values before rescale, row by row. Colour is interleaved RGB. */
export type Samples = Uint8Array | Uint16Array | Int16Array;

type Rescale = Pick<FrameFormat, 'rescaleSlope' | 'rescaleIntercept'>;
type DisplayFormat = Rescale & Pick<FrameFormat, 'sampleType' | 'isInverted'>;

const WHITE = 255;
const OPAQUE = 255;

export function rescaleSample(sample: number, format: Rescale): number {
  return sample * format.rescaleSlope + format.rescaleIntercept;
}

/** Fills `rgba` with the displayed pixels. `window` does not apply to colour. */
export function renderSamples(
  samples: Samples,
  format: DisplayFormat,
  window: DisplayWindow,
  rgba: Uint8ClampedArray,
): void {
  if (format.sampleType === 'rgb8') copyColorSamples(samples, rgba);
  else renderGreySamples(samples, computeGreyRamp(format, window), rgba);
}

/** The grey of a stored value is `sample * slope + intercept`, before clamping. */
interface GreyRamp {
  slope: number;
  intercept: number;
}

/** DICOM's LINEAR function, or LINEAR_EXACT for a window that is too narrow for it. */
function computeGreyRamp(format: DisplayFormat, { width, level }: DisplayWindow): GreyRamp {
  const lowestValue = level - width / 2;
  const greyPerValue = WHITE / (width >= 2 ? width - 1 : Math.max(width, Number.EPSILON));
  const slope = format.rescaleSlope * greyPerValue;
  const intercept = (format.rescaleIntercept - lowestValue) * greyPerValue;
  return format.isInverted ? { slope: -slope, intercept: WHITE - intercept } : { slope, intercept };
}

function renderGreySamples(samples: Samples, ramp: GreyRamp, rgba: Uint8ClampedArray): void {
  const { slope, intercept } = ramp;
  for (let index = 0, offset = 0; index < samples.length; index++, offset += 4) {
    const grey = (samples[index] ?? 0) * slope + intercept;
    rgba[offset] = rgba[offset + 1] = rgba[offset + 2] = grey;
    rgba[offset + 3] = OPAQUE;
  }
}

function copyColorSamples(samples: Samples, rgba: Uint8ClampedArray): void {
  for (let index = 0, offset = 0; index < samples.length; index += 3, offset += 4) {
    rgba[offset] = samples[index] ?? 0;
    rgba[offset + 1] = samples[index + 1] ?? 0;
    rgba[offset + 2] = samples[index + 2] ?? 0;
    rgba[offset + 3] = OPAQUE;
  }
}
