import { randomUUID } from 'node:crypto';
import { requestRoutes } from '@tele/contract/requests';
import sharp from 'sharp';
import { saveAttachment } from '../../app/src/features/attachments/save-attachment';
import { createEmptyDraft } from '../../app/src/features/requests/draft/request-draft';
import { draftTable, getRequestStream } from '../../app/src/features/requests/tables';
import { putRow } from '../../app/src/sync/tables';
import type { HeadlessApp } from '../support/headless-app';
import type { TestRegion } from '../support/region';
import { buildPatient, buildRequest } from '../support/requests';

// Each function returns the id of what it has saved on the device.

export async function saveDraft({ session }: HeadlessApp) {
  const draft = createEmptyDraft(randomUUID(), 'generic', [], new Date());
  await session.store.write([putRow(draftTable, draft.id, draft)]);
  return draft.id;
}

export async function queueRequest(region: TestRegion, { session }: HeadlessApp) {
  const request = buildRequest(region);
  const stream = getRequestStream(request.id);
  await session.outbox.enqueueCommand(
    requestRoutes.createRequest,
    { request, attachments: [] },
    { stream },
  );
  return request.id;
}

export async function queuePhoto({ session }: HeadlessApp, draftId: string) {
  const image = sharp({ create: { width: 64, height: 48, channels: 3, background: 'tan' } });
  const descriptor = {
    id: randomUUID(),
    kind: 'photo',
    sourcePatient: buildPatient(),
    capturedAt: new Date().toISOString(),
    photoView: null,
    fileName: null,
  } as const;
  const bytes = new Uint8Array(await image.jpeg().toBuffer());
  await saveAttachment(session, { descriptor, bytes }, { requestId: draftId });
  return descriptor.id;
}
