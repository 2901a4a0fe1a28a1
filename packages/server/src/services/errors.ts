// Expected failures. Routes turn them into error responses and the command
// line prints them; any other error is a bug.

interface ServiceErrorOptions extends ErrorOptions {
  /** Replaces the class's default machine-readable code. */
  code?: string;
  fields?: Record<string, string>;
  retryAfterSeconds?: number;
}

export abstract class ServiceError extends Error {
  abstract readonly status: number;
  protected abstract readonly defaultCode: string;

  constructor(
    message: string,
    readonly options: ServiceErrorOptions = {}
  ) {
    super(message, options);
  }

  get code(): string {
    return this.options.code ?? this.defaultCode;
  }
}

export class InvalidInputError extends ServiceError {
  readonly status = 400;
  protected readonly defaultCode = 'invalid_input';

  static fromFields(fields: Record<string, string>): InvalidInputError {
    const problems = Object.entries(fields).map(
      ([field, problem]) => `${field}: ${problem}`
    );
    return new InvalidInputError(problems.join(' '), { fields });
  }
}

export class UnauthorizedError extends ServiceError {
  readonly status = 401;
  protected readonly defaultCode = 'unauthorized';
}

export class NotFoundError extends ServiceError {
  readonly status = 404;
  protected readonly defaultCode = 'not_found';
}

export class ConflictError extends ServiceError {
  readonly status = 409;
  protected readonly defaultCode = 'conflict';
}

export class PayloadTooLargeError extends ServiceError {
  readonly status = 413;
  protected readonly defaultCode = 'payload_too_large';
}

export class RateLimitError extends ServiceError {
  readonly status = 429;
  protected readonly defaultCode = 'rate_limited';

  constructor(retryAfterMs: number) {
    super('Try again later', {
      retryAfterSeconds: Math.max(1, Math.ceil(retryAfterMs / 1000)),
    });
  }
}

export class UnavailableError extends ServiceError {
  readonly status = 503;
  protected readonly defaultCode = 'unavailable';
}
