import type { ServerFeature } from '../platform/feature';

export interface ArchiveServices {}

export function createArchiveFeature(_services: ArchiveServices): ServerFeature {
  return {};
}
