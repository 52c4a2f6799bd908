import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useCallback, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { CardSegment } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FlashListCell } from '../../components/FlashListCell';
import type { LocalEvent } from '../../database/events';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useMemberNames } from '../../hooks/useMemberNames';
import { useWorkspace } from '../../hooks/useWorkspace';
import { SPACING } from '../../theme/theme';
import { EventListHeader } from './EventListHeader';
import { EventRow } from './EventRow';
import type { EventListState } from './useEventList';
import { useScrollAnchor } from './useScrollAnchor';

/** FlashList keeps a layout for each item that it is given, so it gets them a page at a time. */
const PAGE_SIZE = 200;
/** Rows outside the window are drawn only once the user scrolls, and not for each keystroke. */
const DRAW_DISTANCE = { atTop: 0, scrolled: 250 };
/** Each batch costs a layout pass, and the default batch has two rows. */
const DRAW_OPTIONS = { initialDrawBatchSize: 7 };
/** `useScrollAnchor` takes its place. */
const CONTENT_ANCHORING = { disabled: true };

function getEventKey(event: LocalEvent): string {
  return event.id;
}

export function EventList({ list }: { list: EventListState }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refresh = useAsyncAction(useWorkspace().sync.requestCycle);
  const getMemberName = useMemberNames();
  const listRef = useRef<FlashListRef<LocalEvent>>(null);
  useScrollToTop(listRef);
  useScrollAnchor(listRef, list);

  const { events, filter, origin, search } = list;
  const [isScrolled, setIsScrolled] = useState(false);
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
  const rows = useMemo(() => events.slice(0, rowLimit), [events, rowLimit]);
  const lastEventId = events[events.length - 1]?.id;
  const searchTerms = filter.searchText ? search.terms : null;
  const openEvent = useCallback(
    (eventId: string) => navigation.navigate('EventDetail', { eventId }),
    [navigation],
  );
  const renderRow = useCallback<ListRenderItem<LocalEvent>>(
    ({ item, index }) => (
      <CardSegment isFirst={index === 0} isLast={item.id === lastEventId}>
        <EventRow
          event={item}
          origin={origin}
          searchTerms={searchTerms}
          getMemberName={getMemberName}
          onPress={openEvent}
        />
      </CardSegment>
    ),
    [getMemberName, lastEventId, openEvent, origin, searchTerms],
  );

  return (
    <FlashList
      ref={listRef}
      testID="event-list"
      data={rows}
      drawDistance={isScrolled ? DRAW_DISTANCE.scrolled : DRAW_DISTANCE.atTop}
      onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
      onEndReached={() => setRowLimit(rows.length + PAGE_SIZE)}
      onEndReachedThreshold={5}
      keyExtractor={getEventKey}
      renderItem={renderRow}
      CellRendererComponent={FlashListCell}
      overrideProps={DRAW_OPTIONS}
      maintainVisibleContentPosition={CONTENT_ANCHORING}
      keyboardShouldPersistTaps="handled"
      refreshing={refresh.isRunning}
      onRefresh={refresh.run}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<EventListHeader list={list} />}
      ListEmptyComponent={
        <EmptyState
          icon={SearchX}
          title={t('eventList.noMatch.title')}
          hint={t('eventList.noMatch.hint')}
        >
          <Button
            label={t('eventList.noMatch.showAll')}
            variant="outline"
            onPress={filter.replaceFilter}
          />
        </EmptyState>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
