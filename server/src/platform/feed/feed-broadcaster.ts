import { setTimeout as sleep } from 'node:timers/promises';
import { HEARTBEAT_INTERVAL_MS } from '@tele/contract/feed';
import { chunk } from 'es-toolkit/array';
import type { ServerContext } from '../context';
import type { DocumentCache } from './document-cache';
import { FeedTopic } from './feed-batch';
import type { FeedSubscriber } from './feed-subscriber';
import { HeartbeatScheduler } from './heartbeat-scheduler';

/** Documents sent to thousands of sockets at once would block the event loop for every request. */
const SOCKETS_PER_BATCH = 20;
const BATCH_INTERVAL_MS = 10;

/**
 * A server pauses between deliveries in proportion to its connected users, 40 ms at most, so that
 * the changes of a large region share their queries and those of a small one do not wait.
 */
const USERS_PER_PAUSE_MS = 50;
const MAX_DELIVERY_PAUSE_MS = 40;

/** A device uses one. The others are half-open after a change of network. */
const MAX_SOCKETS_PER_SESSION = 4;

/** Routes notifications and heartbeats to the sockets of this process. */
export class FeedBroadcaster {
  private readonly subscribersByUserId = new Map<string, Set<FeedSubscriber>>();
  private readonly notifiedUserIds = new Set<string>();
  private isDelivering = false;
  private readonly heartbeats: HeartbeatScheduler;
  private readonly documentsTimer: NodeJS.Timeout;

  constructor(
    private readonly context: ServerContext,
    private readonly documentCache: DocumentCache,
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
    closeOldestSockets([...subscribers], subscriber.user.sessionId);
    this.heartbeats.addSubscriber(subscriber);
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
    for (const userId of userIds) this.notifiedUserIds.add(userId);
    if (!this.isDelivering) void this.deliverChanges();
  }

  private async deliverChanges(): Promise<void> {
    const { subscribersByUserId, notifiedUserIds } = this;
    this.isDelivering = true;
    while (notifiedUserIds.size > 0) {
      for (const userId of notifiedUserIds) {
        subscribersByUserId.get(userId)?.forEach((subscriber) => void subscriber.sendChanges());
      }
      notifiedUserIds.clear();
      const pauseMs = Math.floor(subscribersByUserId.size / USERS_PER_PAUSE_MS);
      if (pauseMs > 0) await sleep(Math.min(pauseMs, MAX_DELIVERY_PAUSE_MS));
    }
    this.isDelivering = false;
  }

  private async broadcastDocuments(): Promise<void> {
    const { documentsVersion } = await this.documentCache.reloadDocuments();
    const outdatedSubscribers = this.listSubscribers().filter(
      (subscriber) => subscriber.documentsVersion !== documentsVersion,
    );
    for (const batch of chunk(outdatedSubscribers, SOCKETS_PER_BATCH)) {
      // The documents can change again during a broadcast.
      const documents = await this.documentCache.readDocuments();
      for (const subscriber of batch) subscriber.sendDocuments(documents);
      await sleep(BATCH_INTERVAL_MS);
    }
  }
}

/** The newest socket is never the one refused, because it is the one that carries the alerts. */
function closeOldestSockets(subscribers: FeedSubscriber[], sessionId: string): void {
  const sessionSubscribers = subscribers.filter(({ user }) => user.sessionId === sessionId);
  for (const { socket } of sessionSubscribers.slice(0, -MAX_SOCKETS_PER_SESSION))
    socket.terminate();
}
