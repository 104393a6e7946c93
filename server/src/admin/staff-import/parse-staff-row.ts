import {
  userFieldsSchema,
  type StaffColumn,
  type StaffProblem,
  type UserFields,
} from '@tele/contract/admin';
import { collectFieldErrors, foldText, type Language } from '@tele/contract/common';
import { uniq, uniqBy } from 'es-toolkit/array';
import type { CountryCode } from 'libphonenumber-js';
import type { NamedRecord } from '../named-records';
import { parsePhoneNumber } from '../phone-numbers';
import type { Account } from '../users/queries';
import type { DirectoryIndex } from './directory-index';
import type { StaffRow } from './read-staff-list';
import { findLanguage, findProfession } from './vocabulary';

export interface ImportDefaults {
  language: Language;
  phoneCountry: CountryCode;
}

export interface ParsedStaffRow {
  /** Set only when `problems` is empty. */
  fields?: UserFields;
  /** The existing account that the row describes. */
  account?: Account;
  groups: NamedRecord[];
  problems: StaffProblem[];
}

type Cells = StaffRow['cells'];

const MAX_REPORTED_VALUE_LENGTH = 120;

export const COLUMN_BY_FIELD: Record<keyof UserFields, StaffColumn> = {
  displayName: 'name',
  email: 'email',
  identifier: 'identifier',
  role: 'identifier',
  phone: 'phone',
  profession: 'profession',
  establishmentId: 'establishment',
  language: 'language',
};

export function parseStaffRow(
  { cells, hasExtraCells }: StaffRow,
  directory: DirectoryIndex,
  defaults: ImportDefaults,
): ParsedStaffRow {
  if (hasExtraCells)
    return { groups: [], problems: [{ column: null, code: 'extraCells', value: '' }] };
  const [account, ...otherAccounts] = findAccounts(cells, directory);
  const parsedCells = {
    phone: cells.phone && parsePhoneNumber(cells.phone, defaults.phoneCountry),
    profession: findProfession(cells.profession ?? ''),
    establishment: directory.establishmentsByName.get(foldText(cells.establishment ?? '')),
    language: findLanguage(cells.language ?? ''),
  };
  const { groups, unknownNames } = findGroups(cells.groups ?? '', directory);
  const result = userFieldsSchema.safeParse({
    displayName: getDisplayName(cells),
    email: cells.email,
    identifier: account?.identifier ?? cells.identifier ?? cells.email,
    phone: parsedCells.phone ?? account?.phone,
    role: 'clinician',
    profession: parsedCells.profession,
    establishmentId: parsedCells.establishment?.id,
    // Users choose their own language, so an import never changes it.
    language: account?.language ?? parsedCells.language ?? defaults.language,
  });

  const problems = uniqBy(
    [
      ...listUnparsedCells(cells, parsedCells),
      ...listFieldProblems(cells, collectFieldErrors(result.error)),
    ],
    ({ column }) => column,
  );
  if (unknownNames.length > 0) {
    problems.push(buildProblem('groups', 'unknownGroup', unknownNames.join(' | ')));
  }
  if (otherAccounts.length > 0) problems.push(buildProblem('email', 'sharedEmail', cells.email));
  if (account && account.role !== 'clinician') {
    problems.push(buildProblem('identifier', 'notClinician', account.identifier));
  }
  return { fields: problems.length === 0 ? result.data : undefined, account, groups, problems };
}

/** Beside a first name, "Name" holds the last name, unless it holds the first name as well. */
export function getDisplayName({ name, firstName = '', lastName }: Cells): string {
  const isFullName = name && ` ${foldText(name)} `.includes(` ${foldText(firstName)} `);
  if (name && (!firstName || isFullName)) return name;
  const familyName = lastName ?? name;
  return familyName ? `${firstName} ${familyName}`.trim() : '';
}

export function buildProblem(column: StaffColumn, code: string, value = ''): StaffProblem {
  return { column, code, value: truncateValue(value) };
}

export function truncateValue(value: string): string {
  return value.slice(0, MAX_REPORTED_VALUE_LENGTH);
}

/** A row without an identifier is matched by address, so it does not duplicate a known person. */
function findAccounts({ identifier, email = '' }: Cells, directory: DirectoryIndex): Account[] {
  const clinicians = identifier ? undefined : directory.cliniciansByEmail.get(email.toLowerCase());
  const account = directory.accountsByIdentifier.get((identifier ?? email).toLowerCase());
  return clinicians ?? (account ? [account] : []);
}

/** A group's name can hold a comma, so a comma separates only what is not the name of a group. */
function findGroups(
  cell: string,
  { groupsByName }: DirectoryIndex,
): { groups: NamedRecord[]; unknownNames: string[] } {
  const findGroup = (name: string): NamedRecord | undefined => groupsByName.get(foldText(name));
  const names = cell
    .split(/[|;\n]/)
    .flatMap((name) => (findGroup(name) ? name : name.split(',')))
    .map((name) => name.trim())
    .filter(Boolean);
  return {
    groups: uniq(names.flatMap((name) => findGroup(name) ?? [])),
    unknownNames: names.filter((name) => !findGroup(name)),
  };
}

const CODE_BY_UNPARSED_COLUMN = {
  phone: 'invalidPhone',
  profession: 'unknownProfession',
  establishment: 'unknownEstablishment',
  language: 'unknownLanguage',
};
type ParsedColumn = keyof typeof CODE_BY_UNPARSED_COLUMN;

function listUnparsedCells(
  cells: Cells,
  parsedCells: Record<ParsedColumn, unknown>,
): StaffProblem[] {
  return (Object.keys(parsedCells) as ParsedColumn[])
    .filter((column) => cells[column] && !parsedCells[column])
    .map((column) => buildProblem(column, CODE_BY_UNPARSED_COLUMN[column], cells[column]));
}

function listFieldProblems(cells: Cells, fieldErrors: Record<string, string>): StaffProblem[] {
  return Object.entries(fieldErrors).map(([field, code]) => {
    const isDefaultIdentifier = field === 'identifier' && !cells.identifier;
    const column = isDefaultIdentifier ? 'email' : COLUMN_BY_FIELD[field as keyof UserFields];
    return buildProblem(column, code, cells[column]);
  });
}
