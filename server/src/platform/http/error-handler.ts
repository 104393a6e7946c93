import { ApiError } from '@tele/contract/api';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { createValidationError } from '../errors';

export function sendErrorResponse(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const apiError = convertToApiError(error);
  if (apiError.status >= 500) request.log.error({ err: error }, 'request failed');
  return reply.status(apiError.status).type('application/json').send(apiError.toBody());
}

function convertToApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (error.validation) {
    const fieldErrors = error.validation.map(({ instancePath, message }): [string, string] => [
      instancePath.slice(1).replaceAll('/', '.') || 'body',
      message ?? 'invalid',
    ]);
    return createValidationError(Object.fromEntries(fieldErrors));
  }
  if (error.statusCode && error.statusCode < 500) {
    const code = error.statusCode === 413 ? 'tooLarge' : 'invalidRequest';
    return new ApiError(error.statusCode, code, error.message);
  }
  return new ApiError(500, 'serverError', 'Internal server error');
}
