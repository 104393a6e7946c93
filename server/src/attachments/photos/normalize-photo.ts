import { ApiError } from '@tele/contract/api';
import {
  encodePhotoWithinLimit,
  THUMBNAIL_ENCODING,
  type JpegEncoding,
} from '@tele/contract/attachments';
import sharp, { type Sharp } from 'sharp';
import { createWorkQueue } from '../../platform/work-queue';

const MAX_INPUT_PIXELS = 64_000_000;

// No operation is ever repeated, so libvips's cache would only hold 50 MB of patients' photos.
sharp.cache(false);
// By default each photo would use every core, which takes more CPU time and delays other calls.
sharp.concurrency(1);

/** sharp shares libuv's four threads with token checks, so photos must never take all of them. */
const queueEncoding = createWorkQueue('photo', { concurrency: 2, maxPendingCount: 16 });

export interface NormalizedPhoto {
  jpeg: Buffer;
  thumbnail: Buffer;
}

/** Re-encodes a JPEG as upright and baseline, with no metadata but its colour profile. */
export function normalizePhoto(source: Buffer): Promise<NormalizedPhoto> {
  return queueEncoding(async () => {
    const { width, height, space } = await sharp(source, { limitInputPixels: false })
      .metadata()
      .catch(throwInvalidPhoto);
    if (width * height > MAX_INPUT_PIXELS) {
      const message = `A photo can have ${MAX_INPUT_PIXELS} pixels, got ${width} × ${height}`;
      throw new ApiError(413, 'tooLarge', message);
    }

    const jpeg = await encodePhotoWithinLimit((encoding) => {
      const pipeline = buildPipeline(source, encoding);
      // Grey and CMYK pixels become sRGB, which their own profile would not describe.
      return (space === 'srgb' ? pipeline.keepIccProfile() : pipeline).toBuffer();
    }).catch(throwInvalidPhoto);
    return { jpeg, thumbnail: await buildPipeline(jpeg, THUMBNAIL_ENCODING).toBuffer() };
  });
}

function buildPipeline(source: Buffer, { maxLongSidePx, quality }: JpegEncoding): Sharp {
  // Some cameras write harmless stray bytes, which the default `failOn: 'warning'` refuses.
  return sharp(source, { autoOrient: true, failOn: 'error' })
    .resize(maxLongSidePx, maxLongSidePx, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality });
}

function throwInvalidPhoto(): never {
  throw new ApiError(422, 'invalidPhoto', 'The JPEG is damaged or truncated');
}
