import { createAuthFeature, type AuthServices } from './auth';
import { directoryFeature } from './directory';
import { patientsFeature } from './patients';
import type { PlatformServices } from './platform/context';
import type { ServerFeature } from './platform/feature';
import { profileFeature } from './profile';
import { requestsFeature } from './requests';

/** Everything outside the server. Production passes real adapters; dev/ and tests pass stand-ins. */
export type ServerServices = PlatformServices & AuthServices;

export function createFeatures(services: ServerServices): ServerFeature[] {
  return [
    createAuthFeature(services),
    directoryFeature,
    profileFeature,
    patientsFeature,
    requestsFeature,
  ];
}
