import { accountRoutes } from '@tele/contract/accounts';
import type { ServerFeature } from '../platform/feature';
import { handlePublicRoute, handleUserRoute } from '../platform/http/handlers';
import { handleUserAction } from '../platform/http/user-transaction';
import {
  confirmAuthenticatorEnrolment,
  removeAuthenticator,
  startAuthenticatorEnrolment,
} from './authenticator';
import { listSignedInDevices, revokeDeviceSession } from './devices';
import { changePassword, setPassword } from './password-changes';
import { loadPasswordLink, passwordLinkMailJobs } from './password-links';
import { requestPasswordReset, resetRequestJob } from './reset-requests';
import { accountsRetentionJob } from './retention';

export const accountsFeature: ServerFeature = {
  routes: [
    handlePublicRoute(accountRoutes.requestPasswordReset, async ({ context, input }) => {
      await requestPasswordReset(context, input.identifier);
      return {};
    }),
    handlePublicRoute(accountRoutes.checkPasswordLink, ({ context, input }) =>
      loadPasswordLink(context.db, input.token, context.clock.now()),
    ),
    handlePublicRoute(accountRoutes.setPassword, async ({ context, input }) => {
      await setPassword(context, input);
      return {};
    }),
    handleUserRoute(accountRoutes.changePassword, async ({ context, user, input }) => {
      await changePassword(context, user, input);
      return {};
    }),
    handleUserRoute(accountRoutes.startAuthenticatorEnrolment, ({ context, user, input }) =>
      startAuthenticatorEnrolment(context, user, input.password),
    ),
    handleUserRoute(
      accountRoutes.confirmAuthenticatorEnrolment,
      async ({ context, user, input }) => {
        await confirmAuthenticatorEnrolment(context, user, input.code);
        return {};
      },
    ),
    handleUserRoute(accountRoutes.removeAuthenticator, async ({ context, user, input }) => {
      await removeAuthenticator(context, user, input);
      return {};
    }),
    handleUserRoute(accountRoutes.listSignedInDevices, async ({ context, user }) => ({
      devices: await listSignedInDevices(context, user),
    })),
    handleUserAction(accountRoutes.revokeDeviceSession, revokeDeviceSession),
  ],
  jobs: [...passwordLinkMailJobs, resetRequestJob, accountsRetentionJob],
};
