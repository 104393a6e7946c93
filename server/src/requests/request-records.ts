import type { Professional } from '@tele/contract/directory';
import type { Reply, RequestRecord, TimelineEvent } from '@tele/contract/requests';
import { sql, type RawBuilder } from 'kysely';
import { selectProfessional } from '../directory/professionals';
import { selectPatient } from '../patients/queries';
import { batchQuery } from '../platform/database/batched-query';
import { formatInstant, passArray } from '../platform/database/expressions';
import { prepareQuery } from '../platform/database/prepared-query';
import { createNotFoundError } from '../platform/errors';
import type { Reader } from '../platform/feed/sources';
import { canReadRequest } from './access';

const REPLIES: RawBuilder<Reply[]> = sql`(
  select coalesce(json_agg(json_build_object(
    'id', replies.id,
    'kind', replies.kind,
    'text', replies.text,
    'conclusion', replies.conclusion,
    'keyImages', replies.key_images,
    'isLate', replies.is_late,
    'createdAt', ${formatInstant('replies.createdAt')},
    'author', ${selectProfessional('replies.authorId')}
  ) order by replies.position), '[]')
  from replies where replies.request_id = requests.id
)`;

const TIMELINE: RawBuilder<TimelineEvent[]> = sql`(
  select coalesce(json_agg(json_build_object(
    'id', event.id::text,
    'action', event.action,
    'userId', event.user_id,
    'userName', (select display_name from users where users.id = event.user_id),
    'at', ${formatInstant('event.at')},
    'deviceAt', ${formatInstant('event.deviceAt')},
    'details', event.details
  ) order by event.id), '[]')
  from audit_events as event where event.request_id = requests.id and event.is_in_timeline
)`;

interface RequestLookup {
  userId: string;
  requestIds: string[];
}

/** Pairs of a user and a request, as two arrays of equal length. */
interface LookupColumns {
  userIds: string[];
  requestIds: string[];
}

/** For each request, the version read by each user who asks for it and may read it. */
function selectReaders({ userIds, requestIds }: LookupColumns): RawBuilder<{
  requestId: string;
  readVersions: [userId: string, version: number][];
}> {
  return sql`(
    select request_id,
      json_agg(json_build_array(user_id, coalesce(request_reads.version, 0))) as read_versions
    from unnest(${passArray(userIds, 'uuid')}, ${passArray(requestIds, 'uuid')})
      as lookup (user_id, request_id)
    left join request_reads using (request_id, user_id)
    where (
      select ${canReadRequest(sql`lookup.user_id`)} from requests where id = lookup.request_id
    )
    group by request_id
  )`;
}

const queryRequestRecords = prepareQuery((db, columns: LookupColumns) =>
  db
    .selectFrom(selectReaders(columns).as('readers'))
    .innerJoin('requests', 'requests.id', 'readers.requestId')
    .select(['requests.id', 'type', 'status', 'urgency', 'source', 'consent', 'targetGroupId'])
    .select(['question', 'history', 'diagnosis', 'stroke', 'derm', 'closeReason'])
    .select([
      'requests.version',
      'readVersions',
      sql<string>`(select name from expert_groups where id = target_group_id)`.as(
        'targetGroupName',
      ),
      formatInstant('requests.createdAt').as('createdAt'),
      formatInstant('requests.updatedAt').as('updatedAt'),
      selectPatient('requests.patientId').as('patient'),
      selectProfessional('requests.requesterId').as('requester'),
      selectProfessional('requests.assignedExpertId')
        .$castTo<Professional | null>()
        .as('assignedExpert'),
      REPLIES.as('replies'),
      TIMELINE.as('timeline'),
    ])
    .orderBy('requests.updatedAt', 'desc')
    .orderBy('requests.id', 'desc'),
);

/** The participants of a changed request all ask for it at once, so it is built once for them. */
const lookUpRequests = batchQuery(async (db, lookups: RequestLookup[]) => {
  const rows = await queryRequestRecords(db, {
    userIds: lookups.flatMap(({ userId, requestIds }) => requestIds.map(() => userId)),
    requestIds: lookups.flatMap(({ requestIds }) => requestIds),
  });
  const results = rows.map(({ readVersions, ...record }) => ({
    readVersionsByUserId: new Map(readVersions),
    record,
  }));
  return lookups.map(({ userId, requestIds }): RequestRecord[] => {
    const requestIdSet = new Set(requestIds);
    return results.flatMap(({ readVersionsByUserId, record }) => {
      const readVersion = readVersionsByUserId.get(userId);
      const isIncluded = readVersion !== undefined && requestIdSet.has(record.id);
      return isIncluded ? [{ ...record, readVersion }] : [];
    });
  });
});

/** Loads those of `requestIds` that the reader may see, most recently updated first. */
export function loadRequestRecords(
  { db, userId }: Reader,
  requestIds: string[],
): Promise<RequestRecord[]> {
  return lookUpRequests(db, { userId, requestIds });
}

export async function loadRequestRecord(reader: Reader, requestId: string): Promise<RequestRecord> {
  const [record] = await loadRequestRecords(reader, [requestId]);
  if (!record) throw createNotFoundError('Request');
  return record;
}
