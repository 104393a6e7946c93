import { ApiError } from '@tele/contract/api';
import { IS_ACTIVE_CLINICIAN } from '../directory/professionals';
import type { Database } from '../platform/database/connection';
import { matchAnyId } from '../platform/database/expressions';
import type { ConversationRow } from './tables';

/** `userIds` must hold no duplicate. */
export async function assertAreContacts(db: Database, userIds: string[]): Promise<void> {
  const contacts = await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', matchAnyId(userIds))
    .where(IS_ACTIVE_CLINICIAN)
    .execute();
  if (contacts.length < userIds.length) {
    throw new ApiError(400, 'unknownContact', 'A user id is not that of an active clinician');
  }
}

/** Makes `userIds` read `conversation` from its next message on. */
export async function insertReadPositions(
  db: Database,
  conversation: ConversationRow,
  userIds: string[],
): Promise<void> {
  const { id: conversationId, lastPosition } = conversation;
  const positions = { firstPosition: lastPosition + 1, readPosition: lastPosition };
  await db
    .insertInto('conversationReads')
    .values(userIds.map((userId) => ({ conversationId, userId, ...positions })))
    .onConflict((conflict) => conflict.columns(['conversationId', 'userId']).doUpdateSet(positions))
    .execute();
}
