import { adminRoutes } from '@tele/contract/admin';
import type { CountryCode } from 'libphonenumber-js';
import type { ServerFeature } from '../platform/feature';
import { handleUserRoute } from '../platform/http/handlers';
import { handleUserAction } from '../platform/http/user-transaction';
import { formatActivityCsv } from './activity/activity-csv';
import { loadActivity } from './activity/load-activity';
import { activityEventHandlers } from './activity/track-requests';
import { linkArchive, testArchiveLink, unlinkArchive } from './archive-links';
import { deleteEstablishment, listEstablishments, saveEstablishment } from './establishments';
import { addGroupMember, deleteGroup, removeGroupMember, saveGroup } from './groups';
import { invitationJob } from './staff-import/invitations';
import { createStaffImportRoutes } from './staff-import/routes';
import { createUserRoutes } from './users/routes';

export interface AdminServices {
  /** The country of phone numbers that are written without a country code. */
  phoneCountry: CountryCode;
}

export function createAdminFeature({ phoneCountry }: AdminServices): ServerFeature {
  return {
    routes: [
      handleUserRoute(adminRoutes.listEstablishments, async ({ reader }) => ({
        establishments: await listEstablishments(reader.db),
      })),
      handleUserAction(adminRoutes.saveEstablishment, saveEstablishment),
      handleUserAction(adminRoutes.deleteEstablishment, deleteEstablishment),
      handleUserAction(adminRoutes.linkArchive, linkArchive),
      handleUserAction(adminRoutes.unlinkArchive, unlinkArchive),
      handleUserRoute(adminRoutes.testArchiveLink, ({ context, user, input }) =>
        testArchiveLink(context, user, input.establishmentId),
      ),
      handleUserAction(adminRoutes.saveGroup, (work, input) =>
        saveGroup(work, input, phoneCountry),
      ),
      handleUserAction(adminRoutes.deleteGroup, deleteGroup),
      handleUserAction(adminRoutes.addGroupMember, addGroupMember),
      handleUserAction(adminRoutes.removeGroupMember, removeGroupMember),
      ...createUserRoutes(phoneCountry),
      ...createStaffImportRoutes(phoneCountry),
      handleUserRoute(adminRoutes.getActivity, ({ reader, input }) =>
        loadActivity(reader.db, input),
      ),
      handleUserRoute(adminRoutes.exportActivity, async ({ reader, input }) => ({
        csv: formatActivityCsv(await loadActivity(reader.db, input), input.language),
      })),
    ],
    jobs: [invitationJob],
    eventHandlers: activityEventHandlers,
  };
}
