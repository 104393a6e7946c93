import type { AppFeature } from '../../runtime/feature';

export const privacyFeature: AppFeature = {};
