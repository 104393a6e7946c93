import type { FastifyRequest } from 'fastify';
import { pino, type DestinationStream, type Logger } from 'pino';

export type { Logger };

/** Error messages and URLs can contain patient data, so the serializers drop both. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError, req: serializeRequest } }, destination);
}

function serializeError(error: Partial<NodeJS.ErrnoException> | undefined): object {
  const stackFrames = error?.stack
    ?.replace(error.message ?? '', '')
    .split('\n')
    .filter((line) => line.startsWith('    at '));
  return { type: error?.name, code: error?.code, stack: stackFrames?.join('\n') };
}

function serializeRequest(request: FastifyRequest): object {
  return { method: request.method, route: request.routeOptions.url };
}
