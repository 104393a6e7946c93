import path from 'node:path';
import { fileURLToPath } from 'node:url';

// This module is at the same depth in src/ and in the dist/ bundle, so the paths hold for both.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
export const WEB_BUILD_DIRECTORY = fileURLToPath(new URL('../../dist/web', import.meta.url));

/** TypeScript beside this module in src/, and JavaScript beside the bundle in dist/. */
export const TRANSCODE_WORKER_PATH = fileURLToPath(
  new URL(`transcode-worker.main${path.extname(import.meta.url)}`, import.meta.url),
);
