import type {
  FramePosition,
  SeriesOpening,
  ViewerHostMessage,
  ViewerPageMessage,
} from '@tele/contract/viewer';
import type { Host } from '../../../bridge/host';

/** The user may no longer read the series, so a retry cannot succeed. */
export class AccessDeniedError extends Error {
  override readonly name = 'AccessDeniedError';
}

export interface OpeningResult extends SeriesOpening {
  /** The other segments of the preview's frame, in base64, if the app is fetching them. */
  detail?: Promise<string[]>;
}

type OpeningMessage = Extract<ViewerHostMessage, { type: `opening${string}` }>;

interface PendingOpening {
  resolve: (result: OpeningResult) => void;
  reject: (error: Error) => void;
}

/** Opens series through the app, which holds the session. The page never sees its tokens. */
export class OpeningClient {
  private readonly pendingOpenings = new Map<string, PendingOpening>();
  private readonly detailResolvers = new Map<string, (segments: string[]) => void>();

  constructor(private readonly host: Host<ViewerPageMessage>) {}

  /** At most one request may be pending for each `attachmentId`. */
  requestOpening(attachmentId: string, position?: FramePosition): Promise<OpeningResult> {
    return new Promise((resolve, reject) => {
      this.pendingOpenings.set(attachmentId, { resolve, reject });
      this.host.postMessage({ type: 'requestOpening', attachmentId, position });
    });
  }

  receiveMessage(message: OpeningMessage): void {
    const { attachmentId } = message;
    const pendingOpening = this.pendingOpenings.get(attachmentId);
    switch (message.type) {
      case 'opening': {
        const detail = message.isDetailPending ? this.waitForDetail(attachmentId) : undefined;
        return pendingOpening?.resolve({ ...message.opening, detail });
      }
      case 'openingDetail':
        return this.detailResolvers.get(attachmentId)?.(message.segments);
      case 'openingFailure': {
        const ErrorType = message.isDenied ? AccessDeniedError : Error;
        return pendingOpening?.reject(new ErrorType(`Cannot open series ${attachmentId}`));
      }
    }
  }

  private waitForDetail(attachmentId: string): Promise<string[]> {
    return new Promise((resolve) => this.detailResolvers.set(attachmentId, resolve));
  }
}
