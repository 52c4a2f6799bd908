import { gunzipSync } from 'node:zlib';
import '@rnmapbox/maps/setup-jest';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { flushPromises } from '../../../../test/native/support/nativeEvents';
import { createApiClient } from '../../services/apiClient';
import { createNativeAdapters } from './nativeAdapters';

const { Networking, WebSocketModule } = NativeModules;
const serverUrl = 'https://relief.example';
const { clock, http, push, settings } = createNativeAdapters({
  serverUrl,
  mapboxAccessToken: null,
});
const api = createApiClient({ serverUrl, http, clock, getHeaders: () => ({}) });

test('a large request leaves the phone compressed once, with its Content-Encoding', async () => {
  Networking.handleRequest.mockResolvedValueOnce({
    status: 200,
    body: '{"success":true,"data":{}}',
  });
  const body = { notes: 'Água subindo 🌊 '.repeat(500) };

  await api.sendRequest('POST', '/sync/push', { body });

  const [request] = Networking.handleRequest.mock.lastCall;
  expect(request.headers).toMatchObject({
    'content-encoding': 'gzip',
    'content-type': 'application/json',
  });
  expect(JSON.parse(gunzipSync(request.body).toString())).toEqual(body);
});

test('the transport reports download progress and resolves an error status', async () => {
  Networking.handleRequest.mockResolvedValueOnce({
    status: 429,
    body: 'later',
    headers: { 'Retry-After': '7' },
  });
  const onProgress = jest.fn();

  const response = await http.sendRequest({
    method: 'GET',
    url: serverUrl,
    headers: {},
    signal: new AbortController().signal,
    onProgress,
  });

  expect(response).toEqual({ status: 429, retryAfter: '7', body: 'later' });
  expect(onProgress).toHaveBeenCalled();
});

test('an abort cancels the native request', async () => {
  Networking.handleRequest.mockReturnValueOnce(new Promise(() => {}));
  const controller = new AbortController();
  const response = api.sendRequest('GET', '/sync/pull', { signal: controller.signal });
  await flushPromises();

  controller.abort();

  await expect(response).rejects.toMatchObject({ name: 'NetworkError' });
  expect(Networking.abortRequest).toHaveBeenCalledTimes(1);
});

test("live updates arrive through React Native's WebSocket", () => {
  const listener = jest.fn();
  push.onMessage(listener);
  push.register('token-1');
  const [url, , , id] = WebSocketModule.connect.mock.lastCall;

  DeviceEventEmitter.emit('websocketOpen', { id });
  DeviceEventEmitter.emit('websocketMessage', {
    id,
    type: 'text',
    data: '{"type":"sync_required"}',
  });
  push.unregister();

  expect(url).toBe('wss://relief.example/sync/live');
  expect(JSON.parse(WebSocketModule.send.mock.lastCall[0])).toMatchObject({ token: 'token-1' });
  expect(listener.mock.calls).toEqual([[{ type: 'sync_required' }]]);
  expect(WebSocketModule.close).toHaveBeenCalledTimes(1);
});

test('settings are stored and removed', async () => {
  await settings.setItem('theme', 'dark');
  expect(await settings.getItem('theme')).toBe('dark');

  await settings.removeItem('theme');
  expect(await settings.getItem('theme')).toBeNull();
});
