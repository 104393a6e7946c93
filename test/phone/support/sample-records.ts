import { roundRoutes } from '@tele/contract/rounds';
import { insertSampleCases } from '../../../dev/sample/insert-cases';
import { insertSampleMessages } from '../../../dev/sample/insert-messages';
import { runTransaction } from '../../../server/src/platform/transaction';
import { attachSeries } from '../../support/archive';
import { sendPhotoRequest } from '../../support/attachments';
import type { TestRegion } from '../../support/region';
import { buildRoundItem } from '../../support/rounds';
import { signIn } from '../../support/user-client';
import { generateNumberedSeries } from '../../viewer/series';

export type SampleRecords = Awaited<ReturnType<typeof insertSampleRecords>>;

/** The sample cases and messages, with small images because the sample's own are slow to draw. */
export async function insertSampleRecords(region: TestRegion) {
  const { db, server, standIns } = region;
  const { stroke } = await runTransaction(server.context, async (work) => {
    const requests = await insertSampleCases(work, region);
    await insertSampleMessages({ work, ids: region, requests, standIns });
    return requests;
  });
  const requester = await signIn(region, 'emergency');
  const series = await attachSeries(region, requester, generateNumberedSeries(2));
  const { request, photo } = await sendPhotoRequest(region, requester);
  const roundItem = buildRoundItem();
  await requester.sendCommand(roundRoutes.saveRoundItem, { item: roundItem });
  const conversation = await db
    .selectFrom('conversations')
    .select('id')
    .where('title', '=', 'Stroke network')
    .executeTakeFirstOrThrow();

  return {
    strokeRequestId: stroke.id,
    patientId: stroke.patient.id,
    seriesId: series.attachmentId,
    dermRequestId: request.id,
    photoId: photo.id,
    roundItemId: roundItem.id,
    conversationId: conversation.id,
    userId: region.userIds.neurologist,
    groupId: region.groupIds.stroke,
    establishmentId: region.establishmentIds.localHospital,
  };
}
