import type { ServerFeature } from '../platform/feature';

export const viewerFeature: ServerFeature = {};
