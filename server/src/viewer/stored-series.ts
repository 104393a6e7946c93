import type { FrameFormat, ManifestFrame, SeriesManifest } from '@tele/contract/archive';
import type { FramePosition } from '@tele/contract/viewer';
import { loadSeriesManifest } from '../archive/series-store';
import { loadReadableAttachment } from '../attachments/access';
import type { AttachmentRow } from '../attachments/tables';
import { createNotFoundError, createValidationError } from '../platform/errors';
import type { Reader } from '../platform/feed/sources';

export interface StoredSeries {
  manifest: SeriesManifest;
  storageKey: string;
}

/** A series that is incomplete, or whose identity does not match its patient, answers 404 too. */
export async function loadReadableSeries(
  reader: Reader,
  attachmentId: string,
): Promise<StoredSeries & { attachment: AttachmentRow }> {
  const attachment = await loadReadableAttachment(reader, attachmentId);
  const series = await loadSeriesManifest(reader.db, attachmentId);
  if (!series) throw createNotFoundError('Series');
  return { ...series, attachment };
}

export function requireFrame(
  manifest: SeriesManifest,
  { stackIndex, frameIndex }: FramePosition,
): ManifestFrame {
  const frame = manifest.stacks[stackIndex]?.frames[frameIndex];
  if (frame) return frame;
  throw createValidationError({ frameIndex: `stack ${stackIndex} has no frame ${frameIndex}` });
}

export function requireFrameFormat(manifest: SeriesManifest, position: FramePosition): FrameFormat {
  const { formatIndex } = requireFrame(manifest, position);
  const format = manifest.formats[formatIndex];
  if (format) return format;
  throw new Error(`The manifest has no format ${formatIndex}`);
}
