import type { AppFeature } from '../../runtime/feature';

export const attachmentsFeature: AppFeature = {};
