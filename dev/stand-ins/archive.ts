import type { ArchiveServices } from '../../server/src/archive';
import type { StandIn, StandInOptions } from './stand-in';

export function startArchiveStandIn(_options: StandInOptions): Promise<StandIn<ArchiveServices>> {
  return Promise.resolve({ services: {}, stop: () => Promise.resolve() });
}
