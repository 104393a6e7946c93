import { directoryRoutes, expertGroupsDocumentType } from '@tele/contract/directory';
import type { ServerFeature } from '../platform/feature';
import { handleUserRoute } from '../platform/http/handlers';
import { listExpertGroups } from './expert-groups';
import { searchContacts } from './search-contacts';

export const directoryFeature: ServerFeature = {
  routes: [
    handleUserRoute(directoryRoutes.searchDirectory, ({ context, user, input }) =>
      searchContacts(context.db, user, input.search),
    ),
  ],
  documentSources: [{ type: expertGroupsDocumentType, loadDocument: listExpertGroups }],
};
