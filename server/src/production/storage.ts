import * as z from 'zod';
import { createS3Storage } from '../platform/storage/adapters/s3-storage';
import { MediaStore } from '../platform/storage/media-store';
import type { StorageServices } from '../platform/storage/services';

const mediaKeySchema = z.string().regex(/^[^,\s]{32,}$/, 'needs 32 characters or more, no comma');

export const storageSettingsSchema = z.object({
  S3_ENDPOINT: z.url({ protocol: /^https?$/ }),
  S3_REGION: z.string(),
  S3_BUCKET: z.string(),
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
  MEDIA_KEY: mediaKeySchema,
  MEDIA_PREVIOUS_KEYS: z.string().default(''),
});

export function createStorageServices(
  settings: z.infer<typeof storageSettingsSchema>,
): StorageServices {
  const storage = createS3Storage({
    endpoint: settings.S3_ENDPOINT,
    region: settings.S3_REGION,
    bucket: settings.S3_BUCKET,
    accessKeyId: settings.S3_ACCESS_KEY_ID,
    secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
  });
  const previousSecrets = settings.MEDIA_PREVIOUS_KEYS.split(/[,\s]+/).filter(Boolean);
  return {
    mediaStore: new MediaStore(storage, { currentSecret: settings.MEDIA_KEY, previousSecrets }),
  };
}
