import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NoEventsState } from '../../components/event/EventAvailability';
import { ExportButton } from '../../components/event/ExportButton';
import { Screen } from '../../components/Screen';
import { SessionExpiredBanner } from '../../components/SessionExpiredBanner';
import { SyncBadge } from '../../components/SyncBadge';
import { useAccount } from '../../hooks/useSession';
import { EventList } from './EventList';
import { OriginTracker } from './OriginTracker';
import { useEventList } from './useEventList';

export function EventListScreen(): ReactNode {
  const { t } = useTranslation();
  const { body } = useAccount();
  const list = useEventList();
  const hasEvents = list.totalCount > 0;

  return (
    <Screen
      title={t('tabs.Events')}
      subtitle={body?.name}
      isScrollable={!hasEvents}
      actions={
        <>
          {hasEvents && <ExportButton isCompact events={list.events} filter={list.filter} />}
          <SyncBadge placement="header" />
        </>
      }
    >
      {hasEvents ? (
        <>
          <OriginTracker origin={list.origin} onChange={list.setOrigin} />
          <EventList list={list} />
        </>
      ) : (
        <>
          <SessionExpiredBanner />
          <NoEventsState icon={ClipboardList} title={t('eventList.empty.title')} />
        </>
      )}
    </Screen>
  );
}
