import { existsSync, readdirSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { constants } from 'node:zlib';
import { build, type InlineConfig, type Plugin } from 'vite';
import { compression, defineAlgorithm } from 'vite-plugin-compression2';
import { writeCodeList } from './icd11/code-list';
import { assertOnlyShippedModules, PROJECT_DIRECTORY } from './shipped-modules';

/** Level 11 takes ten times as long on the ICD-11 list, for a few percent. */
const BROTLI_QUALITY = 9;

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
  const pageNames = existsSync(pagesDirectory) ? readdirSync(pagesDirectory) : [];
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
  const brotli = defineAlgorithm('brotliCompress', {
    params: { [constants.BROTLI_PARAM_QUALITY]: BROTLI_QUALITY },
  });
  for (const config of [app, ...pages]) {
    const precompression = compression({
      include: /\.(html|js|css|svg|wasm)$/,
      algorithms: [brotli],
    });
    await build({ ...config, plugins: [shippedModulesCheck, precompression] });
  }
}
