import { useNavigation } from '@react-navigation/native';
import type { Body, Bounds } from '@reliefmark/domain';
import Download from 'lucide-react-native/icons/download';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { MAX_BAR_TEXT_SCALE } from '../../components/ScreenHeader';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormatter } from '../../hooks/useFormatter';
import { useRuntime } from '../../hooks/useRuntime';
import { useSession } from '../../hooks/useSession';
import { SPACING } from '../../theme/theme';
import { formatExtent, useDownloadPlan } from './useDownloadPlan';

function AreaSummary({
  summary,
  note,
  isWarning,
}: {
  summary: string;
  note: string;
  isWarning?: boolean;
}): ReactNode {
  // It never shrinks: its height changes the framed area, which could change the note in a loop.
  const [minHeight, setMinHeight] = useState(0);
  return (
    <View
      style={{ minHeight, gap: SPACING.xs }}
      onLayout={({ nativeEvent }) => setMinHeight(Math.floor(nativeEvent.layout.height))}
    >
      <AppText weight="bold" maxScale={MAX_BAR_TEXT_SCALE}>
        {summary}
      </AppText>
      <AppText
        aria-live="polite"
        variant="secondary"
        tone={isWarning ? 'warning' : 'secondary'}
        maxScale={MAX_BAR_TEXT_SCALE}
      >
        {note}
      </AppText>
    </View>
  );
}

export function DownloadFooter({ bounds }: { bounds: Bounds }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { offlineMaps } = useRuntime().stores;
  const { summary, obstacle } = useDownloadPlan(bounds);

  function findUnusedName(number = 1): string {
    const name = t('offlineMaps.area.name', { number });
    return offlineMaps.getState().regions.some(region => region.name === name)
      ? findUnusedName(number + 1)
      : name;
  }

  const download = useAsyncAction(async () => {
    await offlineMaps.getState().addRegion({ name: findUnusedName(), bounds });
    navigation.goBack();
  });
  const note = obstacle
    ? `${t(`offlineMaps.obstacle.${obstacle}.title`)}. ${t(`offlineMaps.obstacle.${obstacle}.message`)}`
    : t('offlineMaps.area.download.note');

  return (
    <>
      <AreaSummary summary={summary} note={note} isWarning={obstacle !== null} />
      <Button
        icon={Download}
        label={t('offlineMaps.area.download.submit')}
        disabled={obstacle !== null}
        onPress={download.run}
      />
    </>
  );
}

export function BodyRegionFooter({ bounds }: { bounds: Bounds }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const session = useSession();
  const { showToast } = useFeedback();

  const update = useAsyncAction(async () => {
    const { body } = await session.api.sendRequest<{ body: Body }>('PATCH', '/bodies/me', {
      body: { regionBounds: bounds },
    });
    await session.updateAccount({ body });
    showToast(t('offlineMaps.area.body_region.saved'));
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <>
      <AreaSummary
        summary={formatExtent(bounds, formatter)}
        note={t('offlineMaps.area.body_region.note')}
      />
      <Button
        label={t('offlineMaps.area.body_region.submit')}
        isBusy={update.isRunning}
        onPress={update.run}
      />
    </>
  );
}
