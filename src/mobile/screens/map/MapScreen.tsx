import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MapCanvas, MapUnavailableState } from '../../components/map/MapCanvas';
import { useDeviceShapes } from '../../components/map/useDeviceShapes';
import { SyncBadge } from '../../components/SyncBadge';
import { useRuntime } from '../../hooks/useRuntime';
import { createPinFeature } from '../../services/map/pinData';
import { createCollection } from '../../services/map/shapes';
import { roundCoordinates } from '../../services/map/viewport';
import { createThemedStyles, SPACING, useTheme } from '../../theme/theme';
import { MapBanners } from './MapBanners';
import { MapControls } from './MapControls';
import { MapFilter } from './MapFilter';
import { MapTextScale } from './MapTextScale';
import { OverlappingEventsSheet } from './OverlappingEventsSheet';
import { PinPreview } from './PinPreview';
import { type HomeMap, useHomeMap } from './useHomeMap';

/** Separate from the screen, so that a position fix renders only the canvas. */
function HomeCanvas({
  camera,
  pinData,
  selectedEvent,
  previewHeight,
  handlePress,
}: HomeMap): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useRuntime().adapters;
  const deviceShapes = useDeviceShapes();
  const selection = useMemo(
    () => createCollection(selectedEvent ? [createPinFeature(selectedEvent)] : []),
    [selectedEvent],
  );
  const { clustered, unclustered } = pinData;
  return (
    <MapCanvas
      label={t('map.label')}
      controller={camera.controller}
      shapes={{ clustered, unclustered, selection, ...deviceShapes }}
      bottomInset={previewHeight}
      fallback={null}
      onPress={handlePress}
      onLongPress={coordinates => {
        haptics.triggerFeedback('selection');
        navigation.navigate('EventForm', { coordinates: roundCoordinates(coordinates) });
      }}
    />
  );
}

export function MapScreen(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colorScheme } = useTheme();
  const { MapRenderer } = useRuntime().adapters;
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const homeMap = useHomeMap();
  const { camera, pinData, selectedEvent, overlappingEventIds, selectEvents } = homeMap;
  const clearSelection = (): void => selectEvents([]);

  return (
    <View style={styles.screen}>
      <View accessible role="heading" aria-label={t('tabs.Map')} style={styles.heading} />
      <HomeCanvas {...homeMap} />
      {isFocused && (
        <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      )}
      <View style={[styles.statusBarScrim, { height: insets.top }]} />
      <View style={[styles.controls, { top: insets.top, left: insets.left, right: insets.right }]}>
        <View style={styles.topRow}>
          {MapRenderer ? (
            <MapFilter matchCount={pinData.matchCount} onOpen={clearSelection} />
          ) : (
            <View />
          )}
          <SyncBadge placement="map" />
        </View>
        {!selectedEvent && (
          <>
            <MapTextScale>
              <MapBanners onHeightChange={homeMap.handleBannersLayout} />
              {!MapRenderer && <MapUnavailableState />}
            </MapTextScale>
            <MapControls
              camera={camera}
              onShowAll={pinData.matchCount > 0 ? homeMap.showAllEvents : undefined}
            />
          </>
        )}
      </View>
      {selectedEvent && (
        <MapTextScale>
          <PinPreview
            event={selectedEvent}
            onHeightChange={homeMap.handlePreviewLayout}
            onClose={clearSelection}
          />
        </MapTextScale>
      )}
      {overlappingEventIds && isFocused && (
        <OverlappingEventsSheet
          eventIds={overlappingEventIds}
          onSelect={eventId => selectEvents([eventId])}
          onClose={clearSelection}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, overflow: 'hidden' },
  heading: { position: 'absolute', width: 1, height: 1 },
  statusBarScrim: {
    position: 'absolute',
    width: '100%',
    opacity: 0.75,
    backgroundColor: colors.page,
  },
  controls: { position: 'absolute', bottom: 0, pointerEvents: 'box-none' },
  topRow: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.lg,
    pointerEvents: 'box-none',
  },
}));
