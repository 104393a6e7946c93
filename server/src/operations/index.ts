import { ApiError } from '@tele/contract/api';
import { operationRoutes, restoresDocumentType } from '@tele/contract/operations';
import { sql } from 'kysely';
import { computeSha256 } from '../platform/crypto';
import { createUnauthenticatedError } from '../platform/errors';
import type { ServerFeature } from '../platform/feature';
import { handlePublicRoute, readBearerToken } from '../platform/http/handlers';
import {
  createRouteHandler,
  type Authenticator,
  type RouteHandler,
} from '../platform/http/register-route';
import { startMetrics } from './metrics';
import { listRestores } from './restore';

export interface OperationServices {
  /** Without it, metrics are neither collected nor served. */
  metricsToken?: string;
  /** Aborted when the process has been asked to stop. */
  shutdownSignal?: AbortSignal;
}

export function createOperationsFeature({
  metricsToken,
  shutdownSignal,
}: OperationServices): ServerFeature {
  return {
    routes: [
      handlePublicRoute(operationRoutes.getReadiness, async ({ context }) => {
        if (shutdownSignal?.aborted)
          throw new ApiError(503, 'shuttingDown', 'The server is shutting down');
        await sql`select 1`.execute(context.db);
        return { status: 'ready' as const };
      }),
      handlePublicRoute(operationRoutes.getBrowserSettings, ({ context }) =>
        Promise.resolve({ crashReports: context.crashReports }),
      ),
      handleMetrics(metricsToken),
    ],
    documentSources: [{ type: restoresDocumentType, loadDocument: listRestores }],
  };
}

function handleMetrics(metricsToken: string | undefined): RouteHandler {
  const authenticateScraper: Authenticator<null> = (_context, request) => {
    // Comparing hashes reveals nothing of the token through timing.
    const isValid =
      metricsToken && computeSha256(readBearerToken(request)) === computeSha256(metricsToken);
    return isValid ? Promise.resolve(null) : Promise.reject(createUnauthenticatedError());
  };
  return (http, context) => {
    const registry = metricsToken ? startMetrics(http, context) : undefined;
    const registerRoute = createRouteHandler(
      operationRoutes.getMetrics,
      authenticateScraper,
      async () => registry?.metrics(),
    );
    registerRoute(http, context);
  };
}
