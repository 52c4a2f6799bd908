import { createStore, type StoreApi } from 'zustand/vanilla';
import { createEmitter, type Emitter } from '../../platform/emitter';
import type { MapCamera, MapRendererHandle } from '../../platform/map';
import type { Clock } from '../../platform/system';
import { clampZoom, type Size, type Viewport, wrapCoordinates } from './viewport';

const VIEWPORT_THROTTLE_MS = 120;
const CAMERA_ANIMATION_MS = 400;

interface MapState {
  /** Null before the first layout. Throttled during a movement. */
  viewport: Viewport | null;
  isBasemapMissing: boolean;
}

/** The state of one map on screen, between its renderer and the controls around it. */
export interface MapController {
  state: StoreApi<MapState>;
  rendererRef: { current: MapRendererHandle | null };
  /** Not throttled. */
  getViewport(): Viewport | null;
  onCameraChange: Emitter<{ camera: MapCamera; isGesture: boolean }>['subscribe'];
  moveCamera(update: Partial<MapCamera>, durationMs?: number): void;
  changeZoom(zoomDelta: number): void;
  handleResize(size: Size): void;
  handleCameraChange(camera: MapCamera, isGesture: boolean): void;
  handleBasemapChange(isMissing: boolean): void;
}

export function createMapController(
  clock: Clock,
  getInitialCamera: (size: Size) => MapCamera,
): MapController {
  const state = createStore<MapState>(() => ({ viewport: null, isBasemapMissing: false }));
  const rendererRef: MapController['rendererRef'] = { current: null };
  const cameraChanges = createEmitter<{ camera: MapCamera; isGesture: boolean }>();
  let viewport: Viewport | null = null;
  /** The destination of the running animation, or of a move requested before the first layout. */
  let target: Partial<MapCamera> = {};
  let cancelTargetTimer: (() => void) | undefined;
  let isPublishScheduled = false;

  function moveCamera(update: Partial<MapCamera>, durationMs = CAMERA_ANIMATION_MS): void {
    target = { ...target, ...update };
    if (!viewport) return;
    const { center, zoom } = { ...viewport, ...target };
    cancelTargetTimer?.();
    cancelTargetTimer = clock.startTimer(() => (target = {}), durationMs);
    if (rendererRef.current) rendererRef.current.moveCamera({ center, zoom }, durationMs);
    else handleCameraChange({ center, zoom }, false);
  }

  function handleCameraChange({ center, zoom }: MapCamera, isGesture: boolean): void {
    if (!viewport) return;
    const camera = { center: wrapCoordinates(center), zoom };
    viewport = { ...viewport, ...camera };
    if (isGesture) target = {};
    cameraChanges.emit({ camera, isGesture });
    if (isPublishScheduled) return;
    isPublishScheduled = true;
    clock.startTimer(() => {
      isPublishScheduled = false;
      state.setState({ viewport });
    }, VIEWPORT_THROTTLE_MS);
  }

  return {
    state,
    rendererRef,
    getViewport: () => viewport,
    onCameraChange: cameraChanges.subscribe,
    moveCamera,
    changeZoom(zoomDelta) {
      if (viewport) moveCamera({ zoom: clampZoom((target.zoom ?? viewport.zoom) + zoomDelta) });
    },
    handleResize({ width, height }) {
      // A hidden screen can be laid out with no size.
      if (width === 0 || height === 0) return;
      viewport = {
        ...(viewport ?? { ...getInitialCamera({ width, height }), ...target }),
        width,
        height,
      };
      target = {};
      state.setState({ viewport });
      cameraChanges.emit({ camera: viewport, isGesture: false });
    },
    handleCameraChange,
    handleBasemapChange: isBasemapMissing => state.setState({ isBasemapMissing }),
  };
}
