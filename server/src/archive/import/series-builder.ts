import { ApiError } from '@tele/contract/api';
import {
  MAX_SERIES_FRAME_COUNT,
  RESOLUTION_LEVELS,
  type FrameFormat,
  type ManifestFrame,
  type SeriesLabel,
  type SeriesManifest,
} from '@tele/contract/archive';
import { uniq } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { Segments } from '../transcode/htj2k';
import type { TranscodedInstance } from '../transcode/transcode-instance';
import { arrangeStacks, getPositionMm, type SeriesFrame, type Stack } from './stacks';

const MAX_PACK_FRAME_COUNT = 64;
const TARGET_PACK_BYTES = 8 * 1024 * 1024;

type PackLocation = Pick<ManifestFrame, 'packIndex' | 'segmentOffsets' | 'segmentLengths'>;

export interface PackedFrame extends SeriesFrame {
  location: PackLocation;
}

export function assertWithinFrameLimit(frameCount: number): void {
  if (frameCount <= MAX_SERIES_FRAME_COUNT) return;
  const message = `The series has ${frameCount} frames, and the limit is ${MAX_SERIES_FRAME_COUNT}`;
  throw new ApiError(422, 'tooManyFrames', message, { frameCount: String(frameCount) });
}

/** Writes transcoded frames to packs as they arrive, so that memory holds one pack at a time. */
export class SeriesBuilder {
  private frameCount = 0;
  private packCount = 0;
  private readonly pendingFrames: (SeriesFrame & { segments: Segments })[] = [];
  private readonly packedFrames: PackedFrame[] = [];

  constructor(private readonly writePack: (packIndex: number, bytes: Buffer) => Promise<void>) {}

  async addInstance(instanceIndex: number, { header, frames }: TranscodedInstance): Promise<void> {
    const isOversized = header && header.frameCount > MAX_SERIES_FRAME_COUNT;
    this.frameCount += isOversized ? header.frameCount : frames.length;
    // Past the limit, frames are only counted, so that the refusal gives the true count.
    if (this.frameCount > MAX_SERIES_FRAME_COUNT) return;
    for (const [frameIndex, frame] of frames.entries()) {
      this.pendingFrames.push({ ...frame, instanceIndex, frameIndex });
      if (this.isPackFull()) await this.flushPack();
    }
  }

  async finishStacks(): Promise<Stack<PackedFrame>[]> {
    assertWithinFrameLimit(this.frameCount);
    if (this.pendingFrames.length > 0) await this.flushPack();
    return arrangeStacks(this.packedFrames);
  }

  private isPackFull(): boolean {
    const segments = this.pendingFrames.flatMap((frame) => frame.segments);
    const byteCount = sumBy(segments, (segment) => segment.length);
    return this.pendingFrames.length >= MAX_PACK_FRAME_COUNT || byteCount >= TARGET_PACK_BYTES;
  }

  private flushPack(): Promise<void> {
    const packIndex = this.packCount++;
    const entries = this.pendingFrames.splice(0).map(({ segments, ...frame }) => {
      const location: PackLocation = {
        packIndex,
        segmentOffsets: [0, 0, 0],
        segmentLengths: [segments[0].length, segments[1].length, segments[2].length],
      };
      this.packedFrames.push({ ...frame, location });
      return { segments, location };
    });

    const chunks: Uint8Array[] = [];
    let offset = 0;
    for (const level of RESOLUTION_LEVELS) {
      for (const { segments, location } of entries) {
        location.segmentOffsets[level] = offset;
        offset += segments[level].length;
        chunks.push(segments[level]);
      }
    }
    return this.writePack(packIndex, Buffer.concat(chunks));
  }
}

export function buildManifest(
  seriesLabel: SeriesLabel,
  stacks: Stack<PackedFrame>[],
): SeriesManifest {
  const formatKeys = uniq(
    stacks.flatMap((stack) => stack.frames).map((frame) => JSON.stringify(frame.format)),
  );
  return {
    ...seriesLabel,
    formats: formatKeys.map((key) => JSON.parse(key) as FrameFormat),
    stacks: stacks.map(({ label, frames }) => ({
      label,
      frames: frames.map((frame) => ({
        formatIndex: formatKeys.indexOf(JSON.stringify(frame.format)),
        window: frame.window,
        instanceNumber: frame.instanceNumber,
        positionMm: getPositionMm(frame),
        ...frame.location,
      })),
    })),
  };
}
