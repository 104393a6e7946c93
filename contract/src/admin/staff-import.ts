import * as z from 'zod';
import { defineRoute } from '../api';
import { languageSchema } from '../common';

export const MAX_STAFF_FILE_BYTES = 8 * 1024 * 1024;
export const MAX_STAFF_ROW_COUNT = 20_000;

const staffColumnSchema = z.enum([
  'identifier',
  'name',
  'firstName',
  'lastName',
  'email',
  'phone',
  'profession',
  'establishment',
  'establishmentKind',
  'groups',
  'language',
]);
export type StaffColumn = z.infer<typeof staffColumnSchema>;

const staffProblemSchema = z.object({
  /** Null when the whole row is at fault. */
  column: staffColumnSchema.nullable(),
  /** A validation code. */
  code: z.string(),
  value: z.string(),
});
export type StaffProblem = z.infer<typeof staffProblemSchema>;

const staffRowReportSchema = z.object({
  /** As a spreadsheet numbers it: from 1, with title, header and empty rows counted. */
  rowNumber: z.int(),
  name: z.string(),
  email: z.string(),
  outcome: z.enum(['invalid', 'created', 'updated']),
  problems: z.array(staffProblemSchema),
  changedColumns: z.array(staffColumnSchema),
});
export type StaffRowReport = z.infer<typeof staffRowReportSchema>;

const staffReportSchema = z.object({
  /** Every row but the unchanged ones, in the file's order. */
  rows: z.array(staffRowReportSchema),
  unchangedRowCount: z.int(),
  newEstablishmentNames: z.array(z.string()),
  ignoredHeaders: z.array(z.string()),
});
export type StaffReport = z.infer<typeof staffReportSchema>;

const staffFileRoute = {
  method: 'POST',
  access: 'admin',
  hasStrictRateLimit: true,
  hasBinaryBody: true,
  maxBodyBytes: MAX_STAFF_FILE_BYTES,
  /** `language` is that of the invitations, for rows that name none. */
  input: { language: languageSchema.default('en') },
  output: staffReportSchema,
} as const;

export const staffImportRoutes = {
  previewStaffImport: defineRoute({
    ...staffFileRoute,
    name: 'previewStaffImport',
    summary: 'Report what importing a staff list in CSV would do, and change nothing',
    path: '/api/admin/staff-import/preview',
  }),
  importStaff: defineRoute({
    ...staffFileRoute,
    name: 'importStaff',
    summary: 'Import every row of a staff list in CSV, or none if one is invalid',
    path: '/api/admin/staff-import',
  }),
};
