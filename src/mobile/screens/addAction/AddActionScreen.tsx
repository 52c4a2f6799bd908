import { useNavigation } from '@react-navigation/native';
import { type EventRecord, MAX_ACTION_TEXT_LENGTH, toTimestamp } from '@reliefmark/domain';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { DraftFormLoader } from '../../components/draftForm/DraftFormLoader';
import { RestoredDraftBanner } from '../../components/draftForm/RestoredDraftBanner';
import { SaveFooter } from '../../components/draftForm/SaveFooter';
import { ActionPhraseChips } from '../../components/event/ActionPhraseChips';
import { EventAddress, EventHeading } from '../../components/event/EventHeading';
import { FormField } from '../../components/FormField';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useEvent } from '../../hooks/useEvents';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsEventMissing } from '../../hooks/useIsEventMissing';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useRuntime } from '../../hooks/useRuntime';
import { useWorkspace } from '../../hooks/useWorkspace';
import type { StackScreenProps } from '../../navigation/routes';
import {
  type ActionFormValues,
  createActionFormSchema,
} from '../../services/records/actionFormValues';
import { type FormSetup, loadActionSetup } from '../../services/records/formSetup';
import { createThemedStyles, SPACING } from '../../theme/theme';
import { ActionTimeField } from './ActionTimeField';

interface ActionFormProps {
  eventId: string;
  setup: FormSetup<ActionFormValues>;
  onRestart(): void;
}

/** In a narrow window it takes two lines, so that the text field stays in view. */
function EventCard({ event }: { event: EventRecord }): ReactNode {
  const styles = useStyles();
  const { formatEventType } = useFormatter();
  if (!useIsNarrowWindow())
    return (
      <Card>
        <EventHeading event={event} />
      </Card>
    );
  return (
    <Card style={styles.compactCard}>
      <AppText weight="bold" numberOfLines={1}>
        {formatEventType(event)}
      </AppText>
      <EventAddress address={event.address} numberOfLines={1} />
    </Card>
  );
}

function ActionForm({ eventId, setup, onRestart }: ActionFormProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { recorder, serverClock } = useWorkspace();
  const { showToast } = useFeedback();
  const event = useEvent(eventId);
  const isDeleted = useIsEventMissing(eventId);
  const { values, errors, setField, ...form } = useDraftForm({
    setup,
    schema: useMemo(() => createActionFormSchema(serverClock.getTime), [serverClock]),
    getDraft: current => (current.text !== '' || current.occurredAtMs !== null ? current : null),
    discardTitle: t('eventDetail.action.discardTitle'),
    async onSubmit({ text, occurredAtMs }) {
      const occurredAt = toTimestamp(occurredAtMs ?? serverClock.getTime());
      await recorder.addAction(
        setup.recordId,
        { eventId, text, occurredAt },
        { draftName: setup.draftName },
      );
      showToast(t('eventDetail.action.saved'));
      navigation.goBack();
    },
  });
  const isTooLong = errors.text?.type === 'too_big';
  const setText = (text: string): void => setField('text', text);

  function getSaveHint(): string | undefined {
    if (isDeleted) return t('eventDetail.action.saveHint.deleted');
    if (isTooLong) return t('eventDetail.action.saveHint.tooLong');
    if (errors.text) return t('eventDetail.action.saveHint.empty');
    return errors.occurredAtMs && t('eventDetail.action.saveHint.time');
  }

  return (
    <Screen
      title={t('event.addAction')}
      subtitle={form.draftStatusText}
      leading="close"
      footer={
        <SaveFooter
          isEnabled={form.isValid && !isDeleted}
          hint={getSaveHint()}
          onSubmit={form.submitForm}
        />
      }
    >
      {setup.draftValues && (
        <RestoredDraftBanner discardDraft={form.discardDraft} onDiscarded={onRestart} />
      )}
      {isDeleted && (
        <Banner
          tone="warning"
          title={t('eventForm.deleted.title')}
          message={t('eventDetail.action.deletedHint')}
        />
      )}
      {event && <EventCard event={event} />}
      {event?.status === 'closed' && (
        <Banner
          tone="info"
          title={t('eventDetail.status.closedTitle')}
          message={t('eventDetail.action.closedHint')}
        />
      )}
      <TextField
        multiline
        label={t('eventDetail.action.text')}
        placeholder={t('eventDetail.action.placeholder')}
        characterLimit={MAX_ACTION_TEXT_LENGTH}
        error={isTooLong ? t('common.error.tooLong', { limit: MAX_ACTION_TEXT_LENGTH }) : undefined}
        value={values.text}
        onChangeText={setText}
      />
      <FormField label={t('eventDetail.action.phrases')}>
        <View style={styles.phrases}>
          <ActionPhraseChips chipStyle={styles.phrase} text={values.text} onChangeText={setText} />
        </View>
      </FormField>
      <ActionTimeField
        value={values.occurredAtMs}
        error={errors.occurredAtMs && t('eventDetail.action.timeError')}
        onChange={timeMs => setField('occurredAtMs', timeMs)}
      />
    </Screen>
  );
}

export function AddActionScreen({ route }: StackScreenProps<'AddAction'>): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { ids } = useRuntime().adapters;
  const { eventId } = route.params;
  return (
    <DraftFormLoader
      key={eventId}
      title={t('event.addAction')}
      loadSetup={() => loadActionSetup(workspace, ids, eventId)}
      renderForm={(setup, restartForm) => (
        <ActionForm eventId={eventId} setup={setup} onRestart={restartForm} />
      )}
    />
  );
}

const useStyles = createThemedStyles(({ textScale }) => ({
  compactCard: { gap: 0, paddingVertical: SPACING.sm },
  phrases: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  phrase: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 136 * textScale,
    minWidth: '45%',
    paddingHorizontal: SPACING.md,
  },
}));
