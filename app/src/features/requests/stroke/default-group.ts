import type { ExpertGroup } from '@tele/contract/directory';
import { maxBy } from 'es-toolkit/array';
import type { UserSession } from '../../../sync/user-session';
import { requestTable } from '../tables';

/** Always chooses, to save a tap: a group on duty, and of those the one that the user last alerted. */
export function findDefaultStrokeGroupId(
  { store, userId }: UserSession,
  groups: ExpertGroup[],
): string {
  const ownAlerts = store
    .listRows(requestTable)
    .filter(({ type, requester }) => type === 'stroke' && requester.id === userId);
  const lastGroupId = maxBy(ownAlerts, ({ createdAt }) => Date.parse(createdAt))?.targetGroupId;
  const strokeGroups = groups.filter((group) => group.specialty === 'stroke');
  const groupsOnDuty = strokeGroups.filter((group) => group.onDuty);
  const candidates = groupsOnDuty.length > 0 ? groupsOnDuty : strokeGroups;
  return (candidates.find((group) => group.id === lastGroupId) ?? candidates[0])?.id ?? '';
}
