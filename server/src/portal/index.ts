import type { ServerFeature } from '../platform/feature';

export const portalFeature: ServerFeature = {};
