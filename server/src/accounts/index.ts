import type { ServerFeature } from '../platform/feature';

export const accountsFeature: ServerFeature = {};
