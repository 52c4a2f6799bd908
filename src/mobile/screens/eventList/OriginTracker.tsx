import { getDistanceM } from '@reliefmark/domain';
import { type ReactNode, useEffect } from 'react';
import { useDeviceLocation } from '../../hooks/useDeviceLocation';
import type { PositionFix } from '../../platform/geolocation';

const MIN_MOVEMENT_M = 20;
/** Keeps the rows still for long enough to be read in a moving vehicle. */
const MIN_INTERVAL_MS = 10_000;
/** A movement of this size is a corrected position rather than travel, and applies at once. */
const MIN_JUMP_M = 500;

interface OriginTrackerProps {
  origin: PositionFix | null;
  onChange(origin: PositionFix | null): void;
}

function isOriginOutdated(origin: PositionFix | null, fix: PositionFix | null): boolean {
  if (!origin || !fix) return origin !== fix;
  const isSettled = Math.abs(fix.timestamp - origin.timestamp) >= MIN_INTERVAL_MS;
  return getDistanceM(origin, fix) >= (isSettled ? MIN_MOVEMENT_M : MIN_JUMP_M);
}

/** Renders for every fix in place of the list, which hears only of a real movement. */
export function OriginTracker({ origin, onChange }: OriginTrackerProps): ReactNode {
  const { fix } = useDeviceLocation();
  useEffect(() => {
    if (isOriginOutdated(origin, fix)) onChange(fix);
  }, [fix, onChange, origin]);
  return null;
}
