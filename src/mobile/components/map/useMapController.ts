import { useEffect, useEffectEvent, useState } from 'react';
import { useRuntime } from '../../hooks/useRuntime';
import type { MapCamera } from '../../platform/map';
import { createMapController, type MapController } from '../../services/map/mapController';
import type { Size } from '../../services/map/viewport';

/** `onCameraChange` is called after each layout and for every frame of a movement. */
export function useMapController(
  getInitialCamera: (size: Size) => MapCamera,
  onCameraChange?: (camera: MapCamera, isGesture: boolean) => void,
): MapController {
  const { clock } = useRuntime().adapters;
  const [controller] = useState(() => createMapController(clock, getInitialCamera));
  const handleCameraChange = useEffectEvent((camera: MapCamera, isGesture: boolean) =>
    onCameraChange?.(camera, isGesture),
  );
  useEffect(
    () =>
      controller.onCameraChange(({ camera, isGesture }) => handleCameraChange(camera, isGesture)),
    [controller],
  );
  return controller;
}
