import type { PhotoView } from '@tele/contract/attachments';
import sharp from 'sharp';

export interface Lesion {
  skin: string;
  /** From the outside in. */
  ringColors: string[];
  radiusMm: number;
}

const WIDTH_PX = 2000;
const HEIGHT_PX = 1500;
const RADIUS_PX_BY_VIEW: Record<PhotoView, number> = { overview: 70, midRange: 190, closeUp: 430 };
const OUTLINE_POINT_COUNT = 120;

/** An illustration that stands in for a clinical photo. */
export function drawLesionPhoto(lesion: Lesion, view: PhotoView): Promise<Buffer> {
  const radiusPx = RADIUS_PX_BY_VIEW[view];
  const skinWidthPx = radiusPx * 11;
  const rings = lesion.ringColors.map((color, index) => {
    const points = buildOutline(radiusPx * (1 - index / lesion.ringColors.length), index);
    return `<polygon points="${points}" fill="${color}" opacity="0.85"/>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH_PX}" height="${HEIGHT_PX}">
    <linearGradient id="shade">
      <stop offset="0" stop-opacity="0.35"/>
      <stop offset="0.45" stop-opacity="0"/>
      <stop offset="1" stop-opacity="0.4"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="#4f7f9b"/>
    <g transform="translate(${(WIDTH_PX - skinWidthPx) / 2})">
      <rect width="${skinWidthPx}" height="100%" fill="${lesion.skin}"/>
      <rect width="${skinWidthPx}" height="100%" fill="url(#shade)"/>
    </g>
    <g transform="translate(${WIDTH_PX / 2} ${HEIGHT_PX * 0.45})">${rings.join('')}</g>
    ${view === 'closeUp' ? drawRuler(radiusPx / lesion.radiusMm) : ''}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

function buildOutline(radiusPx: number, phase: number): string {
  return Array.from({ length: OUTLINE_POINT_COUNT }, (_value, index) => {
    const angle = (2 * Math.PI * index) / OUTLINE_POINT_COUNT;
    const wobble = 0.1 * Math.sin(3 * angle + phase) + 0.05 * Math.sin(7 * angle + 2 * phase);
    const distance = radiusPx * (1 + wobble);
    return `${distance * Math.cos(angle)},${distance * Math.sin(angle)}`;
  }).join(' ');
}

function drawRuler(pxPerMm: number): string {
  const top = HEIGHT_PX - 220;
  const ticks = Array.from(
    { length: WIDTH_PX / pxPerMm },
    (_value, mm) => `<rect x="${mm * pxPerMm}" y="${top}" width="4" height="${mm % 5 ? 45 : 90}"/>`,
  );
  return `<rect y="${top}" width="100%" height="160" fill="#f7f7f2"/>${ticks.join('')}`;
}
