import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@tele/contract/common';
import type { Patient } from '@tele/contract/patients';
import {
  isDermatologyType,
  newReplySchema,
  requestContentSchema,
  requestRoutes,
  type ReplyKind,
  type RequestContent,
} from '@tele/contract/requests';
import type { TestRegion } from './region';
import type { UserClient } from './user-client';

export function buildPatient(overrides: Partial<Patient> = {}): Patient {
  return {
    id: randomUUID(),
    lastName: 'Lebœuf',
    firstName: 'Hélène',
    birthDate: '1950-01-01',
    sex: 'F',
    localId: null,
    isProvisional: false,
    ...overrides,
  };
}

/** A valid request to the sample group of its type. */
export function buildRequest(
  region: Pick<TestRegion, 'groupIds'>,
  overrides: Partial<RequestContent> = {},
): RequestContent {
  const { type = 'generic' } = overrides;
  const onsetAt = new Date(Date.now() - HOUR_MS).toISOString();
  const request = requestContentSchema.parse({
    id: randomUUID(),
    type,
    targetGroupId: region.groupIds[type],
    urgency: type === 'stroke' ? 'urgent' : 'routine',
    consent: 'patient',
    patient: buildPatient(),
    question: 'Should the treatment change?',
    stroke:
      type === 'stroke'
        ? { onsetAt, onsetKind: 'witnessed', nihss: 12, anticoagulant: 'no' }
        : null,
    derm: isDermatologyType(type) ? { site: 'Left shin', durationDays: 21, evolving: true } : null,
  });
  return { ...request, ...overrides };
}

export function buildReply(kind: ReplyKind, text = `Text of the ${kind}`) {
  return newReplySchema.parse({
    id: randomUUID(),
    kind,
    text,
    conclusion: kind === 'opinion' ? 'advice' : null,
  });
}

export async function sendRequest(
  region: Pick<TestRegion, 'groupIds'>,
  requester: UserClient,
  overrides: Partial<RequestContent> = {},
) {
  const request = buildRequest(region, overrides);
  await requester.sendCommand(requestRoutes.createRequest, { request });
  return request;
}

export function sendReply(author: UserClient, requestId: string, kind: ReplyKind, text?: string) {
  return author.sendCommand(requestRoutes.addReply, { requestId, reply: buildReply(kind, text) });
}

export function readRequest(reader: UserClient, requestId: string) {
  return reader.callRoute(requestRoutes.getRequest, { requestId });
}
