import { attachmentRoutes } from '@tele/contract/attachments';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@tele/contract/common';
import type { TimerId } from '../../device/clock';
import type { LocalStore } from '../../sync/local-store';
import { outboxTable } from '../../sync/outbox/entry';
import type { SessionService } from '../../sync/user-session';
import { listKnownAttachments, type KnownAttachment } from './known-attachments';
import { selectionTable } from './selections';
import { attachmentTable } from './tables';

const DEBOUNCE_MS = SECOND_MS;
const RETRY_DELAY_MS = MINUTE_MS;
const REPORT_INTERVAL_MS = HOUR_MS;

function isClaimed({ requestId, record, uploadEntry }: KnownAttachment): boolean {
  const awaitsLink = requestId !== null && !record?.requestId;
  return awaitsLink || (uploadEntry !== undefined && uploadEntry.state !== 'rejected');
}

/** Changes whenever a new report could change something on the server. */
function computeFingerprint(store: LocalStore): string {
  return listKnownAttachments(store)
    .filter(({ record, uploadEntry }) => uploadEntry || !record?.requestId)
    .map((attachment) => [attachment.id, isClaimed(attachment), attachment.uploadEntry?.id])
    .join();
}

/** Tells the server which staged attachments this device's unsent work still needs. */
export const reportClaims: SessionService = ({ store, api, connection }, { clock }) => {
  let fingerprint = computeFingerprint(store);
  let timer: TimerId | undefined;
  let isWaitingForConnection = false;
  let isStopped = false;

  function scheduleReport(delayMs: number): void {
    if (timer !== undefined) clock.clearTimeout(timer);
    if (!isStopped) timer = clock.setTimeout(sendReport, delayMs);
  }

  function sendReport(): void {
    isWaitingForConnection = connection.getStatus() !== 'online';
    if (isWaitingForConnection) return;
    scheduleReport(REPORT_INTERVAL_MS);
    const attachmentIds = listKnownAttachments(store)
      .filter(isClaimed)
      .map(({ id }) => id);
    api
      .callRoute(attachmentRoutes.claimAttachments, { attachmentIds })
      .catch(() => scheduleReport(RETRY_DELAY_MS));
  }

  function scheduleReportIfChanged(): void {
    const previousFingerprint = fingerprint;
    fingerprint = computeFingerprint(store);
    if (fingerprint !== previousFingerprint) scheduleReport(DEBOUNCE_MS);
  }

  const subscriptions = [
    ...[attachmentTable, outboxTable, selectionTable].map((table) =>
      store.subscribe(table, scheduleReportIfChanged),
    ),
    connection.subscribe(() => {
      if (isWaitingForConnection) sendReport();
    }),
  ];
  sendReport();
  return () => {
    isStopped = true;
    if (timer !== undefined) clock.clearTimeout(timer);
    for (const unsubscribe of subscriptions) unsubscribe();
  };
};
