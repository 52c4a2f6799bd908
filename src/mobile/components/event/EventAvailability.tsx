import { useNavigation } from '@react-navigation/native';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEvents } from '../../hooks/useEvents';
import { useFocusedStore } from '../../hooks/useFocusedStore';
import { useWorkspace } from '../../hooks/useWorkspace';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { EmptyState, LoadingState } from '../EmptyState';
import type { IconGlyph } from '../Icon';
import { ProgressBar } from '../ProgressBar';
import { LoadFailureState } from './LoadFailureState';

interface DownloadNotice {
  icon: IconGlyph;
  title: string;
  message: string;
  progressBar?: ReactNode;
}

/** Null once this device has downloaded the body's events. */
function useFirstDownloadNotice(): DownloadNotice | null {
  const { t } = useTranslation();
  const { status } = useWorkspace().sync;
  const { lastSyncAt, download, isOnline, failure } = useFocusedStore(status, state => state);
  if (lastSyncAt) return null;
  if (!isOnline || failure) {
    return {
      icon: CloudOff,
      title: t('eventList.download.waitingTitle'),
      message: t('eventList.download.waitingMessage'),
    };
  }
  const title = t('eventList.download.title');
  const fraction = download ? download.receivedCount / download.totalCount : 0;
  return {
    icon: CloudDownload,
    title,
    message: t('eventList.download.message'),
    progressBar: <ProgressBar label={title} fraction={fraction} />,
  };
}

/** Says that the events on screen are only a part. Draws nothing after the first download. */
export function FirstDownloadBanner(): ReactNode {
  const notice = useFirstDownloadNotice();
  if (!notice) return null;
  const { progressBar, ...bannerProps } = notice;
  return (
    <Banner tone={progressBar ? 'info' : 'warning'} {...bannerProps}>
      {progressBar}
    </Banner>
  );
}

/** Says why there is no event to show. `icon` and `title` are for a body that has recorded none. */
export function NoEventsState({ icon, title }: { icon: IconGlyph; title: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { loadState, loadEvents } = useEvents();
  const notice = useFirstDownloadNotice();

  if (loadState === 'loading') return <LoadingState />;
  if (loadState === 'failed') {
    return <LoadFailureState title={t('eventList.loadFailed.title')} onRetry={loadEvents} />;
  }
  if (notice) {
    return (
      <EmptyState icon={notice.icon} title={notice.title} hint={notice.message}>
        {notice.progressBar}
      </EmptyState>
    );
  }
  return (
    <EmptyState icon={icon} title={title} hint={t('eventList.empty.hint')}>
      <Button
        label={t('eventList.empty.openMap')}
        icon={MapIcon}
        variant="outline"
        onPress={() => navigation.navigate('Tabs', { screen: 'Map' })}
      />
    </EmptyState>
  );
}
