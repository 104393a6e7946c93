import { randomUUID } from 'node:crypto';
import { adminRoutes, type TypedUserFields } from '@tele/contract/admin';
import { getSampleEmail } from '../../dev/sample/directory';
import type { TestRegion } from './region';
import type { UserClient } from './user-client';

/** The input of `saveUser` for a new clinician. */
export function buildUserInput(
  region: Pick<TestRegion, 'establishmentIds'>,
  overrides: Partial<TypedUserFields> = {},
) {
  const userId = randomUUID();
  const identifier = `user-${userId.slice(0, 8)}`;
  return {
    userId,
    identifier,
    displayName: 'Dr Zoé Lemaître',
    email: getSampleEmail(identifier),
    role: 'clinician',
    profession: 'doctor',
    establishmentId: region.establishmentIds.practice,
    language: 'en',
    ...overrides,
  } as const;
}

export function sendStaffList(
  admin: UserClient,
  routeName: 'previewStaffImport' | 'importStaff',
  content: string | Buffer,
) {
  const headers = { 'Content-Type': 'application/octet-stream' };
  return admin.callRoute(
    adminRoutes[routeName],
    {},
    { data: Buffer.from(content), headers, timeout: 0 },
  );
}
