import {
  ApiError,
  errorBodySchema,
  hasJsonBody,
  splitRouteFields,
  type Access,
  type ParsedRouteInput,
  type Route,
  type RouteOutput,
} from '@tele/contract/api';
import { once } from 'es-toolkit/function';
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify';
import * as z from 'zod';
import type { ServerContext } from '../context';
import { findCaller } from './caller';
import { admitCall } from './concurrency-limits';

declare module 'fastify' {
  interface FastifyContextConfig {
    contractRoute?: Route;
  }
}

/** The longest identifier and password fit in half of it, with every character escaped. */
const MAX_PUBLIC_BODY_BYTES = 8 * 1024;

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
    const applyRateLimit = http.rateLimit().bind(http);
    http.route({
      method: route.method,
      url: route.path,
      bodyLimit: route.access === 'public' ? MAX_PUBLIC_BODY_BYTES : route.maxBodyBytes,
      config: { contractRoute: route },
      schema: buildRouteSchema(route),
      serializerCompiler: ({ schema }) => createSerializer(schema as z.ZodType),
      async onRequest(request, reply) {
        request.setDecorator('caller', await authenticate(context, request));
        await applyRateLimit(request, reply);
        // After the caller is known and counted, because a refusal adds an audit row.
        assertCallerHasRole(request, route.access);
        admitCall({ context, reply });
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

function assertCallerHasRole(request: FastifyRequest, access: Access): void {
  if (access === 'public' || access === 'credential' || access === 'user') return;
  if (findCaller(request)?.roles?.includes(access)) return;
  throw new ApiError(403, 'forbidden', `This route requires the role "${access}"`);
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
