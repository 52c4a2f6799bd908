import { useEffect, useReducer } from 'react';
import { useDeviceLocation } from '../../hooks/useDeviceLocation';
import { useRuntime } from '../../hooks/useRuntime';
import { useWorkspace } from '../../hooks/useWorkspace';
import { isFixFresh, MAX_FIX_AGE_MS } from '../../services/records/placement';
import type { LocationState } from '../../stores/locationStore';

/** Like `useDeviceLocation`, but `fix` is null once it is too old to place an event. */
export function useFreshFix(): Pick<LocationState, 'fix' | 'permission'> {
  const { clock } = useRuntime().adapters;
  const { serverClock } = useWorkspace();
  const { fix, permission } = useDeviceLocation();
  const [, forceRender] = useReducer(count => count + 1, 0);
  useEffect(() => clock.startTimer(forceRender, MAX_FIX_AGE_MS), [clock, fix]);
  return { permission, fix: fix && isFixFresh(fix, [clock, serverClock]) ? fix : null };
}
