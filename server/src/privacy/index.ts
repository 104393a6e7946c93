import type { ServerFeature } from '../platform/feature';

export interface PrivacyServices {
  supportEmail: string;
}

export function createPrivacyFeature(_services: PrivacyServices): ServerFeature {
  return {};
}
