import { rm } from 'node:fs/promises';
import path from 'node:path';
import { build, mergeConfig, type InlineConfig, type Rolldown } from 'vite';
import { listWebBuilds } from '../scripts/build-web';
import { writeCodeList } from '../scripts/icd11/code-list';

/** Builds the app, its pages and the dev pages into `outputDirectory`, and rebuilds on each edit. */
export async function watchWeb(outputDirectory: string): Promise<void> {
  await writeCodeList();
  await rm(outputDirectory, { recursive: true, force: true });
  const { app, pages } = listWebBuilds(outputDirectory);
  const devPage = mergeConfig(app, {
    root: path.join(import.meta.dirname, 'web'),
    base: '/dev/',
    build: {
      outDir: path.join(outputDirectory, 'dev'),
      rolldownOptions: {
        input: ['index.html', 'phone.html'].map((name) =>
          path.join(import.meta.dirname, 'web', name),
        ),
      },
    },
  });
  const portalPage = mergeConfig(app, {
    root: path.join(import.meta.dirname, 'portal'),
    base: '/dev/portal/',
    build: { outDir: path.join(outputDirectory, 'dev/portal') },
  });
  await Promise.all([app, devPage, portalPage, ...pages].map(startWatcher));
}

/** Resolves after the first build. */
async function startWatcher(config: InlineConfig): Promise<void> {
  const watchConfig = mergeConfig(config, { build: { watch: {}, sourcemap: true } });
  const watcher = (await build(watchConfig)) as Rolldown.RolldownWatcher;
  await new Promise<void>((resolve) => {
    watcher.on('event', (event) => {
      if (event.code === 'END') resolve();
    });
  });
}
