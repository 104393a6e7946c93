import { SECOND_MS } from '@tele/contract/common';
import { uniqBy } from 'es-toolkit/array';
import { createActor, type Actor } from 'xstate';
import type { Clock, TimerId } from '../../device/clock';
import type { ApiClient } from '../api-client';
import type { Connection } from '../connection';
import { cursorTable, type Feed } from '../feed';
import type { LocalStore } from '../local-store';
import { deleteRow, putRow, type RowChange } from '../tables';
import type { Uploader } from '../uploads/uploader';
import { deliveryMachine } from './delivery-machine';
import {
  isPendingEntry,
  outboxTable,
  sortEntries,
  type DeliveryProgress,
  type OutboxEntry,
} from './entry';
import { sendCommand } from './send-command';

export interface OutboxDependencies {
  store: LocalStore;
  api: ApiClient;
  feed: Feed;
  connection: Connection;
  uploader: Uploader;
  clock: Clock;
}

const FAILED_WRITE_RETRY_MS = 5 * SECOND_MS;

/** Keeps one delivery running for the first unsent entry of each stream. */
export class OutboxDispatcher {
  private readonly deliveries = new Map<string, Actor<typeof deliveryMachine>>();
  private subscriptions: (() => void)[] = [];
  private timeoutTimer: TimerId | undefined;
  private isRunning = false;

  constructor(private readonly dependencies: OutboxDependencies) {}

  start(): void {
    const { store, connection } = this.dependencies;
    this.isRunning = true;
    this.subscriptions = [
      store.subscribe(outboxTable, () => this.reconcile()),
      store.subscribe(cursorTable, () => this.deleteCompletedEntries()),
      connection.subscribe((status) => {
        if (status === 'online') for (const id of this.deliveries.keys()) this.retryNow(id);
      }),
    ];
    this.reconcile();
  }

  stop(): void {
    this.isRunning = false;
    for (const unsubscribe of this.subscriptions.splice(0)) unsubscribe();
    for (const delivery of this.deliveries.values()) delivery.stop();
    if (this.timeoutTimer !== undefined) this.dependencies.clock.clearTimeout(this.timeoutTimer);
  }

  retryNow(entryId: string): void {
    const delivery = this.deliveries.get(entryId);
    if (delivery?.getSnapshot().status === 'active') delivery.send({ type: 'retryNow' });
  }

  private reconcile(): void {
    const entries = sortEntries(this.dependencies.store.listRows(outboxTable));
    const unsentEntries = entries.filter(
      (entry) => isPendingEntry(entry) || entry.state === 'failed',
    );
    const streamHeads = uniqBy(unsentEntries, (entry) => entry.stream).filter(
      (entry) => isPendingEntry(entry) && this.getRemainingMs(entry) > 0,
    );

    for (const [entryId, delivery] of this.deliveries) {
      if (streamHeads.some((entry) => entry.id === entryId)) continue;
      delivery.stop();
      this.deliveries.delete(entryId);
    }
    for (const entry of streamHeads) {
      if (!this.deliveries.has(entry.id)) this.startDelivery(entry);
    }
    this.enforceTimeouts(entries.filter(isPendingEntry));
    this.deleteCompletedEntries();
  }

  private startDelivery(entry: OutboxEntry): void {
    const delivery = createActor(deliveryMachine, {
      clock: this.dependencies.clock,
      input: { ...entry, send: (signal) => sendCommand(this.dependencies, entry, signal) },
    });
    this.deliveries.set(entry.id, delivery);
    delivery.subscribe(({ context: { state, attempts, lastError, resultCursor } }) =>
      this.saveProgress(entry.id, { state, attempts, lastError, resultCursor }),
    );
    delivery.start();
  }

  private getRemainingMs({ queuedAtMs, retryPolicy }: OutboxEntry): number {
    return queuedAtMs + (retryPolicy.timeoutMs ?? Infinity) - this.dependencies.clock.now();
  }

  private enforceTimeouts(pendingEntries: OutboxEntry[]): void {
    const { clock } = this.dependencies;
    let nextTimeoutMs = Infinity;
    for (const entry of pendingEntries) {
      const remainingMs = this.getRemainingMs(entry);
      if (remainingMs <= 0) this.saveProgress(entry.id, { state: 'failed' });
      else nextTimeoutMs = Math.min(nextTimeoutMs, remainingMs);
    }
    if (this.timeoutTimer !== undefined) clock.clearTimeout(this.timeoutTimer);
    if (nextTimeoutMs < Infinity) {
      this.timeoutTimer = clock.setTimeout(() => this.reconcile(), nextTimeoutMs);
    }
  }

  private saveProgress(entryId: string, progress: Partial<DeliveryProgress>): void {
    this.writeWithRetry(() => {
      const entry = this.dependencies.store.getRow(outboxTable, entryId);
      if (!entry || !isPendingEntry(entry)) return [];
      return [putRow(outboxTable, entryId, { ...entry, ...progress })];
    });
  }

  private deleteCompletedEntries(): void {
    this.writeWithRetry(() =>
      this.dependencies.store
        .listRows(outboxTable)
        .filter((entry) => this.isCompleted(entry))
        .map((entry) => deleteRow(outboxTable, entry.id)),
    );
  }

  private isCompleted({ state, isBackground, resultCursor }: OutboxEntry): boolean {
    if (state === 'rejected') return isBackground;
    const cursor = this.dependencies.feed.getCursor();
    if (state !== 'sent' || !cursor || !resultCursor) return false;
    return cursor.epoch !== resultCursor.epoch || cursor.sequence >= resultCursor.sequence;
  }

  /** A failed write, as on a full disk, would otherwise stall its stream until a restart. */
  private writeWithRetry(buildChanges: () => RowChange[]): void {
    const { store, clock } = this.dependencies;
    if (!this.isRunning) return;
    store.write(buildChanges).catch(() => {
      clock.setTimeout(() => this.writeWithRetry(buildChanges), FAILED_WRITE_RETRY_MS);
    });
  }
}
