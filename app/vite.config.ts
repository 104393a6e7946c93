import path from 'node:path';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { serviceWorkerPlugin } from './service-worker-plugin';

export default defineConfig({
  root: path.join(import.meta.dirname, 'web'),
  plugins: [react(), serviceWorkerPlugin],
  define: { global: 'globalThis', __DEV__: 'false' },
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    // Libraries ship their browser code as .web.js.
    extensions: ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'],
  },
  // The ICD-11 list is one lazily loaded chunk of about this size.
  build: { chunkSizeWarningLimit: 4000 },
});
