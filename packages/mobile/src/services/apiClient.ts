// The one HTTP client. It validates every response and keeps the server clock
// synchronized; it rejects only with `ApiError` or `NetworkError`.

import {
  errorResponseSchema,
  SECOND_MS,
  SERVER_TIME_HEADER,
} from '@vaivem/shared';
import axios, { type AxiosResponse } from 'axios';
import { z } from 'zod';
import { ApiError, NetworkError } from './apiErrors';
import type { ServerClock } from './serverClock';

export const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

export interface Credentials {
  getToken(): string;
  /** The server refused `token`, which may no longer be the current one. */
  onTokenRejected(token: string): void;
  /** Aborted when the session ends. */
  signal: AbortSignal;
}

interface ApiRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  query?: Record<string, string | undefined>;
  body?: unknown;
}

export class ApiClient {
  private readonly taggedBodyByUrl = new Map<
    string,
    { etag: string; body: unknown }
  >();

  constructor(
    private readonly apiUrl: string,
    private readonly clock: ServerClock,
    private readonly credentials?: Credentials
  ) {}

  get<Result>(
    path: string,
    schema: z.ZodType<Result>,
    query?: ApiRequest['query']
  ): Promise<Result> {
    return this.request({ method: 'GET', path, query }, schema);
  }

  /** For a request whose response body is empty or not needed. */
  async send(request: ApiRequest): Promise<void> {
    await this.request(request, z.unknown());
  }

  async request<Result>(
    request: ApiRequest,
    schema: z.ZodType<Result>
  ): Promise<Result> {
    const url = axios.getUri({
      url: this.apiUrl + request.path,
      params: request.query,
    });
    const token = this.credentials?.getToken();
    const taggedBody = this.taggedBodyByUrl.get(url);
    const { status, headers, data } = await this.fetchResponse(url, request, {
      Authorization: token && `Bearer ${token}`,
      'If-None-Match': taggedBody?.etag,
    });

    if (status === 304) return taggedBody?.body as Result;
    if (status < 300) {
      const { success, data: body } = schema.safeParse(data);
      if (!success) {
        throw new NetworkError('The response body does not match its schema.');
      }
      if (headers.etag) {
        this.taggedBodyByUrl.set(url, { etag: String(headers.etag), body });
      }
      return body;
    }

    if (status === 401 && token) this.credentials?.onTokenRejected(token);
    const errorBody = errorResponseSchema.safeParse(data);
    if (!errorBody.success) {
      throw new NetworkError(`HTTP ${status} has no error body.`);
    }
    const retryAfterMs = Number(headers['retry-after']) * SECOND_MS || null;
    throw new ApiError(status, errorBody.data, retryAfterMs);
  }

  private async fetchResponse(
    url: string,
    { method, body }: ApiRequest,
    headers: Record<string, string | undefined>
  ): Promise<AxiosResponse<unknown>> {
    const requestTime = Date.now();
    const response = await axios
      .request<unknown>({
        url,
        method,
        headers,
        data: body,
        timeout: REQUEST_TIMEOUT_MS,
        signal: this.credentials?.signal,
        validateStatus: null,
      })
      .catch(() => {
        // The axios error is dropped because it holds the bearer token.
        throw new NetworkError('The request got no response.');
      });

    // A captive portal or a proxy can answer with any status, 401 included.
    const serverTime = Number(response.headers[SERVER_TIME_HEADER]);
    if (!serverTime) {
      throw new NetworkError(
        `The response has no ${SERVER_TIME_HEADER} header.`
      );
    }
    this.clock.synchronize(serverTime, requestTime);
    return response;
  }
}
