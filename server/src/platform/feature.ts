import type { DomainEventHandlers } from './context';
import type { DocumentSource, RecordSource } from './feed/sources';
import type { RouteHandler } from './http/register-route';
import type { JobHandler } from './jobs/job';

/** What a feature contributes to the server. */
export interface ServerFeature {
  routes?: RouteHandler[];
  recordSources?: RecordSource[];
  documentSources?: DocumentSource[];
  jobs?: JobHandler[];
  eventHandlers?: DomainEventHandlers;
  /** Releases the feature's resources, after its jobs have stopped. */
  stop?: () => Promise<void>;
}
