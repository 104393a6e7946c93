import type { AppFeature } from '../../runtime/feature';

export const notificationsFeature: AppFeature = {};
