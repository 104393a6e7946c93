import type { AppFeature } from '../../runtime/feature';

export const archiveFeature: AppFeature = {};
