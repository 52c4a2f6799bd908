import { isEventCreate } from '@reliefmark/domain';
import { createMemoryServer } from '../fakes/memoryServer';
import { createSeededRandom } from '../fakes/seededRandom';
import { createVirtualClock } from '../fakes/virtualClock';
import { createOracle } from './oracle';

export type World = ReturnType<typeof createWorld>;

/** The server rejects a change whose notes start with this text. */
export const REFUSED_NOTES_PREFIX = 'refused';

/** What the devices of one run share. Everything in it derives from `seed`. */
export function createWorld(seed: number) {
  const clock = createVirtualClock();
  const random = createSeededRandom(seed);
  const server = createMemoryServer(clock, random);
  const oracle = createOracle();
  const { body, log, admin, responder, colleague } = server.createTeam();
  /** How often each situation occurred, which shows that a run exercised it. */
  const statistics: Record<string, number> = {};
  let uniqueNumber = 0;

  oracle.responderIds.add(responder.id).add(colleague.id);
  log.onAppend(entries => {
    entries.forEach(oracle.checkAppendedEntry);
    const corrected = entries.filter(
      ({ change }) => isEventCreate(change) && oracle.refusedIds.has(change.id),
    );
    countOccurrence('createsLoggedAfterRejection', corrected.length);
  });
  log.refuseChanges(({ id, payload }) => {
    const isRefused =
      'notes' in payload && Boolean(payload.notes?.startsWith(REFUSED_NOTES_PREFIX));
    if (isRefused) oracle.refusedIds.add(id);
    return isRefused;
  });

  function countOccurrence(name: string, count = 1) {
    statistics[name] = (statistics[name] ?? 0) + count;
  }

  function reportException(error: unknown) {
    oracle.violations.push({
      guarantee: 'exception',
      message: (error as Error).stack ?? String(error),
    });
  }

  return {
    reportException,
    body,
    clock,
    log,
    oracle,
    random,
    server,
    statistics,
    users: [admin, responder, colleague, server.accounts.addUser(body, 'admin2', 'body_admin')],
    getUniqueNumber: () => (uniqueNumber += 1),
    countOccurrence,

    /** Lets `task` run concurrently with the next steps, and reports its rejection. */
    startTask: (task: unknown) => void Promise.resolve(task).catch(reportException),
  };
}
