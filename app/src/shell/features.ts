import { authFeature } from '../features/auth';
import { outboxFeature } from '../features/outbox';
import { patientsFeature } from '../features/patients';
import { profileFeature } from '../features/profile';
import { requestsFeature } from '../features/requests';
import type { AppFeature } from '../runtime/feature';

/** The order is that of tabs and of slot contents. An earlier wrapper encloses a later one. */
export const features: AppFeature[] = [
  authFeature,
  outboxFeature,
  patientsFeature,
  requestsFeature,
  profileFeature,
];
