import type {
  FrameFormat,
  ManifestFrame,
  ResolutionLevel,
  SeriesManifest,
} from '@tele/contract/archive';
import type { SegmentId } from '@tele/contract/viewer';

export interface Segment extends SegmentId {
  byteLength: number;
}

export interface Frame extends Pick<ManifestFrame, 'window' | 'instanceNumber' | 'positionMm'> {
  index: number;
  format: FrameFormat;
  /** By resolution level. */
  segments: [Segment, Segment, Segment];
}

export interface Stack {
  attachmentId: string;
  index: number;
  label: string;
  series: Omit<SeriesManifest, 'formats' | 'stacks'>;
  frames: Frame[];
}

export function buildStacks(attachmentId: string, manifest: SeriesManifest): Stack[] {
  const { formats, stacks, ...series } = manifest;
  return stacks.map(({ label, frames }, index) => ({
    attachmentId,
    index,
    label,
    series,
    frames: frames.map((frame, frameIndex) => buildFrame(frame, frameIndex, formats)),
  }));
}

function buildFrame(frame: ManifestFrame, index: number, formats: FrameFormat[]): Frame {
  const { window, instanceNumber, positionMm, formatIndex, segmentLengths } = frame;
  const buildSegment = (level: ResolutionLevel): Segment => ({
    frameIndex: index,
    level,
    byteLength: segmentLengths[level],
  });
  return {
    index,
    window,
    instanceNumber,
    positionMm,
    format: getItem(formats, formatIndex),
    segments: [buildSegment(0), buildSegment(1), buildSegment(2)],
  };
}

export function getMiddleFrame({ frames }: Stack): Frame {
  return getItem(frames, Math.floor(frames.length / 2));
}

export function getItem<Item>(items: Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) throw new RangeError(`Index ${index} is outside ${items.length} items`);
  return item;
}
