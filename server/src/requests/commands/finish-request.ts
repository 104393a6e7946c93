import { isCloseReasonRequired } from '@tele/contract/requests';
import type { UserWork } from '../../platform/context';
import { createValidationError } from '../../platform/errors';
import { emitEvent } from '../../platform/transaction';
import { lockRequest } from '../access';
import { updateRequest } from '../request-changes';
import { assertNotOwnedByColleague, requireTransition } from './guards';

export async function closeRequest(
  work: UserWork,
  { requestId, reason }: { requestId: string; reason: string },
): Promise<void> {
  const previousRequest = await lockRequest(work, requestId);
  const status = requireTransition(work, previousRequest, 'close');
  await assertNotOwnedByColleague(work, previousRequest);
  if (reason === '' && isCloseReasonRequired(previousRequest.status)) {
    throw createValidationError({ reason: 'required' });
  }
  const changes = { status, closeReason: reason || null };
  const request = await updateRequest(work, previousRequest, changes, { action: 'request.closed' });
  await emitEvent(work, 'requestFinished', { request });
}

export async function cancelRequest(
  work: UserWork,
  { requestId }: { requestId: string },
): Promise<void> {
  const previousRequest = await lockRequest(work, requestId);
  const status = requireTransition(work, previousRequest, 'cancel');
  const entry = { action: 'request.cancelled' };
  const request = await updateRequest(work, previousRequest, { status }, entry);
  await emitEvent(work, 'requestFinished', { request });
}
