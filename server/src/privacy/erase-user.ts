import { disableUnlessLastAdministrator } from '../admin/users/account-actions';
import { setUserGroups } from '../directory/membership';
import type { UserWork } from '../platform/context';
import { generateToken } from '../platform/crypto';
import { emitEvent } from '../platform/transaction';

/** Tables whose rows serve only the user in their `userId` column. */
const PERSONAL_TABLES = [
  'authenticatorEnrolments',
  'commandReceipts',
  'feedEntries',
  'signInChallenges',
  'testAlerts',
] as const;

/**
 * Closes the account for good. Its name, profession and establishment stay, because medical records
 * and audit rows must keep their author.
 */
export async function eraseUser(work: UserWork, userId: string): Promise<void> {
  await disableUnlessLastAdministrator(work, userId);
  for (const table of PERSONAL_TABLES) {
    await work.db.deleteFrom(table).where('userId', '=', userId).execute();
  }
  await emitEvent(work, 'userErased', { userId });
  // The revoked sessions stay, so that each device is told to wipe its cache.
  await work.db
    .updateTable('sessions')
    .set({ deviceName: '' })
    .where('userId', '=', userId)
    .execute();
  await setUserGroups(work, userId, []);
  await work.db
    .updateTable('users')
    .set({
      identifier: `erased-${userId}`,
      email: '',
      phone: null,
      passwordHash: null,
      encryptedTotpSecret: null,
      // The keys of the user's local databases can no longer be derived.
      storageSecret: generateToken(),
      erasedAt: work.now,
    })
    .where('id', '=', userId)
    .execute();
}
