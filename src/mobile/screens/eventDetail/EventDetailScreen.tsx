import { useNavigation } from '@react-navigation/native';
import { canDeleteEvent, getEventReference } from '@reliefmark/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button, ButtonRow } from '../../components/Button';
import { LoadingState } from '../../components/EmptyState';
import { LoadFailureState } from '../../components/event/LoadFailureState';
import { MissingEventState } from '../../components/event/MissingEventState';
import { Screen } from '../../components/Screen';
import { HeaderIconButton } from '../../components/ScreenHeader';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useEvent } from '../../hooks/useEvents';
import { useFeedback } from '../../hooks/useFeedback';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useAccount } from '../../hooks/useSession';
import { useWorkspace } from '../../hooks/useWorkspace';
import type { StackScreenProps } from '../../navigation/routes';
import { EventTimeline } from './EventTimeline';
import { StatusSheet } from './StatusSheet';

const MIN_FULL_TITLE_WIDTH = 320;

function UnavailableEvent(): ReactNode {
  const { t } = useTranslation();
  const { loadState, loadEvents } = useStore(useWorkspace().stores.events);
  if (loadState === 'loading') return <LoadingState />;
  if (loadState === 'loaded') return <MissingEventState />;
  return <LoadFailureState title={t('eventDetail.loadFailed')} onRetry={loadEvents} />;
}

function EventDetail({ eventId }: { eventId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { recorder } = useWorkspace();
  const { user } = useAccount();
  const { requestConfirmation, showToast } = useFeedback();
  const event = useEvent(eventId);
  const [isStatusSheetOpen, setIsStatusSheetOpen] = useState(false);
  const reference = getEventReference(eventId);
  // The full title would wrap at the reference's hyphen.
  const title = useIsNarrowWindow(MIN_FULL_TITLE_WIDTH)
    ? reference
    : t('eventDetail.title', { reference });

  const deletion = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('eventDetail.delete.title'),
      message: t('eventDetail.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await recorder.deleteEvent(eventId);
    showToast(t('eventDetail.delete.done'));
    navigation.goBack();
  });

  if (!event) {
    return (
      <Screen title={title} leading="back">
        <UnavailableEvent />
      </Screen>
    );
  }

  return (
    <Screen
      title={title}
      leading="back"
      isScrollable={false}
      actions={
        <>
          <HeaderIconButton
            icon={Pencil}
            label={t('common.edit')}
            onPress={() => navigation.navigate('EventForm', { eventId })}
          />
          {canDeleteEvent(user, event) && (
            <HeaderIconButton icon={Trash} label={t('common.delete')} onPress={deletion.run} />
          )}
        </>
      }
      footer={
        <ButtonRow>
          <Button
            isFlexible
            variant="outline"
            label={t('eventDetail.changeStatus')}
            onPress={() => setIsStatusSheetOpen(true)}
          />
          <Button
            isFlexible
            label={t('event.addAction')}
            onPress={() => navigation.navigate('AddAction', { eventId })}
          />
        </ButtonRow>
      }
    >
      <EventTimeline event={event} />
      {isStatusSheetOpen && (
        <StatusSheet event={event} onClose={() => setIsStatusSheetOpen(false)} />
      )}
    </Screen>
  );
}

export function EventDetailScreen({ route }: StackScreenProps<'EventDetail'>): ReactNode {
  // A notification can replace the open screen's event with another.
  return <EventDetail key={route.params.eventId} eventId={route.params.eventId} />;
}
