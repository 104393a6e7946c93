import type { ServerFeature } from '../platform/feature';

export const phrasesFeature: ServerFeature = {};
