import type { WebSocket } from '@fastify/websocket';
import type { FeedCursor } from '@tele/contract/api';
import { hasReachedCursor, SocketCloseCode, type FeedUpdate } from '@tele/contract/feed';
import type { ServerContext } from '../context';
import { sendSocketMessage } from '../http/socket-handler';
import type { SessionUser } from '../sessions/active-sessions';
import type { VersionedDocuments } from './document-cache';
import { readFeedPage } from './read-feed';
import type { RecordSource } from './sources';

/** One authenticated socket and its position in the feed. */
export class FeedSubscriber {
  private isSending = false;
  private hasPendingChanges = false;

  constructor(
    private readonly context: ServerContext,
    private readonly sources: RecordSource[],
    readonly socket: WebSocket,
    readonly user: SessionUser,
    private cursor: FeedCursor | undefined,
    public documentsVersion: string | undefined,
  ) {}

  sendUpdate(content: Omit<FeedUpdate, 'serverTime'>): void {
    const update: FeedUpdate = { ...content, serverTime: this.context.clock.now().toISOString() };
    sendSocketMessage(this.socket, update);
  }

  sendDocuments(documents: VersionedDocuments): void {
    if (documents.documentsVersion === this.documentsVersion) return;
    this.documentsVersion = documents.documentsVersion;
    this.sendUpdate(documents);
  }

  /** `latestCursor` is undefined when the session has ended. */
  sendHeartbeat(latestCursor: FeedCursor | undefined): void {
    const { cursor } = this;
    if (cursor && latestCursor && hasReachedCursor(cursor, latestCursor)) {
      this.sendUpdate({ page: { previousCursor: cursor, cursor, changes: [], hasMore: false } });
    } else {
      void this.sendChanges();
    }
  }

  /** Calls made during a send are merged into one further read, which keeps pages in order. */
  async sendChanges(): Promise<void> {
    this.hasPendingChanges = true;
    if (this.isSending) return;
    this.isSending = true;
    try {
      while (this.hasPendingChanges) {
        this.hasPendingChanges = false;
        await this.sendNextPage();
      }
    } catch (err) {
      // The next heartbeat retries. Closing would make a whole region reconnect after a fault.
      this.context.logger.error({ err }, 'feed delivery failed');
    } finally {
      this.isSending = false;
    }
  }

  private async sendNextPage(): Promise<void> {
    const { context, user } = this;
    const reader = { db: context.db, userId: user.id, now: context.clock.now() };
    const page = await readFeedPage(reader, user.sessionId, this.sources, this.cursor);
    if (!page) {
      this.socket.close(SocketCloseCode.unauthenticated);
      return;
    }
    this.cursor = page.cursor;
    this.hasPendingChanges ||= page.hasMore;
    this.sendUpdate({ page });
  }
}
