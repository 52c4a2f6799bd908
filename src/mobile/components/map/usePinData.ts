import { useIsFocused } from '@react-navigation/native';
import type { FeatureCollection } from 'geojson';
import { useEffect, useState } from 'react';
import { shallow } from 'zustand/vanilla/shallow';
import { useRuntime } from '../../hooks/useRuntime';
import { useWorkspace } from '../../hooks/useWorkspace';
import { type EventPredicate, matchAnyEvent } from '../../services/eventQuery/eventFilter';
import type { MapController } from '../../services/map/mapController';
import {
  type AggregationWindow,
  buildPinData,
  getAggregationWindow,
  MAX_UNAGGREGATED_EVENTS,
  type PinData,
} from '../../services/map/pinData';
import { EMPTY_COLLECTION } from '../../services/map/shapes';

const MIN_REBUILD_INTERVAL_MS = 150;
const NO_PINS: PinData = {
  clustered: EMPTY_COLLECTION,
  unclustered: EMPTY_COLLECTION,
  matchCount: 0,
};

/** A renderer reloads a source whenever the identity of its data changes. */
function reuseIfEqual(previous: FeatureCollection, next: FeatureCollection): FeatureCollection {
  const isEqual =
    previous.features.length === next.features.length &&
    previous.features.every(({ properties }, index) =>
      shallow(properties, next.features[index]!.properties),
    );
  return isEqual ? previous : next;
}

/** Builds the pins outside of rendering, and only while the screen is focused. */
export function usePinData(
  controller: MapController,
  matchesFilter: EventPredicate = matchAnyEvent,
  focusedEventId: string | null = null,
): PinData {
  const { clock } = useRuntime().adapters;
  const { events } = useWorkspace().stores;
  const isFocused = useIsFocused();
  const [pinData, setPinData] = useState(NO_PINS);

  useEffect(() => {
    if (!isFocused) return undefined;
    let isOutdated = false;
    let isRunning = false;
    let aggregationWindow: AggregationWindow | null = null;
    let cancelTimer: (() => void) | undefined;

    /** Never resolves after the clean-up, which ends a rebuild in progress. */
    const waitForTimer = (delayMs = 0): Promise<void> =>
      new Promise(resolve => (cancelTimer = clock.startTimer(resolve, delayMs)));

    function getCurrentWindow(): AggregationWindow | null {
      const viewport = controller.getViewport();
      const needsAggregation = events.getState().eventsById.size > MAX_UNAGGREGATED_EVENTS;
      return viewport && needsAggregation ? getAggregationWindow(viewport) : null;
    }

    async function requestRebuild(): Promise<void> {
      isOutdated = true;
      // Clusters of a half-loaded store would show wrong counts, and be drawn twice.
      if (isRunning || !controller.getViewport() || events.getState().loadState === 'loading')
        return;
      isRunning = true;
      await waitForTimer();
      while (isOutdated) {
        isOutdated = false;
        aggregationWindow = getCurrentWindow();
        const next = await buildPinData(events.getState().eventsById.values(), {
          matchesFilter,
          focusedEventId,
          aggregationWindow,
          yieldToEventLoop: waitForTimer,
        });
        setPinData(previous => ({
          ...next,
          clustered: reuseIfEqual(previous.clustered, next.clustered),
          unclustered: reuseIfEqual(previous.unclustered, next.unclustered),
        }));
        await waitForTimer(MIN_REBUILD_INTERVAL_MS);
      }
      isRunning = false;
    }

    void requestRebuild();
    const subscriptions = [
      events.subscribe(({ updates, loadState }, previous) => {
        if (updates.size > 0 || loadState !== previous.loadState) void requestRebuild();
      }),
      controller.state.subscribe(() => {
        if (isOutdated || !shallow(aggregationWindow, getCurrentWindow())) void requestRebuild();
      }),
    ];
    return () => {
      cancelTimer?.();
      subscriptions.forEach(unsubscribe => unsubscribe());
    };
  }, [clock, controller, events, focusedEventId, isFocused, matchesFilter]);

  return pinData;
}
