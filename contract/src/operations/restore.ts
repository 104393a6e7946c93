import * as z from 'zod';
import { instantSchema } from '../common';
import type { SharedDocumentType } from '../feed';

/** The server lost whatever it had accepted between `backupAt` and `restoredAt`. */
const restoreSchema = z.object({ backupAt: instantSchema, restoredAt: instantSchema });
export type Restore = z.infer<typeof restoreSchema>;

export const restoresDocumentType: SharedDocumentType<Restore[]> = {
  name: 'restores',
  schema: z.array(restoreSchema),
};
