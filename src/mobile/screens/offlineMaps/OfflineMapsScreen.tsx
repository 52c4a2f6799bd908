import { useNavigation } from '@react-navigation/native';
import type { Bounds } from '@reliefmark/domain';
import Download from 'lucide-react-native/icons/download';
import MapIcon from 'lucide-react-native/icons/map';
import Scan from 'lucide-react-native/icons/scan';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card, SectionTitle } from '../../components/Card';
import { EmptyState, LoadingState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { MapUnavailableState } from '../../components/map/MapCanvas';
import { Screen } from '../../components/Screen';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRuntime } from '../../hooks/useRuntime';
import { useAccount } from '../../hooks/useSession';
import { containsBounds } from '../../services/map/tileRegions';
import { ObstacleBanner } from './ObstacleBanner';
import { TileRegionCard } from './TileRegionCard';
import { useDownloadPlan } from './useDownloadPlan';

function BodyRegionDownload({ name, bounds }: { name: string; bounds: Bounds }): ReactNode {
  const { t } = useTranslation();
  const { addRegion } = useRuntime().stores.offlineMaps.getState();
  const { summary, obstacle } = useDownloadPlan(bounds);
  const download = useAsyncAction(() => addRegion({ name, bounds }));
  return (
    <>
      <ListRow icon={MapIcon} title={name} subtitle={summary} />
      {obstacle && obstacle !== 'offline' ? (
        <ObstacleBanner obstacle={obstacle} />
      ) : (
        <Button
          icon={Download}
          label={t('offlineMaps.downloadRegion')}
          disabled={obstacle !== null}
          onPress={download.run}
        />
      )}
    </>
  );
}

function OfflineMapList(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLoaded, regions } = useStore(useRuntime().stores.offlineMaps);
  const { region: regionName, regionBounds } = useAccount().body!;
  const isOnline = useIsOnline();
  if (!isLoaded) return <LoadingState />;

  return (
    <>
      {!isOnline && <ObstacleBanner obstacle="offline" />}
      <Card>
        <AppText tone="label">{t('offlineMaps.introduction')}</AppText>
        {regionBounds && !regions.some(({ bounds }) => containsBounds(bounds, regionBounds)) && (
          <BodyRegionDownload name={regionName} bounds={regionBounds} />
        )}
        <Button
          variant="outline"
          icon={Scan}
          label={t('offlineMaps.chooseArea')}
          onPress={() => navigation.navigate('MapArea', { purpose: 'download' })}
        />
      </Card>
      {regions.length > 0 ? (
        <SectionTitle>{t('offlineMaps.stored')}</SectionTitle>
      ) : (
        <EmptyState
          icon={Download}
          title={t('offlineMaps.empty.title')}
          hint={t('offlineMaps.empty.hint')}
        />
      )}
      {regions.map(region => (
        <TileRegionCard key={region.id} region={region} />
      ))}
    </>
  );
}

export function OfflineMapsScreen(): ReactNode {
  const { t } = useTranslation();
  const { tilePacks } = useRuntime().adapters;
  return (
    <Screen title={t('offlineMaps.title')} leading="back" isScrollable={tilePacks !== null}>
      {tilePacks ? <OfflineMapList /> : <MapUnavailableState />}
    </Screen>
  );
}
