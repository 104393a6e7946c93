import { execFileSync } from 'node:child_process';

/** The text of each page, with every run of white space reduced to one space. */
export function extractPageTexts(pdf: Uint8Array) {
  const text = execFileSync('pdftotext', ['-layout', '-', '-'], { input: pdf, encoding: 'utf8' });
  return text
    .split('\f')
    .slice(0, -1)
    .map((page) => page.replace(/\p{Bidi_Control}/gu, '').replace(/\s+/g, ' '));
}

export function countPdfImages(pdf: Uint8Array) {
  const list = execFileSync('pdfimages', ['-list', '-'], { input: pdf, encoding: 'utf8' });
  return list.split('\n').filter((line) => /^\s*\d+\s+\d+\s+image/.test(line)).length;
}
