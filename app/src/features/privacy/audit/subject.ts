import type { Professional } from '@tele/contract/directory';
import type { PatientQuery } from '@tele/contract/privacy';
import { defineMemoryTable } from '../../../sync/tables';

export type AuditSubject =
  { kind: 'patient'; query: PatientQuery } | { kind: 'user'; user: Professional };

/** Whose log is shown. A navigation parameter would put a patient's name in the address bar. */
export const auditSubjectTable = defineMemoryTable<AuditSubject & { searchId: string }>(
  'auditSubject',
);
