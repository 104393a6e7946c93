import type { Patient } from '@tele/contract/patients';

declare module '../platform/context' {
  interface DomainEvents {
    patientCorrected: { previousPatient: Patient; patient: Patient };
  }
}
