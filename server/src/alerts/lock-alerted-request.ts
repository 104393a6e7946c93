import type { UnitOfWork } from '../platform/context';
import type { RequestRow } from '../requests/tables';

export type AlertedRequest = RequestRow & { alert: { startedAt: Date; processedUntil: Date } };

/** Serialises a job with the commands on its request. Returns undefined when the alert has ended. */
export async function lockAlertedRequest(
  { db }: UnitOfWork,
  requestId: string,
): Promise<AlertedRequest | undefined> {
  const request = await db
    .selectFrom('requests')
    .selectAll()
    .where('id', '=', requestId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  // A second statement, because a join would read `alerts` as it was before the wait for the lock.
  const alert = await db
    .selectFrom('alerts')
    .select(['startedAt', 'processedUntil'])
    .where('requestId', '=', requestId)
    .executeTakeFirst();
  return request && alert && { ...request, alert };
}
