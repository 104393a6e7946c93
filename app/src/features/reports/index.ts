import type { AppFeature } from '../../runtime/feature';

export const reportsFeature: AppFeature = {};
