import type { ActionEntry } from '@reliefmark/domain';
import { findChanges } from './changes';
import { foldStoredChanges } from './events';
import type { SqlExecutor } from './statements';

/** The actions of the events in `eventIds`, including those that are not sent yet. */
export async function listActions(
  executor: SqlExecutor,
  eventIds: readonly string[],
): Promise<ActionEntry[]> {
  const rows = await findChanges(executor, 'event_id', eventIds);
  return foldStoredChanges(rows).flatMap(({ actions }) => actions);
}
