import {
  errorBodySchema,
  hasJsonBody,
  splitRouteFields,
  type ParsedRouteInput,
  type Route,
  type RouteOutput,
} from '@tele/contract/api';
import { once } from 'es-toolkit/function';
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify';
import * as z from 'zod';
import type { ServerContext } from '../context';

declare module 'fastify' {
  interface FastifyContextConfig {
    contractRoute?: Route;
  }
}

/** Adds one route of the contract to the HTTP server. */
export type RouteHandler = (http: FastifyInstance, context: ServerContext) => void;

export interface RouteCall<R extends Route> {
  context: ServerContext;
  input: ParsedRouteInput<R>;
  request: FastifyRequest;
  reply: FastifyReply;
}

/** Identifies the caller, or throws. It runs before the body is read or validated. */
export type Authenticator<Caller> = (
  context: ServerContext,
  request: FastifyRequest,
) => Promise<Caller>;

export function createRouteHandler<R extends Route, Caller>(
  route: R,
  authenticate: Authenticator<Caller>,
  respond: (call: RouteCall<R>, caller: Caller) => Promise<RouteOutput<R>>,
): RouteHandler {
  return (http, context) => {
    http.route({
      method: route.method,
      url: route.path,
      bodyLimit: route.maxBodyBytes,
      config: { contractRoute: route },
      schema: buildRouteSchema(route),
      serializerCompiler: ({ schema }) => createSerializer(schema as z.ZodType),
      async onRequest(request) {
        request.setDecorator('caller', await authenticate(context, request));
      },
      handler(request, reply) {
        const fields = (hasJsonBody(route) ? request.body : request.query) as object;
        const input = { ...fields, ...(request.params as object) } as ParsedRouteInput<R>;
        if (route.responseMediaType) reply.type(route.responseMediaType);
        return respond({ context, input, request, reply }, request.getDecorator<Caller>('caller'));
      },
    });
  };
}

function buildRouteSchema(route: Route): FastifySchema {
  const { pathFields, otherFields } = splitRouteFields(route, route.input);
  return {
    operationId: route.name,
    summary: route.summary,
    description: `Access: ${route.access}`,
    security: route.access === 'public' ? [] : [{ bearer: [] }],
    params: z.object(pathFields),
    [hasJsonBody(route) ? 'body' : 'querystring']: z.object(otherFields),
    ...(route.responseMediaType && { produces: [route.responseMediaType] }),
    response: { 200: route.output, default: errorBodySchema },
  };
}

/** Parsing drops any field that the contract does not name. A compiled parser does it faster. */
function createSerializer(schema: z.ZodType): (response: unknown) => string {
  const getCompiledSchema = once(() => z.compile(schema));
  return (response) => JSON.stringify(getCompiledSchema().parse(response));
}
