import path from 'node:path';
import { assertOnlyShippedModules, PROJECT_DIRECTORY } from './shipped-modules';

test.each([
  'dev/sample/directory.ts',
  path.join(PROJECT_DIRECTORY, 'test/support/clock.ts'),
  'app/src/store.test.ts',
])('a bundle with a stand-in or a test is refused (%#)', (modulePath) => {
  expect(() => assertOnlyShippedModules('ios', ['app/index.ts', modulePath])).toThrow(
    'The ios bundle contains',
  );
});

test("a library's own dev directory is allowed", () => {
  expect(() => assertOnlyShippedModules('ios', ['node_modules/xstate/dev/index.js'])).not.toThrow();
});
