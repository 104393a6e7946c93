import { adminRoutes, type UserActionRoute } from '@tele/contract/admin';
import type { CountryCode } from 'libphonenumber-js';
import { enableUser, resetAuthenticator, unlockUser } from '../../accounts/administration';
import type { UserWork } from '../../platform/context';
import { handleUserRoute } from '../../platform/http/handlers';
import type { RouteHandler } from '../../platform/http/register-route';
import { handleUserAction } from '../../platform/http/user-transaction';
import { parsePhoneField } from '../phone-numbers';
import { disableUnlessLastAdministrator, resendInvitation } from './account-actions';
import { loadManagedUser, requireAccount, searchUsers } from './queries';
import { saveUser } from './save-user';

export function createUserRoutes(phoneCountry: CountryCode): RouteHandler[] {
  return [
    handleUserRoute(adminRoutes.searchUsers, ({ reader, input }) => searchUsers(reader, input)),
    handleUserRoute(adminRoutes.getUser, ({ reader, input }) =>
      loadManagedUser(reader, input.userId),
    ),
    handleUserAction(adminRoutes.saveUser, (work, { userId, ...fields }) =>
      saveUser(work, userId, {
        ...fields,
        identifier: fields.identifier ?? fields.email,
        phone: parsePhoneField(fields.phone, phoneCountry),
      }),
    ),
    handleAccountAction(adminRoutes.resendInvitation, resendInvitation),
    handleAccountAction(adminRoutes.unlockUser, unlockUser),
    handleAccountAction(adminRoutes.disableUser, disableUnlessLastAdministrator),
    handleAccountAction(adminRoutes.enableUser, enableUser),
    handleAccountAction(adminRoutes.resetAuthenticator, resetAuthenticator),
  ];
}

function handleAccountAction(
  route: UserActionRoute,
  execute: (work: UserWork, userId: string) => Promise<void>,
): RouteHandler {
  return handleUserAction(route, async (work, { userId }) => {
    await requireAccount(work.db, userId);
    await execute(work, userId);
  });
}
