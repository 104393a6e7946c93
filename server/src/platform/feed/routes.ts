import { feedRoutes, feedSubscriptionSchema } from '@tele/contract/feed';
import { createUnauthenticatedError } from '../errors';
import { handleUserRoute } from '../http/handlers';
import type { RouteHandler } from '../http/register-route';
import { handleSocketRoute } from '../http/socket-handler';
import { authenticateUser } from '../sessions/active-sessions';
import type { FeedBroadcaster } from './feed-broadcaster';
import { FeedSubscriber } from './feed-subscriber';
import { readDocuments, readFeedPage } from './read-feed';
import type { FeedSources } from './sources';

export function createFeedRoutes(
  sources: FeedSources,
  broadcaster: FeedBroadcaster,
): RouteHandler[] {
  return [
    handleUserRoute(
      feedRoutes.readFeed,
      async ({ context, user, reader, input: { epoch, sequence } }) => {
        const cursor = epoch ? { epoch, sequence } : undefined;
        const page = await readFeedPage(reader, user.sessionId, sources.records, cursor);
        if (!page) throw createUnauthenticatedError();
        return {
          page,
          documents: await readDocuments(reader.db, sources.documents, reader.now),
          serverTime: context.clock.now().toISOString(),
        };
      },
    ),

    handleSocketRoute(
      feedRoutes.openFeedSocket,
      feedSubscriptionSchema,
      async (context, socket, { accessToken, cursor }) => {
        const user = await authenticateUser(context, accessToken);
        if (socket.readyState !== socket.OPEN) return;
        const subscriber = new FeedSubscriber(context, sources.records, socket, user, cursor);
        socket.once('close', () => broadcaster.removeSubscriber(subscriber));
        broadcaster.addSubscriber(subscriber);
      },
    ),
  ];
}
