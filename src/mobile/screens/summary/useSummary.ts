import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useEvents } from '../../hooks/useEvents';
import { useFilterContext } from '../../hooks/useFilterContext';
import { useWorkspace } from '../../hooks/useWorkspace';
import type { EventFilter, Period } from '../../services/eventQuery/eventFilter';
import { createSummaryView, type EventSummary } from '../../services/summary/eventSummary';

export interface SummaryState extends EventSummary {
  /** The events of any period, newest first; empty until all are loaded. */
  allEvents: EventSummary['events'];
  nowMs: number;
  period: Period;
  setPeriod(period: Period): void;
  /** Opens the list with `criteria` and the period as its whole filter. */
  openList(criteria: Partial<EventFilter>): void;
}

export function useSummary(): SummaryState {
  const navigation = useNavigation();
  const { stores } = useWorkspace();
  const { index, loadState } = useEvents();
  const context = useFilterContext();
  const [period, setPeriod] = useState<Period>('all');
  const getSummary = useMemo(
    () => createSummaryView(index, period, context),
    [context, index, period],
  );

  return {
    ...getSummary(),
    allEvents: loadState === 'loaded' ? index.newestFirst.listEvents() : [],
    nowMs: context.nowMs,
    period,
    setPeriod,
    openList(criteria) {
      stores.filter.getState().replaceFilter({ period, ...criteria });
      navigation.navigate('Tabs', { screen: 'Events' });
    },
  };
}
