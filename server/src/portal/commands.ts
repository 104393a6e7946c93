import { randomUUID } from 'node:crypto';
import type { Route } from '@tele/contract/api';
import type { AttachmentDescriptor } from '@tele/contract/attachments';
import type { Patient } from '@tele/contract/patients';
import type { PortalAttachment, PortalRequest, portalRoutes } from '@tele/contract/portal';
import { newReplySchema } from '@tele/contract/requests';
import { executeCommandOnce } from '../platform/commands';
import type { UserWork } from '../platform/context';
import { runTransaction } from '../platform/transaction';
import { addReply } from '../requests/commands/add-reply';
import { createRequest } from '../requests/commands/create-request';
import { loadRequestRecord } from '../requests/request-records';
import { loadFiledRequester, loadNamedRequester } from './access';
import { auditPortalAction, type PortalCall } from './portal-route';
import { readPortalRequest } from './queries';

export async function filePortalRequest(
  call: PortalCall<typeof portalRoutes.filePortalRequest>,
): Promise<PortalRequest> {
  const { portal, now, input } = call;
  const { requestId } = input;
  const requester = await loadNamedRequester(call, input.requesterIdentifier);
  // Each request gets its own patient record, so a portal cannot reach one that the app made.
  const patient = { ...input.request.patient, id: randomUUID() };
  const request = { ...input.request, id: requestId, patient };
  const attachments = buildDescriptors(input.attachments, patient, now);

  await runPortalCommand(call, requester, requestId, async (work) => {
    await createRequest(work, { request, attachments }, 'portal');
    await work.db.insertInto('portalRequests').values({ requestId, portalId: portal.id }).execute();
    await auditPortalAction(
      { ...work, portal },
      { action: 'portalRequest.filed', requestId, patientId: patient.id },
    );
  });
  return readPortalRequest(call, requestId);
}

export async function addPortalInformation(
  call: PortalCall<typeof portalRoutes.addPortalInformation>,
): Promise<PortalRequest> {
  const { db, portal, now, input } = call;
  const { requestId, replyId, text } = input;
  const requester = await loadFiledRequester(call, requestId);
  const { patient } = await loadRequestRecord({ db, now, userId: requester.id }, requestId);
  const reply = newReplySchema.parse({ id: replyId, kind: 'info', text });
  const attachments = buildDescriptors(input.attachments, patient, now);

  await runPortalCommand(call, requester, replyId, async (work) => {
    await addReply(work, { requestId, reply, attachments });
    await auditPortalAction(
      { ...work, portal },
      { action: 'portalInfo.added', requestId, patientId: patient.id },
    );
  });
  return readPortalRequest(call, requestId);
}

/** Runs `execute` as `requester` in one transaction, at most once for each `commandId`. */
async function runPortalCommand(
  { context, portal, input }: PortalCall<Route>,
  requester: UserWork['user'],
  commandId: string,
  execute: (work: UserWork) => Promise<void>,
): Promise<void> {
  const command = { name: `portal/${portal.id}`, input: { ...input, commandId } };
  await runTransaction(context, (unitOfWork) => {
    const work = { ...unitOfWork, user: requester, deviceAt: null };
    return executeCommandOnce(work, command, () => execute(work));
  });
}

function buildDescriptors(
  attachments: PortalAttachment[],
  sourcePatient: Patient,
  now: Date,
): AttachmentDescriptor[] {
  return attachments.map(({ capturedAt = now.toISOString(), ...attachment }) => ({
    ...attachment,
    capturedAt,
    sourcePatient,
    roundItemId: null,
  }));
}
