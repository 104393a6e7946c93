import { MINUTE_MS } from './duration';

/** Above the time that a call can spend on the network and in the server's queue. */
const CLOCK_ERROR_TOLERANCE_MS = 2 * MINUTE_MS;

/** By how many milliseconds `estimate` is behind `now`, or undefined when the two agree. */
export function measureClockError(estimate: Date, now: Date): number | undefined {
  const errorMs = now.getTime() - estimate.getTime();
  return Math.abs(errorMs) > CLOCK_ERROR_TOLERANCE_MS ? errorMs : undefined;
}
