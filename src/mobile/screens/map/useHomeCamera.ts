import { useIsFocused } from '@react-navigation/native';
import { type Coordinates, getEnclosingBounds, hasSameCoordinates } from '@reliefmark/domain';
import { useEffect, useRef, useState } from 'react';
import { useMapController } from '../../components/map/useMapController';
import { useRuntime } from '../../hooks/useRuntime';
import { useAccount } from '../../hooks/useSession';
import { useWorkspace } from '../../hooks/useWorkspace';
import type { MapCamera } from '../../platform/map';
import type { MapController } from '../../services/map/mapController';
import {
  fitBounds,
  fitRegion,
  isInViewport,
  offsetCamera,
  type Padding,
  STREET_ZOOM,
} from '../../services/map/viewport';

/** Recentring keeps the user's zoom from this level up. */
const MIN_FOLLOW_ZOOM = STREET_ZOOM - 1;

export interface HomeCamera {
  controller: MapController;
  /** True until the user moves the map, and again after `followDevice`. */
  isFollowing: boolean;
  followDevice(): void;
  showCamera(camera: MapCamera): void;
  showPoints(points: readonly Coordinates[], padding: Padding): void;
  /** Moves only if `point` is outside the area inside `padding`. */
  revealPoint(point: Coordinates, padding: Padding): void;
}

export function useHomeCamera(): HomeCamera {
  const { location } = useRuntime().stores;
  const { homeMap } = useWorkspace().stores;
  const { body } = useAccount();
  const isFocused = useIsFocused();
  const [isFollowing, setIsFollowing] = useState(true);
  /** The first fix replaces the region with no animation. */
  const hasFirstFixRef = useRef(false);

  const controller = useMapController(
    size => fitRegion(body?.regionBounds, size),
    ({ center, zoom }, isGesture) => {
      homeMap.setState({ camera: { center, zoom } });
      if (isGesture) setIsFollowing(false);
    },
  );

  useEffect(() => {
    if (!isFollowing || !isFocused) return undefined;
    let followedCenter: Coordinates | null = null;
    function followFix(): void {
      const { fix } = location.getState();
      if (!fix || (followedCenter && hasSameCoordinates(followedCenter, fix))) return;
      followedCenter = { lat: fix.lat, lng: fix.lng };
      if (hasFirstFixRef.current) controller.moveCamera({ center: followedCenter });
      else controller.moveCamera({ center: followedCenter, zoom: STREET_ZOOM }, 0);
      hasFirstFixRef.current = true;
    }
    followFix();
    return location.subscribe(followFix);
  }, [controller, isFocused, isFollowing, location]);

  function showCamera(camera: MapCamera): void {
    setIsFollowing(false);
    controller.moveCamera(camera);
  }

  return {
    controller,
    isFollowing,
    showCamera,
    followDevice() {
      setIsFollowing(true);
      const zoom = controller.getViewport()?.zoom ?? 0;
      if (location.getState().fix && zoom < MIN_FOLLOW_ZOOM)
        controller.moveCamera({ zoom: STREET_ZOOM });
    },
    showPoints(points, padding) {
      const bounds = getEnclosingBounds(points);
      const viewport = controller.getViewport();
      if (bounds && viewport) showCamera(fitBounds(bounds, viewport, padding));
    },
    revealPoint(center, padding) {
      const viewport = controller.getViewport();
      if (viewport && isInViewport(center, viewport, padding)) return;
      showCamera(offsetCamera({ center, zoom: viewport?.zoom ?? STREET_ZOOM }, padding));
    },
  };
}
