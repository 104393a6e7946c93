import type { AppFeature } from '../../runtime/feature';

export const adminFeature: AppFeature = {};
