import axios from 'axios';

export type HttpMethod = 'GET' | 'POST' | 'PATCH' | 'DELETE';

export interface HttpRequest {
  method: HttpMethod;
  url: string;
  headers: Record<string, string>;
  body?: string | Uint8Array;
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

export function createAxiosTransport(client = axios.create()): HttpTransport {
  return {
    async sendRequest({ body, onProgress, ...request }) {
      const response = await client.request<string>({
        ...request,
        // axios sends the whole buffer behind a typed array, so the view is copied to its own.
        data: body instanceof Uint8Array ? body.slice().buffer : body,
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
