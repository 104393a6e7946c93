import { MEGABYTE } from '../media';

export const MAX_PHOTO_BYTES = 4 * MEGABYTE;

export interface JpegEncoding {
  /** An image is never enlarged to reach it. */
  maxLongSidePx: number;
  /** From 1 to 100. */
  quality: number;
}

export const THUMBNAIL_ENCODING: JpegEncoding = { maxLongSidePx: 320, quality: 75 };

/** From best to smallest. The long side never goes under 2,000 px. */
const PHOTO_ENCODINGS: JpegEncoding[] = [
  { maxLongSidePx: 4096, quality: 92 },
  { maxLongSidePx: 4096, quality: 85 },
  { maxLongSidePx: 3000, quality: 85 },
  { maxLongSidePx: 2000, quality: 85 },
  { maxLongSidePx: 2000, quality: 60 },
];

/** Returns the best result of `encodeJpeg` that fits in MAX_PHOTO_BYTES. */
export async function encodePhotoWithinLimit<Bytes extends Uint8Array>(
  encodeJpeg: (encoding: JpegEncoding) => Promise<Bytes>,
): Promise<Bytes> {
  for (const encoding of PHOTO_ENCODINGS) {
    const jpeg = await encodeJpeg(encoding);
    if (jpeg.length <= MAX_PHOTO_BYTES) return jpeg;
  }
  throw new Error(`No encoding fits the photo in ${MAX_PHOTO_BYTES} bytes`);
}
