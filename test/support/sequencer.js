import DefaultSequencer from '@jest/test-sequencer';
import { partition } from 'es-toolkit/array';

const SLOW_TEST_PATTERN = /(fuzz.routes|failover|recovery|convergence|screens)\.test\.ts$/;

/** Without cached timings jest orders by file size, so these small but slow files would run last. */
export default class SlowTestsFirstSequencer extends DefaultSequencer {
  sort(tests) {
    return partition(super.sort(tests), ({ path }) => SLOW_TEST_PATTERN.test(path)).flat();
  }
}
