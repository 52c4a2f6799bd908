import { useMemo } from 'react';
import { useDeviceLocation } from '../../hooks/useDeviceLocation';
import { createDeviceShapes, EMPTY_COLLECTION } from '../../services/map/shapes';
import { useIsFixStale } from './useIsFixStale';

const NO_SHAPES = { accuracy: EMPTY_COLLECTION, device: EMPTY_COLLECTION };

/** Holds the position watch. The result keeps its identity while the device stands still. */
export function useDeviceShapes(): typeof NO_SHAPES {
  const { lat, lng, accuracyM = 0, timestamp } = useDeviceLocation().fix ?? {};
  const isStale = useIsFixStale(timestamp);

  return useMemo(
    () =>
      lat === undefined || lng === undefined
        ? NO_SHAPES
        : createDeviceShapes({ lat, lng }, accuracyM, isStale),
    [accuracyM, isStale, lat, lng],
  );
}
