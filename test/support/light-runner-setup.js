import { withTimeout } from 'es-toolkit/promise';
import { addEventHandler } from 'jest-circus';

export const TEST_TIMEOUT_MS = 60_000;

/** jest-light-runner ignores timeouts and never kills a worker, so one test could block the run. */
export default function setUpWorker() {
  addEventHandler(({ name, fn, timeout = TEST_TIMEOUT_MS }, { currentDescribeBlock }) => {
    const runWithTimeout = () => withTimeout(fn, timeout);
    if (name === 'add_test') currentDescribeBlock.children.at(-1).fn = runWithTimeout;
    if (name === 'add_hook') currentDescribeBlock.hooks.at(-1).fn = runWithTimeout;
  });
  process.once('disconnect', () => process.exit());
}
