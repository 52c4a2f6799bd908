import type { Server } from 'node:http';
import { ApiError, LIVE_CLOSE_UNAUTHORIZED, type LiveMessage } from '@reliefmark/domain';
import { decodeJwt } from 'jose';
import { type RawData, type WebSocket, WebSocketServer } from 'ws';
import { findLogHeads, type LogHead } from '../models/logHead.model';
import type { ServiceContext } from './context';
import type { SessionService } from './session.service';

const HEAD_POLL_INTERVAL_MS = 250;
const SESSION_CHECK_INTERVAL_MS = 2000;
const AUTHENTICATION_TIMEOUT_MS = 10_000;
const HEARTBEAT_INTERVAL_MS = 45_000;
const MAX_MESSAGE_BYTES = 4096;
const CLOSE_GOING_AWAY = 1001;
const CLOSE_TRY_AGAIN_LATER = 1013;

interface Subscription {
  sessionId: string;
  tokenExpiryMs: number;
  /** The latest head that the client was told about. */
  head: LogHead;
}

interface LiveService {
  close(): void;
}

function sendMessage(socket: WebSocket, type: LiveMessage['type']): void {
  socket.send(JSON.stringify({ type }));
}

function parseToken(data: RawData): string {
  try {
    return String(JSON.parse(data.toString()).token);
  } catch {
    return '';
  }
}

/**
 * Serves `/sync/live`. Commits by this process are announced at once; commits by other instances
 * are found by polling the log heads, so that MySQL is the only shared state.
 */
export function startLiveService(
  server: Server,
  context: ServiceContext,
  sessions: SessionService,
): LiveService {
  const { storage, commitEvents, logger, getTime } = context;
  const socketServer = new WebSocketServer({
    noServer: true,
    path: '/sync/live',
    maxPayload: MAX_MESSAGE_BYTES,
  });
  const subscriptions = new Map<WebSocket, Subscription>();
  const unresponsiveSockets = new WeakSet<WebSocket>();
  let nextSessionCheckMs = 0;
  let isPolling = false;

  /** Compares for inequality, because a restore moves the head backwards. */
  function announceHead(socket: WebSocket, subscription: Subscription, head: LogHead): void {
    const isMembershipChanged = head.membershipVersion !== subscription.head.membershipVersion;
    if (!isMembershipChanged && head.checkpoint === subscription.head.checkpoint) return;
    if (isMembershipChanged) nextSessionCheckMs = 0;
    subscription.head = head;
    sendMessage(socket, 'sync_required');
  }

  function announceLocalCommit(head: LogHead, syncedSessionId: string | null): void {
    for (const [socket, subscription] of subscriptions) {
      if (subscription.sessionId === syncedSessionId) subscription.head = head;
      else if (subscription.head.bodyId === head.bodyId) announceHead(socket, subscription, head);
    }
  }

  async function announceStoredHeads(): Promise<void> {
    const knownHeads = new Set([...subscriptions.values()].map(({ head }) => head));
    const bodyIds = new Set([...knownHeads].map(head => head.bodyId));
    const heads = await findLogHeads(storage, [...bodyIds]);
    const headByBodyId = new Map(heads.map(head => [head.bodyId, head]));
    for (const [socket, subscription] of subscriptions) {
      const head = headByBodyId.get(subscription.head.bodyId);
      // A head that was set during the query can be newer than the query's result.
      if (head && knownHeads.has(subscription.head)) announceHead(socket, subscription, head);
    }
  }

  async function closeEndedSessions(): Promise<void> {
    nextSessionCheckMs = performance.now() + SESSION_CHECK_INTERVAL_MS;
    const entries = [...subscriptions];
    const validIds = await sessions.filterValidSessionIds(
      entries.map(([, { sessionId }]) => sessionId),
    );
    for (const [socket, { sessionId, tokenExpiryMs }] of entries) {
      if (validIds.has(sessionId) && getTime() < tokenExpiryMs) continue;
      subscriptions.delete(socket);
      socket.close(LIVE_CLOSE_UNAUTHORIZED);
    }
  }

  async function pollDatabase(): Promise<void> {
    if (isPolling || subscriptions.size === 0) return;
    isPolling = true;
    try {
      await announceStoredHeads();
      if (performance.now() >= nextSessionCheckMs) await closeEndedSessions();
    } catch (error) {
      logger.debug({ error }, 'live poll failed');
    } finally {
      isPolling = false;
    }
  }

  async function subscribeSocket(socket: WebSocket, token: string): Promise<void> {
    try {
      const session = await sessions.verifySessionToken(token);
      if (!session.body) throw new ApiError('forbidden', 'a platform admin has no change log');
      const head = (await findLogHeads(storage, [session.body.id]))[0]!;
      if (socket.readyState !== socket.OPEN) return;
      subscriptions.set(socket, {
        sessionId: session.id,
        tokenExpiryMs: decodeJwt(token).exp! * 1000,
        head,
      });
      // The WebSocket API of React Native exposes no pong frames, so clients ping with messages.
      socket.on('message', () => sendMessage(socket, 'pong'));
      sendMessage(socket, 'ready');
    } catch (error) {
      socket.close(error instanceof ApiError ? LIVE_CLOSE_UNAUTHORIZED : CLOSE_TRY_AGAIN_LATER);
    }
  }

  function acceptSocket(socket: WebSocket): void {
    const timeout = setTimeout(
      () => socket.close(CLOSE_TRY_AGAIN_LATER),
      AUTHENTICATION_TIMEOUT_MS,
    );
    socket.once('message', data => {
      clearTimeout(timeout);
      void subscribeSocket(socket, parseToken(data));
    });
    socket.on('pong', () => unresponsiveSockets.delete(socket));
    socket.on('error', () => socket.terminate());
    socket.on('close', () => {
      clearTimeout(timeout);
      subscriptions.delete(socket);
    });
  }

  function checkHeartbeats(): void {
    for (const socket of socketServer.clients) {
      if (unresponsiveSockets.has(socket)) socket.terminate();
      unresponsiveSockets.add(socket);
      socket.ping();
    }
  }

  server.on('upgrade', (request, socket, head) =>
    socketServer.handleUpgrade(request, socket, head, acceptSocket),
  );
  commitEvents.on('logAppended', announceLocalCommit);
  commitEvents.on('accessChanged', () => {
    nextSessionCheckMs = 0;
    void pollDatabase();
  });
  const timers = [
    setInterval(pollDatabase, HEAD_POLL_INTERVAL_MS),
    setInterval(checkHeartbeats, HEARTBEAT_INTERVAL_MS),
  ];

  return {
    close() {
      timers.forEach(clearInterval);
      socketServer.close();
      for (const socket of socketServer.clients) {
        socket.close(CLOSE_GOING_AWAY);
        // An unreachable client would otherwise delay shutdown by the closing-handshake timeout.
        setTimeout(() => socket.terminate(), 1000).unref();
      }
    },
  };
}
