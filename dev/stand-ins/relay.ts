import type { CallServices } from '../../server/src/calls';
import type { StandIn, StandInOptions } from './stand-in';

export function startRelayStandIn(_options: StandInOptions): Promise<StandIn<CallServices>> {
  return Promise.resolve({ services: {}, stop: () => Promise.resolve() });
}
