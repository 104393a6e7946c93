import type { Alert, AlertRecipient } from '@tele/contract/alerts';
import { sql } from 'kysely';
import { formatInstant, matchAnyId } from '../platform/database/expressions';
import type { Reader } from '../platform/feed/sources';
import { canReadRequest } from '../requests/access';

/** Loads the alerts that the reader sent or received: all of them, or those of `requestIds`. */
export function loadAlerts({ db, userId }: Reader, requestIds?: string[]): Promise<Alert[]> {
  const recipients = sql<AlertRecipient[]>`(
    select coalesce(json_agg(json_build_object(
      'userId', users.id, 'displayName', users.display_name, 'channel', recipient.channel
    ) order by users.display_name, users.id), '[]')
    from alert_recipients as recipient join users on users.id = recipient.user_id
    where recipient.request_id = requests.id and requests.requester_id = ${userId}
  )`;
  const query = db
    .selectFrom('alerts')
    .innerJoin('requests', 'requests.id', 'alerts.requestId')
    .leftJoin('alertRecipients as reader', (join) =>
      join.onRef('reader.requestId', '=', 'alerts.requestId').on('reader.userId', '=', userId),
    )
    .select([
      'requests.id',
      'wasNobodyOnDuty',
      'escalationGroupId as backupGroupId',
      formatInstant('startedAt').as('startedAt'),
      formatInstant('reader.ringingSince').$castTo<string | null>().as('ringingSince'),
      recipients.as('recipients'),
    ])
    .where((eb) => eb('requesterId', '=', userId).or('reader.userId', 'is not', null))
    .where(canReadRequest(userId));
  return (
    requestIds ? query.where('alerts.requestId', '=', matchAnyId(requestIds)) : query
  ).execute();
}
