import type { EmbeddedPages } from '../embedded-pages';

export function createBrowserEmbeddedPages(): EmbeddedPages {
  return {};
}
