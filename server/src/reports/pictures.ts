import type { SeriesLabel, SeriesManifest, Vector } from '@tele/contract/archive';
import type { AttachmentRecord } from '@tele/contract/attachments';
import type { Reply } from '@tele/contract/requests';
import { formatLength, formatWindow, type KeyImage } from '@tele/contract/viewer';
import { clamp } from 'es-toolkit/math';
import sharp from 'sharp';
import { loadSeriesManifest } from '../archive/series-store';
import { loadReadableAttachment } from '../attachments/access';
import { readAttachmentContent } from '../attachments/attachment-content';
import type { Reader } from '../platform/feed/sources';
import type { StorageServices } from '../platform/storage/services';
import { renderKeyImage } from '../viewer/key-image-picture';
import { requireFrameFormat } from '../viewer/stored-series';
import { joinParts, type ReportLocale } from './locale';

/** 300 dots per inch at the printed size. */
const LONG_SIDE_PX = 1000;
/** A PDF reader would draw a smaller slice as visible squares. */
const MIN_SLICE_SIDE_PX = 512;
const PHOTO_QUALITY = 85;

export interface Picture {
  caption: string;
  /** Undefined when the picture cannot be shown. The caption then gives the cause. */
  jpeg?: Buffer;
}

interface PictureSource {
  storage: StorageServices;
  reader: Reader;
  locale: ReportLocale;
}

// Pictures are loaded one at a time, so that only one original is in memory.

export async function loadPhotoPictures(
  source: PictureSource,
  photos: AttachmentRecord[],
): Promise<Picture[]> {
  const { terms, texts, formatInstant } = source.locale;
  const pictures: Picture[] = [];
  for (const { id, photoView, capturedAt, uploadState } of photos) {
    const caption = joinParts([
      photoView && terms.photoViews[photoView],
      formatInstant(capturedAt),
    ]);
    pictures.push(
      uploadState === 'uploaded'
        ? { caption, jpeg: await loadReducedPhoto(source, id) }
        : { caption: joinParts([caption, texts.notReceived]) },
    );
  }
  return pictures;
}

export async function loadKeyImagePictures(
  source: PictureSource,
  replies: Reply[],
): Promise<Picture[]> {
  const pictures: Picture[] = [];
  for (const { keyImages, author, createdAt } of replies) {
    const attribution = joinParts([author.displayName, source.locale.formatInstant(createdAt)]);
    for (const keyImage of keyImages) {
      const picture = await loadKeyImagePicture(source, keyImage);
      pictures.push({ ...picture, caption: `${picture.caption}\n${attribution}` });
    }
  }
  return pictures;
}

export function describeSeries(series: SeriesLabel, { formatDate }: ReportLocale): string {
  const { modality, description, studyDate } = series;
  return joinParts([modality, description, studyDate && formatDate(studyDate)]);
}

async function loadReducedPhoto({ storage, reader }: PictureSource, id: string): Promise<Buffer> {
  const attachment = await loadReadableAttachment(reader, id);
  return sharp(await readAttachmentContent(storage.mediaStore, attachment, 'content'))
    .resize(LONG_SIDE_PX, LONG_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: PHOTO_QUALITY })
    .toBuffer();
}

async function loadKeyImagePicture(
  { storage, reader, locale }: PictureSource,
  keyImage: KeyImage,
): Promise<Picture> {
  const series = await loadSeriesManifest(reader.db, keyImage.attachmentId);
  if (!series) return { caption: locale.texts.keyImageWithheld };
  const { rows, columns } = requireFrameFormat(series.manifest, keyImage);
  // Enlarging a slice adds no detail, and takes ten times as long as encoding it.
  const longSidePx = clamp(Math.max(rows, columns), MIN_SLICE_SIDE_PX, LONG_SIDE_PX);
  return {
    caption: describeKeyImage(keyImage, series.manifest, locale),
    jpeg: await renderKeyImage(storage, series, keyImage, longSidePx),
  };
}

function describeKeyImage(
  keyImage: KeyImage,
  manifest: SeriesManifest,
  locale: ReportLocale,
): string {
  const { texts, language } = locale;
  const { stackIndex, frameIndex, window, measurement } = keyImage;
  const format = requireFrameFormat(manifest, keyImage);
  const slice = joinParts([
    manifest.stacks[stackIndex]?.label,
    texts.slice(frameIndex + 1),
    format.sampleType !== 'rgb8' && formatWindow(window, language),
    measurement && formatLength(measurement, language),
    format.isLossy && texts.lossy,
    format.orientation && describeSides(format.orientation.right, locale),
  ]);
  return `${describeSeries(manifest, locale)}\n${slice}`;
}

/** Names no side unless the rows run within 45° of the patient's left-right axis. */
function describeSides([leftwardComponent]: Vector, { texts }: ReportLocale): string | undefined {
  if (Math.abs(leftwardComponent) <= Math.SQRT1_2) return undefined;
  return texts.rightEdge[leftwardComponent > 0 ? 'left' : 'right'];
}
