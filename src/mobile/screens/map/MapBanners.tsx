import { useFocusEffect, useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Locate from 'lucide-react-native/icons/locate';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import { Button, ButtonRow } from '../../components/Button';
import { useIsFixStale } from '../../components/map/useIsFixStale';
import { SessionExpiredBanner } from '../../components/SessionExpiredBanner';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRuntime } from '../../hooks/useRuntime';
import { useWorkspace } from '../../hooks/useWorkspace';
import { loadNewEventSetup } from '../../services/records/formSetup';
import { SPACING } from '../../theme/theme';

/** A fix that arrives sooner needs no explanation. */
const SEARCH_NOTICE_DELAY_MS = 2000;

function PositionSearchBanner({ hasStaleFix }: { hasStaleFix: boolean }): ReactNode {
  const { t } = useTranslation();
  const { clock, MapRenderer } = useRuntime().adapters;
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => clock.startTimer(() => setIsVisible(true), SEARCH_NOTICE_DELAY_MS), [clock]);
  return (
    isVisible && (
      <Banner
        tone="info"
        icon={Locate}
        title={t('map.location.searching')}
        message={hasStaleFix && MapRenderer ? t('map.location.stale') : undefined}
      />
    )
  );
}

function LocationBanner(): ReactNode {
  const { t } = useTranslation();
  const { location } = useRuntime().stores;
  const permission = useStore(location, state => state.permission);
  const fixTimestamp = useStore(location, state => state.fix?.timestamp);
  const hasStaleFix = useIsFixStale(fixTimestamp);
  const openSettings = useAsyncAction(location.getState().openSettings);
  if (permission === 'unknown') return null;
  if (permission === 'granted') {
    const isSearching = fixTimestamp === undefined || hasStaleFix;
    return isSearching && <PositionSearchBanner hasStaleFix={hasStaleFix} />;
  }
  return (
    <Banner
      tone="warning"
      icon={LocateOff}
      title={permission === 'approximate' ? t('map.location.approximate') : t('map.location.off')}
      message={t(`map.location.remedy.${permission}`)}
      onPress={openSettings.run}
    />
  );
}

function LoadFailureBanner(): ReactNode {
  const { t } = useTranslation();
  const { events } = useWorkspace().stores;
  const hasFailed = useStore(events, state => state.loadState === 'failed');
  return (
    hasFailed && (
      <Banner
        tone="error"
        title={t('map.loadFailure.title')}
        message={t('map.loadFailure.message')}
        onPress={events.getState().loadEvents}
      />
    )
  );
}

/** A draft outlives the form when the app is closed or crashes while the user is typing. */
function DraftBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const { ids } = useRuntime().adapters;
  const [hasDraft, setHasDraft] = useState(false);
  useFocusEffect(
    useCallback(() => {
      loadNewEventSetup(workspace, ids, null).then(
        ({ draftValues }) => setHasDraft(draftValues !== null),
        // `LoadFailureBanner` reports an unreadable database.
        () => {},
      );
      return () => setHasDraft(false);
    }, [ids, workspace]),
  );
  return (
    hasDraft && (
      <Banner
        tone="warning"
        icon={Pencil}
        title={t('map.draft.title')}
        message={t('map.draft.message')}
        onPress={() => navigation.navigate('EventForm')}
      />
    )
  );
}

/** Shown while online, until the user answers it or downloads an area. */
function OfflineMapOffer(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { adapters, preferences, stores } = useRuntime();
  const hasSeenOffer = useStore(preferences.values, state => state.hasSeenOfflineMapOffer);
  const hasNoRegion = useStore(
    stores.offlineMaps,
    state => state.isLoaded && state.regions.length === 0,
  );
  const isOnline = useIsOnline();
  const answerOffer = useAsyncAction((isAccepted: boolean) => {
    if (isAccepted) navigation.navigate('OfflineMaps');
    return preferences.updatePreferences({ hasSeenOfflineMapOffer: true });
  });
  if (hasSeenOffer || !hasNoRegion || !isOnline || !adapters.tilePacks) return null;
  return (
    <Banner tone="info" icon={Download} title={t('offlineMaps.offer.title')}>
      <ButtonRow>
        <Button
          variant="outline"
          label={t('offlineMaps.offer.accept')}
          style={styles.button}
          onPress={() => answerOffer.run(true)}
        />
        <Button
          variant="outline"
          label={t('common.notNow')}
          style={styles.button}
          onPress={() => answerOffer.run(false)}
        />
      </ButtonRow>
    </Banner>
  );
}

/** Scrolls when large text would otherwise push +Add off the screen. */
export function MapBanners({
  onHeightChange,
}: {
  onHeightChange(height: number): void;
}): ReactNode {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.list}
      contentContainerStyle={styles.content}
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
    >
      <SessionExpiredBanner />
      <LoadFailureBanner />
      <DraftBanner />
      <LocationBanner />
      <OfflineMapOffer />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, maxWidth: 440, marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
  content: { gap: SPACING.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
