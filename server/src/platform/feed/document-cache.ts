import { Mutex } from 'es-toolkit/promise';
import type { ServerContext } from '../context';
import { computeSha256 } from '../crypto';
import type { DocumentSource } from './sources';

export interface VersionedDocuments {
  documents: Record<string, unknown>;
  documentsVersion: string;
}

/** This process's copy of the shared documents, so that reconnecting devices do not each load them. */
export class DocumentCache {
  private readonly mutex = new Mutex();
  private current: VersionedDocuments | undefined;

  constructor(
    private readonly context: ServerContext,
    private readonly sources: DocumentSource[],
  ) {}

  async readDocuments(): Promise<VersionedDocuments> {
    return this.current ?? this.reloadDocuments();
  }

  /** One at a time, so that an older result never replaces a newer one. */
  async reloadDocuments(): Promise<VersionedDocuments> {
    const { db, clock } = this.context;
    await this.mutex.acquire();
    try {
      const documents: Record<string, unknown> = {};
      for (const source of this.sources) {
        documents[source.type.name] = await source.loadDocument(db, clock.now());
      }
      this.current = { documents, documentsVersion: computeSha256(JSON.stringify(documents)) };
      return this.current;
    } finally {
      this.mutex.release();
    }
  }
}
