import type { ServerFeature } from '../platform/feature';

export const reportsFeature: ServerFeature = {};
