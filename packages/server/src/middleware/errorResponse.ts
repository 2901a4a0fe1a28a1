// Writes any error as `{ error: { code, message, fields? } }`.

import type { ServerResponse } from 'node:http';
import type { ErrorResponse } from '@vaivem/shared';
import pg from 'pg';
import type { Logger } from 'pino';
import { isConnectionError } from '../database/connectionErrors';
import {
  InvalidInputError,
  ServiceError,
  UnauthorizedError,
  UnavailableError,
} from '../services/errors';

// Violated when the account or session is deleted during the request.
const CALLER_FOREIGN_KEY = /_(user|session)_id_fkey$/;

class InternalError extends ServiceError {
  readonly status = 500;
  protected readonly defaultCode = 'internal_error';
}

function toServiceError(error: unknown): ServiceError {
  if (error instanceof ServiceError) return error;
  if (error instanceof URIError) {
    return new InvalidInputError('The path has invalid percent-encoding.');
  }
  if (
    error instanceof pg.DatabaseError &&
    CALLER_FOREIGN_KEY.test(error.constraint ?? '')
  ) {
    return new UnauthorizedError('The session has ended.');
  }
  if (isConnectionError(error)) {
    return new UnavailableError(
      'The database is unavailable. Try again in a moment.',
      { retryAfterSeconds: 2 }
    );
  }
  return new InternalError('The server could not complete the request.');
}

export function sendError(
  response: ServerResponse,
  error: unknown,
  logger: Logger
): void {
  const { status, code, message, options } = toServiceError(error);
  if (status >= 500) logger.error({ error }, 'request failed');
  if (response.headersSent) {
    response.destroy();
    return;
  }

  const body: ErrorResponse = {
    error: { code, message, fields: options.fields },
  };
  if (options.retryAfterSeconds) {
    response.setHeader('retry-after', options.retryAfterSeconds);
  }
  if (status === 401) response.setHeader('www-authenticate', 'Bearer');
  response.statusCode = status;
  response.setHeader('content-type', 'application/json; charset=utf-8');
  response.end(JSON.stringify(body));
}
