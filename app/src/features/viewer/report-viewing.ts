import { viewerRoutes } from '@tele/contract/viewer';
import type { UserSession } from '../../sync/user-session';

/** It goes through the outbox, because slices that are already loaded can be viewed offline. */
export function reportViewing({ outbox }: UserSession, attachmentId: string): void {
  const options = { stream: `viewing/${attachmentId}`, isBackground: true };
  // A full disk must not hide a scan. The server has already audited its download.
  outbox
    .enqueueCommand(viewerRoutes.recordSeriesViewing, { attachmentId }, options)
    .catch(() => undefined);
}
