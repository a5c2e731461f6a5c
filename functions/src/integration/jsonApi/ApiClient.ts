import { AppError } from '@shelfroute/core/errors';
import { attempt, delay } from 'es-toolkit';
import type { z } from 'zod';

import { type AddressPolicy, parseApiUrl } from './addressPolicy';
import { type ApiRequest, type ApiResponse, sendRequest } from './sendRequest';

interface ApiOptions {
  baseUrl: string;
  token: string | undefined;
  isAddressAllowed: AddressPolicy;
  timeoutMs?: number;
  /** The wait before each repeated attempt, unless the response has Retry-After. */
  retryDelaysMs?: number[];
}

const TIMEOUT_MS = 30_000;
const RETRY_DELAYS_MS = [1000, 5000];
/** A longer Retry-After ends the run, and the next run tries again. */
const MAX_RETRY_AFTER_MS = 30_000;
/** 409 means that a request with the same idempotency key is still being processed. */
const TEMPORARY_STATUSES = [408, 409, 429];
const TEMPORARY_ERROR_CODES = ['api_timeout', 'api_unreachable', 'api_unavailable'];

/** Parses a Retry-After header, which is either seconds or an HTTP date. */
export function parseRetryAfterMs(header: string | undefined, now: number): number | undefined {
  if (header === undefined) return undefined;
  const delayMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - now;
  return Number.isNaN(delayMs) ? undefined : Math.max(0, delayMs);
}

function assertSuccess({ status }: ApiResponse): void {
  if (status >= 200 && status < 300) return;
  const message = `API responded with status ${status}`;
  if (status < 400) throw new AppError('api_redirect', message);
  if (status === 401 || status === 403) throw new AppError('api_unauthorised', message);
  const isTemporary = status >= 500 || TEMPORARY_STATUSES.includes(status);
  throw new AppError(isTemporary ? 'api_unavailable' : 'api_refused', message, { status });
}

function parseBody<Body>(schema: z.ZodType<Body>, { body }: ApiResponse): Body {
  const [, json] = attempt((): unknown => JSON.parse(body));
  const { data, error } = schema.safeParse(json);
  if (!error) return data;
  const field = error.issues[0]?.path.join('.') || 'JSON';
  throw new AppError('api_invalid_response', `response has an invalid ${field}`, { field });
}

/** The client side of docs/openapi.yaml. Every failure is an AppError. */
export class ApiClient {
  constructor(private readonly options: ApiOptions) {}

  async get<Body>(path: string, query: Record<string, string>, schema: z.ZodType<Body>) {
    const request = this.createRequest(path);
    for (const [name, value] of Object.entries(query)) request.url.searchParams.set(name, value);
    return parseBody(schema, await this.sendWithRetries(request));
  }

  async post<Body>(path: string, body: string, idempotencyKey: string, schema: z.ZodType<Body>) {
    const headers = { 'content-type': 'application/json', 'idempotency-key': idempotencyKey };
    const request = { ...this.createRequest(path, headers), body };
    return parseBody(schema, await this.sendWithRetries(request));
  }

  private createRequest(path: string, extraHeaders = {}): ApiRequest {
    const { baseUrl, token, timeoutMs = TIMEOUT_MS } = this.options;
    const url = parseApiUrl(baseUrl);
    url.pathname = `${url.pathname.replace(/\/$/, '')}/${path}`;
    const authorisation = token ? { authorization: `Bearer ${token}` } : {};
    return {
      url,
      timeoutMs,
      headers: { accept: 'application/json', ...authorisation, ...extraHeaders },
    };
  }

  private async sendWithRetries(request: ApiRequest, retryCount = 0): Promise<ApiResponse> {
    const { isAddressAllowed, retryDelaysMs = RETRY_DELAYS_MS } = this.options;
    let response: ApiResponse | undefined;
    try {
      response = await sendRequest(request, isAddressAllowed);
      assertSuccess(response);
      return response;
    } catch (error) {
      const isTemporary = error instanceof AppError && TEMPORARY_ERROR_CODES.includes(error.code);
      const backoffMs = retryDelaysMs[retryCount];
      if (!isTemporary || backoffMs === undefined) throw error;
      const delayMs = parseRetryAfterMs(response?.retryAfter, Date.now()) ?? backoffMs;
      if (delayMs > MAX_RETRY_AFTER_MS) throw error;
      await delay(delayMs);
      return this.sendWithRetries(request, retryCount + 1);
    }
  }
}
