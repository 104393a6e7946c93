import { MINUTE_MS } from '@tele/contract/common';
import type { TimerId } from '../../device/clock';
import { outboxTable } from '../../sync/outbox/entry';
import type { SessionService, UserSession } from '../../sync/user-session';
import {
  buildItemDeletions,
  discardRoundItem,
  mergeRoundItems,
  roundItemTable,
} from './round-items';

/** Wipes each item and its unused photos at its deadline, offline too. */
export const expireRoundItems: SessionService = (session, { clock }) => {
  let timer: TimerId;
  function checkDeadlines(): void {
    timer = clock.setTimeout(checkDeadlines, MINUTE_MS);
    // A failed write is repeated at the next check.
    deleteExpiredItems(session).catch(() => undefined);
  }
  checkDeadlines();
  return () => clock.clearTimeout(timer);
};

async function deleteExpiredItems(session: UserSession): Promise<void> {
  const { store, feed } = session;
  const items = mergeRoundItems(store.listRows(roundItemTable), store.listRows(outboxTable));
  for (const { id, expiresAt } of items) {
    if (new Date(expiresAt) > feed.getServerTime()) continue;
    // The server audits the expiry of the items that it holds, and must be told of the others.
    if (store.getRow(roundItemTable, id)) await store.write(() => buildItemDeletions(store, id));
    else await discardRoundItem(session, id, 'expired');
  }
}
