import type { FontName } from './fonts';

// Lengths are in points.

export const PAGE_MARGIN = 48;
const A4_WIDTH = 595.28;
export const CONTENT_WIDTH = A4_WIDTH - 2 * PAGE_MARGIN;

export const COLORS = {
  text: '#131B29',
  muted: '#4E5A6C',
  accent: '#1F4E9E',
  accentSurface: '#E3ECFB',
  divider: '#C5CDD9',
};

export interface TextStyle {
  font: FontName;
  size: number;
  color: string;
}

export const TEXT_STYLES = {
  title: { font: 'bold', size: 17, color: COLORS.text },
  heading: { font: 'bold', size: 11.5, color: COLORS.accent },
  strong: { font: 'bold', size: 10.5, color: COLORS.text },
  body: { font: 'regular', size: 9.5, color: COLORS.text },
  label: { font: 'regular', size: 9, color: COLORS.muted },
  note: { font: 'regular', size: 8, color: COLORS.muted },
} satisfies Record<string, TextStyle>;
