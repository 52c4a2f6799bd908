import { useNavigation } from '@react-navigation/native';
import { type Change, isEventCreate } from '@reliefmark/domain';
import type { TFunction } from 'i18next';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Siren from 'lucide-react-native/icons/siren';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { Button, ButtonRow } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormatter } from '../../hooks/useFormatter';
import { useWorkspace } from '../../hooks/useWorkspace';
import type { OutboxEntry } from '../../services/sync/outboxEntries';
import { SPACING } from '../../theme/theme';

const ICON_BY_KIND = {
  create: MapPinPlus,
  action: ClipboardCheck,
  update: Pencil,
  delete: Trash,
  open: RotateCcw,
  in_response: Siren,
  closed: CircleCheck,
};

function getItemKind(change: Change): keyof typeof ICON_BY_KIND {
  if (change.entity === 'action') return 'action';
  return (change.op === 'update' && change.payload.status) || change.op;
}

function describeItemError({ change, lastError, state }: OutboxEntry, t: TFunction): string {
  if (state !== 'rejected') {
    return lastError?.code === 'network_failure'
      ? t('sync.itemError.network')
      : t('sync.itemError.server');
  }
  if (lastError?.code === 'event_not_found') return t('sync.itemError.eventMissing');
  if (lastError?.code === 'payload_too_large') return t('sync.itemError.tooLarge');
  if (lastError?.code !== 'forbidden') return t('sync.itemError.invalid');
  if (getItemKind(change) === 'open') return t('sync.itemError.reopenForbidden');
  return change.op === 'delete' ? t('sync.itemError.deleteForbidden') : t('common.error.forbidden');
}

function FailedItemButtons({ entry: { change, state, event } }: { entry: OutboxEntry }): ReactNode {
  const { t } = useTranslation();
  const { requestConfirmation, showToast } = useFeedback();
  const navigation = useNavigation();
  const { sync } = useWorkspace();
  const isRejected = state === 'rejected';

  const retry = useAsyncAction(() => sync.retryItems(change.id));
  const discard = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('sync.discard.title'),
      message: isEventCreate(change) ? t('sync.discard.eventMessage') : t('sync.discard.message'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await sync.discardItem(change.id);
    showToast(t('sync.discard.done'));
  });

  return (
    <View style={styles.buttons}>
      <ButtonRow>
        {isRejected && (
          <Button isFlexible variant="outline" label={t('common.discard')} onPress={discard.run} />
        )}
        {isRejected && isEventCreate(change) && !event?.deleted && (
          <Button
            isFlexible
            variant="outline"
            label={t('common.edit')}
            onPress={() => navigation.navigate('EventForm', { eventId: change.id })}
          />
        )}
        <Button isFlexible label={t('common.retry')} onPress={retry.run} />
      </ButtonRow>
    </View>
  );
}

export function OutboxRow({ entry }: { entry: OutboxEntry }): ReactNode {
  const { t } = useTranslation();
  const { formatCoordinates, formatEventType, formatShortDateTime, formatTime } = useFormatter();
  const { status } = useWorkspace().sync;
  const { change, event, state, attempts, lastError } = entry;
  const isSending = useStore(status, ({ sendingIds }) => sendingIds.has(change.id));
  const nextAttemptAt = useStore(status, current =>
    state === 'rejected' ? null : current.nextAttemptAt,
  );
  const kind = getItemKind(change);
  const locationText = event && (event.address ?? formatCoordinates(event));

  const progress = [
    t('sync.queue.savedAt', { time: formatShortDateTime(change.updatedAt) }),
    attempts > 0 && t('sync.queue.attempts', { count: attempts }),
    isSending
      ? t('sync.queue.sending')
      : nextAttemptAt && t('sync.queue.nextTry', { time: formatTime(nextAttemptAt) }),
  ];

  return (
    <ListRow
      isTopAligned
      icon={ICON_BY_KIND[kind]}
      title={[t(`sync.kind.${kind}`), event && formatEventType(event)].filter(Boolean).join(' · ')}
      subtitle={change.entity === 'action' ? change.payload.text : locationText}
    >
      <AppText variant="secondary" tone="secondary">
        {progress.filter(Boolean).join(' · ')}
      </AppText>
      {lastError && (
        <AppText variant="secondary" tone={state === 'pending' ? 'warning' : 'error'}>
          {describeItemError(entry, t)}
        </AppText>
      )}
      {state !== 'pending' && <FailedItemButtons key={change.id} entry={entry} />}
    </ListRow>
  );
}

const styles = StyleSheet.create({ buttons: { marginTop: SPACING.sm, marginBottom: SPACING.xs } });
