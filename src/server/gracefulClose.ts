import { once } from 'node:events';
import type { Server } from 'node:http';
import type { Socket } from 'node:net';

const SHUTDOWN_TIMEOUT_MS = 25_000;
const IDLE_CONNECTION_POLL_MS = 50;

/** Returns a function that stops `server` and resolves when its requests in flight have finished. */
export function prepareGracefulClose(server: Server): () => Promise<void> {
  const sockets = new Set<Socket>();
  server.on('connection', socket => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });

  function closeIdleConnections(): void {
    server.closeIdleConnections();
    // Node counts a connection that has not sent its first request as busy.
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  }

  return async () => {
    // close() ends only the connections that are idle at that moment.
    const idlePoll = setInterval(closeIdleConnections, IDLE_CONNECTION_POLL_MS);
    const timeout = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    await once(server.close(), 'close');
    clearInterval(idlePoll);
    clearTimeout(timeout);
  };
}
