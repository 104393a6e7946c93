import { readFileSync } from 'node:fs';
import { globSync } from 'tinyglobby';

// On Node 20 jest cannot require an ES module, so packages of that type are transformed as well.
const esmPackageNames = globSync('{,app/}node_modules/{*,@*/*}/package.json', {
  cwd: import.meta.dirname,
  absolute: true,
})
  .map((filePath) => JSON.parse(readFileSync(filePath, 'utf8')))
  .filter((manifest) => manifest.type === 'module')
  .map((manifest) => manifest.name);

const shared = {
  testEnvironment: 'node',
  transform: {
    '\\.(ts|m?js)$': ['@swc/jest', { jsc: { target: 'es2022' }, inputSourceMap: false }],
  },
  transformIgnorePatterns: [`/node_modules/(?!(${esmPackageNames.join('|')})/)`],
  modulePathIgnorePatterns: ['<rootDir>/.cache', '<rootDir>/.dev', '<rootDir>/dist'],
};

export default {
  testTimeout: 60_000,
  projects: [
    {
      ...shared,
      displayName: 'core',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/(interop|production)/'],
    },
    { ...shared, displayName: 'interop', testMatch: ['<rootDir>/test/interop/**/*.test.ts'] },
  ],
};
