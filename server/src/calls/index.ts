import type { ServerFeature } from '../platform/feature';

export interface CallServices {}

export function createCallsFeature(_services: CallServices): ServerFeature {
  return {};
}
