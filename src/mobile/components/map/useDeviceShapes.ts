import { useEffect, useMemo, useState } from 'react';
import { useDeviceLocation } from '../../hooks/useDeviceLocation';
import { useRuntime } from '../../hooks/useRuntime';
import { createDeviceShapes, EMPTY_COLLECTION } from '../../services/map/shapes';

/** The dot turns grey when its fix is older than this. */
const STALE_FIX_AGE_MS = 120_000;
const NO_SHAPES = { accuracy: EMPTY_COLLECTION, device: EMPTY_COLLECTION };

/** Holds the position watch. The result keeps its identity while the device stands still. */
export function useDeviceShapes(): typeof NO_SHAPES {
  const { clock } = useRuntime().adapters;
  const { lat, lng, accuracyM = 0, timestamp } = useDeviceLocation().fix ?? {};
  const [isStale, setIsStale] = useState(false);

  useEffect(() => {
    if (timestamp === undefined) return undefined;
    const remainingMs = Math.min(STALE_FIX_AGE_MS, timestamp + STALE_FIX_AGE_MS - clock.getTime());
    setIsStale(remainingMs <= 0);
    return clock.startTimer(() => setIsStale(true), Math.max(0, remainingMs));
  }, [clock, timestamp]);

  return useMemo(
    () =>
      lat === undefined || lng === undefined
        ? NO_SHAPES
        : createDeviceShapes({ lat, lng }, accuracyM, isStale),
    [accuracyM, isStale, lat, lng],
  );
}
