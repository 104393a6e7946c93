import type { Patient } from '@tele/contract/patients';

declare module '../platform/database/tables' {
  interface Tables {
    patients: Patient & { authorId: string; establishmentId: string; searchText: string };
  }
}
