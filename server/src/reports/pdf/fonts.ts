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

/** Reports share each parsed font, because decoding its tables takes longer than a usual layout. */
const loadFont = memoize((name: FontName) => {
  const path = createRequire(import.meta.url).resolve(FONT_MODULES[name]);
  return parseFont(readFileSync(path)) as Font;
});

export function hasGlyphs(name: FontName, text: string): boolean {
  const font = loadFont(name);
  return [...text].every((character) => font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0));
}

export function registerFonts(document: PDFKit.PDFDocument): void {
  for (const name of Object.keys(FONT_MODULES) as FontName[]) {
    // @ts-expect-error pdfkit accepts a fontkit font, which @types/pdfkit does not declare yet.
    document.registerFont(name, loadFont(name));
  }
}
