import type { DisplayWindow } from '../archive/manifest';
import type { Language } from '../common';
import type { Measurement } from './key-image';

export function formatWindow({ width, level }: DisplayWindow, language: Language): string {
  return `W ${formatDecimal(width, language)} L ${formatDecimal(level, language)}`;
}

export function formatLength({ length, unit }: Measurement, language: Language): string {
  return `${formatDecimal(length, language)} ${unit}`;
}

/** Keeps one decimal, or two significant digits below 1. */
export function formatDecimal(value: number, language: Language): string {
  const text = String(Number(Math.abs(value) < 1 ? value.toPrecision(2) : value.toFixed(1)));
  return language === 'fr' ? text.replace('.', ',') : text;
}
