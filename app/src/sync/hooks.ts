import type { CommandInput, CommandRoute } from '@tele/contract/api';
import type { SharedDocumentType } from '@tele/contract/feed';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { createRequiredContext } from '../runtime/required-context';
import type { ConnectionStatus } from './connection-machine';
import { cursorTable, documentTable } from './feed';
import { filterEntriesByRoute, outboxTable, type OutboxEntry } from './outbox/entry';
import { serverContactTable } from './server-clock';
import type { Table } from './tables';
import type { UserSession } from './user-session';

export const [SessionProvider, useSession] = createRequiredContext<UserSession>('Session');

function useTableSubscription(table: Table<unknown>): (listener: () => void) => () => void {
  const { store } = useSession();
  return useCallback((listener) => store.subscribe(table, listener), [store, table]);
}

export function useRow<Value>(table: Table<Value>, id: string): Value | undefined {
  const { store } = useSession();
  return useSyncExternalStore(useTableSubscription(table), () => store.getRow(table, id));
}

export function useRows<Value>(table: Table<Value>): readonly Value[] {
  const { store } = useSession();
  return useSyncExternalStore(useTableSubscription(table), () => store.listRows(table));
}

export function useRowIds(table: Table<unknown>): string[] {
  // Only for its subscription.
  useRows(table);
  return useSession().store.listRowIds(table);
}

/** False from sign-in until the first snapshot, while the cache is empty. */
export function useHasSynced(): boolean {
  const { feed } = useSession();
  return useSyncExternalStore(
    useTableSubscription(cursorTable),
    () => feed.getCursor() !== undefined,
  );
}

export function useSharedDocument<Value>(type: SharedDocumentType<Value>): Value | undefined {
  return useRow(documentTable, type.name) as Value | undefined;
}

/** The commands of `route` whose effects are not yet in the store, oldest first. */
export function useOutboxEntries<R extends CommandRoute>(route: R): OutboxEntry<CommandInput<R>>[] {
  const { store } = useSession();
  // The array keeps its identity while other routes' entries change, as they do on each opening.
  const selectEntries = useShallow((entries: readonly OutboxEntry[]) =>
    filterEntriesByRoute(entries, route),
  );
  return useSyncExternalStore(useTableSubscription(outboxTable), () =>
    selectEntries(store.listRows(outboxTable)),
  );
}

export function useConnectionStatus(): ConnectionStatus {
  const { connection } = useSession();
  const subscribe = useCallback(
    (listener: () => void) => connection.subscribe(listener),
    [connection],
  );
  return useSyncExternalStore(subscribe, () => connection.getStatus());
}

/** The estimated server time, updated every `intervalMs` and when the estimate is corrected. */
export function useServerTime(intervalMs: number): Date {
  const { feed, store } = useSession();
  const [now, setNow] = useState(() => feed.getServerTime());
  useEffect(() => {
    const updateNow = (): void => setNow(feed.getServerTime());
    const timer = setInterval(updateNow, intervalMs);
    const unsubscribe = store.subscribe(serverContactTable, updateNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [feed, store, intervalMs]);
  return now;
}
