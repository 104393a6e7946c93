import type { Establishment, Profession, Role, Specialty } from '@tele/contract/directory';

// Every name is invented. Phone numbers are in the ranges that France reserves for fiction.

export const SAMPLE_PASSWORD = 'sample-region';

export const sampleEstablishments = {
  universityHospital: { name: 'CHU de Valmont', kind: 'hospital' },
  localHospital: { name: 'Hôpital de Brémont', kind: 'hospital' },
  nursingHome: { name: 'Résidence Les Tilleuls', kind: 'medicoSocial' },
  practice: { name: 'Cabinet du Pont-Vieux', kind: 'independent' },
} satisfies Record<string, Pick<Establishment, 'name' | 'kind'>>;
export type EstablishmentName = keyof typeof sampleEstablishments;

export const sampleGroups = {
  stroke: { name: 'Stroke unit, Valmont', specialty: 'stroke', phone: '+33199001001' },
  strokeBackup: { name: 'Neurology, Brémont', specialty: 'stroke', phone: '+33199001002' },
  derm: { name: 'Dermatology, Valmont', specialty: 'derm', phone: '+33199001003' },
  oncoderm: { name: 'Skin cancer team, Valmont', specialty: 'oncoderm', phone: '+33199001004' },
  generic: { name: 'Internal medicine, Valmont', specialty: 'generic', phone: '+33199001005' },
} satisfies Record<string, { name: string; specialty: Specialty; phone: string }>;
export type GroupName = keyof typeof sampleGroups;

export const sampleBackupGroups: [group: GroupName, backup: GroupName][] = [
  ['stroke', 'strokeBackup'],
  ['strokeBackup', 'stroke'],
  ['derm', 'oncoderm'],
  ['oncoderm', 'derm'],
];

export interface SampleAccount {
  displayName: string;
  description: string;
  establishment: EstablishmentName;
  /** Defaults to doctor. */
  profession?: Profession;
  /** Defaults to clinician. */
  role?: Role;
  groups?: GroupName[];
  isOnDuty?: boolean;
}

/** By identifier. */
export const sampleAccounts = {
  emergency: {
    displayName: 'Dr Karim Haddad',
    description: 'Emergency doctor',
    establishment: 'localHospital',
  },
  nurse: {
    displayName: 'Inès Moreau',
    description: 'Nursing-home nurse',
    establishment: 'nursingHome',
    profession: 'nurse',
  },
  gp: {
    displayName: 'Dr Paul Garnier',
    description: 'General practitioner',
    establishment: 'practice',
  },
  newcomer: {
    displayName: 'Léa Fontaine',
    description: 'Empty account',
    establishment: 'practice',
    profession: 'nurse',
  },
  neurologist: {
    displayName: 'Dr Claire Vasseur',
    description: 'Stroke expert, on duty',
    establishment: 'universityHospital',
    groups: ['stroke'],
    isOnDuty: true,
  },
  neurologist2: {
    displayName: 'Dr Hugo Marchal',
    description: 'Stroke expert, on duty',
    establishment: 'universityHospital',
    groups: ['stroke'],
    isOnDuty: true,
  },
  backup: {
    displayName: 'Dr Sofia Renaud',
    description: 'Backup stroke expert',
    establishment: 'localHospital',
    groups: ['strokeBackup'],
  },
  dermatologist: {
    displayName: 'Dr Mei Laurent',
    description: 'Dermatology and skin cancer expert',
    establishment: 'universityHospital',
    groups: ['derm', 'oncoderm'],
    isOnDuty: true,
  },
  internist: {
    displayName: 'Dr Antoine Diallo',
    description: 'Expert for general opinions',
    establishment: 'universityHospital',
    groups: ['generic'],
    isOnDuty: true,
  },
  admin: {
    displayName: 'Nadia Perrin',
    description: 'Administrator',
    establishment: 'universityHospital',
    profession: 'other',
    role: 'admin',
  },
  auditor: {
    displayName: 'Marc Olivier',
    description: 'Auditor',
    establishment: 'universityHospital',
    profession: 'other',
    role: 'auditor',
  },
} satisfies Record<string, SampleAccount>;
export type AccountName = keyof typeof sampleAccounts;

export function getSampleEmail(identifier: string): string {
  return `${identifier}@region.example`;
}
