import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { MapCanvas } from '../../components/map/MapCanvas';
import { ATTRIBUTION_HEIGHT, MapToolbar } from '../../components/map/MapToolbar';
import { useDeviceShapes } from '../../components/map/useDeviceShapes';
import { useMapController } from '../../components/map/useMapController';
import { usePinData } from '../../components/map/usePinData';
import { Screen } from '../../components/Screen';
import { useRuntime } from '../../hooks/useRuntime';
import { useAccount } from '../../hooks/useSession';
import { useWorkspace } from '../../hooks/useWorkspace';
import type { StackScreenProps } from '../../navigation/routes';
import { createBoundsFeature, createCollection } from '../../services/map/shapes';
import { createPadding, fitRegion, getViewportBounds } from '../../services/map/viewport';
import { createThemedStyles, RADIUS, SPACING } from '../../theme/theme';
import { BodyRegionFooter, DownloadFooter } from './MapAreaFooters';

const FRAME_PADDING = { ...createPadding(SPACING.lg), bottom: ATTRIBUTION_HEIGHT };
const FOOTERS = { download: DownloadFooter, body_region: BodyRegionFooter };

/** The user moves the map under a fixed frame, to choose an area to download or the body's region. */
export function MapAreaScreen({ route }: StackScreenProps<'MapArea'>): ReactNode {
  const { purpose } = route.params;
  const styles = useStyles();
  const { t } = useTranslation();
  const { adapters, stores } = useRuntime();
  const { homeMap } = useWorkspace().stores;
  const { regionBounds } = useAccount().body!;

  const controller = useMapController(size => {
    const homeCamera = purpose === 'body_region' && regionBounds ? null : homeMap.getState().camera;
    return homeCamera ?? fitRegion(regionBounds, size, FRAME_PADDING);
  });
  const viewport = useStore(controller.state, state => state.viewport);
  const { clustered, unclustered } = usePinData(controller);
  const deviceShapes = useDeviceShapes();
  const areas = useMemo(() => {
    const existingBounds =
      purpose === 'download'
        ? stores.offlineMaps
            .getState()
            .regions.map(region => (region.downloadedAt ? region.bounds : null))
        : [regionBounds];
    return createCollection(
      existingBounds.flatMap(bounds => (bounds ? createBoundsFeature(bounds) : [])),
    );
  }, [purpose, regionBounds, stores]);

  const Footer = FOOTERS[purpose];
  return (
    <Screen
      title={t(`offlineMaps.area.${purpose}.title`)}
      subtitle={adapters.MapRenderer ? t('offlineMaps.area.hint') : undefined}
      leading="back"
      isScrollable={false}
      // The footer is there before the first layout, which would otherwise fit a taller map.
      footer={
        adapters.MapRenderer && (
          <Footer bounds={viewport ? getViewportBounds(viewport, FRAME_PADDING) : [0, 0, 0, 0]} />
        )
      }
    >
      <MapCanvas
        label={t('map.label')}
        controller={controller}
        shapes={{ areas, clustered, unclustered, ...deviceShapes }}
      >
        {adapters.MapRenderer && (
          <View style={styles.frame}>
            <MapToolbar controller={controller} />
          </View>
        )}
      </MapCanvas>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    position: 'absolute',
    ...FRAME_PADDING,
    borderWidth: 3,
    borderRadius: RADIUS.card,
    borderColor: colors.primary.fill,
    pointerEvents: 'box-none',
  },
}));
