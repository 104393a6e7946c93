import { SECOND_MS } from '@tele/contract/common';
import * as z from 'zod';
import type { ArchiveServices } from '../archive';
import { TRANSCODE_WORKER_PATH } from '../paths';

export const archiveSettingsSchema = z.object({
  ARCHIVE_TIMEOUT_SECONDS: z.coerce.number().min(1).max(300).default(30),
});

export function createArchiveServices(
  settings: z.infer<typeof archiveSettingsSchema>,
): ArchiveServices {
  return {
    transcodeWorkerPath: TRANSCODE_WORKER_PATH,
    archiveTimeoutMs: settings.ARCHIVE_TIMEOUT_SECONDS * SECOND_MS,
  };
}
