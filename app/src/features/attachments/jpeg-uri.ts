import { base64 } from '@scure/base';

/** Images are shown from memory. Given a URL, a phone's image loader would cache them on disk. */
export function createJpegUri(jpeg: Uint8Array): string {
  return `data:image/jpeg;base64,${base64.encode(jpeg)}`;
}
