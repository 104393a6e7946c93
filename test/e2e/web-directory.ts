import path from 'node:path';

export const E2E_WEB_DIRECTORY = path.resolve(import.meta.dirname, '../../.cache/e2e-web');
