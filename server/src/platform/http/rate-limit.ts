import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import { MINUTE_MS } from '@tele/contract/common';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { createRateLimitError } from '../errors';
import { findCaller } from './caller';
import type { HttpSettings } from './settings';

const MAX_TRACKED_KEYS = 50_000;
/** A route with `hasStrictRateLimit` has its own count, limited to `perCaller` divided by this. */
const STRICT_LIMIT_DIVISOR = 50;

/** Adds `http.rateLimit()`, the hook that a route runs once it has authenticated its caller. */
export async function registerRateLimit(
  http: FastifyInstance,
  { perCaller, perAddress }: HttpSettings['rateLimits'],
): Promise<void> {
  /** A whole hospital shares one address, so an identified caller is counted on their own. */
  function selectCounter(request: FastifyRequest): { key: string; max: number } {
    const { url, config } = request.routeOptions;
    const caller = findCaller(request);
    if (!caller) return { key: `${normalizeIP(request.ip)} ${url}`, max: perAddress };
    return config.contractRoute?.hasStrictRateLimit
      ? { key: `${caller.id} ${url}`, max: Math.ceil(perCaller / STRICT_LIMIT_DIVISOR) }
      : { key: caller.id, max: perCaller };
  }

  await http.register(rateLimit, {
    global: false,
    timeWindow: MINUTE_MS,
    cache: MAX_TRACKED_KEYS,
    keyGenerator: (request) => selectCounter(request).key,
    max: (request) => selectCounter(request).max,
    errorResponseBuilder: (_request, { max }) =>
      createRateLimitError(`More than ${max} calls in one minute`),
  });
}
