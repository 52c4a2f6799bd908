import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DraftFormLoader } from '../../components/draftForm/DraftFormLoader';
import { useRuntime } from '../../hooks/useRuntime';
import { useWorkspace } from '../../hooks/useWorkspace';
import type { StackScreenProps } from '../../navigation/routes';
import { loadEventEditSetup, loadNewEventSetup } from '../../services/records/formSetup';
import { createManualLocation } from '../../services/records/placement';
import { EventForm } from './EventForm';

export function EventFormScreen({ route }: StackScreenProps<'EventForm'>): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { ids } = useRuntime().adapters;
  const { eventId, coordinates } = route.params ?? {};
  const title = eventId ? t('eventForm.editTitle') : t('eventForm.newTitle');
  return (
    <DraftFormLoader
      title={title}
      loadSetup={() =>
        eventId
          ? loadEventEditSetup(workspace, eventId)
          : loadNewEventSetup(
              workspace,
              ids,
              coordinates ? createManualLocation(coordinates) : null,
            )
      }
      renderForm={(setup, restartForm) => (
        <EventForm title={title} setup={setup} onRestart={restartForm} />
      )}
    />
  );
}
