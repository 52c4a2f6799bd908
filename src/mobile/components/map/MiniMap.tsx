import type { Coordinates, EventStatus, EventType } from '@reliefmark/domain';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { PIN_IMAGES } from '../../assets/pins';
import { useRuntime } from '../../hooks/useRuntime';
import type { MapImages } from '../../platform/map';
import { getPinImageName, PIN_IMAGE_SIZE, PIN_TIP_MARGIN } from '../../services/map/pinImageLayout';
import { createPadding, offsetCamera, STREET_ZOOM } from '../../services/map/viewport';
import { useTheme } from '../../theme/theme';
import { MapCanvas } from './MapCanvas';
import { useMapController } from './useMapController';

/** The pin's tip is this far below the map's middle, which centres the pin as a whole. */
const TIP_OFFSET = 16;
const CAMERA_PADDING = { ...createPadding(0), top: 2 * TIP_OFFSET };
const NO_ENTRIES = {};

interface MiniMapProps {
  coordinates: Coordinates;
  type: EventType | null;
  status: EventStatus;
  height: number;
}

/** A small map with one pin. It ignores touches, so the page scrolls over it. */
export function MiniMap({
  coordinates: { lat, lng },
  type,
  status,
  height,
}: MiniMapProps): ReactNode {
  const { t } = useTranslation();
  const { colorScheme } = useTheme();
  const { MapRenderer } = useRuntime().adapters;
  const controller = useMapController(() => ({ center: { lat, lng }, zoom: STREET_ZOOM }));
  useEffect(
    () =>
      controller.moveCamera(
        offsetCamera({ center: { lat, lng }, zoom: STREET_ZOOM }, CAMERA_PADDING),
        0,
      ),
    [controller, lat, lng],
  );
  const images: MapImages = PIN_IMAGES[colorScheme];
  if (!MapRenderer) return null;

  return (
    <View style={[styles.container, { height }]}>
      <MapCanvas
        label={t('map.miniMapLabel')}
        controller={controller}
        shapes={NO_ENTRIES}
        images={NO_ENTRIES}
        isInteractive={false}
      >
        <Image
          aria-hidden
          source={images[getPinImageName(type, status)] as number}
          style={styles.pin}
        />
      </MapCanvas>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'none' },
  pin: {
    ...PIN_IMAGE_SIZE,
    position: 'absolute',
    bottom: '50%',
    alignSelf: 'center',
    marginBottom: -TIP_OFFSET - PIN_TIP_MARGIN,
  },
});
