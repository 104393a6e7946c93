import type { ServerFeature } from '../platform/feature';

export const roundsFeature: ServerFeature = {};
