import { type Change, MAX_NOTES_LENGTH, toTimestamp } from '@reliefmark/domain';
import { Connection } from 'mysql2/promise';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { buildAction, buildCreate, buildUpdate } from '../support/changeBuilders';
import type { TestTeam } from '../support/testServer';
import { dumpDatabase, restoreDatabase } from './support/databaseTools';
import { runConcurrently, startServerFixture } from './support/serverFixture';
import { buildBatch, createSyncClient, listIds } from './support/syncClient';

const server = await startServerFixture();

let team: TestTeam;
let client: ReturnType<typeof createSyncClient>;

beforeEach(async () => {
  team = await server.createTeam();
  client = createSyncClient(server, team.responder);
});

describe('a large page', () => {
  test('is the same for concurrent readers and in every content encoding', async () => {
    const items = buildBatch(150);
    await client.pushItems(items);
    const encodings = ['gzip', 'br', 'identity'];
    const pages = await runConcurrently(6, index =>
      client.pullPage({ limit: 200 }, { 'Accept-Encoding': encodings[index % 3]! }),
    );
    expect(pages.slice(0, 3).map(page => page.headers.get('content-encoding'))).toEqual([
      'gzip',
      'br',
      null,
    ]);
    for (const { data } of pages) {
      expect(data).toMatchObject({
        changes: items.slice(0, 200),
        hasMore: true,
        remainingCount: 100,
      });
    }
  });

  test('has the current progress and membershipVersion when it is read again', async () => {
    await client.pushItems(buildBatch(100));
    const first = (await client.pullPage({ limit: 200 })).data;
    expect(first.hasMore).toBe(false);
    await client.pushItems(buildBatch(1));
    await server.services.team.updateProfile(team.colleague, { displayName: 'Rescue 5' });
    expect((await client.pullPage({ limit: 200 })).data).toMatchObject({
      cursor: first.cursor,
      hasMore: true,
      remainingCount: 2,
      membershipVersion: first.membershipVersion + 1,
    });
  });

  test('has the new log after a restore', async () => {
    const backup = await dumpDatabase(server.databaseUrl);
    await client.pushItems(buildBatch(100));
    const { cursor } = (await client.pullPage()).data;
    await restoreDatabase(server.databaseUrl, backup);

    const items = buildBatch(100);
    await client.pushItems(items);
    expect((await client.pullPage(cursor)).code).toBe('checkpoint_unknown');
    expect(listIds(await client.pullLog())).toEqual(listIds(items));
  });
});

test('a pull accepts any since without a checkpoint', async () => {
  const [earlier, later] = [buildBatch(1), buildBatch(1)];
  const { cursor } = (await client.pushItems(earlier, null)).data.receipt;
  server.advanceClock(1000);
  const head = (await client.pushItems(later, cursor)).data.receipt.cursor;
  const betweenPushes = toTimestamp(Date.parse(cursor.since) + 500);

  const cases: [string, Change[]][] = [
    ['1970-01-01T00:00:00.000Z', [...earlier, ...later]],
    [betweenPushes, later],
    ['2999-01-01T00:00:00.000Z', []],
  ];
  for (const [since, changes] of cases) {
    expect((await client.pullPage({ since })).data).toMatchObject({
      changes,
      cursor: head,
      hasMore: false,
    });
  }
  expect((await client.pullPage({ ...cursor, since: betweenPushes })).code).toBe(
    'checkpoint_unknown',
  );
});

describe('a push', () => {
  test('locks the log head first, and uses as many statements for 900 items as for 3', async () => {
    const querySpy = vi.spyOn(Connection.prototype, 'query');
    onTestFinished(() => querySpy.mockRestore());

    async function listStatements(eventCount: number) {
      const creates = Array.from({ length: eventCount }, () => buildCreate());
      await server.pushChanges(team.responder, creates);
      querySpy.mockClear();
      await server.pushChanges(
        team.responder,
        creates.flatMap(({ id }) => [
          buildCreate(),
          buildUpdate(id, { severity: 5 }),
          buildAction(id, 'Pump installed'),
        ]),
      );
      return querySpy.mock.calls.map(([query]) => query.sql);
    }

    const statements = await listStatements(1);
    expect(statements[0]).toMatch(/from `log_heads` .* for update$/);
    expect(statements).toHaveLength(7);
    expect(await listStatements(300)).toHaveLength(7);
  });

  test.each([
    [
      'a trigger',
      "CREATE TRIGGER refuse_event BEFORE INSERT ON events FOR EACH ROW IF NEW.id = ? THEN SIGNAL SQLSTATE '45000'; END IF",
      'DROP TRIGGER refuse_event',
    ],
    [
      'a constraint',
      'ALTER TABLE events ADD CONSTRAINT refuse_event CHECK (id <> ?)',
      'ALTER TABLE events DROP CONSTRAINT refuse_event',
    ],
  ])('rejects only the item that %s refuses, and its dependants', async (_name, setup, cleanup) => {
    const items = buildBatch(10);
    const refusedIndex = 6;
    await server.queryDatabase(setup, [items[refusedIndex]!.id]);
    onTestFinished(async () => void (await server.queryDatabase(cleanup)));

    const { data } = await client.pushItems(items, null);
    expect(data.results.splice(refusedIndex, 2)).toMatchObject([
      { code: 'invalid_request' },
      { code: 'event_not_found' },
    ]);
    expect(data.results).toEqual(Array(18).fill({ ok: true }));
    expect(data.receipt).toBeUndefined();
    expect(listIds(await client.pullLog())).toEqual(listIds(items.toSpliced(refusedIndex, 2)));
    expect(await server.listEvents(team.body.id)).toHaveLength(9);
  });

  test('that rewrites more event data than fits one SQL packet is stored', async () => {
    // JSON needs six bytes for a control character.
    const notes = '\u0001'.repeat(MAX_NOTES_LENGTH);
    const creates = Array.from({ length: 700 }, () => buildCreate({ notes }));
    await server.pushChanges(team.responder, creates);
    await client.pushItems(creates.map(({ id }) => buildUpdate(id, { severity: 5 })));
    const events = await server.listEvents(team.body.id);
    expect(events.filter(event => event.severity === 5 && event.notes === notes)).toHaveLength(700);
  });
});
