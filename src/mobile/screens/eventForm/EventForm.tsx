import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RestoredDraftBanner } from '../../components/draftForm/RestoredDraftBanner';
import { SaveFooter } from '../../components/draftForm/SaveFooter';
import { Screen } from '../../components/Screen';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useIsEventMissing } from '../../hooks/useIsEventMissing';
import {
  eventFormSchema,
  getChangedValues,
  hasUserInput,
} from '../../services/records/eventFormValues';
import type { EventFormSetup } from '../../services/records/formSetup';
import type { EventLocation } from '../../services/records/placement';
import { EventFields } from './EventFields';
import { EditNotices, OtherDraftBanner } from './FormNotices';
import { NewLocationCard, PinCard } from './LocationCard';
import { NearbyEvents } from './NearbyEvents';
import { PinPicker } from './PinPicker';
import { getSaveHint } from './fieldMessages';
import { useEventSave } from './useEventSave';
import { usePlacement } from './usePlacement';

interface EventFormProps {
  title: string;
  setup: EventFormSetup;
  onRestart(): void;
}

export function EventForm({ title, setup, onRestart }: EventFormProps): ReactNode {
  const { t } = useTranslation();
  const { recordId, initialValues, draftValues, originalEvent } = setup;
  const [isTyping, setIsTyping] = useState(false);
  const isDeleted = useIsEventMissing(originalEvent?.id);
  const placement = usePlacement(setup);
  const isCrosshairOpen = placement.phase === 'crosshair';
  const form = useDraftForm({
    setup,
    schema: eventFormSchema,
    getDraft(values) {
      if (!hasUserInput(initialValues, values)) return null;
      // An edit's draft omits untouched fields, so that restoring it undoes no colleague's change.
      return originalEvent ? getChangedValues(initialValues, values) : values;
    },
    discardTitle: originalEvent
      ? t('eventForm.discard.editTitle')
      : t('eventForm.discard.newTitle'),
    onSubmit: useEventSave(setup, isDeleted),
    onBack: isCrosshairOpen && !placement.isCrosshairFirst ? placement.settlePlacement : undefined,
  });
  const { location, type } = form.values;

  function placePin(newLocation: EventLocation): void {
    form.setField('location', newLocation);
    placement.settlePlacement();
  }

  if (isCrosshairOpen) return <PinPicker location={location} onConfirm={placePin} />;

  return (
    <Screen
      title={title}
      subtitle={form.draftStatusText}
      leading="close"
      footer={
        <SaveFooter
          label={isDeleted ? t('eventForm.deleted.saveAsNew') : undefined}
          isEnabled={form.isValid}
          hint={
            getSaveHint(form.errors, t) || (isDeleted ? t('eventForm.deleted.saveHint') : undefined)
          }
          onSubmit={form.submitForm}
        />
      }
    >
      {draftValues && (
        <RestoredDraftBanner discardDraft={form.discardDraft} onDiscarded={onRestart} />
      )}
      {setup.hasOtherDraft && <OtherDraftBanner />}
      {originalEvent && location ? (
        <>
          <EditNotices originalEvent={originalEvent} isDeleted={isDeleted} />
          <PinCard
            location={location}
            type={type}
            status={originalEvent.status}
            onMove={placement.openCrosshair}
          />
        </>
      ) : (
        <>
          <NewLocationCard
            location={location}
            type={type}
            placement={placement}
            isTyping={isTyping}
            onPlace={placePin}
          />
          {location && (
            <NearbyEvents
              key={`${location.lat},${location.lng}`}
              center={location}
              ownEventId={recordId}
            />
          )}
        </>
      )}
      <EventFields form={form} setup={setup} onTypingChange={setIsTyping} />
    </Screen>
  );
}
