import type { ServerFeature } from '../platform/feature';

export const messagesFeature: ServerFeature = {};
