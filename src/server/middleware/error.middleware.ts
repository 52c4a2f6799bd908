import { ApiError, describeValidationError, type ResponseEnvelope } from '@reliefmark/domain';
import type { ErrorRequestHandler } from 'express';
import { ZodError } from 'zod';
import type { Logger } from '../logger';
import { isTransientDatabaseError } from '../models/database';
import { createBodySizeError } from './json.middleware';

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof ZodError) {
    const details = describeValidationError(error);
    return new ApiError('invalid_request', `invalid ${Object.keys(details).join(', ')}`, {
      details,
    });
  }
  if (isTransientDatabaseError(error))
    return new ApiError('unavailable', 'the database is unavailable');

  // body-parser and the router raise errors with an HTTP status.
  const { status = 500, limit } = (error ?? {}) as { status?: number; limit?: number };
  if (status === 413) return createBodySizeError(limit!);
  if (status >= 400 && status < 500) {
    return new ApiError(
      'invalid_request',
      'request must have a well-formed URL and a UTF-8 JSON body',
    );
  }
  return new ApiError('internal_error', 'unexpected server error');
}

export function handleErrors(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) return next(error);
    const { status, code, message, details, retryAfterSeconds } = toApiError(error);
    if (status >= 500) logger.error({ error }, 'request failed');
    if (retryAfterSeconds) response.set('Retry-After', String(retryAfterSeconds));
    response
      .status(status)
      .json({ success: false, code, message, details } satisfies ResponseEnvelope<never>);
  };
}
