import type { ParsedRouteInput } from '@tele/contract/api';
import { splitFoldedWords } from '@tele/contract/common';
import {
  FINISHED_REQUEST_RETENTION_MS,
  type Mailbox,
  type RequestRecord,
  type requestRoutes,
} from '@tele/contract/requests';
import { sql, type RawBuilder } from 'kysely';
import type { Reader } from '../platform/feed/sources';
import { buildPatientCondition } from './patient-search';
import { loadRequestRecords } from './request-records';

const HISTORY_PAGE_SIZE = 50;
/** For each mailbox. Open requests have no limit, since each one is somebody's pending work. */
const MAX_FINISHED_REQUESTS_IN_SNAPSHOT = 200;

export async function loadRequestSnapshot(reader: Reader): Promise<RequestRecord[]> {
  const retentionStart = new Date(reader.now.getTime() - FINISHED_REQUEST_RETENTION_MS);
  const isRecentlyFinished = sql`is_finished and updated_at > ${retentionStart}`;
  const idLists: string[][] = [];
  for (const mailbox of ['sent', 'received'] as const) {
    idLists.push(
      await listRequestIds(reader, mailbox, sql`not is_finished`, null),
      await listRequestIds(reader, mailbox, isRecentlyFinished, MAX_FINISHED_REQUESTS_IN_SNAPSHOT),
    );
  }
  return loadRequestRecords(reader, idLists.flat());
}

export async function listFinishedRequests(
  reader: Reader,
  { mailbox, search, type, before }: ParsedRouteInput<typeof requestRoutes.listFinishedRequests>,
): Promise<{ requests: RequestRecord[]; hasMore: boolean }> {
  const conditions = [sql`is_finished`];
  if (type) conditions.push(sql`type = ${type}`);
  if (before) conditions.push(sql`(updated_at, id) < (${before.updatedAt}, ${before.id})`);
  const words = splitFoldedWords(search);
  if (words.length > 0) conditions.push(await buildPatientCondition(reader.db, words));

  const condition = sql.join(conditions, sql` and `);
  const ids = await listRequestIds(reader, mailbox, condition, HISTORY_PAGE_SIZE + 1);
  return {
    requests: await loadRequestRecords(reader, ids.slice(0, HISTORY_PAGE_SIZE)),
    hasMore: ids.length > HISTORY_PAGE_SIZE,
  };
}

/**
 * Finds candidates with one ordered index scan for each group, so the cost follows `limit` and not
 * the size of the table. `loadRequestRecords` applies the access predicate to them.
 */
async function listRequestIds(
  { db, userId }: Reader,
  mailbox: Mailbox,
  condition: RawBuilder<unknown>,
  limit: number | null,
): Promise<string[]> {
  const newestFirst = sql`order by updated_at desc, id desc limit ${limit}`;
  const selectNewest = (scope: RawBuilder<unknown>): RawBuilder<{ id: string }> =>
    sql`(select id, updated_at from requests where ${scope} and ${condition} ${newestFirst})`;

  const sentQuery = selectNewest(sql`requester_id = ${userId}`);
  const receivedQuery = sql<{ id: string }>`
    select distinct id, updated_at
    from group_members cross join lateral (
      ${selectNewest(sql`target_group_id = group_id and requester_id <> user_id`)}
      union all
      ${selectNewest(sql`escalation_group_id = group_id and requester_id <> user_id`)}
    ) as candidates
    where user_id = ${userId} ${newestFirst}`;
  const { rows } = await (mailbox === 'sent' ? sentQuery : receivedQuery).execute(db);
  return rows.map((row) => row.id);
}
