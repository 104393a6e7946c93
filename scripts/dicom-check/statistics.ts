import type { FrameFormat } from '@tele/contract/archive';
import type { Samples } from '@tele/contract/viewer';
import { round } from 'es-toolkit/math';
import { findRange } from '../../server/src/archive/transcode/samples';

export type FrameStatistics = { min: number; max: number; mean: number } | { rgbMean: number[] };

/** Describes stored values, before rescale, window or inversion. */
export function computeStatistics(
  samples: Samples,
  sampleType: FrameFormat['sampleType'],
): FrameStatistics {
  if (sampleType === 'rgb8') {
    return { rgbMean: [0, 1, 2].map((channel) => computeMean(samples, channel, 3)) };
  }
  const { minValue, maxValue } = findRange(samples);
  return { min: minValue, max: maxValue, mean: computeMean(samples, 0, 1) };
}

function computeMean(samples: Samples, channel: number, channelCount: number): number {
  let sum = 0;
  for (let index = channel; index < samples.length; index += channelCount) {
    sum += samples[index] ?? 0;
  }
  return round((sum * channelCount) / samples.length, 4);
}
