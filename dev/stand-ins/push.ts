import type { PushServices } from '../../server/src/platform/push/services';
import type { StandIn, StandInOptions } from './stand-in';

export function startPushStandIn(_options: StandInOptions): Promise<StandIn<PushServices>> {
  return Promise.resolve({ services: {}, stop: () => Promise.resolve() });
}
