import DefaultSequencer from '@jest/test-sequencer';
import { partition } from 'es-toolkit/array';

const SLOW_TEST_PATTERN = /(fuzz.routes|failover|recovery|convergence|screens)\.test\.ts$/;

/** In a fresh clone jest orders by file size, and the run would end waiting for these short files. */
export default class SlowTestsFirstSequencer extends DefaultSequencer {
  sort(tests) {
    return partition(super.sort(tests), ({ path }) => SLOW_TEST_PATTERN.test(path)).flat();
  }
}
