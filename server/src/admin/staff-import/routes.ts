import { adminRoutes } from '@tele/contract/admin';
import { ApiError } from '@tele/contract/api';
import type { FastifyRequest } from 'fastify';
import type { CountryCode } from 'libphonenumber-js';
import { handleUserRoute } from '../../platform/http/handlers';
import type { RouteHandler } from '../../platform/http/register-route';
import { runUserTransaction } from '../../platform/http/user-transaction';
import { importStaff } from './import-staff';
import { planImport } from './plan-import';
import { readStaffList, type StaffList } from './read-staff-list';

export function createStaffImportRoutes(phoneCountry: CountryCode): RouteHandler[] {
  return [
    handleUserRoute(adminRoutes.previewStaffImport, async ({ context, input, request }) => {
      const plan = await planImport(context.db, readBody(request), { ...input, phoneCountry });
      return plan.report;
    }),
    handleUserRoute(adminRoutes.importStaff, (call) => {
      const staffList = readBody(call.request);
      return runUserTransaction(call, (work) =>
        importStaff(work, staffList, { ...call.input, phoneCountry }),
      );
    }),
  ];
}

function readBody({ body }: FastifyRequest): StaffList {
  if (Buffer.isBuffer(body)) return readStaffList(body);
  throw new ApiError(415, 'invalidRequest', 'The body must be application/octet-stream');
}
