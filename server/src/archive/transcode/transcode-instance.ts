import {
  MAX_SERIES_FRAME_COUNT,
  type ArchiveIdentity,
  type RefusalCode,
  type SeriesLabel,
} from '@tele/contract/archive';
import { flattenFrameAttributes, readFrameCount, readText, type Dataset } from '../dicom/dataset';
import { readIdentity, readSeriesLabel } from '../dicom/study-attributes';
import { decodeCompressedFrames } from './compressed-frames';
import { readFrameAttributes, type FrameAttributes } from './frame-attributes';
import { encodeFrame, type Segments } from './htj2k';
import { applyModalityTable } from './modality-table';
import { isNativeTransferSyntax, readNativeFrames } from './native-frames';
import { parseDicomFile } from './parse-file';
import { readPixelLayout } from './pixel-layout';
import { InstanceRefusal } from './refusal';
import { normalizeFrame } from './samples';

/** Above a breast tomosynthesis or a long ultrasound clip, which have about a billion. */
const MAX_INSTANCE_PIXEL_COUNT = 2_000_000_000;

export interface InstanceHeader {
  sopInstanceUid: string;
  identity: ArchiveIdentity;
  label: SeriesLabel;
  frameCount: number;
}

export interface TranscodedFrame extends FrameAttributes {
  segments: Segments;
}

export interface TranscodedInstance {
  /** Absent when the file cannot be parsed. */
  header?: InstanceHeader;
  /** Every frame, or none when there is a `refusal`. */
  frames: TranscodedFrame[];
  refusal?: { code: RefusalCode; reason: string };
}

interface TranscodeOptions {
  /** Leaves out the Modality LUT, so that the values can be compared with another decoder's. */
  keepsStoredValues?: boolean;
}

export async function transcodeInstance(
  file: Uint8Array,
  options: TranscodeOptions = {},
): Promise<TranscodedInstance> {
  let header: InstanceHeader | undefined;
  try {
    const dataset = parseDicomFile(file);
    header = {
      sopInstanceUid: readText(dataset, 'SOPInstanceUID'),
      identity: readIdentity(dataset),
      label: readSeriesLabel(dataset),
      frameCount: readFrameCount(dataset),
    };
    return { header, frames: await transcodeFrames(dataset, options) };
  } catch (error) {
    if (!(error instanceof InstanceRefusal)) throw error;
    return { header, frames: [], refusal: { code: error.code, reason: error.message } };
  }
}

async function transcodeFrames(
  dataset: Dataset,
  { keepsStoredValues }: TranscodeOptions,
): Promise<TranscodedFrame[]> {
  const layout = readPixelLayout(dataset);
  const frameCount = readFrameCount(dataset);
  if (frameCount > MAX_SERIES_FRAME_COUNT) {
    throw new InstanceRefusal('unsupported', `${frameCount} frames exceed the limit of a series`);
  }
  if (frameCount * layout.rows * layout.columns > MAX_INSTANCE_PIXEL_COUNT) {
    const message = `The frames total more than ${MAX_INSTANCE_PIXEL_COUNT} pixels`;
    throw new InstanceRefusal('unsupported', message);
  }
  const readFrames = isNativeTransferSyntax(layout.transferSyntax)
    ? readNativeFrames
    : decodeCompressedFrames;

  const frames: TranscodedFrame[] = [];
  for await (const rawFrame of readFrames(dataset, layout)) {
    const frameDataset = flattenFrameAttributes(dataset, frames.length);
    const storedPixels = normalizeFrame(dataset, rawFrame);
    const pixels = keepsStoredValues
      ? storedPixels
      : applyModalityTable(frameDataset, storedPixels);
    const attributes = readFrameAttributes(frameDataset, pixels);
    frames.push({ ...attributes, segments: await encodeFrame(pixels) });
  }
  return frames;
}
