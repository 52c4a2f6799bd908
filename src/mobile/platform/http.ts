import axios from 'axios';

export type HttpMethod = 'GET' | 'POST' | 'PATCH' | 'DELETE';

export interface HttpRequest {
  method: HttpMethod;
  url: string;
  headers: Record<string, string>;
  /** Uncompressed. The transport compresses it when `headers` has `Content-Encoding: gzip`. */
  body?: string;
  signal: AbortSignal;
  /** Called whenever response bytes arrive. */
  onProgress(): void;
}

export interface HttpResponse {
  status: number;
  /** The `Retry-After` header. */
  retryAfter?: string;
  body: string;
}

export interface HttpTransport {
  /** Resolves for every HTTP status. Rejects on a network failure and on abort. */
  sendRequest(request: HttpRequest): Promise<HttpResponse>;
}

/**
 * React Native compresses a string body natively when it has `Content-Encoding: gzip`, and Android
 * removes that header from a binary body. There `compressBody` must return its argument.
 */
export function createAxiosTransport(
  compressBody: (text: string) => string | ArrayBuffer,
  client = axios.create(),
): HttpTransport {
  return {
    async sendRequest({ body, onProgress, ...request }) {
      const response = await client.request<string>({
        ...request,
        data: body && request.headers['Content-Encoding'] === 'gzip' ? compressBody(body) : body,
        // The default transform would parse the JSON text again.
        transformRequest: [],
        responseType: 'text',
        validateStatus: null,
        onDownloadProgress: onProgress,
      });
      return {
        status: response.status,
        retryAfter: response.headers['retry-after'],
        body: response.data,
      };
    },
  };
}
