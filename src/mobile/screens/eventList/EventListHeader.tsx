import type { EventStatus } from '@reliefmark/domain';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { FirstDownloadBanner } from '../../components/event/EventAvailability';
import { EventCountsStrip } from '../../components/event/EventCountsStrip';
import { toggleValue } from '../../components/OptionList';
import { SessionExpiredBanner } from '../../components/SessionExpiredBanner';
import { SearchField } from '../../components/TextField';
import { describeFilter } from '../../services/eventQuery/describeFilter';
import { UNCLOSED_STATUSES } from '../../services/eventQuery/eventFilter';
import { SPACING, useTheme } from '../../theme/theme';
import { ActiveFilters } from './ActiveFilters';
import { FilterChips } from './FilterChips';
import type { EventListState } from './useEventList';

/** In a lower window, the counts strip gives way to the results of a search or a filter. */
const MIN_FULL_HEADER_WINDOW_HEIGHT = 740;

export function EventListHeader({ list }: { list: EventListState }): ReactNode {
  const { t, i18n } = useTranslation();
  const { textScale } = useTheme();
  const { height } = useWindowDimensions();
  const { filter, origin, sortOrder, totals } = list;
  const { hasHomeless, searchText, statuses, updateFilter } = filter;
  const showsCounts =
    height >= MIN_FULL_HEADER_WINDOW_HEIGHT * textScale ||
    describeFilter({ ...filter, statuses: [], hasHomeless: false }, t, i18n.language).length === 0;

  /** The tile sets the statuses that it counts, and removes them again if the user chose none. */
  function toggleHomeless(countedStatuses: readonly EventStatus[]): void {
    const removesStatuses = hasHomeless && countedStatuses === UNCLOSED_STATUSES;
    updateFilter({ hasHomeless: !hasHomeless, statuses: removesStatuses ? [] : countedStatuses });
  }

  return (
    <View style={styles.header}>
      <SessionExpiredBanner />
      <FirstDownloadBanner />
      {showsCounts && (
        <EventCountsStrip
          totals={totals}
          filter={filter}
          onPressStatus={status => updateFilter({ statuses: toggleValue(statuses, status) })}
          onPressHomeless={toggleHomeless}
        />
      )}
      <SearchField
        label={t('eventList.search')}
        value={searchText}
        onChangeText={text => updateFilter({ searchText: text })}
      />
      <FilterChips list={list} />
      <ActiveFilters list={list} />
      {sortOrder === 'distance' && !origin && (
        <Banner
          tone="warning"
          icon={LocateOff}
          title={t('eventList.noPosition.title')}
          message={t('eventList.noPosition.message')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingTop: SPACING.lg, paddingBottom: SPACING.md },
});
