import { requestRecordType } from '@tele/contract/requests';
import type { UserWork } from '../../platform/context';
import { createValidationError } from '../../platform/errors';
import { emitEvent } from '../../platform/transaction';
import { listParticipantIds, lockRequest } from '../access';
import { updateRequest } from '../request-changes';
import { assertNotOwnedByColleague, requireTargetGroup, requireTransition } from './guards';

/** The new group can have any specialty, because the requester may have chosen the wrong type. */
export async function redirectRequest(
  work: UserWork,
  input: { requestId: string; targetGroupId: string; reason: string },
): Promise<void> {
  const { requestId, targetGroupId, reason } = input;
  const previousRequest = await lockRequest(work, requestId);
  const status = requireTransition(work, previousRequest, 'redirect');
  await assertNotOwnedByColleague(work, previousRequest);
  if (targetGroupId === previousRequest.targetGroupId) {
    throw createValidationError({ targetGroupId: 'sameGroup' });
  }
  const group = await requireTargetGroup(work, targetGroupId);

  const request = await updateRequest(
    work,
    previousRequest,
    { status, targetGroupId, escalationGroupId: null, assignedExpertId: null },
    { action: 'request.redirected', details: { groupName: group.name, reason } },
  );
  const userIds = [
    ...(await listParticipantIds(work, previousRequest)),
    ...(await listParticipantIds(work, request)),
  ];
  work.feed.publishRecord(requestRecordType, requestId, userIds);
  await emitEvent(work, 'requestAccessChanged', { request, userIds });
  await emitEvent(work, 'requestRedirected', { request, previousRequest });
}
