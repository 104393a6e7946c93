import { sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { UserWork } from '../platform/context';
import type { Database } from '../platform/database/connection';
import type { IdOperand } from '../platform/database/expressions';
import { prepareQuery } from '../platform/database/prepared-query';
import type { Tables } from '../platform/database/tables';
import { createNotFoundError } from '../platform/errors';
import type { ConversationRow } from './tables';

/** The access predicate of the `conversations` table. */
export function canReadConversation(userId: IdOperand): Expression<SqlBool> {
  return sql`${userId} = any(conversations.member_ids)`;
}

/** The conversations that the user may read, each joined with the user's positions in it. */
export function selectReadableConversations(
  db: Database,
  userId: IdOperand,
): SelectQueryBuilder<Tables, 'conversations' | 'conversationReads', object> {
  return db
    .selectFrom('conversations')
    .innerJoin('conversationReads', 'conversationReads.conversationId', 'conversations.id')
    .where('conversationReads.userId', '=', userId)
    .where(canReadConversation(userId));
}

/** Joins `messages` to `selectReadableConversations`: a member reads from their joining on. */
export const IS_READABLE_MESSAGE: Expression<SqlBool> = sql`(
  messages.conversation_id = conversations.id
  and messages.position >= conversation_reads.first_position
)`;

/**
 * The access predicate of the `messages` table. As a join or an `exists`, it lets the planner find
 * one message by scanning all of the user's conversations.
 */
export function canReadMessage(db: Database, userId: IdOperand): Expression<SqlBool> {
  return selectReadableConversations(db, userId)
    .select(sql.lit(true).as('isReadable'))
    .where(IS_READABLE_MESSAGE)
    .$asScalar();
}

const lockReadableConversation = prepareQuery(
  (db, { userId, conversationId }: { userId: string; conversationId: string }) =>
    db
      .selectFrom('conversations')
      .select(['id', 'title', 'memberIds', 'lastPosition', 'lastMessageAt'])
      .select(['notifiedPosition', 'pushDueAt'])
      .where('id', '=', conversationId)
      .where(canReadConversation(userId))
      .forNoKeyUpdate(),
);

/** Loads a conversation of which the user is a member, and serialises the commands on it. */
export async function lockConversation(
  { db, user }: UserWork,
  conversationId: string,
): Promise<ConversationRow> {
  const [conversation] = await lockReadableConversation(db, { userId: user.id, conversationId });
  if (!conversation) throw createNotFoundError('Conversation');
  return conversation;
}
