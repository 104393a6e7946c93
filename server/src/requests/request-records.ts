import type { Professional } from '@tele/contract/directory';
import type { Reply, RequestRecord, TimelineEvent } from '@tele/contract/requests';
import { sql, type RawBuilder } from 'kysely';
import { selectProfessional } from '../directory/professionals';
import { selectPatient } from '../patients/queries';
import { formatInstant, matchAnyId } from '../platform/database/expressions';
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

const queryRequestRecords = prepareQuery(
  (db, { userId, requestIds }: { userId: string; requestIds: string[] }) =>
    db
      .selectFrom('requests')
      .innerJoin('expertGroups', 'expertGroups.id', 'requests.targetGroupId')
      .leftJoin('requestReads', (join) =>
        join
          .onRef('requestReads.requestId', '=', 'requests.id')
          .on('requestReads.userId', '=', userId),
      )
      .select(['requests.id', 'type', 'status', 'urgency', 'source', 'consent', 'targetGroupId'])
      .select(['question', 'history', 'diagnosis', 'stroke', 'derm', 'closeReason'])
      .select((eb) => [
        'requests.version',
        eb.fn.coalesce('requestReads.version', eb.lit(0)).as('readVersion'),
        'expertGroups.name as targetGroupName',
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
      .where('requests.id', '=', matchAnyId(requestIds))
      .where(canReadRequest(userId))
      .orderBy('requests.updatedAt', 'desc')
      .orderBy('requests.id', 'desc'),
);

/** Loads those of `requestIds` that the reader may see, most recently updated first. */
export function loadRequestRecords(
  { db, userId }: Reader,
  requestIds: string[],
): Promise<RequestRecord[]> {
  return queryRequestRecords(db, { userId, requestIds });
}

export async function loadRequestRecord(reader: Reader, requestId: string): Promise<RequestRecord> {
  const [record] = await loadRequestRecords(reader, [requestId]);
  if (!record) throw createNotFoundError('Request');
  return record;
}
