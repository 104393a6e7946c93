import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@tele/contract/common';
import { newReplySchema, requestContentSchema, type RequestContent } from '@tele/contract/requests';
import { mapValues } from 'es-toolkit/object';
import type { UnitOfWork, UserWork } from '../../server/src/platform/context';
import { addReply } from '../../server/src/requests/commands/add-reply';
import { createRequest } from '../../server/src/requests/commands/create-request';
import { openRequest } from '../../server/src/requests/commands/open-request';
import type { StandIns } from '../stand-ins';
import { sampleCases, type CaseName, type SampleCase } from './cases';
import { sampleAccounts, type AccountName } from './directory';
import type { SampleIds } from './insert-directory';

const MINUTES_BETWEEN_REPLIES = 4;
const MINUTES_FROM_ONSET_TO_ALERT = 50;

export type SampleRequests = Record<CaseName, RequestContent>;

export interface SampleRegion {
  work: UnitOfWork;
  ids: SampleIds;
  requests: SampleRequests;
  standIns: StandIns;
}

/** Makes `work` the action of a sample account, `minutesAgo` in the past. */
export function createSampleWork(
  work: UnitOfWork,
  ids: SampleIds,
  account: AccountName,
  minutesAgo = 0,
): UserWork {
  const now = new Date(work.now.getTime() - minutesAgo * MINUTE_MS);
  const establishmentId = ids.establishmentIds[sampleAccounts[account].establishment];
  return { ...work, now, deviceAt: now, user: { id: ids.userIds[account], establishmentId } };
}

/** Replays each case through the real commands, so that it has a true timeline. */
export async function insertSampleCases(work: UnitOfWork, ids: SampleIds): Promise<SampleRequests> {
  const requests = mapValues(sampleCases, (sample) => buildRequest(sample, ids, work.now));
  for (const [name, sample] of Object.entries(sampleCases) as [CaseName, SampleCase][]) {
    const request = requests[name];
    await createRequest(
      createSampleWork(work, ids, sample.requester, sample.minutesAgo),
      { request },
      'app',
    );
    for (const [index, { author, ...content }] of (sample.replies ?? []).entries()) {
      const minutesAgo = sample.minutesAgo - (index + 1) * MINUTES_BETWEEN_REPLIES;
      const authorWork = createSampleWork(work, ids, author, minutesAgo);
      const reply = newReplySchema.parse({ ...content, id: randomUUID() });
      await openRequest(authorWork, { requestId: request.id, version: index + 1 });
      await addReply(authorWork, { requestId: request.id, reply });
    }
  }
  return requests;
}

function buildRequest(sample: SampleCase, ids: SampleIds, now: Date): RequestContent {
  const isStroke = sample.type === 'stroke';
  const onsetMs = now.getTime() - (sample.minutesAgo + MINUTES_FROM_ONSET_TO_ALERT) * MINUTE_MS;
  const stroke = {
    onsetAt: new Date(onsetMs).toISOString(),
    onsetKind: 'witnessed',
    nihss: sample.nihss,
    anticoagulant: 'no',
  };
  return requestContentSchema.parse({
    ...sample,
    id: randomUUID(),
    patient: { ...sample.patient, id: randomUUID() },
    targetGroupId: ids.groupIds[sample.type],
    urgency: isStroke ? 'urgent' : 'routine',
    consent: isStroke ? 'emergency' : 'patient',
    stroke: isStroke ? stroke : null,
  });
}
