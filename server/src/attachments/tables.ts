import type { AttachmentDescriptor, AttachmentRecord } from '@tele/contract/attachments';
import type { Patient, PatientIdentity } from '@tele/contract/patients';
import type { Generated, Selectable } from 'kysely';

interface AttachmentsTable extends Omit<AttachmentDescriptor, 'capturedAt'> {
  authorId: string;
  requestId: string | null;
  capturedAt: Date;
  uploadState: Generated<AttachmentRecord['uploadState']>;
  storageKey: string | null;
  sizeBytes: Generated<number>;
  sourceSha256: string | null;
  taggedPatient: Patient | null;
  expiresAt: Date;
  originDeviceId: string | null;
  claimDeviceIds: Generated<string[]>;
  claimedAt: Date | null;
}

export type AttachmentRow = Selectable<AttachmentsTable>;

declare module '../platform/database/tables' {
  interface Tables {
    attachments: AttachmentsTable;
    previousIdentities: { patientId: string; identity: PatientIdentity };
  }
}
