import type * as z from 'zod';

/** A type of record that the feed delivers to each user who may read it. */
export interface RecordType<Value extends { id: string } = { id: string }> {
  name: string;
  schema: z.ZodType<Value>;
}

/** One value that is identical for all users. It is broadcast, so it needs no feed rows. */
export interface SharedDocumentType<Value = unknown> {
  name: string;
  schema: z.ZodType<Value>;
}
