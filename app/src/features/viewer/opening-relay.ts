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
  attachmentId: string;
  opening: Promise<SeriesOpening>;
  detail: Promise<{ segments: string[] }>;
}

/** Opens series for the page, which has no session. */
export class OpeningRelay {
  /** Undefined after a failure, which `answerRequest` reports if the page ever asks. */
  readonly posterUrl: Promise<string | undefined>;
  private prefetch?: Prefetch;

  /** Starts downloading one slice at once, while the page is still loading. */
  constructor(
    private readonly api: ApiClient,
    { hasPoster, ...request }: OpeningRequest & { hasPoster?: boolean },
  ) {
    // The larger response is requested first, so that it gets a connection that is already open.
    const detail = api
      .callRoute(viewerRoutes.readOpeningDetail, request)
      .catch(() => ({ segments: [] }));
    const opening = api.callRoute(viewerRoutes.openSeries, { ...request, hasPoster });
    this.posterUrl = opening.then(({ posterUrl }) => posterUrl).catch(() => undefined);
    this.prefetch = { attachmentId: request.attachmentId, opening, detail };
  }

  async answerRequest(
    { attachmentId, position }: OpeningRequest,
    page: PageConnection<ViewerHostMessage>,
  ): Promise<void> {
    const prefetch = this.takePrefetch(attachmentId);
    const detail = prefetch?.detail;
    try {
      const opening = await (prefetch?.opening ??
        this.api.callRoute(viewerRoutes.openSeries, { attachmentId, position }));
      page.postMessage({
        type: 'opening',
        attachmentId,
        opening,
        isDetailPending: detail !== undefined,
      });
      if (detail) page.postMessage({ type: 'openingDetail', attachmentId, ...(await detail) });
    } catch (error) {
      const isDenied = error instanceof ApiError && error.code === 'notFound';
      page.postMessage({ type: 'openingFailure', attachmentId, isDenied });
    }
  }

  private takePrefetch(attachmentId: string): Prefetch | undefined {
    const { prefetch } = this;
    if (prefetch?.attachmentId !== attachmentId) return undefined;
    this.prefetch = undefined;
    return prefetch;
  }
}
