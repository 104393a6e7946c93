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
import { prepareQuery } from '../../platform/database/prepared-query';
import { createValidationError } from '../../platform/errors';
import { emitEvent } from '../../platform/transaction';
import { addTimelineEvent, markRequestRead } from '../request-changes';
import { REQUEST_COLUMNS } from '../tables';
import { applyClockError } from './apply-clock-error';
import { requireTargetGroup } from './guards';

interface NewRequestRow extends Omit<RequestContent, 'patient'> {
  source: RequestRecord['source'];
  requesterId: string;
  patientId: string;
  now: Date;
}

const insertRequest = prepareQuery((db, row: NewRequestRow) =>
  db
    .insertInto('requests')
    .values({
      id: row.id,
      type: row.type,
      status: 'sent',
      urgency: row.urgency,
      source: row.source,
      consent: row.consent,
      requesterId: row.requesterId,
      targetGroupId: row.targetGroupId,
      patientId: row.patientId,
      question: row.question,
      history: row.history,
      diagnosis: row.diagnosis,
      stroke: row.stroke,
      derm: row.derm,
      version: 1,
      createdAt: row.now,
      updatedAt: row.now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning(REQUEST_COLUMNS),
);

export async function createRequest(
  work: UserWork,
  input: { request: RequestContent; attachments?: AttachmentDescriptor[] },
  source: RequestRecord['source'],
): Promise<void> {
  const stroke = input.request.stroke && applyClockError(work, input.request.stroke);
  const ruleErrors = findRequestRuleErrors({ ...input.request, stroke }, work.now);
  if (Object.keys(ruleErrors).length > 0) throw createValidationError(ruleErrors);
  const { patient, ...content } = input.request;
  const group = await requireTargetGroup(work, content.targetGroupId);
  if (!canGroupReceive(group.specialty, content.type)) {
    throw createValidationError({ targetGroupId: 'notAllowedForType' });
  }

  await ensurePatient(work, patient);
  const [request] = await insertRequest(work.db, {
    ...content,
    stroke,
    source,
    requesterId: work.user.id,
    patientId: patient.id,
    now: work.now,
  });
  if (!request) throw new ApiError(409, 'duplicateRequest', `Request ${content.id} already exists`);
  await linkAttachments(work, request, input.attachments);
  await markRequestRead(work, request.id, request.version);
  await addTimelineEvent(work, request, {
    action: 'request.created',
    details: { groupName: group.name },
  });
  await emitEvent(work, 'requestCreated', { request });
}
