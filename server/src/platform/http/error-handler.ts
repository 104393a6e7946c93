import { ApiError } from '@tele/contract/api';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { ServerContext } from '../context';
import { createValidationError } from '../errors';
import { auditRefusal } from './refusal-audit';

const MAX_REPORTED_ISSUES = 50;
const OVERLOAD_CODES = ['rateLimited', 'serverBusy'];
const DEFAULT_RETRY_AFTER_SECONDS = 5;

export async function sendErrorResponse(
  context: ServerContext,
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const apiError = convertToApiError(error, request);
  const logFailure = (err: unknown): void => request.log.error({ err }, 'request failed');
  if (apiError.status === 500) logFailure(error);
  await auditRefusal(context, request, apiError.status).catch(logFailure);
  if (OVERLOAD_CODES.includes(apiError.code) && !reply.hasHeader('retry-after')) {
    reply.header('retry-after', DEFAULT_RETRY_AFTER_SECONDS);
  }
  return reply.status(apiError.status).type('application/json').send(apiError.toBody());
}

function convertToApiError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  if (error.validation) {
    const issues = error.validation.slice(0, MAX_REPORTED_ISSUES);
    const fieldErrors = issues.map(({ instancePath, message }): [string, string] => [
      instancePath.slice(1).replaceAll('/', '.') || 'body',
      message ?? 'invalid',
    ]);
    return createValidationError(Object.fromEntries(fieldErrors));
  }
  if (error.statusCode === 413) {
    return new ApiError(
      413,
      'tooLarge',
      `The body exceeds ${request.routeOptions.bodyLimit} bytes`,
    );
  }
  if (error.statusCode && error.statusCode < 500) {
    return new ApiError(error.statusCode, 'invalidRequest', error.message);
  }
  return new ApiError(500, 'serverError', 'Internal server error');
}
