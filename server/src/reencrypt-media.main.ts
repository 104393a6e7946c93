import { readSettingsOrExit } from './production/read-settings';
import { createStorageServices, storageSettingsSchema } from './production/storage';

const { mediaStore } = createStorageServices(readSettingsOrExit(storageSettingsSchema));
const objectCount = await mediaStore.reencryptObjects();
process.stdout.write(`Re-encrypted ${objectCount} objects. Every object now uses MEDIA_KEY.\n`);
