import { ApiError } from '@tele/contract/api';
import type { AttachmentDescriptor } from '@tele/contract/attachments';
import {
  canGroupReceive,
  findRequestRuleErrors,
  type RequestContent,
  type RequestRecord,
} from '@tele/contract/requests';
import { linkAttachments } from '../../attachments/link-attachments';
import { ensurePatient } from '../../patients/commands';
import type { UserWork } from '../../platform/context';
import { createValidationError } from '../../platform/errors';
import { emitEvent } from '../../platform/transaction';
import { addTimelineEvent, markRequestRead } from '../request-changes';
import { requireTargetGroup } from './guards';

export async function createRequest(
  work: UserWork,
  input: { request: RequestContent; attachments?: AttachmentDescriptor[] },
  source: RequestRecord['source'],
): Promise<void> {
  const ruleErrors = findRequestRuleErrors(input.request, work.now);
  if (Object.keys(ruleErrors).length > 0) throw createValidationError(ruleErrors);
  const { patient, ...content } = input.request;
  const group = await requireTargetGroup(work, content.targetGroupId);
  if (!canGroupReceive(group.specialty, content.type)) {
    throw createValidationError({ targetGroupId: 'notAllowedForType' });
  }

  await ensurePatient(work, patient);
  const request = await work.db
    .insertInto('requests')
    .values({
      ...content,
      source,
      status: 'sent',
      requesterId: work.user.id,
      patientId: patient.id,
      version: 1,
      createdAt: work.now,
      updatedAt: work.now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(
      () => new ApiError(409, 'duplicateRequest', `Request ${content.id} already exists`),
    );
  await linkAttachments(work, request, input.attachments);
  await markRequestRead(work, request.id, request.version);
  await addTimelineEvent(work, request, {
    action: 'request.created',
    details: { groupName: group.name },
  });
  await emitEvent(work, 'requestCreated', { request });
}
