import type { Route } from '@tele/contract/api';
import { SECOND_MS } from '@tele/contract/common';
import { listUploadChunks, mediaRoutes, type UploadChunk } from '@tele/contract/media';
import { sumBy } from 'es-toolkit/math';
import pLimit, { type Limit } from 'p-limit';
import type { ApiClient } from '../api-client';
import type { LocalStore } from '../local-store';
import { outboxTable, type OutboxEntry } from '../outbox/entry';
import { deleteRow, putRow, type RowChange } from '../tables';
import { computeSha256 } from './sha256';
import { getUploadId, sentBytesTable, uploadTable } from './upload';

/** Overlapping transfers keep the link busy during each other's round trips. */
const CONCURRENT_TRANSFERS = 3;
const MIN_BYTES_PER_SECOND = 8000;
const BASE_TIMEOUT_MS = 30 * SECOND_MS;

/** Transfers the bytes of outbox entries. The outbox owns their state, order and retries. */
export class Uploader {
  /** By route name, so that a voice note does not queue behind a round's photos. */
  private readonly limits = new Map<string, Limit>();

  constructor(
    private readonly store: LocalStore,
    private readonly api: ApiClient,
  ) {}

  /** Wipes each upload once its command is accepted or discarded. Returns a function that stops. */
  startWiping(): () => void {
    return this.store.addTrigger([outboxTable], () => this.buildWipes());
  }

  /** Resolves to undefined once the upload has been wiped. */
  readBytes(uploadId: string): Promise<Uint8Array | undefined> {
    return this.store.readBlob(uploadTable, uploadId);
  }

  /** Resolves when the server has confirmed the SHA-256 of the entry's upload, if it has one. */
  async transferUpload(entry: OutboxEntry, signal: AbortSignal): Promise<void> {
    const uploadId = getUploadId(entry);
    if (!uploadId) return;
    const limit = this.limits.get(entry.routeName) ?? pLimit(CONCURRENT_TRANSFERS);
    this.limits.set(entry.routeName, limit);
    const sha256 = await limit(() => this.sendMissingChunks(uploadId, signal));
    await this.api.callRoute(mediaRoutes.verifyUpload, { uploadId, sha256 }, { signal });
  }

  /** Returns the SHA-256 of the whole upload. */
  private async sendMissingChunks(uploadId: string, signal: AbortSignal): Promise<string> {
    const sizeBytes = this.store.getRow(uploadTable, uploadId)?.sizeBytes ?? 0;
    const { url, storedChunkIndexes } = await this.api.callRoute(
      mediaRoutes.startUpload,
      { uploadId, sizeBytes },
      { signal },
    );
    const bytes = await this.readBytes(uploadId);
    if (!bytes) throw new Error(`Upload ${uploadId} is not in the local database`);
    const hashing = computeSha256(bytes);

    const chunks = listUploadChunks(sizeBytes).filter(
      ({ index }) => !storedChunkIndexes.includes(index),
    );
    let storedBytes = sizeBytes - sumBy(chunks, ({ length }) => length);
    for (const chunk of chunks) {
      await this.api.callRoute<Route>(
        mediaRoutes.putUploadChunk,
        { chunkIndex: chunk.index },
        {
          url,
          signal,
          // axios sends the whole backing buffer of a typed array, so the chunk must be a copy.
          data: new Uint8Array(bytes.subarray(chunk.offset, chunk.offset + chunk.length)).buffer,
          headers: { 'Content-Type': 'application/octet-stream' },
          timeout: getChunkTimeoutMs(chunk),
          onUploadProgress: ({ loaded }) => this.saveProgress(uploadId, storedBytes + loaded),
        },
      );
      storedBytes += chunk.length;
    }
    return hashing;
  }

  private saveProgress(uploadId: string, sentBytes: number): void {
    void this.store.write([putRow(sentBytesTable, uploadId, sentBytes)]);
  }

  private buildWipes(): RowChange[] {
    const unsentEntries = this.store.listRows(outboxTable).filter(({ state }) => state !== 'sent');
    const unsentIds = new Set(unsentEntries.map(getUploadId));
    return this.store
      .listRows(uploadTable)
      .filter(({ id }) => !unsentIds.has(id))
      .flatMap(({ id }) => [deleteRow(uploadTable, id), deleteRow(sentBytesTable, id)]);
  }
}

function getChunkTimeoutMs({ length }: UploadChunk): number {
  return BASE_TIMEOUT_MS + Math.ceil(length / MIN_BYTES_PER_SECOND) * SECOND_MS;
}
