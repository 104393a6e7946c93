import { readText, type Dataset } from '../dicom/dataset';
import { lookUpEntry, readLookupTable } from './lookup-tables';
import { findRange, type FramePixels } from './samples';

/** Their table reverses a logarithm for analysis, and their window is for the stored values. */
const ANGIOGRAPHY_MODALITIES = ['XA', 'RF'];

/** The viewer applies only a linear rescale, so a Modality LUT is applied to the samples. */
export function applyModalityTable(dataset: Dataset, pixels: FramePixels): FramePixels {
  if (ANGIOGRAPHY_MODALITIES.includes(readText(dataset, 'Modality'))) return pixels;
  const table = readLookupTable(dataset, 'ModalityLUTSequence', pixels.sampleType === 'int16');
  if (!table || pixels.sampleType === 'rgb8') return pixels;
  const samples = new Uint16Array(pixels.samples.length);
  pixels.samples.forEach((sample, index) => (samples[index] = lookUpEntry(table, sample)));
  return { ...pixels, ...findRange(samples), samples, sampleType: 'uint16', isRescaled: true };
}
