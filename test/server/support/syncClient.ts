import type { Change, LoggedChange, PullResponse, SyncCursor } from '@reliefmark/domain';
import { buildAction, buildCreate } from '../../support/changeBuilders';
import type { TestServer } from '../../support/testServer';

/** `eventCount` creates, each followed by one action. */
export function buildBatch(eventCount: number) {
  return Array.from({ length: eventCount }, () => buildCreate()).flatMap(create => [
    create,
    buildAction(create.id, 'Pump installed'),
  ]);
}

export function listIds(records: { id: string }[]) {
  return records.map(record => record.id);
}

export function createSyncClient(
  server: Pick<TestServer, 'sendRequest'>,
  { token }: { token: string },
) {
  function pullPage(query: object = {}, headers?: Record<string, string>) {
    const parameters = new URLSearchParams(Object.entries(query));
    return server.sendRequest('GET', `/sync/pull?${parameters}`, { token, headers });
  }

  return {
    pullPage,

    pushItems: (items: Change[], cursor?: SyncCursor | null) =>
      server.sendRequest('POST', '/sync/push', { token, body: { items, cursor } }),

    /** Pages until it reaches the log head in a request that started after `isLogComplete()`. */
    async pullLog(limit = 2000, isLogComplete = () => true) {
      const changes: LoggedChange[] = [];
      let cursor: SyncCursor | null = null;
      for (;;) {
        const wasComplete = isLogComplete();
        const page: PullResponse = (await pullPage({ ...cursor, limit })).data;
        changes.push(...page.changes);
        cursor = page.cursor;
        if (wasComplete && !page.hasMore) return changes;
      }
    },
  };
}
