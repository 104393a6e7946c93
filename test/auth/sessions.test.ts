import { randomUUID } from 'node:crypto';
import { authRoutes } from '@tele/contract/auth';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@tele/contract/common';
import { feedRoutes, SocketCloseCode } from '@tele/contract/feed';
import { decodeJwt } from 'jose';
import { createSession } from '../../server/src/auth/sessions';
import { runTransaction } from '../../server/src/platform/transaction';
import { insertAccount, listAuditActions } from '../support/accounts';
import { startRegion, type TestRegion } from '../support/region';
import { signIn } from '../support/user-client';
import { createSignInClient, openSubscribedSocket } from './sign-in-client';

const UNAUTHENTICATED = { status: 401, code: 'unauthenticated' };

let region: TestRegion;
beforeAll(async () => (region = await startRegion()));
afterAll(() => region.stop());

async function fetchFeedStatus(accessToken: string) {
  const headers = { authorization: `Bearer ${accessToken}` };
  const response = await fetch(region.url + feedRoutes.readFeed.path, { headers });
  await response.body?.cancel();
  return response.status;
}

test('the access token names the user and their groups', async () => {
  const { grant } = await signIn(region, 'neurologist');

  expect(decodeJwt(grant.accessToken)).toMatchObject({
    sub: region.userIds.neurologist,
    groups: [region.groupIds.stroke],
  });
});

test('an access token expires after 15 minutes, and a refresh replaces it', async () => {
  const client = createSignInClient(region, 'gp');
  const grant = await client.signIn();

  region.clock.advanceBy(15 * MINUTE_MS);
  const tokens = await client.refreshTokens(grant.refreshToken);

  expect(await fetchFeedStatus(grant.accessToken)).toBe(401);
  expect(await fetchFeedStatus(tokens.accessToken)).toBe(200);
});

test('a repeated refresh with the same rotationId returns the same new token', async () => {
  const client = createSignInClient(region, 'gp');
  const { refreshToken } = await client.signIn();
  const rotationId = randomUUID();

  const first = await client.refreshTokens(refreshToken, rotationId);
  const repeat = await client.refreshTokens(refreshToken, rotationId);

  expect(first.refreshToken).not.toBe(refreshToken);
  expect(repeat.refreshToken).toBe(first.refreshToken);
});

test('reuse of a superseded refresh token revokes the session', async () => {
  const { userId, identifier } = await insertAccount(region);
  const client = createSignInClient(region, identifier);
  const { refreshToken } = await client.signIn();
  const tokens = await client.refreshTokens(refreshToken);

  await expect(client.refreshTokens(refreshToken)).rejects.toMatchObject(UNAUTHENTICATED);

  expect(await fetchFeedStatus(tokens.accessToken)).toBe(401);
  await expect(client.refreshTokens(tokens.refreshToken)).rejects.toMatchObject(UNAUTHENTICATED);
  expect(await listAuditActions(region, userId)).toContain('refreshToken.reused');
});

test('a revocation token gives no access', async () => {
  const client = createSignInClient(region, 'gp');
  const { revocationToken } = await client.signIn();

  await expect(client.refreshTokens(revocationToken)).rejects.toMatchObject(UNAUTHENTICATED);
});

test('sign-out ends the access token and closes the open socket', async () => {
  const user = await signIn(region, 'gp');
  const socket = await openSubscribedSocket(region, user.grant.accessToken);

  await user.callRoute(authRoutes.signOut, { revocationToken: user.grant.revocationToken });

  expect(await socket.closeCode).toBe(SocketCloseCode.unauthenticated);
  expect(await fetchFeedStatus(user.grant.accessToken)).toBe(401);
});

test('a new sign-in on the same device replaces the session and keeps the storage key', async () => {
  const client = createSignInClient(region, 'gp');
  const firstGrant = await client.signIn();

  const secondGrant = await client.signIn();

  expect(await fetchFeedStatus(firstGrant.accessToken)).toBe(401);
  expect(secondGrant.storageKey).toBe(firstGrant.storageKey);
});

test.each([
  { kind: 'phone', lifetime: '30 days', lifetimeMs: 30 * DAY_MS },
  { kind: 'browser', lifetime: '24 hours', lifetimeMs: 24 * HOUR_MS },
] as const)(
  'a $kind session ends after $lifetime despite refreshes',
  async ({ kind, lifetimeMs }) => {
    const client = createSignInClient(region, 'gp', kind);
    const grant = await client.signIn();
    region.clock.advanceBy(lifetimeMs - MINUTE_MS);
    const tokens = await client.refreshTokens(grant.refreshToken);

    region.clock.advanceBy(MINUTE_MS);

    expect(await fetchFeedStatus(tokens.accessToken)).toBe(401);
    await expect(client.refreshTokens(tokens.refreshToken)).rejects.toMatchObject(UNAUTHENTICATED);
  },
);

test('the retention job deletes old challenges, attempts and sessions', async () => {
  const client = createSignInClient(region, 'gp');
  await client.signIn();
  await client.submitPassword();

  region.clock.advanceBy(121 * DAY_MS);
  await region.server.jobs.runDueJobs();

  for (const table of ['signInChallenges', 'signInAttempts', 'sessions'] as const) {
    expect(await region.db.selectFrom(table).selectAll().execute()).toEqual([]);
  }
});

test('a 21st browser ends the least recently used browser, and no phone', async () => {
  const { userId } = await insertAccount(region);
  const statuses = [];
  const grants = [];
  for (const kind of ['phone', ...Array(21).fill('browser')]) {
    region.clock.advanceBy(SECOND_MS);
    const device = { id: randomUUID(), kind, name: kind };
    grants.push(
      await runTransaction(region.server.context, (work) =>
        createSession(work, userId, device, DAY_MS),
      ),
    );
  }

  for (const { accessToken } of grants.slice(0, 3))
    statuses.push(await fetchFeedStatus(accessToken));

  expect(statuses).toEqual([200, 401, 200]);
});
