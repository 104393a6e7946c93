import { delay } from 'es-toolkit/promise';
import type { Preferences } from '../../device/preferences';
import { createRequiredContext } from '../../runtime/required-context';
import type { ApiClient } from '../../sync/api-client';
import { OpeningRelay } from './opening-relay';
import type { Presentation } from './presentation';

const CODE_CACHED_KEY = 'isViewerCodeCached';

/** Creates each page's relay, at the tap if possible: the render that follows takes 40 ms. */
export class RelayFactory {
  private early?: { attachmentId: string; relay: OpeningRelay };
  private pageCount = 0;

  constructor(
    private readonly api: ApiClient,
    private readonly preferences: Preferences,
  ) {}

  /** Resolves when the requests have left, so that they get the connections that are open. */
  async startDownload(attachmentId: string): Promise<void> {
    // An existing page fetches for itself, and code that is not cached needs those connections.
    if (this.pageCount > 0 || !this.preferences.getValue(CODE_CACHED_KEY)) return;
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

  markCodeCached(): void {
    this.preferences.setValue(CODE_CACHED_KEY, 'true');
  }

  private createRelay({
    attachmentId,
    phase,
    keyImage: position,
  }: Pick<Presentation, 'attachmentId' | 'phase' | 'keyImage'>): OpeningRelay {
    // While the user waits for code that is not cached yet, the lossless bytes would delay it.
    const isPreviewOnly = phase === 'shown' && !this.preferences.getValue(CODE_CACHED_KEY);
    return new OpeningRelay(this.api, { attachmentId, position, isPreviewOnly });
  }
}

export const [RelayFactoryProvider, useRelayFactory] =
  createRequiredContext<RelayFactory>('RelayFactory');
