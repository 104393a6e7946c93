import type { FeedCursor } from '@tele/contract/api';
import { DAY_MS, SECOND_MS } from '@tele/contract/common';
import { feedRoutes, hasReachedCursor, type FeedPage, type FeedUpdate } from '@tele/contract/feed';
import type { Clock } from '../device/clock';
import type { ApiClient } from './api-client';
import type { LocalStore } from './local-store';
import { ServerClock } from './server-clock';
import {
  buildRecordChanges,
  defineCacheTable,
  defineLocalTable,
  putRow,
  SINGLE_ROW_ID,
  type RowChange,
} from './tables';

const snapshotTimeTable = defineCacheTable<string>('snapshotTime');
export const cursorTable = defineCacheTable<FeedCursor>('feedCursor');
/** Shared documents by name. They hold no patient data, and a snapshot does not replace them. */
export const documentTable = defineLocalTable<unknown>('sharedDocuments');
const documentsVersionTable = defineLocalTable<string>('sharedDocumentsVersion');

/** A snapshot holds only open and recent records, so renewing it keeps the cache bounded. */
const SNAPSHOT_LIFETIME_MS = 7 * DAY_MS;
const MAX_UPDATE_DELAY_MS = 30 * SECOND_MS;

/** Applies the server's updates to the store, from catch-up calls and from the socket alike. */
export class Feed {
  readonly serverClock: ServerClock;

  constructor(
    private readonly store: LocalStore,
    private readonly api: ApiClient,
    private readonly clock: Clock,
  ) {
    this.serverClock = new ServerClock(store, clock);
  }

  getCursor(): FeedCursor | undefined {
    return this.store.getRow(cursorTable, SINGLE_ROW_ID);
  }

  getDocumentsVersion(): string | undefined {
    return this.store.getRow(documentsVersionTable, SINGLE_ROW_ID);
  }

  /** The server's time, estimated from the last contact. Use it for every clinical time. */
  getServerTime(): Date {
    return this.serverClock.getEstimate();
  }

  /** New changes come before the renewal of the snapshot, which can be slow: one may be an alert. */
  async catchUp(signal?: AbortSignal): Promise<void> {
    let hasMore = true;
    while (hasMore) ({ hasMore } = await this.loadPage(this.getCursor(), signal));
    if (this.isSnapshotExpired()) await this.loadPage(undefined, signal);
  }

  /** Saves the records and the cursor in one write. Rejects when a page is missing. */
  applyUpdate(update: FeedUpdate, requestedAtMs = -Infinity): Promise<void> {
    const { page, serverTime } = update;
    const contact = this.serverClock.measureContact(serverTime, requestedAtMs);
    return this.store.writeOrDefer(() => [
      ...(page ? this.buildPageChanges(page, serverTime) : []),
      ...this.buildDocumentChanges(update),
      ...this.serverClock.buildContactChanges(contact),
    ]);
  }

  /** A socket can neither renew the snapshot nor tell a late update from a clock set forward. */
  needsCatchUp({ serverTime }: FeedUpdate): boolean {
    const delayMs = this.getServerTime().getTime() - Date.parse(serverTime);
    return delayMs > MAX_UPDATE_DELAY_MS || this.isSnapshotExpired();
  }

  /** Without `cursor`, the page is a snapshot. */
  private async loadPage(cursor: FeedCursor | undefined, signal?: AbortSignal): Promise<FeedPage> {
    const input = { ...cursor, documentsVersion: this.getDocumentsVersion() };
    const requestedAtMs = this.clock.now();
    const update = await this.api.callRoute(feedRoutes.readFeed, input, { signal });
    await this.applyUpdate(update, requestedAtMs);
    return update.page;
  }

  private isSnapshotExpired(): boolean {
    const snapshotTime = this.store.getRow(snapshotTimeTable, SINGLE_ROW_ID);
    return (
      !snapshotTime ||
      this.getServerTime().getTime() - Date.parse(snapshotTime) > SNAPSHOT_LIFETIME_MS
    );
  }

  private buildPageChanges(
    { previousCursor, cursor, changes }: FeedPage,
    serverTime: string,
  ): RowChange[] {
    const storedCursor = this.getCursor();
    const isRenewal = !previousCursor && this.isSnapshotExpired();
    if (hasReachedCursor(storedCursor, cursor) && !isRenewal) return [];
    if (previousCursor && !hasReachedCursor(storedCursor, previousCursor)) {
      throw new Error(
        `Feed page continues sequence ${previousCursor.sequence}, but the store is at ${storedCursor?.sequence}`,
      );
    }
    return [
      ...(previousCursor
        ? []
        : [
            ...this.store.buildCacheDeletions(),
            putRow(snapshotTimeTable, SINGLE_ROW_ID, serverTime),
          ]),
      ...changes.flatMap(buildRecordChanges),
      putRow(cursorTable, SINGLE_ROW_ID, cursor),
    ];
  }

  private buildDocumentChanges({ documents, documentsVersion }: FeedUpdate): RowChange[] {
    if (!documents || !documentsVersion) return [];
    return [
      ...Object.entries(documents).map(([name, value]) => putRow(documentTable, name, value)),
      putRow(documentsVersionTable, SINGLE_ROW_ID, documentsVersion),
    ];
  }
}
