import type { Professional } from '@tele/contract/directory';
import { MAX_UNREAD_COUNT, type Conversation, type Message } from '@tele/contract/messages';
import { sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { selectProfessional } from '../directory/professionals';
import type { UserWork } from '../platform/context';
import type { Database } from '../platform/database/connection';
import { formatInstant, type IdOperand } from '../platform/database/expressions';
import { prepareQuery } from '../platform/database/prepared-query';
import type { Tables } from '../platform/database/tables';
import { createNotFoundError } from '../platform/errors';
import { prepareRecordLoader } from '../platform/feed/record-loader';
import type { Reader } from '../platform/feed/sources';
import { IS_READABLE_MESSAGE, selectReadableConversations } from './access';
import { MESSAGE_JSON } from './message-records';

/** Joins a row of `conversation_reads` to the `messages` that its user has yet to read. */
export const IS_UNREAD_MESSAGE: Expression<SqlBool> = sql`(
  messages.conversation_id = conversation_reads.conversation_id
  and messages.position > conversation_reads.read_position
  and messages.sender_id <> conversation_reads.user_id
  and messages.counts_as_unread
)`;

const UNREAD_COUNT = sql<number>`(
  select count(*) from (
    select from messages where ${IS_UNREAD_MESSAGE}
    order by position limit ${sql.lit(MAX_UNREAD_COUNT)}
  ) as unread
)`;

const LAST_MESSAGE = sql<Message | null>`(
  select ${MESSAGE_JSON} from messages
  where ${IS_READABLE_MESSAGE} order by position desc limit 1
)`;

const PARTICIPANTS = sql<Professional[]>`(
  select json_agg(${selectProfessional('participant.userId')} order by participant.user_id)
  from conversation_reads as participant where participant.conversation_id = conversations.id
)`;

const READ_BY_OTHERS_POSITION = sql<number>`(
  select coalesce(min(other.read_position), 0) from conversation_reads as other
  where other.conversation_id = conversations.id and other.user_id <> conversation_reads.user_id
    and other.user_id = any(conversations.member_ids)
)`;

function selectConversationRecords(
  db: Database,
  userId: IdOperand,
): SelectQueryBuilder<Tables, 'conversations' | 'conversationReads', Conversation> {
  return selectReadableConversations(db, userId)
    .select(['id', 'title', 'memberIds', 'firstPosition', 'readPosition'])
    .select([
      formatInstant('conversations.lastMessageAt').as('lastMessageAt'),
      LAST_MESSAGE.as('lastMessage'),
      PARTICIPANTS.as('participants'),
      READ_BY_OTHERS_POSITION.as('readByOthersPosition'),
      UNREAD_COUNT.as('unreadCount'),
    ]);
}

export const loadConversations = prepareRecordLoader((db, { userId, recordId }) =>
  selectConversationRecords(db, userId).where('id', '=', recordId),
);

const querySnapshot = prepareQuery((db, { userId }: { userId: string }) =>
  selectConversationRecords(db, userId),
);

export async function loadConversation(
  { db, user, now }: UserWork,
  conversationId: string,
): Promise<Conversation> {
  const [record] = await loadConversations({ db, userId: user.id, now }, [conversationId]);
  if (!record) throw createNotFoundError('Conversation');
  return record;
}

export function loadConversationSnapshot({ db, userId }: Reader): Promise<Conversation[]> {
  return querySnapshot(db, { userId });
}
