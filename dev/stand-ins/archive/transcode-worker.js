import { register } from 'tsx/esm/api';

// A worker thread does not inherit the TypeScript loader of tsx, jest or Playwright.
register();
export default (await import('../../../server/src/transcode-worker.main.ts')).default;
