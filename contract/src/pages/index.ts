import type * as z from 'zod';

/** What a page posts once it listens. Every other message is JSON. */
export const PAGE_READY_SIGNAL = 'ready';

/** A page served at `/pages/<name>/`, and the messages that it exchanges with the app. */
export interface PageProtocol<HostMessage, PageMessage> {
  name: string;
  hostMessageSchema: z.ZodType<HostMessage>;
  pageMessageSchema: z.ZodType<PageMessage>;
  /** The page may use the camera and the microphone, and play sound without a tap. */
  hasMediaAccess?: boolean;
}
