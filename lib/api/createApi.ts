import { create, isAxiosError } from 'axios';

import type { NetworkMonitor } from '@/services/network/NetworkMonitor';

import { ApiError, NetworkError, type ErrorBody } from './errors';
import type { Method, PathFor, Reply, RequestInput, SerializedRequest } from './types';

const DEFAULT_TIMEOUT_MS = 20_000;

interface RequestOptions {
  timeoutMs?: number;
  idempotencyKey?: string;
}

export interface Api {
  /** Rejects with `ApiError` or `NetworkError`. */
  request<M extends Method, P extends PathFor<M>>(
    method: M,
    path: P,
    input: RequestInput<M, P> & RequestOptions,
  ): Promise<Reply<M, P>>;
  send(request: SerializedRequest, options?: RequestOptions): Promise<unknown>;
}

interface ApiOptions {
  apiUrl: string;
  network: NetworkMonitor;
  token?: string;
  onUnauthenticated?(): void;
}

export function serializeRequest<M extends Method, P extends PathFor<M>>(
  method: M,
  path: P,
  input: RequestInput<M, P>,
): SerializedRequest {
  const parts = input as { path?: Record<string, string>; query?: unknown; body?: unknown };
  const url = path.replace(/\{(\w+)\}/g, (_, name: string) =>
    encodeURIComponent(parts.path?.[name] ?? ''),
  );
  return { method, url, query: parts.query, body: parts.body };
}

export function createApi({ apiUrl, network, token, onUnauthenticated }: ApiOptions): Api {
  const client = create({
    baseURL: apiUrl,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });

  async function send(request: SerializedRequest, options: RequestOptions = {}): Promise<unknown> {
    if (!network.isConnected()) throw new NetworkError('The phone has no connection.');
    try {
      const response = await client.request({
        method: request.method,
        url: request.url,
        params: request.query,
        data: request.body,
        timeout: options.timeoutMs ?? DEFAULT_TIMEOUT_MS,
        headers: { 'Idempotency-Key': options.idempotencyKey },
      });
      // The server replies with JSON or with nothing, so text is a proxy's page, not a success.
      if (typeof response.data === 'string' && response.data !== '') {
        throw new Error(`The body of a ${response.status} response is not JSON.`);
      }
      return response.data;
    } catch (error) {
      const response = isAxiosError<ErrorBody | undefined>(error) ? error.response : undefined;
      if (!response?.data?.code || !response.data.message) {
        throw new NetworkError('The server did not reply.', { cause: error });
      }
      if (response.status === 401) onUnauthenticated?.();
      throw new ApiError(response.status, response.data);
    }
  }

  return {
    send,
    request: (method, path, input) =>
      send(serializeRequest(method, path, input), input) as Promise<
        Reply<typeof method, typeof path>
      >,
  };
}
