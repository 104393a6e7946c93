import type { AppFeature } from '../../runtime/feature';

export const messagesFeature: AppFeature = {};
