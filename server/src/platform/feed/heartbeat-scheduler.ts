import { HEARTBEAT_INTERVAL_MS } from '@tele/contract/feed';
import type { ServerContext } from '../context';
import type { FeedSubscriber } from './feed-subscriber';
import { readSessionCursors } from './session-feeds';

/** Heartbeats to thousands of sockets at once would block the event loop for every request. */
const SLOT_COUNT = 25;

/**
 * Sends each socket one heartbeat for each interval, spread over its slots. A heartbeat also covers
 * a lost notification and an expired session.
 */
export class HeartbeatScheduler {
  private readonly slots = Array.from({ length: SLOT_COUNT }, () => new Set<FeedSubscriber>());
  private readonly timer: NodeJS.Timeout;
  private addedCount = 0;
  private tickCount = 0;

  constructor(private readonly context: ServerContext) {
    this.timer = setInterval(() => {
      this.sendHeartbeats(this.tickCount++ % SLOT_COUNT).catch((err: unknown) => {
        context.logger.error({ err }, 'heartbeat failed');
      });
    }, HEARTBEAT_INTERVAL_MS / SLOT_COUNT);
  }

  addSubscriber(subscriber: FeedSubscriber): void {
    this.slots[this.addedCount++ % SLOT_COUNT]?.add(subscriber);
  }

  removeSubscriber(subscriber: FeedSubscriber): void {
    for (const slot of this.slots) slot.delete(subscriber);
  }

  stop(): void {
    clearInterval(this.timer);
  }

  private async sendHeartbeats(dueSlot: number): Promise<void> {
    const subscribers = [...(this.slots[dueSlot] ?? [])];
    if (subscribers.length === 0) return;

    const sessionIds = subscribers.map((subscriber) => subscriber.user.sessionId);
    const cursors = await readSessionCursors(this.context.db, sessionIds, this.context.clock.now());
    for (const subscriber of subscribers) {
      subscriber.sendHeartbeat(cursors.get(subscriber.user.sessionId));
    }
  }
}
