import { ApiError } from '@ramal/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

function toApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.validation) {
    const field = error.validation[0]?.instancePath.slice(1) || undefined;
    return new ApiError('invalid_request', error.message, { field });
  }
  if (error.statusCode === 413) {
    return new ApiError('payload_too_large', error.message);
  }
  if (error.statusCode && error.statusCode < 500) {
    return new ApiError('invalid_request', error.message);
  }
  return new ApiError('internal_error', 'Unexpected server error');
}

/** Sends every error as `{ code, message }`. */
export function sendError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const apiError = toApiError(error);
  if (apiError.code === 'internal_error') {
    request.log.error({ err: error }, 'Request failed');
  }
  if (apiError.details.retry_after_seconds !== undefined) {
    reply.header('retry-after', apiError.details.retry_after_seconds);
  }
  reply.code(apiError.status).send(apiError.toBody());
}
