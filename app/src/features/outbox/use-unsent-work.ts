import { useRows } from '../../sync/hooks';
import { isUnsentWork, outboxTable, sortEntries, type OutboxEntry } from '../../sync/outbox/entry';

/** Oldest first. */
export function useUnsentWork(): OutboxEntry[] {
  return sortEntries(useRows(outboxTable).filter(isUnsentWork));
}
