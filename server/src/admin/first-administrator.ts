import { randomUUID } from 'node:crypto';
import type { EstablishmentFields, UserFields } from '@tele/contract/admin';
import { ApiError } from '@tele/contract/api';
import { foldText } from '@tele/contract/common';
import { inviteUser, resetAuthenticator, unlockUser } from '../accounts/administration';
import type { UnitOfWork } from '../platform/context';
import { lockDirectory } from './directory-lock';
import { saveEstablishment } from './establishments';
import { listNamedRecords } from './named-records';
import { listActiveAdministratorIds } from './users/account-actions';
import { selectAccounts, type Account } from './users/queries';
import { createUser } from './users/save-user';

type AdministratorFields = Pick<UserFields, 'identifier' | 'displayName' | 'email' | 'language'>;

/**
 * Invites an administrator unless one is active, and returns the URL of the invitation. A repeat
 * with the same identifier and address gives a new invitation.
 */
export async function createFirstAdministrator(
  work: UnitOfWork,
  fields: AdministratorFields,
  establishment: EstablishmentFields,
): Promise<string> {
  await lockDirectory(work);
  const administratorIds = await listActiveAdministratorIds(work.db);
  if (administratorIds.length > 0) {
    const message = 'An administrator is already active: invite others from the Admin tab';
    throw new ApiError(409, 'administratorExists', message);
  }

  const account = await findAccount(work, fields.identifier);
  if (account?.role === 'admin' && account.email === fields.email) {
    return inviteUser(work, account.id);
  }
  if (account) {
    const message = `Identifier "${fields.identifier}" belongs to another account`;
    throw new ApiError(409, 'identifierTaken', message);
  }

  const userId = randomUUID();
  await createUser(work, userId, {
    ...fields,
    role: 'admin',
    profession: 'other',
    phone: null,
    establishmentId: await ensureEstablishment(work, establishment),
  });
  return inviteUser(work, userId);
}

/** For an administrator who has lost a factor. Returns the URL at which to set a new password. */
export async function recoverAdministrator(work: UnitOfWork, identifier: string): Promise<string> {
  const account = await findAccount(work, identifier);
  if (account?.role !== 'admin') {
    throw new ApiError(404, 'notFound', `No administrator has the identifier "${identifier}"`);
  }
  await resetAuthenticator(work, account.id);
  await unlockUser(work, account.id);
  return inviteUser(work, account.id);
}

function findAccount(work: UnitOfWork, identifier: string): Promise<Account | undefined> {
  return selectAccounts(work.db).where('identifier', '=', identifier).executeTakeFirst();
}

async function ensureEstablishment(work: UnitOfWork, fields: EstablishmentFields): Promise<string> {
  const establishments = await listNamedRecords(work.db, 'establishments');
  const establishment = establishments.find(({ name }) => foldText(name) === foldText(fields.name));
  if (establishment) return establishment.id;
  const establishmentId = randomUUID();
  await saveEstablishment(work, { ...fields, establishmentId });
  return establishmentId;
}
