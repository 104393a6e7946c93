// Produces what a native release build takes from JavaScript, without Gradle or CocoaPods.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { writeCodeList } from './icd11/code-list';
import { assertOnlyShippedModules, PROJECT_DIRECTORY } from './shipped-modules';

const PLATFORMS = ['ios', 'android'] as const;
type Platform = (typeof PLATFORMS)[number];

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

interface IndexedSourceMap {
  sections: { map: { sources: string[] } }[];
}

const APP_DIRECTORY = path.join(PROJECT_DIRECTORY, 'app');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist/phone');
const appRequire = createRequire(path.join(APP_DIRECTORY, 'package.json'));

function runReactNativeCli(args: string[]): string {
  return execFileSync('npx', ['--no', 'react-native', ...args], {
    cwd: APP_DIRECTORY,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

function checkAutolinking(): void {
  const { dependencies } = JSON.parse(runReactNativeCli(['config'])) as AutolinkingConfig;
  for (const [name, { platforms }] of Object.entries(dependencies)) {
    const missingPlatform = PLATFORMS.find((platform) => !platforms[platform]);
    if (missingPlatform) throw new Error(`${name} is not autolinked on ${missingPlatform}`);
  }
  console.log(`Autolinking: ${Object.keys(dependencies).length} native modules`);
}

function findHermesCompiler(): string {
  const packageDirectory = path.dirname(appRequire.resolve('hermes-compiler/package.json'));
  const hostDirectory = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
  return path.join(packageDirectory, 'hermesc', hostDirectory, 'hermesc');
}

/** Metro bundles a second copy without complaint, and the first hook then crashes the app. */
function assertSingleReact(modulePaths: string[]): void {
  const reactPaths = modulePaths.filter((modulePath) =>
    modulePath.endsWith('/node_modules/react/index.js'),
  );
  if (reactPaths.length !== 1) {
    throw new Error(`Expected one copy of React in the bundle, got [${reactPaths.join(', ')}]`);
  }
}

function buildBundle(platform: Platform): void {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.ts',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  const { sections } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as IndexedSourceMap;
  const modulePaths = sections.flatMap(({ map }) => map.sources);
  assertOnlyShippedModules(platform, modulePaths);
  assertSingleReact(modulePaths);
  execFileSync(findHermesCompiler(), [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  console.log(`${platform}: ${statSync(bytecodePath).size} bytes of Hermes bytecode`);
}

await writeCodeList();
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkAutolinking();
runReactNativeCli(['codegen', `--outputPath=${path.join(OUTPUT_DIRECTORY, 'codegen')}`]);
for (const platform of PLATFORMS) buildBundle(platform);
