// The two ways in which a request fails.

import type { ErrorResponse } from '@vaivem/shared';

/** No valid answer from our server: offline, a timeout or a captive portal. */
export class NetworkError extends Error {}

/** Our server answered with an error. */
export class ApiError extends Error {
  readonly code: string;
  readonly fields: Record<string, string>;

  constructor(
    readonly status: number,
    { error }: ErrorResponse,
    readonly retryAfterMs: number | null
  ) {
    super(error.message);
    this.code = error.code;
    this.fields = error.fields ?? {};
  }
}

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** True when sending the same request again can never succeed. */
export function isPermanentError(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status < 500 &&
    !RETRYABLE_CLIENT_STATUSES.includes(error.status)
  );
}
