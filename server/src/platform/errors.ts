import { ApiError } from '@tele/contract/api';
import type { FieldErrors } from '@tele/contract/common';

/** Also the answer for another user's record, so that its existence stays hidden. */
export function createNotFoundError(recordName: string): ApiError {
  return new ApiError(404, 'notFound', `${recordName} not found`);
}

export function createUnauthenticatedError(): ApiError {
  return new ApiError(401, 'unauthenticated', 'The credential is missing, invalid or expired');
}

export function createValidationError(fieldErrors: FieldErrors): ApiError {
  const causes = Object.entries(fieldErrors).map(([field, cause]) => `${field}: ${cause}`);
  return new ApiError(400, 'invalidInput', `Invalid input (${causes.join(', ')})`, fieldErrors);
}

/** The caller has asked for too much. The outbox sends the command again later. */
export function createRateLimitError(message: string): ApiError {
  return new ApiError(429, 'rateLimited', message);
}

/** All callers together have asked for too much. */
export function createServerBusyError(message: string): ApiError {
  return new ApiError(503, 'serverBusy', message);
}
