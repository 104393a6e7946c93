import { delay } from 'es-toolkit/promise';
import { createRequiredContext } from '../../runtime/required-context';
import type { ApiClient } from '../../sync/api-client';
import { OpeningRelay } from './opening-relay';
import type { Presentation } from './presentation';

/** Creates each page's relay, at the tap if possible: the render that follows takes 40 ms. */
export class RelayFactory {
  private early?: { attachmentId: string; relay: OpeningRelay };
  private pageCount = 0;

  constructor(private readonly api: ApiClient) {}

  /** Resolves when the requests have left, so that they get the connections that are open. */
  async startDownload(attachmentId: string): Promise<void> {
    // An existing page fetches for itself.
    if (this.pageCount > 0) return;
    this.early = { attachmentId, relay: this.createRelay({ attachmentId, phase: 'shown' }) };
    await delay(0);
  }

  takeRelay(presentation: Presentation): OpeningRelay {
    const { early } = this;
    this.early = undefined;
    const isMatch = early?.attachmentId === presentation.attachmentId && !presentation.keyImage;
    return isMatch ? early.relay : this.createRelay(presentation);
  }

  /** Returns a function to call when the page is removed. */
  registerPage(): () => void {
    this.pageCount++;
    return () => {
      this.pageCount--;
    };
  }

  private createRelay({
    attachmentId,
    phase,
    keyImage: position,
  }: Pick<Presentation, 'attachmentId' | 'phase' | 'keyImage'>): OpeningRelay {
    // A key image has its own window, which the poster would not have.
    const hasPoster = phase === 'shown' && !position;
    return new OpeningRelay(this.api, { attachmentId, position, hasPoster });
  }
}

export const [RelayFactoryProvider, useRelayFactory] =
  createRequiredContext<RelayFactory>('RelayFactory');
