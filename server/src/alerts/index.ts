import type { ServerFeature } from '../platform/feature';

export const alertsFeature: ServerFeature = {};
