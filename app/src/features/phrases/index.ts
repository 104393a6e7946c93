import type { AppFeature } from '../../runtime/feature';

export const phrasesFeature: AppFeature = {};
