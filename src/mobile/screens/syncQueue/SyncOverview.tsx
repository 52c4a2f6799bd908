import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import { CountsStrip } from '../../components/CountsStrip';
import { ProgressBar } from '../../components/ProgressBar';
import { SessionExpiredBanner } from '../../components/SessionExpiredBanner';
import { useFormatter } from '../../hooks/useFormatter';
import { useWorkspace } from '../../hooks/useWorkspace';
import type { SyncStatus } from '../../services/sync/syncContext';
import { SPACING, useTheme } from '../../theme/theme';

function ConnectionBanner({ status: { isOnline, failure } }: { status: SyncStatus }): ReactNode {
  const { t } = useTranslation();
  if (!isOnline) {
    return (
      <Banner
        tone="warning"
        icon={CloudOff}
        title={t('sync.banner.offlineTitle')}
        message={t('sync.banner.offlineMessage')}
      />
    );
  }
  switch (failure) {
    case null:
    case 'unauthenticated':
    case 'access_revoked':
      return null;
    case 'disk_full':
    case 'corrupt':
    case 'unavailable':
      return (
        <Banner
          tone="error"
          icon={HardDrive}
          title={t(`sync.storage.failure.${failure}.title`)}
          message={t(`sync.storage.failure.${failure}.hint`)}
        />
      );
    case 'network':
      return (
        <Banner
          tone="warning"
          icon={CloudAlert}
          title={t('sync.banner.networkTitle')}
          message={t('sync.banner.networkMessage')}
        />
      );
    default:
      return (
        <Banner
          tone="warning"
          icon={CloudAlert}
          title={t('sync.banner.serverTitle')}
          message={t('sync.banner.serverMessage')}
        />
      );
  }
}

/** Why sync is waiting, how far a download is, and the counts. */
export function SyncOverview(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber, formatShortDateTime } = useFormatter();
  const status = useStore(useWorkspace().sync.status);
  const { download, failure, isSyncing, lastSyncAt } = status;
  const isAwaitingFirstPage = isSyncing && !lastSyncAt && !failure;
  return (
    <View style={styles.overview}>
      <SessionExpiredBanner />
      <ConnectionBanner status={status} />
      {(download || isAwaitingFirstPage) && (
        <Banner
          tone="info"
          icon={CloudDownload}
          title={t('sync.banner.downloadTitle')}
          message={t('sync.banner.downloadMessage')}
        >
          <ProgressBar
            label={t('sync.banner.downloadTitle')}
            fraction={download ? download.receivedCount / download.totalCount : 0}
          />
        </Banner>
      )}
      <CountsStrip
        tiles={[
          {
            label: t('sync.queue.pending'),
            value: formatNumber(status.pendingCount),
            color: colors.status.in_response.fill,
          },
          {
            label: t('sync.queue.failed'),
            value: formatNumber(status.failedCount),
            color: colors.status.open.fill,
          },
          {
            label: t('sync.queue.lastSync'),
            value: lastSyncAt ? formatShortDateTime(lastSyncAt) : t('sync.queue.never'),
            color: colors.primary.fill,
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ overview: { gap: SPACING.md } });
