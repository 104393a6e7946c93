import type { CommandInput, CommandRoute } from '@tele/contract/api';
import { v4 as generateUuid } from 'uuid';
import { deleteRow, putRow, type RowChange } from '../tables';
import { OutboxDispatcher, type OutboxDependencies } from './dispatcher';
import { DEFAULT_RETRY_POLICY, outboxTable, type OutboxEntry, type RetryPolicy } from './entry';

export interface EnqueueOptions {
  /** Such as `request/<id>`. Order holds within a stream, and streams never wait for each other. */
  stream: string;
  retryPolicy?: RetryPolicy;
  /** The user cannot see a background entry to retry it, so it never runs out of attempts. */
  isBackground?: boolean;
  /** The command is sent even if it cannot be saved first, as on a full disk. */
  isUrgent?: boolean;
  /** Saved atomically with the entry, such as the deletion of the draft that it came from. */
  relatedChanges?: RowChange[];
}

/** The only path of a clinical write to the server. */
export class Outbox {
  private readonly dispatcher: OutboxDispatcher;

  constructor(private readonly dependencies: OutboxDependencies) {
    this.dispatcher = new OutboxDispatcher(dependencies);
  }

  start(): void {
    this.dispatcher.start();
  }

  stop(): void {
    this.dispatcher.stop();
  }

  /** Resolves when the command is saved on the device. Sending continues in the background. */
  enqueueCommand<R extends CommandRoute>(
    route: R,
    input: CommandInput<R>,
    options: EnqueueOptions,
  ): Promise<void> {
    const { store, feed, clock } = this.dependencies;
    const { stream, retryPolicy = DEFAULT_RETRY_POLICY, isBackground = false } = options;
    const buildChanges = (): RowChange[] => {
      const lastSequence = Math.max(0, ...store.listRows(outboxTable).map((row) => row.sequence));
      const entry: OutboxEntry = {
        id: generateUuid(),
        routeName: route.name,
        input,
        stream,
        sequence: lastSequence + 1,
        retryPolicy: isBackground ? { ...retryPolicy, maxAttempts: undefined } : retryPolicy,
        isBackground,
        state: 'queued',
        attempts: 0,
        ...feed.serverClock.createTimestamp(),
        queuedAtMs: clock.now(),
      };
      return [
        ...(options.relatedChanges ?? []),
        // A failed entry would hold the new one back indefinitely.
        ...(isBackground ? [] : this.buildRequeueChanges(stream)),
        putRow(outboxTable, entry.id, entry),
      ];
    };
    // An earlier entry's backoff would otherwise delay the user's action by up to 10 minutes.
    if (!isBackground) this.retryQueuedEntries(stream);
    return options.isUrgent ? store.writeOrDefer(buildChanges) : store.write(buildChanges);
  }

  /** Resumes the entry's stream now. Its failed entries get a new set of attempts. */
  retryEntry({ stream }: Pick<OutboxEntry, 'stream'>): Promise<void> {
    this.retryQueuedEntries(stream);
    return this.dependencies.store.writeOrDefer(() => this.buildRequeueChanges(stream));
  }

  /** Stops sending the entry. An earlier attempt may already have reached the server. */
  removeEntry(entryId: string, relatedChanges: RowChange[] = []): Promise<void> {
    return this.dependencies.store.write([deleteRow(outboxTable, entryId), ...relatedChanges]);
  }

  private retryQueuedEntries(stream: string): void {
    for (const entry of this.dependencies.store.listRows(outboxTable)) {
      if (entry.stream === stream && entry.state === 'queued') this.dispatcher.retryNow(entry.id);
    }
  }

  private buildRequeueChanges(stream: string): RowChange[] {
    const { store, clock } = this.dependencies;
    const reset = { state: 'queued', attempts: 0, queuedAtMs: clock.now() } as const;
    return store
      .listRows(outboxTable)
      .filter((entry) => entry.stream === stream && entry.state === 'failed')
      .map((entry) => putRow(outboxTable, entry.id, { ...entry, ...reset }));
  }
}
