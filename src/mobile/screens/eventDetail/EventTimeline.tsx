import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { CardSegment, SectionTitle } from '../../components/Card';
import { LoadingState } from '../../components/EmptyState';
import type { LocalEvent } from '../../database/events';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useRuntime } from '../../hooks/useRuntime';
import { useTextContext } from '../../hooks/useTextContext';
import { useWorkspace } from '../../hooks/useWorkspace';
import { loadHistory } from '../../services/records/history';
import { buildShareText } from '../../services/records/recordText';
import { SPACING } from '../../theme/theme';
import { EventFacts } from './EventFacts';
import { HistoryRow } from './HistoryRow';

/**
 * The event's facts above its history, in one virtualised list. Entries are inserted at the top,
 * where a recycling list would give screen readers a different order from the visible one.
 */
export function EventTimeline({ event }: { event: LocalEvent }): ReactNode {
  const navigation = useNavigation();
  const { database } = useWorkspace();
  const { fileSharer } = useRuntime().adapters;
  const textContext = useTextContext();
  const { t } = textContext;
  // The store replaces `event` whenever one of its changes is written, which reloads the history.
  const {
    data: entries = [],
    hasFailed,
    retryQuery,
  } = useLocalQuery(useCallback(() => loadHistory(database, event.id), [database, event]));
  const sharing = useAsyncAction(async () =>
    fileSharer.shareText(buildShareText(event, await loadHistory(database, event.id), textContext)),
  );

  const header = (
    <View style={styles.header}>
      {event.syncState === 'failed' && (
        <Banner
          tone="error"
          title={t('eventDetail.syncFailed.title')}
          message={t('eventDetail.syncFailed.message')}
          onPress={() => navigation.navigate('SyncQueue')}
        />
      )}
      <EventFacts event={event} onShare={sharing.run} />
      <CardSegment isFirst isLast={entries.length === 0}>
        <View style={styles.historyTitle}>
          <SectionTitle>{t('eventDetail.history.title')}</SectionTitle>
          {hasFailed && (
            <Banner tone="error" title={t('eventDetail.history.loadFailed')} onPress={retryQuery} />
          )}
          {entries.length === 0 && !hasFailed && <LoadingState />}
        </View>
      </CardSegment>
    </View>
  );

  return (
    <FlatList
      data={entries}
      keyExtractor={entry => entry.id}
      renderItem={({ item, index }) => (
        <HistoryRow entry={item} isLast={index === entries.length - 1} />
      )}
      ListHeaderComponent={header}
      windowSize={5}
      // Clipping makes text unselectable on Android.
      removeClippedSubviews={false}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg },
  header: { gap: SPACING.md },
  historyTitle: { gap: SPACING.md, paddingTop: SPACING.lg, paddingBottom: SPACING.md },
});
