import { FlashList } from '@shopify/flash-list';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { CardSegment, SectionTitle } from '../../components/Card';
import { EmptyState, LoadingState } from '../../components/EmptyState';
import { FlashListCell } from '../../components/FlashListCell';
import { Screen } from '../../components/Screen';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAccount } from '../../hooks/useSession';
import { useWorkspace } from '../../hooks/useWorkspace';
import type { OutboxEntry } from '../../services/sync/outboxEntries';
import { SPACING } from '../../theme/theme';
import { OutboxRow } from './OutboxRow';
import { SyncOverview } from './SyncOverview';
import { useOutboxEntries } from './useOutboxEntries';

interface QueueItem {
  section: 'failed' | 'pending';
  entry: OutboxEntry;
  isFirst: boolean;
  isLast: boolean;
}

function groupEntries(entries: OutboxEntry[]): QueueItem[] {
  return (['failed', 'pending'] as const).flatMap(section =>
    entries
      .filter(entry => (entry.state === 'pending') === (section === 'pending'))
      .map((entry, index, { length }) => ({
        section,
        entry,
        isFirst: index === 0,
        isLast: index === length - 1,
      })),
  );
}

export function SyncQueueScreen(): ReactNode {
  const { t } = useTranslation();
  const { sync } = useWorkspace();
  const { failedCount, isOnline, isSyncing } = useStore(sync.status);
  const { needsSignIn } = useAccount();
  const entries = useOutboxEntries();
  const items = useMemo(() => (Array.isArray(entries) ? groupEntries(entries) : []), [entries]);
  const retryAll = useAsyncAction(() => sync.retryItems());

  function renderItem({
    item: { section, entry, isFirst, isLast },
  }: {
    item: QueueItem;
  }): ReactElement {
    return (
      <>
        {isFirst && (
          <View style={styles.sectionTitle}>
            <SectionTitle>
              {section === 'failed' ? t('sync.queue.failed') : t('sync.queue.pending')}
            </SectionTitle>
          </View>
        )}
        <CardSegment isFirst={isFirst} isLast={isLast}>
          <OutboxRow entry={entry} />
        </CardSegment>
      </>
    );
  }

  function renderEmptyState(): ReactElement {
    if (entries === 'loading') return <LoadingState />;
    if (entries === 'failed') {
      return (
        <EmptyState
          icon={HardDrive}
          title={t('sync.storage.failure.unavailable.title')}
          hint={t('sync.storage.failure.unavailable.hint')}
        />
      );
    }
    return (
      <EmptyState
        icon={CloudCheck}
        title={t('sync.queue.emptyTitle')}
        hint={t('sync.queue.emptyHint')}
      />
    );
  }

  return (
    <Screen
      title={t('sync.queue.title')}
      leading="back"
      isScrollable={false}
      footer={
        isOnline &&
        !needsSignIn && (
          <Button
            icon={RefreshCw}
            label={failedCount > 0 ? t('sync.queue.retryAll') : t('sync.queue.syncNow')}
            isBusy={isSyncing}
            onPress={retryAll.run}
          />
        )
      }
    >
      <FlashList
        tabIndex={0}
        data={items}
        keyExtractor={item => item.entry.change.id}
        renderItem={renderItem}
        CellRendererComponent={FlashListCell}
        ListHeaderComponent={SyncOverview}
        ListEmptyComponent={renderEmptyState()}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg },
  sectionTitle: { paddingTop: SPACING.lg, paddingBottom: SPACING.md },
});
