import type { UserWork } from '../../platform/context';
import { emitEvent } from '../../platform/transaction';
import { lockRequest } from '../access';
import { updateRequest } from '../request-changes';
import { assertNotOwnedByColleague, loadDisplayName, requireTransition } from './guards';

/** Compare-and-set on the owner: of two simultaneous calls, the second is told who won. */
export async function takeRequest(
  work: UserWork,
  { requestId, previousExpertId }: { requestId: string; previousExpertId: string | null },
): Promise<void> {
  const previousRequest = await lockRequest(work, requestId);
  const status = requireTransition(work, previousRequest, 'take');
  const ownerId = previousRequest.assignedExpertId;
  if (ownerId === work.user.id) return;
  if (ownerId !== previousExpertId) await assertNotOwnedByColleague(work, previousRequest);

  const entry = ownerId
    ? { action: 'request.takenOver', details: { expertName: await loadDisplayName(work, ownerId) } }
    : { action: 'request.taken' };
  const changes = { status, assignedExpertId: work.user.id };
  const request = await updateRequest(work, previousRequest, changes, entry);
  await emitEvent(work, 'requestTaken', { request });
}
