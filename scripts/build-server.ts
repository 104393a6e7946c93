import { rm } from 'node:fs/promises';
import path from 'node:path';
import { build, type Plugin } from 'esbuild';
import { assertOnlyShippedModules, PROJECT_DIRECTORY } from './shipped-modules';

/** The server, and the entry points of its commands and worker threads. */
const ENTRY_POINTS = ['server/src/main.ts', 'server/src/*.main.ts'];

/** The contract is TypeScript source, so it is bundled. Other packages load from node_modules. */
const externalPackages: Plugin = {
  name: 'external-packages',
  setup(pluginBuild) {
    pluginBuild.onResolve({ filter: /^[^./]/ }, ({ path: specifier, kind }) =>
      kind === 'entry-point' || specifier.startsWith('@tele/') ? undefined : { external: true },
    );
  },
};

export async function buildServer(): Promise<void> {
  const outdir = path.join(PROJECT_DIRECTORY, 'server/dist');
  await rm(outdir, { recursive: true, force: true });
  const { metafile } = await build({
    absWorkingDir: PROJECT_DIRECTORY,
    entryPoints: ENTRY_POINTS,
    entryNames: '[name]',
    outdir,
    bundle: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    sourcemap: true,
    metafile: true,
    plugins: [externalPackages],
  });
  assertOnlyShippedModules('server', Object.keys(metafile.inputs));
}
