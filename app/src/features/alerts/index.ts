import type { AppFeature } from '../../runtime/feature';

export const alertsFeature: AppFeature = {};
