import { useEffect, useMemo, useReducer } from 'react';
import type { FilterContext } from '../services/eventQuery/eventFilter';
import { useRuntime } from './useRuntime';
import { useWorkspace } from './useWorkspace';

const MINUTE_MS = 60_000;

/** The time advances on each full minute, so that Summary and the list agree on "24 hours ago". */
export function useFilterContext(): FilterContext {
  const { clock } = useRuntime().adapters;
  const { serverClock, userId } = useWorkspace();
  const [tickCount, countTick] = useReducer((count: number) => count + 1, 0);
  useEffect(
    () => clock.startTimer(countTick, MINUTE_MS - (serverClock.getTime() % MINUTE_MS)),
    [clock, serverClock, tickCount],
  );
  const nowMs = Math.floor(serverClock.getTime() / MINUTE_MS) * MINUTE_MS;
  return useMemo(() => ({ userId, nowMs }), [nowMs, userId]);
}
