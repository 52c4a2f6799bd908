import { gzipSync } from 'node:zlib';
import { DeviceEventEmitter } from 'react-native';
import { EVENT_EMITTER_METHODS, IS_ANDROID } from './nativeEvents';

/** A request as it leaves the phone. Header names are in lower case. */
export interface WireRequest {
  method: string;
  url: string;
  headers: Record<string, string>;
  body: Buffer;
}

interface NativeRequest {
  method: string;
  url: string;
  headers: Record<string, string>;
  data: { string?: string; base64?: string };
}

/** Follows the `Content-Encoding` handling of NetworkingModule.kt and RCTNetworking.mm. */
function encodeRequest({ method, url, data, ...request }: NativeRequest): WireRequest {
  const headers = Object.fromEntries(
    Object.entries(request.headers).map(([name, value]) => [name.toLowerCase(), value]),
  );
  if (data.string === undefined) {
    if (IS_ANDROID) delete headers['content-encoding'];
    return { method, url, headers, body: Buffer.from(data.base64 ?? '', 'base64') };
  }
  const text = Buffer.from(data.string);
  return {
    method,
    url,
    headers,
    body: headers['content-encoding'] === 'gzip' ? gzipSync(text) : text,
  };
}

/** A test supplies responses through `handleRequest`; a rejection is a network failure. */
export function createNetworkingModule() {
  const handleRequest = jest.fn(
    (request: WireRequest): Promise<{ status: number; body: string; headers?: object }> =>
      Promise.reject(new Error(`no route to ${request.url}`)),
  );
  let lastRequestId = 0;

  async function runRequest(requestId: number, request: NativeRequest) {
    const emit = (name: string, ...values: unknown[]) =>
      DeviceEventEmitter.emit(name, [requestId, ...values]);
    try {
      const { status, body, headers = {} } = await handleRequest(encodeRequest(request));
      emit('didReceiveNetworkResponse', status, headers, request.url);
      emit('didReceiveNetworkIncrementalData', body, -1, -1);
      emit('didCompleteNetworkResponse', null);
    } catch (error) {
      emit('didCompleteNetworkResponse', String(error));
    }
  }

  function sendAndroidRequest(method, url, requestId, headerPairs, data) {
    void runRequest(requestId, { method, url, headers: Object.fromEntries(headerPairs), data });
  }

  function sendIosRequest(request: NativeRequest, onRequestId: (requestId: number) => void) {
    lastRequestId += 1;
    onRequestId(lastRequestId);
    void runRequest(lastRequestId, request);
  }

  return {
    ...EVENT_EMITTER_METHODS,
    handleRequest,
    abortRequest: jest.fn(),
    sendRequest: IS_ANDROID ? sendAndroidRequest : sendIosRequest,
  };
}
