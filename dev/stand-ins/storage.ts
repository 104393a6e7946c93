import type { StorageServices } from '../../server/src/platform/storage/services';
import type { StandIn, StandInOptions } from './stand-in';

export function startStorageStandIn(_options: StandInOptions): Promise<StandIn<StorageServices>> {
  return Promise.resolve({ services: {}, stop: () => Promise.resolve() });
}
