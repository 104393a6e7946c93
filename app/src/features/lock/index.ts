import type { AppFeature } from '../../runtime/feature';

export const lockFeature: AppFeature = {};
