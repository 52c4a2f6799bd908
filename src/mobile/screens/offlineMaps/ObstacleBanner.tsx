import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import type { DownloadObstacle } from './useDownloadPlan';

export function ObstacleBanner({ obstacle }: { obstacle: DownloadObstacle }): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warning"
      icon={obstacle === 'offline' ? CloudOff : undefined}
      title={t(`offlineMaps.obstacle.${obstacle}.title`)}
      message={t(`offlineMaps.obstacle.${obstacle}.message`)}
    />
  );
}
