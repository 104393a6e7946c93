/** Letters that Unicode normalisation does not decompose. */
const ASCII_BY_LETTER: Record<string, string> = {
  œ: 'oe',
  æ: 'ae',
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};

/** Lower-cases `text`, removes accents and replaces each run of punctuation with one space. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[œæßøłđı]/g, (letter) => ASCII_BY_LETTER[letter] ?? letter)
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim();
}

export function splitFoldedWords(text: string): string[] {
  return foldText(text).split(' ').filter(Boolean);
}

/** True when each word of `query` occurs in `text`, ignoring case, accents and word order. */
export function matchesSearch(text: string, query: string): boolean {
  const foldedText = foldText(text);
  return splitFoldedWords(query).every((word) => foldedText.includes(word));
}
