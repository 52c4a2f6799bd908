import { ApiError, type ResponseEnvelope } from '@reliefmark/domain';
import type { HttpMethod, HttpResponse, HttpTransport } from '../platform/http';
import type { Clock } from '../platform/system';

const DEFAULT_IDLE_TIMEOUT_MS = 20_000;
/** The slowest uplink that a request is given time for: 8 kbit/s. */
const MIN_UPLOAD_BYTES_PER_MS = 1;
const MIN_GZIP_LENGTH = 1024;
/** A lower bound for JSON, used to estimate the upload time before the transport compresses. */
const MIN_GZIP_RATIO = 3;
const DEFAULT_RETRY_AFTER_SECONDS = 30;

/** No usable response: no connection, a timeout, an abort, or a reply that is not our envelope. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';
}

export interface RequestOptions {
  query?: Record<string, string | number>;
  body?: object;
  signal?: AbortSignal;
  /** The longest wait for response bytes, on top of the time that the upload needs. */
  idleTimeoutMs?: number;
}

export interface ApiClient {
  /** Resolves to the envelope's `data`. Rejects with `ApiError` or `NetworkError`. */
  sendRequest<Data>(method: HttpMethod, path: string, options?: RequestOptions): Promise<Data>;
}

export interface ApiClientDependencies {
  serverUrl: string;
  http: HttpTransport;
  clock: Clock;
  getHeaders(): Record<string, string>;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

function unwrapEnvelope<Data>({ status, retryAfter, body }: HttpResponse): Data {
  const envelope = parseJson(body) as ResponseEnvelope<Data> | null;
  if (envelope?.success === true && status < 300 && envelope.data) return envelope.data;
  if (envelope?.success === false && status >= 400 && typeof envelope.code === 'string') {
    throw new ApiError(envelope.code, String(envelope.message), {
      status,
      details: envelope.details,
      retryAfterSeconds: Number(retryAfter) > 0 ? Number(retryAfter) : DEFAULT_RETRY_AFTER_SECONDS,
    });
  }
  // A captive portal or a proxy answered; its status says nothing about the request.
  throw new NetworkError(`response with status ${status} is not an API envelope`);
}

function encodeBody(value: object | undefined): {
  body?: string;
  headers?: Record<string, string>;
  estimatedBytes: number;
} {
  if (!value) return { estimatedBytes: 0 };
  const body = JSON.stringify(value);
  const headers = { 'Content-Type': 'application/json' };
  if (body.length < MIN_GZIP_LENGTH) return { body, headers, estimatedBytes: body.length };
  return {
    body,
    headers: { ...headers, 'Content-Encoding': 'gzip' },
    estimatedBytes: body.length / MIN_GZIP_RATIO,
  };
}

function encodeQuery(query: RequestOptions['query'] = {}): string {
  const pairs = Object.entries(query).map(
    ([name, value]) => `${name}=${encodeURIComponent(value)}`,
  );
  return pairs.length > 0 ? `?${pairs.join('&')}` : '';
}

export function createApiClient({
  serverUrl,
  http,
  clock,
  getHeaders,
}: ApiClientDependencies): ApiClient {
  return {
    async sendRequest(method, path, options = {}) {
      const { signal, idleTimeoutMs = DEFAULT_IDLE_TIMEOUT_MS } = options;
      if (signal?.aborted) throw new NetworkError(`${method} ${path} was aborted`);
      const { body, headers, estimatedBytes } = encodeBody(options.body);
      const controller = new AbortController();
      const abortRequest = (): void => controller.abort();
      let cancelTimeout = clock.startTimer(
        abortRequest,
        idleTimeoutMs + estimatedBytes / MIN_UPLOAD_BYTES_PER_MS,
      );
      let isSettled = false;
      signal?.addEventListener('abort', abortRequest);

      let response: HttpResponse;
      try {
        response = await http.sendRequest({
          method,
          url: `${serverUrl}${path}${encodeQuery(options.query)}`,
          headers: { ...getHeaders(), ...headers },
          body,
          signal: controller.signal,
          onProgress() {
            if (isSettled) return;
            cancelTimeout();
            cancelTimeout = clock.startTimer(abortRequest, idleTimeoutMs);
          },
        });
      } catch (cause) {
        throw new NetworkError(`${method} ${path} received no response`, { cause });
      } finally {
        isSettled = true;
        cancelTimeout();
        signal?.removeEventListener('abort', abortRequest);
      }
      return unwrapEnvelope(response);
    },
  };
}
