const JPEG_SIGNATURE = '\xff\xd8\xff';
const PDF_SIGNATURE = '%PDF-';
/** PDF readers accept a header anywhere in this many bytes, and some generators rely on it. */
const HEADER_BYTES = 1024;

/** Judges by the bytes, never by the name: a JPEG is a photo and a PDF is a file. */
export function detectAttachmentKind(bytes: Uint8Array): 'photo' | 'file' | undefined {
  const header = String.fromCharCode(...bytes.subarray(0, HEADER_BYTES));
  if (header.startsWith(JPEG_SIGNATURE)) return 'photo';
  return header.includes(PDF_SIGNATURE) ? 'file' : undefined;
}
