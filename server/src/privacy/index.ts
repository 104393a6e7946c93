import { openTicketRecordType, privacyRoutes } from '@tele/contract/privacy';
import type { ServerFeature } from '../platform/feature';
import { handleUserRoute } from '../platform/http/handlers';
import { handleUserAction, runUserTransaction } from '../platform/http/user-transaction';
import { listPatientAuditEvents, listUserAuditEvents, searchAuditedUsers } from './audit-search';
import { requestDataDeletion, resolveTicket } from './ticket-commands';
import { listTickets, loadOwnOpenTickets } from './ticket-queries';

export interface PrivacyServices {
  supportEmail: string;
}

export function createPrivacyFeature({ supportEmail }: PrivacyServices): ServerFeature {
  return {
    routes: [
      handleUserAction(privacyRoutes.requestDataDeletion, (work) =>
        requestDataDeletion(work, supportEmail),
      ),
      handleUserRoute(privacyRoutes.listTickets, ({ reader, input }) =>
        listTickets(reader.db, input),
      ),
      handleUserAction(privacyRoutes.resolveTicket, resolveTicket),
      handleUserRoute(privacyRoutes.listPatientAuditEvents, (call) =>
        runUserTransaction(call, (work) => listPatientAuditEvents(work, call.input)),
      ),
      handleUserRoute(privacyRoutes.listUserAuditEvents, (call) =>
        runUserTransaction(call, (work) => listUserAuditEvents(work, call.input)),
      ),
      handleUserRoute(privacyRoutes.searchAuditedUsers, ({ reader, input }) =>
        searchAuditedUsers(reader.db, input),
      ),
    ],
    recordSources: [
      {
        type: openTicketRecordType,
        loadRecords: loadOwnOpenTickets,
        loadSnapshot: loadOwnOpenTickets,
      },
    ],
  };
}
