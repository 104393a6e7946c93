import type { WebSocket } from '@fastify/websocket';
import { ApiError, type Route } from '@tele/contract/api';
import { SocketCloseCode } from '@tele/contract/feed';
import { attempt } from 'es-toolkit/util';
import type * as z from 'zod';
import type { ServerContext } from '../context';
import { createUnauthenticatedError } from '../errors';
import type { RouteHandler } from './register-route';

const FIRST_MESSAGE_TIMEOUT_MS = 10_000;

/** Returns undefined when `data` is not JSON that matches `schema`. */
export function parseSocketMessage<Message>(
  schema: z.ZodType<Message>,
  data: Buffer,
): Message | undefined {
  const [, json] = attempt((): unknown => JSON.parse(data.toString()));
  return schema.safeParse(json).data;
}

/** A WebSocket whose first message carries the credential. `accept` throws ApiError to refuse. */
export function handleSocketRoute<FirstMessage>(
  route: Route & { access: 'credential' },
  firstMessageSchema: z.ZodType<FirstMessage>,
  accept: (context: ServerContext, socket: WebSocket, message: FirstMessage) => Promise<void>,
): RouteHandler {
  return (http, context) => {
    async function receiveFirstMessage(socket: WebSocket, data: Buffer): Promise<void> {
      const message = parseSocketMessage(firstMessageSchema, data);
      if (message === undefined) return socket.close(SocketCloseCode.invalidMessage);
      try {
        await accept(context, socket, message);
      } catch (err) {
        if (err instanceof ApiError) return socket.close(SocketCloseCode.unauthenticated, err.code);
        context.logger.error({ err, route: route.path }, 'socket setup failed');
        socket.terminate();
      }
    }

    http.route({
      method: 'GET',
      url: route.path,
      config: { contractRoute: route },
      schema: { operationId: route.name, summary: route.summary },
      handler: () => Promise.reject(createUnauthenticatedError()),
      wsHandler(socket) {
        const timeout = setTimeout(
          () => socket.close(SocketCloseCode.unauthenticated),
          FIRST_MESSAGE_TIMEOUT_MS,
        );
        socket.once('close', () => clearTimeout(timeout));
        socket.once('message', (data: Buffer) => {
          clearTimeout(timeout);
          void receiveFirstMessage(socket, data);
        });
      },
    });
  };
}
