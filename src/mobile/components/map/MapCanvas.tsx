import type { FeatureCollection } from 'geojson';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { PIN_IMAGES } from '../../assets/pins';
import { useRuntime } from '../../hooks/useRuntime';
import type { MapRendererProps } from '../../platform/map';
import type { MapController } from '../../services/map/mapController';
import { OVERLAY_STYLES, type OverlayName } from '../../services/map/overlayStyles';
import { createGridShapes, EMPTY_COLLECTION } from '../../services/map/shapes';
import { MAP_COLORS } from '../../theme/mapPalette';
import { createThemedStyles, useTheme } from '../../theme/theme';
import { EmptyState } from '../EmptyState';

interface MapCanvasProps
  extends
    PropsWithChildren,
    Partial<
      Pick<MapRendererProps, 'isInteractive' | 'images' | 'bottomInset' | 'onPress' | 'onLongPress'>
    > {
  /** The accessible name. */
  label: string;
  controller: MapController;
  /** The data of each overlay to draw. The set of keys must not change. */
  shapes: Partial<Record<OverlayName, FeatureCollection>>;
  /** Replaces the map in a build that has no Mapbox access token. */
  fallback?: ReactNode;
}

/** For a build that has no Mapbox access token. */
export function MapUnavailableState(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <ScrollView
      tabIndex={0}
      style={styles.unavailable}
      contentContainerStyle={styles.unavailableContent}
    >
      <EmptyState
        icon={MapPinOff}
        title={t('map.unavailable.title')}
        hint={t('map.unavailable.hint')}
      />
    </ScrollView>
  );
}

/** Fills its parent with the platform's map, and with the grid where that has no tiles. */
export function MapCanvas({
  controller,
  shapes,
  images,
  isInteractive = true,
  bottomInset = 0,
  fallback = <MapUnavailableState />,
  children,
  ...rendererProps
}: MapCanvasProps): ReactNode {
  const styles = useStyles();
  const { MapRenderer } = useRuntime().adapters;
  const { colorScheme } = useTheme();
  const hasLayout = useStore(controller.state, state => state.viewport !== null);
  const gridViewport = useStore(controller.state, state =>
    state.isBasemapMissing ? state.viewport : null,
  );
  const grid = useMemo(
    () => (gridViewport ? createGridShapes(gridViewport) : EMPTY_COLLECTION),
    [gridViewport],
  );

  const dataByName: Record<string, FeatureCollection | undefined> = { ...shapes, grid };
  const overlays = Object.entries(OVERLAY_STYLES[colorScheme]).flatMap(([name, style]) => {
    const data = dataByName[name];
    return data ? { ...style, data } : [];
  });

  return (
    <View
      style={styles.canvas}
      onLayout={({ nativeEvent }) => controller.handleResize(nativeEvent.layout)}
    >
      {!MapRenderer && fallback}
      {MapRenderer && hasLayout && (
        <MapRenderer
          {...rendererProps}
          key={colorScheme}
          ref={controller.rendererRef}
          initialCamera={controller.getViewport()!}
          colorScheme={colorScheme}
          images={images ?? PIN_IMAGES[colorScheme]}
          isInteractive={isInteractive}
          overlays={overlays}
          bottomInset={bottomInset}
          onCameraChange={controller.handleCameraChange}
          onBasemapChange={controller.handleBasemapChange}
        />
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colorScheme }) => ({
  canvas: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: MAP_COLORS[colorScheme].background,
  },
  unavailable: { flex: 1 },
  unavailableContent: { flexGrow: 1 },
}));
