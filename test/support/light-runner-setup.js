import { withTimeout } from 'es-toolkit/promise';
import { addEventHandler } from 'jest-circus';

export const TEST_TIMEOUT_MS = 60_000;

const uncaughtErrors = [];

async function runGuarded(testFunction, timeoutMs) {
  await withTimeout(testFunction, timeoutMs);
  const [firstError] = uncaughtErrors.splice(0);
  if (firstError) throw firstError;
}

/** jest-light-runner has no timeouts, does not handle uncaught errors, and never kills a worker. */
export default function setUpWorker() {
  addEventHandler(({ name, fn, timeout = TEST_TIMEOUT_MS }, { currentDescribeBlock }) => {
    const guardedFunction = () => runGuarded(fn, timeout);
    if (name === 'add_test') currentDescribeBlock.children.at(-1).fn = guardedFunction;
    if (name === 'add_hook') currentDescribeBlock.hooks.at(-1).fn = guardedFunction;
  });
  process.on('uncaughtException', (error) => uncaughtErrors.push(error));
  process.once('disconnect', () => process.exit());
}
