import { RESOLUTION_LEVELS, type FrameFormat, type ResolutionLevel } from '@tele/contract/archive';
import {
  getPhysicalSize,
  renderSamples,
  type Size,
  type KeyImage,
  type Measurement,
} from '@tele/contract/viewer';
import sharp from 'sharp';
import { decodeFrame } from '../archive/transcode/htj2k';
import type { StorageServices } from '../platform/storage/services';
import { readFrameSegments } from './segments';
import { requireFrameFormat, type StoredSeries } from './stored-series';

type FrameView = Omit<KeyImage, 'id' | 'attachmentId'>;

const JPEG_QUALITY = 90;
const MEASUREMENT_COLOR = '#F2C56B';
const SCALE_BY_LEVEL: Record<ResolutionLevel, number> = { 0: 0.25, 1: 0.5, 2: 1 };

/** Draws the slice in its window and physical proportions, with its measured line, as a JPEG. */
export async function renderKeyImage(
  storage: StorageServices,
  series: StoredSeries,
  keyImage: FrameView,
  longSidePx: number,
): Promise<Buffer> {
  const format = requireFrameFormat(series.manifest, keyImage);
  const level = chooseLevel(format, longSidePx);
  const levels = RESOLUTION_LEVELS.slice(0, level + 1);
  const segments = await readFrameSegments(storage, series, keyImage, levels);
  const samples = await decodeFrame(Buffer.concat(segments), format, level);
  const width = Math.ceil(format.columns * SCALE_BY_LEVEL[level]);
  const height = Math.ceil(format.rows * SCALE_BY_LEVEL[level]);
  const rgba = new Uint8ClampedArray(width * height * 4);
  renderSamples(samples, format, keyImage.window, rgba);

  const size = computePictureSize(format, longSidePx);
  const { measurement } = keyImage;
  return sharp(rgba, { raw: { width, height, channels: 4 } })
    .resize({ ...size, fit: 'fill' })
    .composite(measurement ? [{ input: drawMeasurement(measurement, format, size) }] : [])
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}

export async function renderDataUrl(
  ...parameters: Parameters<typeof renderKeyImage>
): Promise<string> {
  const jpeg = await renderKeyImage(...parameters);
  return `data:image/jpeg;base64,${jpeg.toString('base64')}`;
}

/** The smallest level that covers `longSidePx`, so that decoding takes a few milliseconds. */
function chooseLevel({ rows, columns }: FrameFormat, longSidePx: number): ResolutionLevel {
  const scale = longSidePx / Math.max(rows, columns);
  return RESOLUTION_LEVELS.find((level) => SCALE_BY_LEVEL[level] >= scale) ?? 2;
}

function computePictureSize(format: FrameFormat, longSidePx: number): Size {
  const { width, height } = getPhysicalSize(format);
  const scale = longSidePx / Math.max(width, height);
  return { width: Math.round(width * scale) || 1, height: Math.round(height * scale) || 1 };
}

function drawMeasurement({ start, end }: Measurement, format: FrameFormat, size: Size): Buffer {
  const points = [start, end].map(
    ({ x, y }) => `${(x / format.columns) * size.width},${(y / format.rows) * size.height}`,
  );
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${size.width}" height="${size.height}">
      <g fill="none" stroke-linecap="round">
        <polyline points="${points.join(' ')}" stroke="black" stroke-width="5" />
        <polyline points="${points.join(' ')}" stroke="${MEASUREMENT_COLOR}" stroke-width="3" />
      </g>
    </svg>`,
  );
}
