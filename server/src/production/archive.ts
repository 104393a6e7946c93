import * as z from 'zod';
import type { ArchiveServices } from '../archive';

export const archiveSettingsSchema = z.looseObject({});

export function createArchiveServices(
  _settings: z.infer<typeof archiveSettingsSchema>,
): ArchiveServices {
  return {};
}
