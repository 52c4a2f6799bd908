import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useEvents } from '../../hooks/useEvents';
import { useFilterContext } from '../../hooks/useFilterContext';
import { useFocusedStore } from '../../hooks/useFocusedStore';
import { useRuntime } from '../../hooks/useRuntime';
import { useAccount } from '../../hooks/useSession';
import { useWorkspace } from '../../hooks/useWorkspace';
import type { PositionFix } from '../../platform/geolocation';
import type { SortedView } from '../../services/eventQuery/eventIndex';
import {
  createDistanceSortKey,
  getSeveritySortKey,
  type SortOrder,
} from '../../services/eventQuery/eventOrder';
import { createSelectionView, type EventSelection } from '../../services/eventQuery/eventSelection';
import { createSearchLabels } from '../../services/search/searchEvents';
import type { FilterState } from '../../stores/filterStore';

export interface EventListState extends EventSelection, Pick<SortedView, 'compareEvents'> {
  /** The number of events before filtering; 0 until all are loaded. */
  totalCount: number;
  filter: FilterState;
  sortOrder: SortOrder;
  setSortOrder(sortOrder: SortOrder): void;
  /** Where distances are measured from. */
  origin: PositionFix | null;
  setOrigin(origin: PositionFix | null): void;
}

export function useEventList(): EventListState {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { membership, stores } = useWorkspace();
  const { index, loadState } = useEvents();
  const context = useFilterContext();
  const filter = useFocusedStore(stores.filter, state => state);
  const members = useStore(membership, state => state.members);
  const [sortOrder, setSortOrder] = useState<SortOrder>('newest');
  const [origin, setOrigin] = useState(useRuntime().stores.location.getState().fix);

  const sortOrigin = sortOrder === 'distance' ? origin : null;
  const sortedView = useMemo(() => {
    if (sortOrigin) return index.createSortedView(createDistanceSortKey(sortOrigin));
    return sortOrder === 'severity'
      ? index.createSortedView(getSeveritySortKey)
      : index.newestFirst;
  }, [index, sortOrder, sortOrigin]);
  const searchLabels = useMemo(() => createSearchLabels([...members, user], t), [members, t, user]);
  const getSelection = useMemo(
    () => createSelectionView(index, filter, { ...context, searchLabels, sortedView }),
    [context, filter, index, searchLabels, sortedView],
  );

  return {
    ...getSelection(),
    compareEvents: sortedView.compareEvents,
    totalCount: loadState === 'loaded' ? index.eventsById.size : 0,
    filter,
    sortOrder,
    setSortOrder,
    origin,
    setOrigin,
  };
}
