import type { AppFeature } from '../../runtime/feature';

export const accountsFeature: AppFeature = {};
