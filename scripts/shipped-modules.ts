import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '..');

const UNSHIPPED_PATH = /^(dev|test|bench)[\\/]|^(?!.*node_modules).*\.test\.tsx?$/;

/** Throws when `modulePaths`, absolute or relative to the project, include a stand-in or a test. */
export function assertOnlyShippedModules(bundleName: string, modulePaths: Iterable<string>): void {
  const unshippedPaths = [...modulePaths]
    .map((modulePath) =>
      path.relative(PROJECT_DIRECTORY, path.resolve(PROJECT_DIRECTORY, modulePath)),
    )
    .filter((modulePath) => UNSHIPPED_PATH.test(modulePath));
  if (unshippedPaths.length > 0) {
    throw new Error(`The ${bundleName} bundle contains ${unshippedPaths.join(', ')}`);
  }
}
