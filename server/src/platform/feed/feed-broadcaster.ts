import { HEARTBEAT_INTERVAL_MS } from '@tele/contract/feed';
import { Mutex } from 'es-toolkit/promise';
import type { ServerContext } from '../context';
import { FeedTopic } from './feed-batch';
import { readSessionCursors, type FeedSubscriber } from './feed-subscriber';
import { readDocuments } from './read-feed';
import type { DocumentSource } from './sources';

/** Routes notifications and heartbeats to the sockets of this process. */
export class FeedBroadcaster {
  private readonly subscribersByUserId = new Map<string, Set<FeedSubscriber>>();
  private readonly heartbeatTimer: NodeJS.Timeout;
  private readonly documentsMutex = new Mutex();
  private documents: Record<string, unknown> | undefined;

  constructor(
    private readonly context: ServerContext,
    private readonly documentSources: DocumentSource[],
  ) {
    const logFailure = (err: unknown): void => context.logger.error({ err }, 'broadcast failed');
    context.bus.subscribe(FeedTopic.users, (userIds) => this.notifyUsers(userIds.split(',')));
    context.bus.subscribe(FeedTopic.documents, () => {
      this.broadcastDocuments().catch(logFailure);
    });
    this.heartbeatTimer = setInterval(() => {
      this.sendHeartbeats().catch(logFailure);
    }, HEARTBEAT_INTERVAL_MS);
  }

  addSubscriber(subscriber: FeedSubscriber): void {
    const subscribers = this.subscribersByUserId.get(subscriber.user.id) ?? new Set();
    this.subscribersByUserId.set(subscriber.user.id, subscribers.add(subscriber));
    if (this.documents) subscriber.sendUpdate({ documents: this.documents });
    void subscriber.sendChanges();
  }

  removeSubscriber(subscriber: FeedSubscriber): void {
    const subscribers = this.subscribersByUserId.get(subscriber.user.id);
    subscribers?.delete(subscriber);
    if (subscribers?.size === 0) this.subscribersByUserId.delete(subscriber.user.id);
  }

  stop(): void {
    clearInterval(this.heartbeatTimer);
  }

  private listSubscribers(): FeedSubscriber[] {
    return [...this.subscribersByUserId.values()].flatMap((subscribers) => [...subscribers]);
  }

  private notifyUsers(userIds: string[]): void {
    for (const userId of userIds) {
      this.subscribersByUserId.get(userId)?.forEach((subscriber) => void subscriber.sendChanges());
    }
  }

  /** Also covers a lost notification, an expired session and a document that changes with time. */
  private async sendHeartbeats(): Promise<void> {
    const subscribers = this.listSubscribers();
    const sessionIds = subscribers.map((subscriber) => subscriber.user.sessionId);
    const cursors = await readSessionCursors(this.context, sessionIds);
    for (const subscriber of subscribers) {
      subscriber.sendHeartbeat(cursors.get(subscriber.user.sessionId));
    }
    await this.broadcastDocuments();
  }

  private async broadcastDocuments(): Promise<void> {
    await this.documentsMutex.acquire();
    try {
      const { db, clock } = this.context;
      const documents = await readDocuments(db, this.documentSources, clock.now());
      if (JSON.stringify(documents) === JSON.stringify(this.documents)) return;
      this.documents = documents;
      for (const subscriber of this.listSubscribers()) subscriber.sendUpdate({ documents });
    } finally {
      this.documentsMutex.release();
    }
  }
}
