import type { EmbeddedPages } from '../embedded-pages';

export function createPhoneEmbeddedPages(): EmbeddedPages {
  return {};
}
