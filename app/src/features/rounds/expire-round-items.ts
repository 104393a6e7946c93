import { MINUTE_MS } from '@tele/contract/common';
import type { RoundItem } from '@tele/contract/rounds';
import type { TimerId } from '../../device/clock';
import { outboxTable } from '../../sync/outbox/entry';
import type { SessionService, UserSession } from '../../sync/user-session';
import {
  buildItemDeletions,
  discardRoundItem,
  listItemEntries,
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
  const { store } = session;
  for (const item of mergeRoundItems(store.listRows(roundItemTable), store.listRows(outboxTable))) {
    if (!isCertainlyExpired(session, item)) continue;
    const { id } = item;
    // The server audits the expiry of the items that it holds, and must be told of the others.
    if (store.getRow(roundItemTable, id)) await store.write(() => buildItemDeletions(store, id));
    else await discardRoundItem(session, id, 'expired');
  }
}

function isCertainlyExpired({ store, feed }: UserSession, item: RoundItem): boolean {
  // An unsent item's deadline can come from an estimate that has since been corrected.
  const entryTimes = listItemEntries(store, item.id).map((entry) =>
    feed.serverClock.extrapolateTimestamp(entry),
  );
  return [feed.serverClock.getLowerBound(), ...entryTimes].every(
    (now) => now >= new Date(item.expiresAt),
  );
}
