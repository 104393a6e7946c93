import { createHash } from 'node:crypto';
import path from 'node:path';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

const WORKER_FILE_NAME = 'service-worker.js';

/** Builds the service worker, and defines BUILD_MANIFEST in it from the files of the same build. */
const serviceWorkerPlugin: Plugin = {
  name: 'service-worker',
  enforce: 'post',
  // Another build can extend the app's configuration to be served under its own path.
  apply: ({ base = '/' }) => base === '/',
  buildStart() {
    const id = path.join(import.meta.dirname, 'web/service-worker/main.ts');
    this.emitFile({ type: 'chunk', id, fileName: WORKER_FILE_NAME });
  },
  generateBundle(_options, bundle) {
    const { 'index.html': indexPage, [WORKER_FILE_NAME]: worker } = bundle;
    if (indexPage?.type !== 'asset' || worker?.type !== 'chunk') {
      throw new Error(`The bundle lacks index.html or ${WORKER_FILE_NAME}`);
    }
    const manifest = {
      indexIntegrity: `sha256-${createHash('sha256').update(indexPage.source).digest('base64')}`,
      assetPaths: Object.keys(bundle)
        .filter((fileName) => fileName.startsWith('assets/') && !fileName.endsWith('.map'))
        .map((fileName) => `/${fileName}`),
    };
    worker.code = `const BUILD_MANIFEST=${JSON.stringify(manifest)};${worker.code}`;
  },
};

export default defineConfig({
  root: path.join(import.meta.dirname, 'web'),
  plugins: [react(), serviceWorkerPlugin],
  define: { global: 'globalThis', __DEV__: 'false' },
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    // Libraries ship their browser code as .web.js.
    extensions: ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'],
  },
  build: {
    // The ICD-11 list is one lazily loaded chunk of about this size.
    chunkSizeWarningLimit: 4000,
    // React Navigation's optional `require` of it has no use in a browser, and defeats tree shaking.
    rolldownOptions: { external: ['react-native-screens'] },
  },
});
