import * as z from 'zod';
import { feedCursorSchema, type FeedCursor } from '../api';
import { instantSchema, SECOND_MS } from '../common';

export const HEARTBEAT_INTERVAL_MS = 5 * SECOND_MS;

export const SocketCloseCode = { invalidMessage: 4400, unauthenticated: 4401 } as const;

/** A null `record` is a removal: the record was deleted or the user lost access to it. */
const feedChangeSchema = z.object({ type: z.string(), id: z.string(), record: z.unknown() });
export type FeedChange = z.infer<typeof feedChangeSchema>;

export const feedPageSchema = z.object({
  /** The cursor that this page continues, or null for a snapshot that replaces the cache. */
  previousCursor: feedCursorSchema.nullable(),
  cursor: feedCursorSchema,
  changes: z.array(feedChangeSchema),
  hasMore: z.boolean(),
});
export type FeedPage = z.infer<typeof feedPageSchema>;

/** A digest of the shared documents. A device that names the current one is not sent them again. */
export const documentsVersionSchema = z.string().max(64).optional();

export const feedUpdateSchema = z.object({
  serverTime: instantSchema,
  page: feedPageSchema.optional(),
  documents: z.record(z.string(), z.unknown()).optional(),
  documentsVersion: documentsVersionSchema,
});
/** Every server-to-client socket message. A heartbeat is an update whose page has no changes. */
export type FeedUpdate = z.infer<typeof feedUpdateSchema>;

/** The only client-to-server message. It carries the token, because proxies log URLs. */
export const feedSubscriptionSchema = z.object({
  accessToken: z.string(),
  cursor: feedCursorSchema.optional(),
  documentsVersion: documentsVersionSchema,
});
export type FeedSubscription = z.infer<typeof feedSubscriptionSchema>;

export function hasReachedCursor(current: FeedCursor | undefined, target: FeedCursor): boolean {
  return current?.epoch === target.epoch && current.sequence >= target.sequence;
}
