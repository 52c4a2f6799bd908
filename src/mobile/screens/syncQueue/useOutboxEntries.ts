import { useEffect, useState } from 'react';
import { useEvents } from '../../hooks/useEvents';
import { useWorkspace } from '../../hooks/useWorkspace';
import { loadOutboxEntries, type OutboxEntry } from '../../services/sync/outboxEntries';

/** Reloads after each commit. */
export function useOutboxEntries(): OutboxEntry[] | 'loading' | 'failed' {
  const workspace = useWorkspace();
  const events = useEvents();
  const [entries, setEntries] = useState<OutboxEntry[] | 'loading' | 'failed'>('loading');
  useEffect(() => {
    // Database reads complete in order, so an earlier result cannot replace a later one.
    loadOutboxEntries(workspace, events.eventsById).then(setEntries, () => setEntries('failed'));
  }, [events, workspace]);
  return entries;
}
