import { MESSAGE_PAGE_SIZE, type Message } from '@tele/contract/messages';
import { sql, type RawBuilder } from 'kysely';
import { formatInstant } from '../platform/database/expressions';
import { prepareQuery } from '../platform/database/prepared-query';
import { createNotFoundError } from '../platform/errors';
import { prepareRecordLoader } from '../platform/feed/record-loader';
import type { Reader } from '../platform/feed/sources';
import { canReadMessage, IS_READABLE_MESSAGE, selectReadableConversations } from './access';

/** A new device can read the latest page of this many conversations without a connection. */
const SNAPSHOT_CONVERSATION_COUNT = 10;

export const MESSAGE_JSON: RawBuilder<Message> = sql`json_build_object(
  'id', messages.id,
  'conversationId', messages.conversation_id,
  'position', messages.position,
  'senderId', messages.sender_id,
  'content', messages.content,
  'sentAt', ${formatInstant('messages.sentAt')}
)`;

/** A backward scan of the primary key, so its cost does not depend on the conversation's length. */
function selectMessagePage(beforePosition: number | null): RawBuilder<Message[]> {
  return sql`(
    select coalesce(json_agg(${MESSAGE_JSON}), '[]') from (
      select * from messages
      where ${IS_READABLE_MESSAGE}
        and position < coalesce(${beforePosition}, conversations.last_position + 1)
      order by position desc limit ${sql.lit(MESSAGE_PAGE_SIZE)}
    ) as messages
  )`;
}

const queryMessagePage = prepareQuery(
  (db, input: { userId: string; conversationId: string; beforePosition: number | null }) =>
    selectReadableConversations(db, input.userId)
      .select(selectMessagePage(input.beforePosition).as('messages'))
      .where('conversations.id', '=', input.conversationId),
);

const loadMessageRows = prepareRecordLoader((db, { userId, recordId }) =>
  db
    .selectFrom('messages')
    .select(MESSAGE_JSON.as('message'))
    .where('id', '=', recordId)
    .where(canReadMessage(db, userId)),
);

const querySnapshotPages = prepareQuery((db, { userId }: { userId: string }) =>
  selectReadableConversations(db, userId)
    .select(selectMessagePage(null).as('messages'))
    .orderBy('lastMessageAt', 'desc')
    .limit(SNAPSHOT_CONVERSATION_COUNT),
);

export async function listMessages(
  { db, userId }: Reader,
  { conversationId, beforePosition }: { conversationId: string; beforePosition?: number },
): Promise<{ messages: Message[] }> {
  const input = { userId, conversationId, beforePosition: beforePosition ?? null };
  const [page] = await queryMessagePage(db, input);
  if (!page) throw createNotFoundError('Conversation');
  return page;
}

export async function loadMessages(reader: Reader, messageIds: string[]): Promise<Message[]> {
  const rows = await loadMessageRows(reader, messageIds);
  return rows.map((row) => row.message);
}

export async function loadMessageSnapshot({ db, userId }: Reader): Promise<Message[]> {
  const pages = await querySnapshotPages(db, { userId });
  return pages.flatMap((page) => page.messages);
}
