import type { ComponentType, Ref } from 'react';

export interface PageFrameHandle {
  postMessage(data: string): void;
}

export interface PageFrameProps {
  ref: Ref<PageFrameHandle>;
  /** The only address that the frame may show. */
  url: string;
  /** The frame's accessible name. */
  title: string;
  hasMediaAccess: boolean;
  /** The page keeps running, but takes no focus. */
  isHidden: boolean;
  onMessage: (data: string) => void;
  /** The page did not load, or its process ended. A browser reports neither. */
  onFailure: () => void;
}

/** Features use `runtime/EmbeddedPage`, which adds the handshake and validation. */
export interface EmbeddedPages {
  /** Fills its parent. */
  Frame: ComponentType<PageFrameProps>;
}
