import { lookup } from 'node:dns/promises';
import http, { type IncomingMessage, type OutgoingHttpHeaders } from 'node:http';
import https from 'node:https';

import { AppError } from '@shelfroute/core/errors';

import { type AddressPolicy, assertAddressesAllowed } from './addressPolicy';

const MAX_RESPONSE_BYTES = 10 * 1024 * 1024;

export interface ApiRequest {
  url: URL;
  headers: OutgoingHttpHeaders;
  /** Makes the request a POST. */
  body?: string;
  timeoutMs: number;
}

export interface ApiResponse {
  status: number;
  retryAfter: string | undefined;
  body: string;
}

/** Resolves the host of `url`, and throws unless `isAllowed` accepts all of its addresses. */
export async function resolveHost(url: URL, isAllowed: AddressPolicy) {
  const hostname = url.hostname.replace(/^\[|\]$/g, '');
  const addresses = await lookup(hostname, { all: true }).catch((error: unknown) => {
    throw new AppError('api_unreachable', `lookup of ${hostname} failed: ${String(error)}`);
  });
  assertAddressesAllowed(
    url,
    addresses.map(({ address }) => address),
    isAllowed,
  );
  return addresses;
}

async function readBody(response: IncomingMessage): Promise<string> {
  const chunks: Buffer[] = [];
  let sizeBytes = 0;
  for await (const chunk of response as AsyncIterable<Buffer>) {
    sizeBytes += chunk.length;
    if (sizeBytes > MAX_RESPONSE_BYTES)
      throw new AppError('api_invalid_response', `body exceeds ${MAX_RESPONSE_BYTES} bytes`, {
        field: 'Content-Length',
      });
    chunks.push(chunk);
  }
  return new TextDecoder().decode(Buffer.concat(chunks));
}

/** Sends one request to the addresses that were checked, with no second lookup and no redirect. */
export async function sendRequest(
  { url, headers, body, timeoutMs }: ApiRequest,
  isAllowed: AddressPolicy,
): Promise<ApiResponse> {
  const addresses = await resolveHost(url, isAllowed);
  const client = url.protocol === 'https:' ? https : http;
  const agent = new client.Agent({
    // Makes the socket ask `lookup` for a list of addresses.
    autoSelectFamily: true,
    lookup: (_hostname, _options, callback) => process.nextTick(callback, null, addresses),
  });
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    const response = await new Promise<IncomingMessage>((resolve, reject) => {
      const method = body === undefined ? 'GET' : 'POST';
      client
        .request(url, { method, headers, agent, signal }, resolve)
        .on('error', reject)
        .end(body);
    });
    return {
      status: response.statusCode ?? 0,
      retryAfter: response.headers['retry-after'],
      body: await readBody(response),
    };
  } catch (error) {
    if (error instanceof AppError) throw error;
    const code = signal.aborted ? 'api_timeout' : 'api_unreachable';
    throw new AppError(code, `request to ${url.origin} failed: ${String(error)}`);
  }
}
