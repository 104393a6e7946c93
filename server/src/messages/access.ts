import { sql, type Expression, type SqlBool } from 'kysely';
import type { UserWork } from '../platform/context';
import { createNotFoundError } from '../platform/errors';
import type { ConversationRow } from './tables';

/** The access predicate of the `conversations` table. */
export function canReadConversation(userId: string): Expression<SqlBool> {
  return sql`${userId} = any(conversations.member_ids)`;
}

/** Loads a conversation of which the user is a member, and serialises the commands on it. */
export function lockConversation(work: UserWork, conversationId: string): Promise<ConversationRow> {
  return work.db
    .selectFrom('conversations')
    .selectAll()
    .where('id', '=', conversationId)
    .where(canReadConversation(work.user.id))
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('Conversation'));
}
