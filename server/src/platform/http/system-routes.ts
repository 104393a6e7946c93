import { systemRoutes } from '@tele/contract/system';
import { sql } from 'kysely';
import { handlePublicRoute } from './handlers';
import type { RouteHandler } from './register-route';

export const systemRouteHandlers: RouteHandler[] = [
  handlePublicRoute(systemRoutes.getHealth, async ({ context }) => {
    await sql`select 1`.execute(context.db);
    return { status: 'ok' as const };
  }),
  handlePublicRoute(systemRoutes.getOpenApiDocument, ({ request }) =>
    Promise.resolve(request.server.swagger()),
  ),
];
