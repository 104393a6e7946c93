import { SECOND_MS } from '@tele/contract/common';
import { uniqBy } from 'es-toolkit/array';
import { createActor, type Actor } from 'xstate';
import type { Clock, TimerId } from '../../device/clock';
import { cursorTable } from '../feed';
import type { LocalStore } from '../local-store';
import { deleteRow, putRow, type RowChange } from '../tables';
import { deliveryMachine } from './delivery-machine';
import {
  isPendingEntry,
  outboxTable,
  sortEntries,
  type DeliveryProgress,
  type OutboxEntry,
} from './entry';
import { sendCommand, type SendDependencies } from './send-command';

export interface OutboxDependencies extends SendDependencies {
  store: LocalStore;
  clock: Clock;
}

/** The probe covers an outage whose end does not change the connection's status. */
const PROBE_INTERVAL_MS = 10 * SECOND_MS;

type Delivery = Actor<typeof deliveryMachine>;

/** Keeps one delivery running for the first unsent entry of each stream. */
export class OutboxDispatcher {
  private readonly deliveries = new Map<string, Delivery>();
  private subscriptions: (() => void)[] = [];
  private timeoutTimer: TimerId | undefined;
  private probeTimer: TimerId | undefined;

  constructor(private readonly dependencies: OutboxDependencies) {}

  start(): void {
    const { store, connection } = this.dependencies;
    this.subscriptions = [
      store.subscribe(outboxTable, () => this.reconcile()),
      store.addTrigger([outboxTable, cursorTable], () => this.buildCompletedDeletions()),
      connection.subscribe((status) => {
        if (status === 'online') for (const id of this.deliveries.keys()) this.retryNow(id);
      }),
    ];
    this.reconcile();
    this.scheduleProbe();
  }

  stop(): void {
    for (const unsubscribe of this.subscriptions.splice(0)) unsubscribe();
    for (const delivery of this.deliveries.values()) delivery.stop();
    this.deliveries.clear();
    for (const timer of [this.timeoutTimer, this.probeTimer]) {
      if (timer !== undefined) this.dependencies.clock.clearTimeout(timer);
    }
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

  private scheduleProbe(): void {
    this.probeTimer = this.dependencies.clock.setTimeout(() => {
      this.scheduleProbe();
      void this.resumeWaitingDeliveries();
    }, PROBE_INTERVAL_MS);
  }

  private async resumeWaitingDeliveries(): Promise<void> {
    if (this.listWaitingDeliveries().length === 0) return;
    if (!(await this.dependencies.connection.checkReachability())) return;
    for (const delivery of this.listWaitingDeliveries()) delivery.send({ type: 'retryNow' });
  }

  private listWaitingDeliveries(): Delivery[] {
    return [...this.deliveries.values()].filter((delivery) =>
      delivery.getSnapshot().matches('waitingForConnection'),
    );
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
    const { store } = this.dependencies;
    void store.writeOrDefer(() => {
      const entry = store.getRow(outboxTable, entryId);
      if (!entry || !isPendingEntry(entry)) return [];
      return [putRow(outboxTable, entryId, { ...entry, ...progress })];
    });
  }

  private buildCompletedDeletions(): RowChange[] {
    return this.dependencies.store
      .listRows(outboxTable)
      .filter((entry) => this.isCompleted(entry))
      .map((entry) => deleteRow(outboxTable, entry.id));
  }

  private isCompleted({ state, isBackground, resultCursor }: OutboxEntry): boolean {
    if (state === 'rejected') return isBackground;
    const cursor = this.dependencies.feed.getCursor();
    if (state !== 'sent' || !cursor || !resultCursor) return false;
    return cursor.epoch !== resultCursor.epoch || cursor.sequence >= resultCursor.sequence;
  }
}
