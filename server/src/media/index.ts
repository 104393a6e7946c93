import type { ServerFeature } from '../platform/feature';

export const mediaFeature: ServerFeature = {};
