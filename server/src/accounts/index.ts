import type { ServerFeature } from '../platform/feature';
import { passwordLinkMailJobs } from './password-links';

export const accountsFeature: ServerFeature = { jobs: passwordLinkMailJobs };
