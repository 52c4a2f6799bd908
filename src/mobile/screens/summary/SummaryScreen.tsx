import CalendarOff from 'lucide-react-native/icons/calendar-off';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { FirstDownloadBanner, NoEventsState } from '../../components/event/EventAvailability';
import { ExportButton } from '../../components/event/ExportButton';
import { Screen } from '../../components/Screen';
import { SessionExpiredBanner } from '../../components/SessionExpiredBanner';
import { SyncBadge } from '../../components/SyncBadge';
import { useFocusedStore } from '../../hooks/useFocusedStore';
import { useFormatter } from '../../hooks/useFormatter';
import { useWorkspace } from '../../hooks/useWorkspace';
import { EMPTY_FILTER, PERIODS } from '../../services/eventQuery/eventFilter';
import { SPACING } from '../../theme/theme';
import { StaleFiguresBanner } from './SummaryBanners';
import { SummaryFigures } from './SummaryFigures';
import { type SummaryState, useSummary } from './useSummary';

function PeriodSummary({ summary }: { summary: SummaryState }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FirstDownloadBanner />
      <StaleFiguresBanner />
      <View role="radiogroup" aria-label={t('eventList.filter.period')} style={styles.periods}>
        {PERIODS.map(period => (
          <Chip
            key={period}
            role="radio"
            label={t(`summary.period.${period}`)}
            isSelected={period === summary.period}
            onPress={() => summary.setPeriod(period)}
            style={styles.period}
          />
        ))}
      </View>
      {summary.events.length > 0 ? (
        <SummaryFigures summary={summary} />
      ) : (
        <EmptyState
          icon={CalendarOff}
          title={t('summary.emptyPeriod.title')}
          hint={t('summary.emptyPeriod.hint')}
        />
      )}
    </>
  );
}

export function SummaryScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatShortDateTime } = useFormatter();
  const lastSyncAt = useFocusedStore(useWorkspace().sync.status, status => status.lastSyncAt);
  const summary = useSummary();
  const { events, period } = summary;
  const hasEvents = summary.allEvents.length > 0;

  return (
    <Screen
      title={t('tabs.Summary')}
      subtitle={
        lastSyncAt
          ? t('summary.lastSync', { time: formatShortDateTime(lastSyncAt) })
          : t('summary.neverSynced')
      }
      actions={
        <>
          {hasEvents && <ExportButton events={events} filter={{ ...EMPTY_FILTER, period }} />}
          <SyncBadge placement="header" />
        </>
      }
    >
      <SessionExpiredBanner />
      {hasEvents ? (
        <PeriodSummary summary={summary} />
      ) : (
        <NoEventsState icon={ChartColumn} title={t('summary.empty')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  periods: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  period: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
