import { connect, Socket } from 'node:net';
import type { ConnectionOptions } from 'mysql2/promise';

/** After a timeout, new connections fail at once for this long, which empties the pool's queue. */
const FAIL_FAST_DURATION_MS = 1000;

function createTimeoutError(timeoutMs: number): Error {
  return Object.assign(new Error(`the database sent nothing for ${timeoutMs} ms`), {
    code: 'ETIMEDOUT',
  });
}

/**
 * Returns a value for mysql2's `stream` option, whose sockets fail after `timeoutMs` without
 * traffic. mysql2's own query timeout leaves the connection in the pool, and Drizzle cannot set it.
 */
export function createSocketFactory(
  timeoutMs: number,
): (options: { config: ConnectionOptions }) => Socket {
  let lastTimeoutAt = -Infinity;

  return ({ config: { socketPath, host, port } }) => {
    if (performance.now() - lastTimeoutAt < FAIL_FAST_DURATION_MS) {
      return new Socket().destroy(createTimeoutError(timeoutMs));
    }
    const socket = socketPath ? connect(socketPath) : connect({ host, port: port!, noDelay: true });
    return socket.setTimeout(timeoutMs, () => {
      lastTimeoutAt = performance.now();
      socket.destroy(createTimeoutError(timeoutMs));
    });
  };
}
