import { defineConfig, type Plugin } from 'vite';

/** The decoder then downloads beside the script, and not one round trip after it. */
const wasmPreload: Plugin = {
  name: 'wasm-preload',
  transformIndexHtml: (_html, { bundle = {} }) =>
    Object.keys(bundle)
      .filter((fileName) => fileName.endsWith('.wasm'))
      .map((href) => ({
        tag: 'link',
        attrs: { rel: 'preload', as: 'fetch', crossorigin: true, href },
        injectTo: 'head',
      })),
};

export default defineConfig({
  plugins: [wasmPreload],
  build: {
    modulePreload: { polyfill: false },
    // The decoder requires these only when it runs in Node.
    rolldownOptions: { external: ['fs', 'path'] },
  },
});
