/** A control character has no glyph and is invalid in XML, so it becomes a space. */
export function splitParagraphs(text: string): string[] {
  return text
    .normalize('NFC')
    .split(/\r\n|[\n\r\u2028\u2029]/)
    .map((paragraph) => paragraph.replace(/\p{Cc}/gu, ' '));
}
