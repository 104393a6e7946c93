import type { DeviceDescription } from '@tele/contract/auth';
import type { Language } from '@tele/contract/common';
import type { Establishment, Profession, Role, Specialty } from '@tele/contract/directory';
import type { Generated } from 'kysely';

/** The tables that the platform reads. Each feature adds its own in its `tables.ts`. */
export interface Tables {
  establishments: {
    id: Generated<string>;
    name: string;
    kind: Establishment['kind'];
    archiveLinked: Generated<boolean>;
  };
  users: {
    id: Generated<string>;
    identifier: string;
    displayName: string;
    profession: Profession;
    establishmentId: string;
    roles: Role[];
    email: string;
    phone: string | null;
    language: Generated<Language>;
    passwordHash: string | null;
    resetSuspendedUntil: Date | null;
    codeChannel: Generated<'mail' | 'sms'>;
    encryptedTotpSecret: string | null;
    lastTotpStep: Generated<number>;
    storageSecret: string;
    onDutyUntil: Date | null;
    disabledAt: Date | null;
    erasedAt: Date | null;
  };
  expertGroups: {
    id: Generated<string>;
    name: string;
    specialty: Specialty;
    phone: string | null;
    backupGroupId: string | null;
  };
  groupMembers: { groupId: string; userId: string };
  sessions: {
    id: Generated<string>;
    userId: string;
    deviceId: string;
    deviceKind: DeviceDescription['kind'];
    deviceName: string;
    tokenFamilyHash: string;
    refreshTokenHash: string;
    createdAt: Date;
    refreshedAt: Date;
    expiresAt: Date;
    revokedAt: Date | null;
  };
  feedCounters: { userId: string; epoch: Generated<string>; sequence: Generated<number> };
  feedEntries: {
    userId: string;
    sequence: number;
    recordType: string;
    recordId: string;
    createdAt: Date;
  };
  commandReceipts: { userId: string; commandId: string; inputHash: string; acceptedAt: Date };
  auditEvents: {
    id: Generated<number>;
    action: string;
    userId: string | null;
    requestId: string | null;
    patientId: string | null;
    at: Date;
    deviceAt: Date | null;
    details: Record<string, string>;
    isInTimeline: boolean;
  };
  jobs: {
    id: Generated<number>;
    type: string;
    key: string | null;
    payload: object;
    runAt: Date;
    attemptCount: Generated<number>;
    leaseId: string | null;
    leaseExpiresAt: Date | null;
  };
}
