import type { FastifyRequest } from 'fastify';
import { pino, type DestinationStream, type Logger } from 'pino';

export type { Logger };

interface LoggerOptions {
  destination?: DestinationStream;
  /** Receives the `err` of each line that is logged at the error level. */
  reportError?: (error: unknown) => void;
}

/** Error messages and URLs can contain patient data, so the serializers drop both. */
export function createLogger(
  level: string,
  { destination, reportError }: LoggerOptions = {},
): Logger {
  return pino(
    {
      level,
      serializers: { err: serializeError, req: serializeRequest },
      hooks: {
        logMethod(args, writeLine, lineLevel) {
          const [fields, message] = args;
          const err = fields instanceof Error ? fields : (fields as { err?: Error } | null)?.err;
          if (!err) return writeLine.apply(this, args);
          if (lineLevel === this.levels.values.error) reportError?.(err);
          // pino and Fastify default the line's message to that of the error.
          writeLine.call(this, fields, !message || message === err.message ? 'error' : message);
        },
      },
    },
    destination,
  );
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
