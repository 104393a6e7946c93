import type { AppFeature } from '../../runtime/feature';
import { CorrectPatientScreen } from './CorrectPatientScreen';
import { patientCommandLabels, patientErrorLabels } from './strings';

export const patientsFeature: AppFeature = {
  screens: { CorrectPatient: CorrectPatientScreen },
  labels: { errors: patientErrorLabels, commands: patientCommandLabels },
};
