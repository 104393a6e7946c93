import type { AppFeature } from '../../runtime/feature';

export const viewerFeature: AppFeature = {};
