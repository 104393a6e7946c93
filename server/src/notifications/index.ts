import type { ServerFeature } from '../platform/feature';

export const notificationsFeature: ServerFeature = {};
