import type { WebSocket } from '@fastify/websocket';
import { ApiError, type Route } from '@tele/contract/api';
import { MINUTE_MS } from '@tele/contract/common';
import { SocketCloseCode } from '@tele/contract/feed';
import { attempt } from 'es-toolkit/util';
import type { FastifyRequest } from 'fastify';
import type * as z from 'zod';
import type { ServerContext } from '../context';
import { createUnauthenticatedError } from '../errors';
import type { RouteHandler } from './register-route';

const FIRST_MESSAGE_TIMEOUT_MS = 10_000;
/** Joining a call of four, the busiest exchange, takes a few dozen messages. */
const MAX_MESSAGES_PER_MINUTE = 600;
/** A client that does not read is disconnected at this backlog. */
const MAX_BUFFERED_BYTES = 16 * 1024 * 1024;

export function sendSocketMessage(socket: WebSocket, message: object): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(JSON.stringify(message));
}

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
      onRequest: http.rateLimit(),
      preValidation(request, _reply, done) {
        if (isSameOrigin(request, context.publicUrl)) done();
        else done(new ApiError(403, 'forbidden', 'The Origin header names another site'));
      },
      handler: () => Promise.reject(createUnauthenticatedError()),
      wsHandler(socket) {
        limitMessageRate(socket);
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

/** Only a browser must send Origin. A proxy may have rewritten Host, but not `publicUrl`. */
function isSameOrigin(
  { headers: { origin }, protocol, host }: FastifyRequest,
  publicUrl: string,
): boolean {
  if (origin === undefined) return true;
  // Parsing drops the default port, which React Native can include.
  return (
    URL.canParse(origin) && [publicUrl, `${protocol}://${host}`].includes(new URL(origin).origin)
  );
}

function limitMessageRate(socket: WebSocket): void {
  let windowStartMs = performance.now();
  let messageCount = 0;

  function countMessage(): void {
    if (performance.now() - windowStartMs >= MINUTE_MS) {
      windowStartMs = performance.now();
      messageCount = 0;
    }
    messageCount += 1;
    if (messageCount > MAX_MESSAGES_PER_MINUTE) {
      socket.close(SocketCloseCode.invalidMessage, 'rateLimited');
    }
  }

  socket.on('message', countMessage).on('ping', countMessage);
}
