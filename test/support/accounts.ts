import { randomUUID } from 'node:crypto';
import { PASSWORD_LINK_PATH } from '@tele/contract/accounts';
import { once } from 'es-toolkit/function';
import { TOTP } from 'otpauth';
import { getSampleEmail, SAMPLE_PASSWORD } from '../../dev/sample/directory';
import { hashPassword } from '../../server/src/auth/passwords';
import { insertUser, type NewUser } from '../../server/src/directory/users';
import type { TestRegion } from './region';
import { waitUntil } from './wait-until';

const hashSamplePassword = once(() => hashPassword(SAMPLE_PASSWORD));

/** Inserts a clinician with the sample password, whom a test may lock or change freely. */
export async function insertAccount(region: TestRegion, overrides: Partial<NewUser> = {}) {
  const { identifier = `user-${randomUUID().slice(0, 8)}` } = overrides;
  const userId = await insertUser(region.db, {
    identifier,
    displayName: 'Dr Alice Bonnet',
    profession: 'doctor',
    establishmentId: region.establishmentIds.practice,
    roles: ['clinician'],
    email: getSampleEmail(identifier),
    passwordHash: await hashSamplePassword(),
    ...overrides,
  });
  return { userId, identifier };
}

/** The invitation and reset links that were mailed to `identifier`, oldest first. */
export function listPasswordLinks(region: Pick<TestRegion, 'inbox'>, identifier: string) {
  return region.inbox.messages
    .filter(({ to }) => to === getSampleEmail(identifier))
    .flatMap(({ text }) => text.split('\n').filter((line) => line.includes(PASSWORD_LINK_PATH)))
    .map((line) => new URL(line));
}

export async function waitForLinkToken(region: Pick<TestRegion, 'inbox'>, identifier: string) {
  const link = await waitUntil(() => listPasswordLinks(region, identifier).at(-1));
  return link.hash.slice(1);
}

export function generateTotpCode(region: TestRegion, secret: string) {
  return new TOTP({ secret }).generate({ timestamp: region.clock.now() });
}

export async function listAuditActions(region: TestRegion, userId: string) {
  const events = await region.db
    .selectFrom('auditEvents')
    .select('action')
    .where('userId', '=', userId)
    .orderBy('id')
    .execute();
  return events.map((event) => event.action);
}
