import { fileURLToPath } from 'node:url';

// This module is at the same depth in src/ and in the dist/ bundle, so the paths hold for both.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
export const WEB_BUILD_DIRECTORY = fileURLToPath(new URL('../../dist/web', import.meta.url));
