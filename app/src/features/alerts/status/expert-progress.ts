import type { Alert, AlertRecipient } from '@tele/contract/alerts';
import type { RequestRecord } from '@tele/contract/requests';
import { takeRightWhile, uniqBy } from 'es-toolkit/array';

export interface ExpertProgress {
  userId: string;
  displayName: string;
  state: 'taken' | 'opened' | AlertRecipient['channel'];
}

/** How far each expert has got since the last redirect, furthest first. */
export function listExpertProgress(record: RequestRecord, alert: Alert): ExpertProgress[] {
  const { assignedExpert: owner, timeline } = record;
  const experts: ExpertProgress[] = [];
  if (owner) experts.push({ userId: owner.id, displayName: owner.displayName, state: 'taken' });
  for (const { action, userId, userName } of takeRightWhile(
    timeline,
    (event) => event.action !== 'request.redirected',
  )) {
    if (action === 'request.opened' && userId && userName) {
      experts.push({ userId, displayName: userName, state: 'opened' });
    }
  }
  for (const { channel, ...recipient } of alert.recipients) {
    experts.push({ ...recipient, state: channel });
  }
  return uniqBy(experts, (expert) => expert.userId);
}
