import type { FeatureCollection } from 'geojson';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { PIN_IMAGES } from '../../assets/pins';
import { useRuntime } from '../../hooks/useRuntime';
import type { MapRendererProps } from '../../platform/map';
import type { MapController } from '../../services/map/mapController';
import { OVERLAY_STYLES, type OverlayName } from '../../services/map/overlayStyles';
import { createGridShapes, EMPTY_COLLECTION } from '../../services/map/shapes';
import { MAP_COLORS } from '../../theme/mapPalette';
import { createThemedStyles, useTheme } from '../../theme/theme';
import { AppText } from '../AppText';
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
}

/** For a build that has no Mapbox access token. */
export function MapUnavailableState(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={MapPinOff}
      title={t('map.unavailable.title')}
      hint={t('map.unavailable.hint')}
    />
  );
}

/** Fills its parent with the platform's map, and with the grid where that has no tiles. */
export function MapCanvas({
  controller,
  shapes,
  images,
  isInteractive = true,
  bottomInset = 0,
  children,
  ...rendererProps
}: MapCanvasProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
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
      {!MapRenderer &&
        (isInteractive ? (
          <MapUnavailableState />
        ) : (
          <AppText variant="secondary" tone="label" style={styles.caption}>
            {t('map.unavailable.title')}
          </AppText>
        ))}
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
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: MAP_COLORS[colorScheme].background,
  },
  caption: { textAlign: 'center' },
}));
