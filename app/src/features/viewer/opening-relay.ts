import { ApiError } from '@tele/contract/api';
import {
  viewerRoutes,
  type FramePosition,
  type SeriesOpening,
  type ViewerHostMessage,
} from '@tele/contract/viewer';
import type { PageConnection } from '../../runtime/EmbeddedPage';
import type { ApiClient } from '../../sync/api-client';

interface OpeningRequest {
  attachmentId: string;
  position?: FramePosition;
}

interface Prefetch {
  opening: Promise<SeriesOpening>;
  detail: Promise<{ segments: string[] }>;
}

/** Opens series for the page, which has no session. */
export class OpeningRelay {
  private readonly prefetchesById = new Map<string, Prefetch>();

  /** Starts downloading the slice of `request` at once, while the page is still loading. */
  constructor(
    private readonly api: ApiClient,
    request: OpeningRequest,
  ) {
    const opening = this.api.callRoute(viewerRoutes.openSeries, request);
    // `answerRequest` reports the failure, if the page ever asks.
    opening.catch(() => undefined);
    const detail = this.api
      .callRoute(viewerRoutes.readOpeningDetail, request)
      .catch(() => ({ segments: [] }));
    this.prefetchesById.set(request.attachmentId, { opening, detail });
  }

  async answerRequest(
    { attachmentId, position }: OpeningRequest,
    page: PageConnection<ViewerHostMessage>,
  ): Promise<void> {
    const prefetch = this.prefetchesById.get(attachmentId);
    this.prefetchesById.delete(attachmentId);
    try {
      const opening = await (prefetch?.opening ??
        this.api.callRoute(viewerRoutes.openSeries, { attachmentId, position }));
      const isDetailPending = prefetch !== undefined;
      page.postMessage({ type: 'opening', attachmentId, opening, isDetailPending });
      if (!isDetailPending) return;
      page.postMessage({ type: 'openingDetail', attachmentId, ...(await prefetch.detail) });
    } catch (error) {
      const isDenied = error instanceof ApiError && error.code === 'notFound';
      page.postMessage({ type: 'openingFailure', attachmentId, isDenied });
    }
  }
}
