import type { Clock } from '../../server/src/platform/clock';
import type { Inbox } from './inbox';

export interface StandInOptions {
  inbox: Inbox;
  clock: Clock;
  /** For files that a stand-in keeps. A test's directory is deleted after the test. */
  dataDirectory: string;
}

/** A running replacement for outside services, listening on loopback only. */
export interface StandIn<Services> {
  services: Services;
  stop(): Promise<void>;
}
