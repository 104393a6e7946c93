import rateLimit from '@fastify/rate-limit';
import { ApiError } from '@tele/contract/api';
import { MINUTE_MS } from '@tele/contract/common';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { HttpSettings } from './settings';

const MAX_TRACKED_KEYS = 50_000;

function findCallerId(request: FastifyRequest): string | undefined {
  return request.getDecorator<{ id?: string } | null>('caller')?.id;
}

/** A whole hospital shares one address, so an identified caller is counted on their own. */
export async function registerRateLimit(
  http: FastifyInstance,
  { perCaller, perAddress }: HttpSettings['rateLimits'],
): Promise<void> {
  await http.register(rateLimit, {
    // After authentication, and before the body is read.
    hook: 'preParsing',
    timeWindow: MINUTE_MS,
    cache: MAX_TRACKED_KEYS,
    allowList: (request) => !request.routeOptions.config.contractRoute,
    keyGenerator: (request) => findCallerId(request) ?? `${request.ip} ${request.routeOptions.url}`,
    max: (request) => (findCallerId(request) ? perCaller : perAddress),
    errorResponseBuilder: (_request, { max }) =>
      new ApiError(429, 'rateLimited', `More than ${max} calls in one minute`),
  });
}
