import { afterAll } from 'vitest';
import { startTestServer } from '../../support/testServer';
import { queryDatabase } from './databaseTools';

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

type ServerOptions = NonNullable<Parameters<typeof startTestServer>[0]>;

/** Starts a server for the whole test file, with a clock that tests can advance. */
export async function startServerFixture(options: ServerOptions = {}) {
  let clockOffsetMs = 0;
  const sharedOptions = { getTime: () => Date.now() + clockOffsetMs, ...options };
  const server = await startTestServer(sharedOptions);
  const instances = [server];
  afterAll(async () => {
    for (const instance of instances.toReversed()) await instance.stop();
  });

  return {
    ...server,
    advanceClock(durationMs: number) {
      clockOffsetMs += durationMs;
    },
    /** Another instance on the same database and clock. */
    async startInstance(environment: Record<string, string> = {}) {
      const instance = await startTestServer({
        ...sharedOptions,
        environment: { ...options.environment, DATABASE_URL: server.databaseUrl, ...environment },
      });
      instances.push(instance);
      return instance;
    },
    queryDatabase: (statement: string, values?: unknown[]) =>
      queryDatabase(server.databaseUrl, statement, values),
  };
}

export function runConcurrently<Result>(
  count: number,
  operation: (index: number) => Promise<Result>,
) {
  return Promise.all(Array.from({ length: count }, (_, index) => operation(index)));
}

/** Counts responses by error code, or by status when they succeeded. */
export function countOutcomes(responses: { status: number; code?: string }[]) {
  const counts: Record<string, number> = {};
  for (const { status, code } of responses)
    counts[code ?? status] = (counts[code ?? status] ?? 0) + 1;
  return counts;
}

let addressCount = 0;

/** Headers by which a trusted proxy reports a client address that no other test has used. */
export function createClientHeaders() {
  addressCount += 1;
  return { 'X-Forwarded-For': `198.18.${addressCount >> 8}.${addressCount & 255}` };
}
