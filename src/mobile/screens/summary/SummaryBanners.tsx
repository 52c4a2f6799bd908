import type { TFunction } from 'i18next';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useFocusedStore } from '../../hooks/useFocusedStore';
import { useFormatter } from '../../hooks/useFormatter';
import { useWorkspace } from '../../hooks/useWorkspace';
import { UNATTENDED_CRITERIA } from '../../services/summary/eventSummary';
import type { SummaryState } from './useSummary';

function formatWaitingTime(durationMs: number, t: TFunction): string {
  const minutes = Math.max(1, Math.ceil(durationMs / 60_000));
  const hours = Math.floor(minutes / 60);
  if (hours < 1) return t('summary.duration.minutes', { count: minutes });
  if (hours < 48) return t('summary.duration.hours', { count: hours });
  return t('summary.duration.days', { count: Math.floor(hours / 24) });
}

export function UnattendedBanner({ summary }: { summary: SummaryState }): ReactNode {
  const { t } = useTranslation();
  const { nowMs, openList, period, unattendedEvents } = summary;
  const count = unattendedEvents.length;
  const oldestEvent = unattendedEvents[count - 1];
  if (!oldestEvent) {
    const title =
      period === 'all' ? t('summary.unattended.none') : t('summary.unattended.noneInPeriod');
    return <Banner tone="info" icon={CircleCheck} title={title} />;
  }
  const duration = formatWaitingTime(nowMs - Date.parse(oldestEvent.createdAt), t);
  return (
    <Banner
      tone="warning"
      title={t('summary.unattended.title', { count })}
      message={t('summary.unattended.message', { count, duration })}
      onPress={() => openList(UNATTENDED_CRITERIA)}
    />
  );
}

/** Draws nothing while the device can sync. */
export function StaleFiguresBanner(): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const staleSince = useFocusedStore(useWorkspace().sync.status, status =>
    status.isOnline && !status.failure ? null : status.lastSyncAt,
  );
  if (!staleSince) return null;
  return (
    <Banner
      tone="info"
      icon={CloudOff}
      title={t('summary.stale.title')}
      message={t('summary.stale.message', { time: formatDateTime(staleSince) })}
    />
  );
}
