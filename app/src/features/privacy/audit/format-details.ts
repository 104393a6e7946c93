import type { UserFields } from '@tele/contract/admin';
import type { Language } from '@tele/contract/common';
import { AUDIT_DETAIL_NAMES, type AuditEvent } from '@tele/contract/privacy';
import { userStrings } from '../../admin/users/strings';
import { ticketStrings } from '../tickets/strings';
import { auditStrings } from './strings';

type AuditDetails = AuditEvent['details'];

/** Translates codes, and labels the values that are ambiguous alone. Other values are unchanged. */
export function formatAuditDetails(
  details: AuditDetails,
  language: Language,
  formatDate: (iso: string) => string,
): string[] {
  const strings = auditStrings[language];
  const formatters: Partial<Record<keyof AuditDetails, (value: string) => string>> = {
    cause: (code) => findLabel(strings.refusalCauses, code),
    changedFields: (fieldNames) => formatUserFields(fieldNames.split(', '), language),
    expertName: strings.previousValue,
    previousBirthDate: formatDate,
    previousName: strings.previousValue,
    role: (role) => findLabel(userStrings[language].roles, role),
    searchedIdentity: strings.searchedValue,
    ticketNumber: (digits) => ticketStrings[language].ticket(Number(digits)),
  };
  return AUDIT_DETAIL_NAMES.flatMap((name) => {
    const value = details[name];
    return value ? (formatters[name]?.(value) ?? value) : [];
  });
}

function formatUserFields(fieldNames: string[], language: Language): string {
  const strings = userStrings[language];
  const labels: Record<keyof UserFields, string> = {
    displayName: strings.name,
    email: strings.email,
    establishmentId: strings.establishment,
    identifier: strings.identifier,
    language: strings.language,
    phone: strings.phone,
    profession: strings.profession,
    role: strings.role,
  };
  return fieldNames.map((name) => findLabel(labels, name)).join(', ');
}

function findLabel(labels: Record<string, string>, code: string): string {
  return labels[code] ?? code;
}
