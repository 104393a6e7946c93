import { hasGlyphs, type FontName } from './fonts';

/** Text in one font and one direction. */
export interface TextRun {
  text: string;
  font: FontName;
  isRightToLeft: boolean;
}

/** pdfkit takes minutes to break one word of 10,000 characters. A word cannot exceed its run. */
const MAX_RUN_LENGTH = 120;

/** Consecutive right-to-left words, or else one character with its combining marks. */
const SEGMENT_PATTERN =
  /(?<rightToLeft>[\p{sc=Arabic}\p{sc=Hebrew}](?: ?[\p{scx=Arabic}\p{scx=Hebrew}]){0,119})|.\p{M}{0,8}/gsu;

/** pdfkit has neither font fallback nor bidirectional layout, so each run is drawn separately. */
export function splitTextRuns(paragraph: string, preferredFont: FontName): TextRun[] {
  const runs: TextRun[] = [];
  for (const { 0: segment, groups } of paragraph.matchAll(SEGMENT_PATTERN)) {
    const font = hasGlyphs(preferredFont, segment) ? preferredFont : 'fallback';
    const isRightToLeft = groups?.rightToLeft !== undefined;
    const text = isRightToLeft ? reverseNumbers(segment) : segment;
    const lastRun = runs.at(-1);
    const hasSameStyle = lastRun?.font === font && lastRun.isRightToLeft === isRightToLeft;
    if (hasSameStyle && !isRunFull(lastRun)) lastRun.text += text;
    else runs.push({ text, font, isRightToLeft });
  }
  return runs;
}

/** A run ends early at a space, so that no ordinary word is divided. */
function isRunFull({ text }: TextRun): boolean {
  return text.length >= (text.endsWith(' ') ? MAX_RUN_LENGTH / 2 : MAX_RUN_LENGTH);
}

/** Shaping reverses a whole right-to-left run, although Arabic numbers read left to right. */
function reverseNumbers(text: string): string {
  return text.replace(/[\p{Nd}\u066b\u066c]+/gu, (number) => [...number].reverse().join(''));
}
