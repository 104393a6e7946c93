import { randomUUID } from 'node:crypto';
import { portalRoutes } from '@tele/contract/portal';
import type { RequestContent } from '@tele/contract/requests';
import { omit } from 'es-toolkit/object';
import { createPortalClient, type PortalClient } from '../../dev/portal/portal-client';
import type { TestRegion } from './region';
import { buildRequest } from './requests';
import type { UserClient } from './user-client';

export type TestPortal = Awaited<ReturnType<typeof registerPortal>>;

/** Creates a portal and its key as an administrator does, and returns its client. */
export async function registerPortal(region: Pick<TestRegion, 'url'>, admin: UserClient) {
  const portalId = randomUUID();
  await admin.callRoute(portalRoutes.savePortal, { portalId, name: 'City portal' });
  const { keyId, key } = await admin.callRoute(portalRoutes.createPortalKey, { portalId });
  return { ...createPortalClient(region.url, key), portalId, keyId, key };
}

/** The input of `filePortalRequest` for the account `gp`, with one declared photo. */
export function buildFiling(
  region: Pick<TestRegion, 'groupIds'>,
  overrides: Partial<RequestContent> = {},
) {
  const { id: requestId, patient, ...content } = buildRequest(region, overrides);
  return {
    requestId,
    requesterIdentifier: 'gp',
    request: { ...content, patient: omit(patient, ['id']) },
    attachments: [{ id: randomUUID(), kind: 'photo' as const }],
  };
}

export async function fileRequest(
  region: Pick<TestRegion, 'groupIds'>,
  portal: PortalClient,
  overrides: Partial<RequestContent> = {},
) {
  const filing = buildFiling(region, overrides);
  await portal.callRoute(portalRoutes.filePortalRequest, filing);
  return { requestId: filing.requestId, attachmentId: filing.attachments[0].id };
}
