import { useNavigation } from '@react-navigation/native';
import { type EventRecord, getEventFields } from '@reliefmark/domain';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../hooks/useFeedback';
import { useRuntime } from '../../hooks/useRuntime';
import { useWorkspace } from '../../hooks/useWorkspace';
import type { StackScreenProps } from '../../navigation/routes';
import { type EventFormOutput, getEditPayload } from '../../services/records/eventFormValues';
import type { EventFormSetup } from '../../services/records/formSetup';

/** Returns the form's submit handler. With `isDeleted`, an edit is saved as a new event. */
export function useEventSave(
  { recordId, draftName, originalEvent }: EventFormSetup,
  isDeleted: boolean,
): (output: EventFormOutput) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation<StackScreenProps<'EventForm'>['navigation']>();
  const { recorder, stores, sync } = useWorkspace();
  const { ids, network } = useRuntime().adapters;
  const { showToast } = useFeedback();
  const { revealEvent } = stores.filter.getState();

  async function saveNewEvent({ firstActionText, ...fields }: EventFormOutput): Promise<void> {
    const eventId = isDeleted ? ids.createUuid() : recordId;
    await recorder.createEvent(eventId, fields, { draftName, firstActionText });
    revealEvent({ type: fields.type, status: firstActionText ? 'in_response' : 'open' });
    showToast(network.getState().isConnected ? t('eventForm.saved') : t('eventForm.savedOffline'));
    navigation.popTo('Tabs', { screen: 'Map', params: { focusEventId: eventId } });
  }

  async function saveEdit(original: EventRecord, output: EventFormOutput): Promise<void> {
    const payload = getEditPayload(getEventFields(original), output);
    const hasChanges = Object.keys(payload).length > 0;
    const isRetry =
      !hasChanges && stores.events.getState().eventsById.get(recordId)?.syncState === 'failed';
    if (hasChanges) await recorder.updateEvent(recordId, payload, { draftName });
    else await recorder.discardDraft(draftName);
    if (isRetry) await sync.retryItems(recordId);

    const event = stores.events.getState().eventsById.get(recordId);
    if (event) revealEvent(event);
    if (hasChanges) showToast(t('eventForm.changesSaved'));
    else showToast(isRetry ? t('eventForm.sendingAgain') : t('eventForm.noChanges'));
    navigation.goBack();
  }

  return output =>
    originalEvent && !isDeleted ? saveEdit(originalEvent, output) : saveNewEvent(output);
}
