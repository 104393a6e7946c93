import { sql } from 'kysely';
import { acceptsCategory } from '../notifications/settings';
import type { UnitOfWork } from '../platform/context';
import { matchAnyId } from '../platform/database/expressions';
import { prepareQuery } from '../platform/database/prepared-query';
import type { RequestRow } from '../requests/tables';

interface Expert {
  userId: string;
  groupId: string;
  isOnDuty: boolean;
}

const queryExperts = prepareQuery(
  (db, input: { groupIds: string[]; requesterId: string; isUrgent: boolean; now: Date }) =>
    db
      .selectFrom('groupMembers')
      .innerJoin('users', 'users.id', 'groupMembers.userId')
      .select(['userId', 'groupId'])
      .select(sql<boolean>`(on_duty_until > ${input.now}) is true`.as('isOnDuty'))
      .where('groupId', '=', matchAnyId(input.groupIds))
      .where('userId', '<>', input.requesterId)
      .where('disabledAt', 'is', null)
      .where(
        sql<boolean>`(not ${input.isUrgent} or ${acceptsCategory('urgentRequests', input.now)})`,
      ),
);

/** The members of the request's groups who can answer it and have not muted it. */
export function listExperts({ db, now }: UnitOfWork, request: RequestRow): Promise<Expert[]> {
  const { targetGroupId, escalationGroupId, requesterId, urgency } = request;
  const groupIds = [targetGroupId, escalationGroupId].filter((id) => id !== null);
  return queryExperts(db, { groupIds, requesterId, isUrgent: urgency === 'urgent', now });
}

/**
 * Selects the experts on duty. With nobody on duty at all, it selects everyone. A backup group with
 * nobody on duty is selected whole, because it is the last resort.
 */
export function selectRecipientIds(experts: Expert[], request: RequestRow): string[] {
  const expertsOnDuty = experts.filter((expert) => expert.isOnDuty);
  const backupExperts = experts.filter((expert) => expert.groupId === request.escalationGroupId);
  const recipients = [
    ...(expertsOnDuty.length > 0 ? expertsOnDuty : experts),
    ...(backupExperts.some((expert) => expert.isOnDuty) ? [] : backupExperts),
  ];
  return [...new Set(recipients.map((expert) => expert.userId))];
}

export async function listRecipientIds(work: UnitOfWork, request: RequestRow): Promise<string[]> {
  return selectRecipientIds(await listExperts(work, request), request);
}
