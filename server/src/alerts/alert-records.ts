import type { Alert, AlertRecipient } from '@tele/contract/alerts';
import { sql, type Compilable, type Expression, type SqlBool } from 'kysely';
import type { Database } from '../platform/database/connection';
import { formatInstant, type IdOperand } from '../platform/database/expressions';
import { prepareQuery } from '../platform/database/prepared-query';
import { prepareRecordLoader } from '../platform/feed/record-loader';
import type { Reader } from '../platform/feed/sources';
import { canReadRequest } from '../requests/access';

export const loadAlerts = prepareRecordLoader((db, { userId, recordId }) =>
  selectAlerts(db, userId, sql`alerts.request_id = ${recordId}`),
);

const queryAllAlerts = prepareQuery((db, { userId }: { userId: string }) =>
  selectAlerts(db, userId, sql`true`),
);

export function loadAlertSnapshot({ db, userId }: Reader): Promise<Alert[]> {
  return queryAllAlerts(db, { userId });
}

/** The alerts that the user sent or received, and whose request they may still read. */
function selectAlerts(
  db: Database,
  userId: IdOperand,
  condition: Expression<SqlBool>,
): Compilable<Alert> & Expression<Alert> {
  const recipients = sql<AlertRecipient[]>`(
    select coalesce(json_agg(json_build_object(
      'userId', users.id, 'displayName', users.display_name, 'channel', recipient.channel
    ) order by users.display_name, users.id), '[]')
    from alert_recipients as recipient join users on users.id = recipient.user_id
    where recipient.request_id = requests.id and requests.requester_id = ${userId}
  )`;
  return db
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
    .where(condition)
    .where((eb) => eb('requesterId', '=', userId).or('reader.userId', 'is not', null))
    .where(canReadRequest(userId));
}
