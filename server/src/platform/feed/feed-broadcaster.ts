import { HEARTBEAT_INTERVAL_MS } from '@tele/contract/feed';
import { Mutex } from 'es-toolkit/promise';
import type { ServerContext } from '../context';
import { FeedTopic } from './feed-batch';
import type { FeedSubscriber } from './feed-subscriber';
import { HeartbeatScheduler } from './heartbeat-scheduler';
import { readDocuments } from './read-feed';
import type { DocumentSource } from './sources';

/** Routes notifications and heartbeats to the sockets of this process. */
export class FeedBroadcaster {
  private readonly subscribersByUserId = new Map<string, Set<FeedSubscriber>>();
  private readonly heartbeats: HeartbeatScheduler;
  private readonly documentsTimer: NodeJS.Timeout;
  private readonly documentsMutex = new Mutex();
  private documents: Record<string, unknown> | undefined;

  constructor(
    private readonly context: ServerContext,
    private readonly documentSources: DocumentSource[],
  ) {
    const refreshDocuments = (): void => {
      this.broadcastDocuments().catch((err: unknown) => {
        context.logger.error({ err }, 'broadcast failed');
      });
    };
    context.bus.subscribe(FeedTopic.users, (userIds) => this.notifyUsers(userIds.split(',')));
    context.bus.subscribe(FeedTopic.documents, refreshDocuments);
    // Covers a lost notification, and a document that changes with time.
    this.documentsTimer = setInterval(refreshDocuments, HEARTBEAT_INTERVAL_MS);
    this.heartbeats = new HeartbeatScheduler(context);
  }

  addSubscriber(subscriber: FeedSubscriber): void {
    const subscribers = this.subscribersByUserId.get(subscriber.user.id) ?? new Set();
    this.subscribersByUserId.set(subscriber.user.id, subscribers.add(subscriber));
    this.heartbeats.addSubscriber(subscriber);
    if (this.documents) subscriber.sendUpdate({ documents: this.documents });
    void subscriber.sendChanges();
  }

  removeSubscriber(subscriber: FeedSubscriber): void {
    const subscribers = this.subscribersByUserId.get(subscriber.user.id);
    this.heartbeats.removeSubscriber(subscriber);
    subscribers?.delete(subscriber);
    if (subscribers?.size === 0) this.subscribersByUserId.delete(subscriber.user.id);
  }

  stop(): void {
    clearInterval(this.documentsTimer);
    this.heartbeats.stop();
  }

  private listSubscribers(): FeedSubscriber[] {
    return [...this.subscribersByUserId.values()].flatMap((subscribers) => [...subscribers]);
  }

  private notifyUsers(userIds: string[]): void {
    for (const userId of userIds) {
      this.subscribersByUserId.get(userId)?.forEach((subscriber) => void subscriber.sendChanges());
    }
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
