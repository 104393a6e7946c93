import type { ServerFeature } from '../platform/feature';

export const attachmentsFeature: ServerFeature = {};
