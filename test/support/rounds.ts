import { randomUUID } from 'node:crypto';
import type { RoundItemContent } from '@tele/contract/rounds';
import { saveRoundItem } from '../../app/src/features/rounds/round-items';
import { savePhoto } from './attachments';
import type { HeadlessApp } from './headless-app';
import { buildPatient } from './requests';

export function buildRoundItem(nowMs = Date.now()): RoundItemContent {
  return {
    id: randomUUID(),
    patient: buildPatient(),
    note: 'Left heel',
    createdAt: new Date(nowMs).toISOString(),
  };
}

export async function createItemWithPhoto(app: HeadlessApp) {
  const item = buildRoundItem(app.session.feed.getServerTime().getTime());
  await saveRoundItem(app.session, item);
  return { item, photo: await savePhoto(app, item.patient, { roundItemId: item.id }) };
}
