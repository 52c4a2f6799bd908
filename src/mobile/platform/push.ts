import { LIVE_CLOSE_UNAUTHORIZED, type LiveMessage } from '@reliefmark/domain';
import { createEmitter } from './emitter';
import type { Clock, Unsubscribe } from './system';

const HEARTBEAT_INTERVAL_MS = 45_000;
const REPLY_TIMEOUT_MS = 20_000;
const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 60_000;

export interface PushMessage {
  type: 'sync_required';
}

export interface PushService {
  /** Starts delivery for the session of `token`, replacing any earlier registration. */
  register(token: string): void;
  unregister(): void;
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
}

function parseMessageType(data: unknown): LiveMessage['type'] | undefined {
  try {
    return JSON.parse(String(data)).type;
  } catch {
    return undefined;
  }
}

/** Receives live updates from `/sync/live`, with a heartbeat and jittered reconnection. */
export function createWebSocketPushService(
  serverUrl: string,
  clock: Clock,
  createSocket: (url: string) => WebSocket = url => new WebSocket(url),
): PushService {
  const messages = createEmitter<PushMessage>();
  let socket: WebSocket | null = null;
  let cancelTimer: (() => void) | undefined;
  let failureCount = 0;

  function replaceTimer(callback: () => void, delayMs: number): void {
    cancelTimer?.();
    cancelTimer = clock.startTimer(callback, delayMs);
  }

  function closeSocket(): void {
    cancelTimer?.();
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = null;
  }

  function openSocket(token: string): void {
    function scheduleReconnect(): void {
      closeSocket();
      const delayMs = Math.min(MAX_RECONNECT_DELAY_MS, MIN_RECONNECT_DELAY_MS * 2 ** failureCount);
      failureCount += 1;
      replaceTimer(() => openSocket(token), delayMs * (0.5 + Math.random() / 2));
    }

    function sendMessage(message: object): void {
      socket?.send(JSON.stringify(message));
      replaceTimer(scheduleReconnect, REPLY_TIMEOUT_MS);
    }

    socket = createSocket(`${serverUrl.replace(/^http/, 'ws')}/sync/live`);
    replaceTimer(scheduleReconnect, REPLY_TIMEOUT_MS);
    socket.onopen = () => sendMessage({ token });
    // Every error is followed by a close event.
    socket.onerror = () => {};
    socket.onmessage = ({ data }) => {
      const type = parseMessageType(data);
      if (!type) return;
      failureCount = 0;
      replaceTimer(() => sendMessage({ type: 'ping' }), HEARTBEAT_INTERVAL_MS);
      // Changes committed before `ready` were announced to no socket of this device.
      if (type === 'ready' || type === 'sync_required') messages.emit({ type: 'sync_required' });
    };
    socket.onclose = ({ code }) => {
      scheduleReconnect();
      // The response to the sync request states why the session ended.
      if (code === LIVE_CLOSE_UNAUTHORIZED) messages.emit({ type: 'sync_required' });
    };
  }

  return {
    register(token) {
      closeSocket();
      failureCount = 0;
      openSocket(token);
    },
    unregister: closeSocket,
    onMessage: messages.subscribe,
  };
}
