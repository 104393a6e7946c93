import { patientRoutes } from '@tele/contract/patients';
import type { ServerFeature } from '../platform/feature';
import { handleCommand } from '../platform/http/handlers';
import { correctPatient } from './commands';

export const patientsFeature: ServerFeature = {
  routes: [handleCommand(patientRoutes.correctPatient, correctPatient)],
};
