import { accountRoutes } from '@tele/contract/accounts';
import type { AccessProbe } from '../scenario';

export const publicRouteNames = [
  'checkSession',
  'requestPasswordReset',
  'checkPasswordLink',
  'setPassword',
];

const WRONG_PASSWORD = 'not the password';

// Apart from revokeDeviceSession, these routes take no id: they can only address the caller.
export const probes: AccessProbe[] = [
  {
    route: accountRoutes.changePassword,
    expected: 401,
    callAsOutsider: ({ outsider }) =>
      outsider.callRoute(accountRoutes.changePassword, {
        password: WRONG_PASSWORD,
        newPassword: 'lantern orchid gravel',
      }),
  },
  {
    route: accountRoutes.startAuthenticatorEnrolment,
    expected: 401,
    callAsOutsider: ({ outsider }) =>
      outsider.callRoute(accountRoutes.startAuthenticatorEnrolment, { password: WRONG_PASSWORD }),
  },
  {
    route: accountRoutes.confirmAuthenticatorEnrolment,
    expected: 409,
    callAsOutsider: ({ outsider }) =>
      outsider.callRoute(accountRoutes.confirmAuthenticatorEnrolment, { code: '000000' }),
  },
  {
    route: accountRoutes.removeAuthenticator,
    expected: 401,
    callAsOutsider: ({ outsider }) =>
      outsider.callRoute(accountRoutes.removeAuthenticator, {
        password: WRONG_PASSWORD,
        code: '000000',
      }),
  },
  {
    route: accountRoutes.listSignedInDevices,
    expected: 'ownDataOnly',
    callAsOutsider: ({ outsider }) => outsider.callRoute(accountRoutes.listSignedInDevices, {}),
  },
  {
    route: accountRoutes.revokeDeviceSession,
    expected: 404,
    async callAsOutsider({ requester, outsider }) {
      const { devices } = await requester.callRoute(accountRoutes.listSignedInDevices, {});
      const { sessionId } = devices[0];
      return outsider.callRoute(accountRoutes.revokeDeviceSession, { sessionId });
    },
  },
];
