import { randomUUID } from 'node:crypto';
import type { CommandRoute, Route, RouteInput } from '@tele/contract/api';
import { authRoutes } from '@tele/contract/auth';
import { createApiClient } from '../../app/src/sync/api-client';
import { createAuthenticatedClient } from '../../app/src/sync/authenticated-client';
import { getSampleEmail, SAMPLE_PASSWORD } from '../../dev/sample/directory';
import { findSignInCode } from '../../dev/stand-ins/inbox';
import type { TestRegion } from './region';

export type UserClient = Awaited<ReturnType<typeof signIn>>;

/** Passes both factors through the HTTP API. */
export async function requestGrant(
  region: Pick<TestRegion, 'url' | 'inbox'>,
  credentials: { identifier: string; password: string },
  device: RouteInput<typeof authRoutes.verifyCode>['device'],
) {
  const client = createApiClient(region.url);
  const { challengeId } = await client.callRoute(authRoutes.startSignIn, credentials);
  const code = findSignInCode(region.inbox.messages, getSampleEmail(credentials.identifier));
  return client.callRoute(authRoutes.verifyCode, { challengeId, code, device });
}

/** Returns a client of the HTTP API, signed in on a new device. */
export async function signIn(
  region: Pick<TestRegion, 'url' | 'inbox'>,
  identifier: string,
  password = SAMPLE_PASSWORD,
) {
  const device = { id: randomUUID(), kind: 'phone', name: 'Test client' } as const;
  const grant = await requestGrant(region, { identifier, password }, device);
  const api = createAuthenticatedClient({
    client: createApiClient(region.url),
    credentials: grant,
    saveCredentials: () => Promise.resolve(),
    onSessionEnded: () => {},
  });
  return {
    ...api,
    grant,
    userId: grant.profile.id,
    sendCommand<R extends CommandRoute>(
      route: R,
      input: Omit<RouteInput<R>, 'commandId' | 'deviceAt'>,
    ) {
      const envelope = { commandId: randomUUID(), deviceAt: new Date().toISOString() };
      return api.callRoute<Route>(route, { ...input, ...envelope });
    },
  };
}
