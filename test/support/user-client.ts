import { randomUUID } from 'node:crypto';
import type { CommandRoute, Route, RouteInput } from '@tele/contract/api';
import { authRoutes } from '@tele/contract/auth';
import { createApiClient } from '../../app/src/sync/api-client';
import { createAuthenticatedClient } from '../../app/src/sync/authenticated-client';
import { getSampleEmail, SAMPLE_PASSWORD } from '../../dev/sample/directory';
import { findSignInCode } from '../../dev/stand-ins/inbox';
import type { TestRegion } from './region';

export type UserClient = Awaited<ReturnType<typeof signIn>>;

/** Signs in through both factors, and returns a client of the HTTP API for that user. */
export async function signIn(
  region: Pick<TestRegion, 'url' | 'inbox'>,
  identifier: string,
  password = SAMPLE_PASSWORD,
) {
  const client = createApiClient(region.url);
  const { challengeId } = await client.callRoute(authRoutes.startSignIn, { identifier, password });
  const grant = await client.callRoute(authRoutes.verifyCode, {
    challengeId,
    code: findSignInCode(region.inbox.messages, getSampleEmail(identifier)),
    device: { id: randomUUID(), kind: 'phone', name: 'Test client' },
  });
  const api = createAuthenticatedClient({
    client,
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
