import { readFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { globSync } from 'tinyglobby';
import { TEST_TIMEOUT_MS } from './test/support/light-runner-setup.js';

// On Node 20 jest cannot require an ES module, so packages of that type are transformed as well.
const esmPackageNames = globSync('{,app/}node_modules/{*,@*/*}/package.json', {
  cwd: import.meta.dirname,
  absolute: true,
})
  .map((filePath) => JSON.parse(readFileSync(filePath, 'utf8')))
  .filter((manifest) => manifest.type === 'module')
  .map((manifest) => manifest.name);

const COMMONJS_BUILD_PATTERN = '/node_modules/.*/(cjs|commonjs)/';
const FLOW_PARSER = { syntax: 'flow', all: true, components: true, enums: true, jsx: true };

function buildTransformer(parser) {
  const jsc = { target: 'es2022', parser, transform: { react: { runtime: 'automatic' } } };
  return ['@swc/jest', { jsc, inputSourceMap: false }];
}

function buildIgnorePatterns(transformedPackageNames) {
  return [`/node_modules/(?!(${transformedPackageNames.join('|')})/)`, COMMONJS_BUILD_PATTERN];
}

const shared = {
  testEnvironment: 'node',
  transform: { '\\.(tsx?|m?js)$': buildTransformer() },
  transformIgnorePatterns: buildIgnorePatterns(esmPackageNames),
  roots: ['<rootDir>/test'],
};

/**
 * Renders the app on React Native's mocks of its native side. The preset's own environment is not
 * used, because it would give the server the `react-native` exports of its packages.
 */
function definePhoneProject(platform) {
  return {
    ...shared,
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    transform: {
      '/node_modules/@?react-native/.*\\.js$': buildTransformer(FLOW_PARSER),
      ...shared.transform,
    },
    transformIgnorePatterns: buildIgnorePatterns([
      ...esmPackageNames,
      '@?react-native',
      '@react-navigation',
      '@shopify/flash-list',
    ]),
    setupFiles: [
      '@shopify/flash-list/jestSetup',
      '@testing-library/react-native/dont-cleanup-after-each',
    ],
    testMatch: [`<rootDir>/test/phone/{,${platform}/}*.test.ts`],
  };
}

export default {
  testTimeout: TEST_TIMEOUT_MS,
  testSequencer: '<rootDir>/test/support/sequencer.js',
  globalSetup: '<rootDir>/test/support/global-setup.ts',
  globalTeardown: '<rootDir>/test/support/global-teardown.ts',
  // One worker more than cores, because some tests wait for leases and heartbeats. Each worker
  // holds up to ten of PostgreSQL's default 100 connections.
  maxWorkers: Math.min(availableParallelism() + 1, 8),
  // A worker may still be dropping its last database.
  workerGracefulExitTimeout: 10_000,
  projects: [
    {
      ...shared,
      displayName: 'unit',
      roots: ['app', 'bench', 'contract', 'dev', 'pages', 'scripts', 'server', 'test/unit'],
      testMatch: ['**/*.test.ts'],
    },
    {
      ...shared,
      displayName: 'integration',
      // Loads the server once per worker. Jest's own runner does so per file, and takes twice as long.
      runner: 'jest-light-runner/child-process',
      // Only the global setup is transformed. The runner itself must stay an ES module.
      transformIgnorePatterns: ['/node_modules/'],
      setupFiles: ['tsx', '<rootDir>/test/support/light-runner-setup.js'],
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/(interop|phone|unit)/'],
    },
    definePhoneProject('ios'),
    definePhoneProject('android'),
    { ...shared, displayName: 'interop', testMatch: ['<rootDir>/test/interop/**/*.test.ts'] },
  ],
};
