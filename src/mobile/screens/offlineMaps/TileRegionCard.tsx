import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRuntime } from '../../hooks/useRuntime';
import type { TileRegion } from '../../services/map/tileRegions';
import { SPACING, useTheme } from '../../theme/theme';
import { formatExtent, formatSize } from './useDownloadPlan';

export function TileRegionCard({ region }: { region: TileRegion }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const { requestConfirmation } = useFeedback();
  const isOnline = useIsOnline();
  const { downloadStates, deleteRegion, resumeDownload, stopDownload } = useStore(
    useRuntime().stores.offlineMaps,
  );
  const { id, name, fraction, downloadedAt } = region;
  const isDownloading = downloadStates[id] === 'downloading';
  const percent = Math.floor(fraction * 100);

  const deletion = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('offlineMaps.deletion.title', { name }),
      message: t('offlineMaps.deletion.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteRegion(id);
  });

  const { status, tone, ...iconProps } = (
    {
      complete: {
        status: t('offlineMaps.state.complete'),
        tone: 'success',
        icon: CircleCheck,
        iconColors: colors.status.closed,
      },
      downloading: {
        status: t('offlineMaps.state.downloading', { percent }),
        tone: 'link',
        icon: Download,
      },
      incomplete: {
        status: t('offlineMaps.state.incomplete', { percent }),
        tone: 'warning',
        icon: TriangleAlert,
        iconColors: colors.banner.warning,
      },
    } as const
  )[downloadedAt ? 'complete' : isDownloading ? 'downloading' : 'incomplete'];
  const details = [
    formatExtent(region.bounds, formatter),
    formatSize(region.sizeBytes, formatter),
    ...(downloadedAt ? [formatter.formatDateTime(downloadedAt)] : []),
  ];

  return (
    <Card role="group" aria-label={name} style={styles.card}>
      <ListRow
        {...iconProps}
        title={name}
        trailing={
          <IconButton
            icon={Trash}
            label={t('offlineMaps.deletion.button', { name })}
            onPress={deletion.run}
          />
        }
      >
        <AppText variant="secondary" weight="bold" tone={tone}>
          {status}
        </AppText>
        <AppText variant="secondary" tone="secondary">
          {details.join(' · ')}
        </AppText>
      </ListRow>
      {!downloadedAt && (
        <View style={styles.progress}>
          <ProgressBar label={name} fraction={percent / 100} />
          {downloadStates[id] === 'failed' && (
            <AppText role="alert" variant="secondary" tone="warning">
              {t('offlineMaps.failure')}
            </AppText>
          )}
          {isDownloading ? (
            <Button variant="outline" label={t('common.cancel')} onPress={() => stopDownload(id)} />
          ) : (
            <Button
              label={t('offlineMaps.resume')}
              icon={Download}
              disabled={!isOnline}
              onPress={() => resumeDownload(id)}
            />
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACING.xs },
  progress: { gap: SPACING.md, paddingBottom: SPACING.md },
});
