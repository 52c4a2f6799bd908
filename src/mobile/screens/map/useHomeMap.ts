import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import { compareStrings, getEnclosingBounds } from '@reliefmark/domain';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { usePinData } from '../../components/map/usePinData';
import type { LocalEvent } from '../../database/events';
import { useEvent } from '../../hooks/useEvents';
import { useFocusedStore } from '../../hooks/useFocusedStore';
import { useRuntime } from '../../hooks/useRuntime';
import { useAccount } from '../../hooks/useSession';
import { useWorkspace } from '../../hooks/useWorkspace';
import type { TabRoutes } from '../../navigation/routes';
import type { MapPress } from '../../platform/map';
import { createFilterPredicate, EMPTY_FILTER } from '../../services/eventQuery/eventFilter';
import type { PinData } from '../../services/map/pinData';
import { resolvePinPress } from '../../services/map/pinPress';
import { fitBounds, type Padding } from '../../services/map/viewport';
import { type HomeCamera, useHomeCamera } from './useHomeCamera';

/** Keeps pins clear of the chips, the buttons and the legend. A pin stands above its position. */
const CONTROLS_PADDING: Padding = { top: 116, right: 96, bottom: 112, left: 40 };
/** With large text the banners can leave no room at all. */
const MAX_BANNER_PADDING = 100;
const PREVIEW_MARGIN = 32;

export interface HomeMap {
  camera: HomeCamera;
  pinData: PinData;
  selectedEvent: LocalEvent | undefined;
  /** The events under the latest press, newest first, when there are several. */
  overlappingEventIds: readonly string[] | null;
  /** 0 while no preview is open. */
  previewHeight: number;
  selectEvents(eventIds: readonly string[]): void;
  showAllEvents(): void;
  handlePress(press: MapPress): void;
  handlePreviewLayout(height: number): void;
  handleBannersLayout(height: number): void;
}

export function useHomeMap(): HomeMap {
  const { location } = useRuntime().stores;
  const { serverClock, stores, userId } = useWorkspace();
  const { events, filter } = stores;
  const hasRegion = Boolean(useAccount().body?.regionBounds);
  const insets = useSafeAreaInsets();
  const navigation = useNavigation<BottomTabNavigationProp<TabRoutes, 'Map'>>();
  const requestedEvent = useEvent(useRoute<RouteProp<TabRoutes, 'Map'>>().params?.focusEventId);
  const [focusedEventId, setFocusedEventId] = useState<string | null>(null);
  const [selectedIds, selectEvents] = useState<readonly string[]>([]);
  const [previewHeight, setPreviewHeight] = useState(0);
  const [bannersHeight, setBannersHeight] = useState(0);
  const selectedEvent = useEvent(selectedIds.length === 1 ? selectedIds[0] : undefined);

  const types = useFocusedStore(filter, state => state.types);
  const statuses = useFocusedStore(filter, state => state.statuses);
  const matchesFilter = useMemo(
    () =>
      createFilterPredicate(
        { ...EMPTY_FILTER, types, statuses },
        { userId, nowMs: serverClock.getTime() },
      ),
    [serverClock, statuses, types, userId],
  );

  const camera = useHomeCamera();
  const { controller } = camera;
  const pinData = usePinData(controller, matchesFilter, focusedEventId);
  const topPadding = CONTROLS_PADDING.top + insets.top;
  const padding = {
    ...CONTROLS_PADDING,
    top: topPadding + Math.min(bannersHeight, MAX_BANNER_PADDING),
  };
  const listMatches = (): LocalEvent[] =>
    [...events.getState().eventsById.values()].filter(matchesFilter);

  const focusEvent = useEffectEvent((event: LocalEvent) => {
    navigation.setParams({ focusEventId: undefined });
    filter.getState().revealEvent(event);
    setFocusedEventId(event.id);
    selectEvents([]);
    camera.revealPoint(event, padding);
  });
  useEffect(() => {
    if (requestedEvent) focusEvent(requestedEvent);
  }, [requestedEvent]);

  // With neither a position nor streets, the events are all that there is to find one's way by.
  const hasFix = useStore(location, state => state.fix !== null);
  const isBasemapMissing = useStore(controller.state, state => state.isBasemapMissing);
  const needsEventOverview =
    camera.isFollowing && !hasFix && (isBasemapMissing || !hasRegion) && pinData.matchCount > 0;
  const showEventOverview = useEffectEvent(() => {
    const bounds = getEnclosingBounds(listMatches());
    if (bounds) controller.moveCamera(fitBounds(bounds, controller.getViewport()!, padding), 0);
  });
  useEffect(() => {
    if (needsEventOverview) showEventOverview();
  }, [needsEventOverview]);

  return {
    camera,
    pinData,
    selectedEvent,
    overlappingEventIds: selectedIds.length > 1 ? selectedIds : null,
    previewHeight: selectedEvent ? previewHeight : 0,
    selectEvents,
    showAllEvents: () => camera.showPoints(listMatches(), padding),
    handlePress(press) {
      const outcome = resolvePinPress(press, listMatches(), controller.getViewport()!, padding);
      if (outcome.kind === 'zoom') camera.showCamera(outcome.camera);
      const getCreatedAt = (eventId: string): string =>
        events.getState().eventsById.get(eventId)?.createdAt ?? '';
      const eventIds = outcome.kind === 'select' ? outcome.eventIds : [];
      selectEvents(
        eventIds.sort((first, second) => compareStrings(getCreatedAt(second), getCreatedAt(first))),
      );
    },
    handlePreviewLayout(height) {
      setPreviewHeight(height);
      if (!selectedEvent) return;
      camera.revealPoint(selectedEvent, {
        top: topPadding,
        right: PREVIEW_MARGIN,
        bottom: height + PREVIEW_MARGIN,
        left: PREVIEW_MARGIN,
      });
    },
    handleBannersLayout: setBannersHeight,
  };
}
