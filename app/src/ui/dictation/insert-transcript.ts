export interface TextSelection {
  start: number;
  end: number;
}

/** Replaces `selection` with `transcript`. At `maxLength` it cuts the transcript, never `text`. */
export function insertTranscript(
  text: string,
  selection: TextSelection,
  transcript: string,
  maxLength = Infinity,
): { text: string; cursorIndex: number } {
  const before = text.slice(0, selection.start);
  const after = text.slice(selection.end);
  const leadingSpace = /[^\s('’/-]$/.test(before) && !/^[.,]/.test(transcript) ? ' ' : '';
  const trailingSpace = /^[^\s.,;:!?)/-]/.test(after) ? ' ' : '';
  const availableLength = Math.max(0, maxLength - before.length - after.length);
  const insertion = (leadingSpace + transcript + trailingSpace).slice(0, availableLength);
  return { text: before + insertion + after, cursorIndex: before.length + insertion.length };
}
