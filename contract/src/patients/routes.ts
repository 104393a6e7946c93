import { defineCommand } from '../api';
import { idSchema } from '../common';
import { patientIdentitySchema } from './schemas';

export const patientRoutes = {
  correctPatient: defineCommand({
    name: 'correctPatient',
    summary: 'Correct the identity of a patient whom the caller entered',
    path: '/api/patients/:patientId/correct',
    input: { patientId: idSchema, identity: patientIdentitySchema },
  }),
};
