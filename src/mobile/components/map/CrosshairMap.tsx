import { type Coordinates, getDistanceM, hasSameCoordinates } from '@reliefmark/domain';
import Locate from 'lucide-react-native/icons/locate';
import { type ReactNode, type Ref, useImperativeHandle, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useDeviceLocation } from '../../hooks/useDeviceLocation';
import { useRuntime } from '../../hooks/useRuntime';
import { useAccount } from '../../hooks/useSession';
import { useWorkspace } from '../../hooks/useWorkspace';
import {
  fitRegion,
  roundCoordinates,
  STREET_ZOOM,
  wrapCoordinates,
} from '../../services/map/viewport';
import { useTheme } from '../../theme/theme';
import { MapButton } from './MapButtons';
import { MapCanvas } from './MapCanvas';
import { MapToolbar } from './MapToolbar';
import { useDeviceShapes } from './useDeviceShapes';
import { useMapController } from './useMapController';
import { usePinData } from './usePinData';

const PLACEMENT_ZOOM = STREET_ZOOM + 1;
/** A renderer returns a centre that was set with a rounding error smaller than this. */
const MIN_MOVEMENT_M = 0.1;
const CROSSHAIR_PATH = 'M32 4v18M32 42v18M4 32h18M42 32h18M14 32a18 18 0 1 0 36 0a18 18 0 1 0-36 0';

export interface CrosshairMapHandle {
  moveTo(coordinates: Coordinates): void;
}

interface CrosshairMapProps {
  /** With null the map opens where the home map was last looking, else on the body's region. */
  initialCenter: Coordinates | null;
  /** Called once at the start, and for every frame of a movement. The longitude is wrapped. */
  onCenterChange(coordinates: Coordinates): void;
  ref?: Ref<CrosshairMapHandle>;
}

function Crosshair(): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.crosshair}>
      <Svg width={64} height={64} fill="none" strokeLinecap="round">
        <Path d={CROSSHAIR_PATH} stroke={colors.card} strokeWidth={6} />
        <Path d={CROSSHAIR_PATH} stroke={colors.markerOutline} strokeWidth={2.5} />
        <Circle
          cx={32}
          cy={32}
          r={4}
          fill={colors.danger.fill}
          stroke={colors.card}
          strokeWidth={1.5}
        />
      </Svg>
    </View>
  );
}

/** Fills its parent with a map that the user drags under a fixed crosshair. */
export function CrosshairMap({ initialCenter, onCenterChange, ref }: CrosshairMapProps): ReactNode {
  const { t } = useTranslation();
  const { MapRenderer } = useRuntime().adapters;
  const { homeMap } = useWorkspace().stores;
  const { body } = useAccount();
  const { fix } = useDeviceLocation();
  /** A centre that the caller gave. It is reported with all its digits until the map moves. */
  const exactCenterRef = useRef(initialCenter);
  const reportedCenterRef = useRef<Coordinates | null>(null);

  function reportCenter(mapCenter: Coordinates): void {
    const exactCenter = exactCenterRef.current;
    const isExact = exactCenter !== null && getDistanceM(exactCenter, mapCenter) < MIN_MOVEMENT_M;
    // Without a map, nobody has seen the default centre.
    if (!MapRenderer && !isExact) return;
    const center = isExact ? wrapCoordinates(exactCenter) : roundCoordinates(mapCenter);
    if (reportedCenterRef.current && hasSameCoordinates(reportedCenterRef.current, center)) return;
    reportedCenterRef.current = center;
    onCenterChange(center);
  }

  const controller = useMapController(
    size =>
      initialCenter
        ? { center: initialCenter, zoom: PLACEMENT_ZOOM }
        : (homeMap.getState().camera ?? fitRegion(body?.regionBounds, size)),
    ({ center }) => reportCenter(center),
  );
  const { clustered, unclustered } = usePinData(controller);
  const deviceShapes = useDeviceShapes();

  function moveTo(coordinates: Coordinates): void {
    const center = wrapCoordinates(coordinates);
    exactCenterRef.current = center;
    controller.moveCamera(
      { center, zoom: Math.max(PLACEMENT_ZOOM, controller.getViewport()?.zoom ?? 0) },
      0,
    );
    reportCenter(center);
  }
  useImperativeHandle(ref, () => ({ moveTo }));

  return (
    <MapCanvas
      label={t('map.crosshairLabel')}
      controller={controller}
      shapes={{ clustered, unclustered, ...deviceShapes }}
    >
      {MapRenderer && (
        <>
          <Crosshair />
          <MapToolbar controller={controller}>
            {fix && (
              <MapButton icon={Locate} label={t('map.recenter')} onPress={() => moveTo(fix)} />
            )}
          </MapToolbar>
        </>
      )}
    </MapCanvas>
  );
}

const styles = StyleSheet.create({
  crosshair: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
