import { gzipSync, strToU8 } from 'fflate';
import type { NetworkMonitor, NetworkState } from '../../../src/mobile/platform/adapters';
import { createEmitter } from '../../../src/mobile/platform/emitter';
import {
  createAxiosTransport,
  type HttpResponse,
  type HttpTransport,
} from '../../../src/mobile/platform/http';
import {
  createWebSocketPushService,
  type PushMessage,
  type PushService,
} from '../../../src/mobile/platform/push';
import type { Clock, Unsubscribe } from '../../../src/mobile/platform/system';
import {
  type DeviceControls,
  type DeviceControlStore,
  subscribeToDeviceCommands,
} from '../deviceControls';

const FAILURE_RESPONSES: Partial<Record<DeviceControls['serverFailure'], HttpResponse>> = {
  unavailable: {
    status: 503,
    body: JSON.stringify({
      success: false,
      code: 'unavailable',
      message: 'simulated server failure',
    }),
  },
  captive_portal: { status: 200, body: '<!doctype html><title>Wi-Fi sign-in</title>' },
};

export function createNetworkMonitor(controls: DeviceControlStore): NetworkMonitor {
  const changes = createEmitter<NetworkState>();

  function readState(): NetworkState {
    const { isAirplaneMode, connectionType } = controls.getState();
    const isConnected = navigator.onLine && !isAirplaneMode;
    return { isConnected, connectionType: isConnected ? connectionType : 'none' };
  }

  let state = readState();
  function updateState(): void {
    if (readState().connectionType !== state.connectionType) changes.emit((state = readState()));
  }
  controls.subscribe(updateState);
  window.addEventListener('online', updateState);
  window.addEventListener('offline', updateState);
  return { getState: () => state, subscribe: changes.subscribe };
}

/** The production transport, behind the airplane switch and the simulated server failures. */
export function createControlledTransport(controls: DeviceControlStore): HttpTransport {
  // axios sends the whole buffer behind a typed array, so the view is copied to its own.
  const transport = createAxiosTransport(text => gzipSync(strToU8(text)).slice().buffer);

  /** Resolves when `serverFailure` is no longer `no_response`, and rejects when `signal` aborts. */
  function waitForServer(signal: AbortSignal): Promise<void> {
    let unsubscribe: Unsubscribe;
    return new Promise<void>((resolve, reject) => {
      unsubscribe = controls.subscribe(state => state.serverFailure !== 'no_response' && resolve());
      signal.addEventListener('abort', () => reject(signal.reason));
    }).finally(() => unsubscribe());
  }

  return {
    async sendRequest(request) {
      if (controls.getState().isAirplaneMode) throw new Error('isAirplaneMode is true');
      if (controls.getState().serverFailure === 'no_response') await waitForServer(request.signal);
      return FAILURE_RESPONSES[controls.getState().serverFailure] ?? transport.sendRequest(request);
    },
  };
}

/** The production WebSocket service, plus the messages that the dev panel injects. */
export function createControlledPushService(
  deviceName: string,
  serverUrl: string,
  clock: Clock,
): PushService {
  const service = createWebSocketPushService(serverUrl, clock);
  const messages = createEmitter<PushMessage>();
  service.onMessage(messages.emit);
  subscribeToDeviceCommands(
    deviceName,
    ({ type }) => type === 'push_message' && messages.emit({ type: 'sync_required' }),
  );
  return { ...service, onMessage: messages.subscribe };
}
