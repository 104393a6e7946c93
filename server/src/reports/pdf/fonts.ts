import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { memoize } from 'es-toolkit/function';
import { create as parseFont, type Font } from 'fontkit';

/** PDF's built-in fonts cover only Western European letters. */
const FONT_MODULES = {
  regular: 'dejavu-fonts-ttf/ttf/DejaVuSans.ttf',
  bold: 'dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf',
  /** Coarse, but it has the scripts that DejaVu lacks, such as Chinese, Tamil and Thai. */
  fallback: '@fontsource/unifontex/files/unifontex-latin-400-normal.woff',
};
export type FontName = keyof typeof FONT_MODULES;

const readFontFile = memoize((name: FontName) =>
  readFileSync(createRequire(import.meta.url).resolve(FONT_MODULES[name])),
);
const loadFont = memoize((name: FontName) => parseFont(readFontFile(name)) as Font);

export function hasGlyphs(name: FontName, text: string): boolean {
  const font = loadFont(name);
  return [...text].every((character) => font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0));
}

export function registerFonts(document: PDFKit.PDFDocument): void {
  for (const name of Object.keys(FONT_MODULES) as FontName[]) {
    document.registerFont(name, readFontFile(name));
  }
}
