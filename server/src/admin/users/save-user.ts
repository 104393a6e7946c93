import type { UserFields } from '@tele/contract/admin';
import { inviteUser } from '../../accounts/administration';
import { insertUser } from '../../directory/users';
import { recordAuditEvent } from '../../platform/audit';
import type { UnitOfWork } from '../../platform/context';
import { createValidationError } from '../../platform/errors';
import { lockDirectory } from '../directory-lock';
import { requireAccount } from './queries';
import { updateUsers } from './update-users';

/** Updates the account `userId`, or creates and invites it. `fields.phone` is in E.164 format. */
export async function saveUser(
  work: UnitOfWork,
  userId: string,
  fields: UserFields,
): Promise<void> {
  await lockDirectory(work);
  await assertValidReferences(work, userId, fields);
  const existingUser = await work.db
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .executeTakeFirst();
  if (existingUser) {
    const account = await requireAccount(work.db, userId);
    return updateUsers(work, [{ account, fields }]);
  }
  await createUser(work, userId, fields);
  await inviteUser(work, userId);
}

export async function createUser(
  work: UnitOfWork,
  userId: string,
  { role, ...columns }: UserFields,
): Promise<void> {
  await insertUser(work.db, { ...columns, id: userId, roles: [role] });
  await recordAuditEvent(work, { action: 'user.created', details: { targetUserId: userId, role } });
}

async function assertValidReferences(
  { db }: UnitOfWork,
  userId: string,
  { identifier, establishmentId }: UserFields,
): Promise<void> {
  const otherUser = await db
    .selectFrom('users')
    .select('id')
    .where('identifier', '=', identifier)
    .where('id', '!=', userId)
    .executeTakeFirst();
  if (otherUser) throw createValidationError({ identifier: 'identifierTaken' });
  await db
    .selectFrom('establishments')
    .select('id')
    .where('id', '=', establishmentId)
    .executeTakeFirstOrThrow(() =>
      createValidationError({ establishmentId: 'unknownEstablishment' }),
    );
}
