import * as z from 'zod';
import type { StorageServices } from '../platform/storage/services';

export const storageSettingsSchema = z.looseObject({});

export function createStorageServices(
  _settings: z.infer<typeof storageSettingsSchema>,
): StorageServices {
  return {};
}
