import type { AppFeature } from '../../runtime/feature';

export const roundsFeature: AppFeature = {};
