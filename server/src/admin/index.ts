import type { ServerFeature } from '../platform/feature';

export const adminFeature: ServerFeature = {};
