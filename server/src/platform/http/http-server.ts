import compress from '@fastify/compress';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import { MINUTE_MS } from '@tele/contract/common';
import { routeTable } from '@tele/contract/routes';
import {
  fastify,
  LogController,
  type FastifyBaseLogger,
  type FastifyError,
  type FastifyInstance,
  type RouteOptions,
} from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import type { ServerContext } from '../context';
import { findCaller } from './caller';
import { sendErrorResponse } from './error-handler';
import { assertBoundedJson } from './json-size';
import { registerRateLimit } from './rate-limit';
import { registerTransportSecurity } from './transport-security';
import { serveWebApp } from './web-app';

const DEFAULT_MAX_BODY_BYTES = 256 * 1024;
/** For receiving one request. Fastify's default is none. */
const REQUEST_TIMEOUT_MS = 10 * MINUTE_MS;
const MIN_COMPRESSED_BYTES = 8 * 1024;
const MAX_SOCKET_MESSAGE_BYTES = 64 * 1024;

export async function createHttpServer(context: ServerContext): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = context.logger;
  const { tls, trustedProxies, rateLimits } = context.httpSettings;
  const http: FastifyInstance = fastify({
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    https: tls ?? null,
    trustProxy: trustedProxies,
    bodyLimit: DEFAULT_MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
  });
  http.decorateRequest('caller', null);
  http.setValidatorCompiler(validatorCompiler);
  http.setSerializerCompiler(serializerCompiler);
  http.setErrorHandler<FastifyError>((error, request, reply) =>
    sendErrorResponse(context, error, request, reply),
  );
  http.addContentTypeParser(
    'application/octet-stream',
    { parseAs: 'buffer' },
    (_request, body, done) => done(null, body),
  );
  http.addHook('onRoute', assertRouteHasAccessRule);
  http.addHook('onRequest', (request, reply, done) => {
    if (request.routeOptions.config.contractRoute) reply.header('cache-control', 'no-store');
    done();
  });
  http.addHook('preValidation', (request, _reply, done) => {
    assertBoundedJson(request.body);
    done();
  });
  http.addHook('onResponse', (req, { statusCode, elapsedTime }, done) => {
    const caller = { address: req.ip, callerId: findCaller(req)?.id };
    req.log.info(
      { req, ...caller, statusCode, durationMs: Math.round(elapsedTime) },
      'request completed',
    );
    done();
  });

  await http.register(websocket, { options: { maxPayload: MAX_SOCKET_MESSAGE_BYTES } });
  registerTransportSecurity(http, context);
  await registerRateLimit(http, rateLimits);
  await http.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Tele-expertise API', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  await serveWebApp(http, context.webDirectory);
  // Only JSON is compressed here: static files are compressed at build time, and media by its codec.
  http.addHook('onRoute', (options) => {
    if (options.config?.contractRoute?.responseMediaType) options.compress = false;
  });
  await http.register(compress, {
    encodings: ['br', 'gzip'],
    threshold: MIN_COMPRESSED_BYTES,
    globalDecompression: false,
  });
  return http;
}

function assertRouteHasAccessRule({ url, config }: RouteOptions): void {
  const isInRouteTable = routeTable.some((route) => route === config?.contractRoute);
  if (url.startsWith('/api/') && !isInRouteTable) {
    throw new Error(`Route ${url} has no access rule: add it to the contract's routeTable`);
  }
}
