import type { AppFeature } from '../../runtime/feature';

export const callsFeature: AppFeature = {};
