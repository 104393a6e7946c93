import { randomUUID } from 'node:crypto';
import { authRoutes, type DeviceDescription } from '@tele/contract/auth';
import { createApiClient } from '../../app/src/sync/api-client';
import { getSampleEmail, SAMPLE_PASSWORD } from '../../dev/sample/directory';
import { findSignInCode } from '../../dev/stand-ins/inbox';
import { openFeedSocket } from '../support/feed-socket';
import type { TestRegion } from '../support/region';
import { waitUntil } from '../support/wait-until';

type SignInClient = ReturnType<typeof createSignInClient>;

/** The separate steps of a sign-in, for one identifier on one device. */
export function createSignInClient(
  region: TestRegion,
  identifier: string,
  kind: DeviceDescription['kind'] = 'phone',
) {
  const api = createApiClient(region.url);
  const device = { id: randomUUID(), kind, name: `Test ${kind}` };
  const client = {
    submitPassword: (password = SAMPLE_PASSWORD) =>
      api.callRoute(authRoutes.startSignIn, { identifier, password }),
    readMailedCode: () => findSignInCode(region.inbox.messages, getSampleEmail(identifier)),
    submitCode: (challengeId: string, code: string) =>
      api.callRoute(authRoutes.verifyCode, { challengeId, code, device }),
    async signIn() {
      const { challengeId } = await client.submitPassword();
      return client.submitCode(challengeId, client.readMailedCode());
    },
    refreshTokens: (refreshToken: string, rotationId = randomUUID()) =>
      api.callRoute(authRoutes.refreshTokens, { refreshToken, rotationId }),
  };
  return client;
}

export function createWrongCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}

/** Returns the status and body of each refusal. */
export async function submitWrongPasswords(client: SignInClient, count: number) {
  const answers: unknown[] = [];
  for (let index = 0; index < count; index++) {
    const error = await client.submitPassword('wrong password').catch((thrown) => thrown);
    answers.push({ status: error.status, ...error.toBody() });
  }
  return answers;
}

export async function openSubscribedSocket(region: TestRegion, accessToken: string) {
  const socket = await openFeedSocket(region, accessToken);
  await waitUntil(() => socket.updates.some((update) => update.page));
  return socket;
}
