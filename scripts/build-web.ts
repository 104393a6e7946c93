import { existsSync, readdirSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { constants } from 'node:zlib';
import { build, type InlineConfig, type Plugin } from 'vite';
import { compression, defineAlgorithm } from 'vite-plugin-compression2';
import { writeCodeList } from './icd11/code-list';
import { assertOnlyShippedModules, PROJECT_DIRECTORY } from './shipped-modules';

/** The top level takes ten times as long on the app, and the pages are on the viewer's cold path. */
const BROTLI_QUALITY = { app: 9, page: 11 };

const shippedModulesCheck: Plugin = {
  name: 'shipped-modules-check',
  generateBundle() {
    assertOnlyShippedModules('browser', this.getModuleIds());
  },
};

function createBuildConfig(workspace: string, outDir: string): InlineConfig {
  return {
    configFile: path.join(PROJECT_DIRECTORY, workspace, 'vite.config.ts'),
    logLevel: 'warn',
    build: { outDir, emptyOutDir: false, reportCompressedSize: false },
  };
}

/** The app, served at `/`, and each workspace in pages/, served at `/pages/<name>/`. */
export function listWebBuilds(outputDirectory: string): {
  app: InlineConfig;
  pages: InlineConfig[];
} {
  const pagesDirectory = path.join(PROJECT_DIRECTORY, 'pages');
  const pageNames = readdirSync(pagesDirectory).filter((name) =>
    existsSync(path.join(pagesDirectory, name, 'index.html')),
  );
  return {
    app: createBuildConfig('app', outputDirectory),
    pages: pageNames.map((name) => ({
      ...createBuildConfig(`pages/${name}`, path.join(outputDirectory, 'pages', name)),
      root: path.join(pagesDirectory, name),
      base: `/pages/${name}/`,
    })),
  };
}

export async function buildWeb(outputDirectory: string): Promise<void> {
  await writeCodeList();
  await rm(outputDirectory, { recursive: true, force: true });
  const { app, pages } = listWebBuilds(outputDirectory);
  await Promise.all([
    buildCompressed(app, BROTLI_QUALITY.app),
    ...pages.map((page) => buildCompressed(page, BROTLI_QUALITY.page)),
  ]);
}

async function buildCompressed(config: InlineConfig, quality: number): Promise<void> {
  const brotli = defineAlgorithm('brotliCompress', {
    params: { [constants.BROTLI_PARAM_QUALITY]: quality },
  });
  const precompression = compression({
    include: /\.(html|js|css|svg|wasm)$/,
    algorithms: [brotli],
  });
  await build({ ...config, plugins: [shippedModulesCheck, precompression] });
}
