import { useEffect, useState } from 'react';
import { useRuntime } from '../../hooks/useRuntime';

const STALE_FIX_AGE_MS = 120_000;

/** True once `timestamp` is older than `STALE_FIX_AGE_MS`; false while it is undefined. */
export function useIsFixStale(timestamp: number | undefined): boolean {
  const { clock } = useRuntime().adapters;
  const [isStale, setIsStale] = useState(false);

  useEffect(() => {
    if (timestamp === undefined) return undefined;
    const remainingMs = Math.min(STALE_FIX_AGE_MS, timestamp + STALE_FIX_AGE_MS - clock.getTime());
    setIsStale(remainingMs <= 0);
    return clock.startTimer(() => setIsStale(true), Math.max(0, remainingMs));
  }, [clock, timestamp]);

  return isStale && timestamp !== undefined;
}
