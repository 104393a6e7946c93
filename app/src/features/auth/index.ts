import type { AppFeature } from '../../runtime/feature';
import { authErrorLabels } from './strings';

export const authFeature: AppFeature = { labels: { errors: authErrorLabels } };
