import { DAY_MS } from '@tele/contract/common';
import { conversationRecordType, type Conversation } from '@tele/contract/messages';
import type { Restore } from '@tele/contract/operations';
import { formatPatientInitials } from '@tele/contract/patients';
import { requestRecordType, type RequestRecord } from '@tele/contract/requests';
import { orderBy, uniqBy } from 'es-toolkit/array';
import { defineLocalTable, getFeedTable, putRow, SINGLE_ROW_ID } from '../../sync/tables';
import type { UserSession } from '../../sync/user-session';

/** Something that the server had confirmed to this device. It holds no clinical text. */
export interface KnownActivity {
  /** A patient's initials and birth year, or the name of a conversation. */
  subject: string;
  /** A timeline action, or null for messages. */
  action: string | null;
  at: string;
}

const RETENTION_MS = 30 * DAY_MS;
const MAX_ENTRIES = 1000;

export const knownActivityTable = defineLocalTable<KnownActivity[]>('knownActivity');

/**
 * A restore ends the session, which clears the cache before the device can learn of the restore.
 * This outline of the cache survives, so that the user can be told what the server has lost.
 */
export function recordActivityOnCacheClear({ store, feed, userId }: UserSession): () => void {
  store.addCacheClearListener(() => {
    const retentionStart = new Date(feed.getServerTime().getTime() - RETENTION_MS).toISOString();
    const entries = [
      ...(store.getRow(knownActivityTable, SINGLE_ROW_ID) ?? []),
      ...store.listRows(getFeedTable(requestRecordType)).flatMap(outlineRequest),
      ...store
        .listRows(getFeedTable(conversationRecordType))
        .map((conversation) => outlineConversation(conversation, userId)),
    ].filter(({ at }) => at > retentionStart);
    const distinctEntries = uniqBy(entries, (entry) => JSON.stringify(entry));
    return [
      putRow(
        knownActivityTable,
        SINGLE_ROW_ID,
        orderBy(distinctEntries, ['at'], ['asc']).slice(-MAX_ENTRIES),
      ),
    ];
  });
  // The listener must outlive this service, because sign-out clears the cache after stopping it.
  return () => {};
}

export function isLostActivity({ at }: KnownActivity, restores: Restore[]): boolean {
  return restores.some(({ backupAt, restoredAt }) => backupAt < at && at < restoredAt);
}

function outlineRequest({ patient, timeline }: RequestRecord): KnownActivity[] {
  const subject = formatPatientInitials(patient);
  return timeline
    .filter(({ action }) => action !== 'request.opened')
    .map(({ action, at }) => ({ subject, action, at }));
}

function outlineConversation(
  { title, participants, lastMessageAt }: Conversation,
  userId: string,
): KnownActivity {
  const subject = title ?? participants.find(({ id }) => id !== userId)?.displayName ?? '';
  return { subject, action: null, at: lastMessageAt };
}
