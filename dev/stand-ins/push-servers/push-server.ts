import type { PushSender } from '../../../server/src/platform/push/services';
import type { StandInOptions } from '../stand-in';

export type PushFault =
  'unregistered' | 'throttled' | 'unavailable' | 'badPayload' | 'connectionReset';

export interface PushServerOptions extends Pick<StandInOptions, 'inbox' | 'clock'> {
  faultsByToken: Map<string, PushFault>;
}

/** A loopback server, and the real adapter pointed at it. */
export interface PushServer {
  sender: PushSender;
  stop(): Promise<void>;
}
