import { feedRoutes, feedSubscriptionSchema } from '@tele/contract/feed';
import { createUnauthenticatedError } from '../errors';
import { handleUserRoute } from '../http/handlers';
import type { RouteHandler } from '../http/register-route';
import { handleSocketRoute } from '../http/socket-handler';
import { authenticateUser } from '../sessions/active-sessions';
import type { DocumentCache } from './document-cache';
import type { FeedBroadcaster } from './feed-broadcaster';
import { FeedSubscriber } from './feed-subscriber';
import { readFeedPage } from './read-feed';
import type { RecordSource } from './sources';

export function createFeedRoutes(
  sources: RecordSource[],
  documentCache: DocumentCache,
  broadcaster: FeedBroadcaster,
): RouteHandler[] {
  return [
    handleUserRoute(
      feedRoutes.readFeed,
      async ({ context, user, reader, input: { epoch, sequence, documentsVersion } }) => {
        const cursor = epoch ? { epoch, sequence } : undefined;
        const page = await readFeedPage(reader, user.sessionId, sources, cursor);
        if (!page) throw createUnauthenticatedError();
        const documents = await (cursor
          ? documentCache.readDocuments()
          : documentCache.reloadDocuments());
        return {
          page,
          ...(documents.documentsVersion !== documentsVersion && documents),
          serverTime: context.clock.now().toISOString(),
        };
      },
    ),

    handleSocketRoute(
      feedRoutes.openFeedSocket,
      feedSubscriptionSchema,
      async (context, socket, { accessToken, cursor, documentsVersion }) => {
        const user = await authenticateUser(context, accessToken);
        const documents = await documentCache.readDocuments();
        if (socket.readyState !== socket.OPEN) return;
        const subscriber = new FeedSubscriber(
          context,
          sources,
          socket,
          user,
          cursor,
          documentsVersion,
        );
        socket.once('close', () => broadcaster.removeSubscriber(subscriber));
        subscriber.sendDocuments(documents);
        broadcaster.addSubscriber(subscriber);
      },
    ),
  ];
}
